import { api, fetchAllPages } from './client';

export const fetchLocations = async (cursor) => (await api.get('/locations', { params: { cursor } })).data;
export const fetchLocation = async (id) => (await api.get(`/locations/${id}`)).data;
export const createLocation = async (fields) => (await api.post('/locations', fields)).data;
export const changeLocation = async (id, fields) => (await api.patch(`/locations/${id}`, fields)).data;

export const fetchAllLocations = () => fetchAllPages('/locations');
