import { api, fetchAllPages } from './client';

export const fetchSites = async (cursor) => (await api.get('/sites', { params: { cursor } })).data;

export const fetchAllSites = () => fetchAllPages('/sites');
export const createSite = async (fields) => (await api.post('/sites', fields)).data;
export const changeSite = async (id, fields) => (await api.patch(`/sites/${id}`, fields)).data;
export const siteSheetUrl = (id) => `/sites/${id}/sheet`;

// Both give the site with the `payload` of its current code.
export const fetchSiteWithCode = async (id) => (await api.get(`/sites/${id}/qr`)).data;
export const rotateSiteCode = async (id) => (await api.post(`/sites/${id}/rotate`, {})).data;

export const verifySiteCode = async (payload, config) =>
  (await api.post('/sites/verify', { payload }, config)).data;
