import { api } from './client';

/** `params` are `type`, `cursor` and, for HR, `employeeId`. A list holds no amounts. */
export const fetchSlips = async (params) => (await api.get('/slips', { params })).data;
export const fetchSlip = async (id) => (await api.get(`/slips/${id}`)).data;
export const fetchLatestSlip = async () => (await api.get('/slips/latest')).data.slip;
export const publishSlip = (fields) => api.post('/slips', fields);
export const withdrawSlip = async (id, reason) =>
  (await api.patch(`/slips/${id}`, { withdrawn: true, reason })).data;
export const withdrawPeriod = async (fields) => (await api.post('/slips/withdrawals', fields)).data;
export const slipFileUrl = ({ fileKey }) => `/media/${encodeURIComponent(fileKey)}`;
