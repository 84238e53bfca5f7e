import { api } from './client';

export const fetchMonth = async (params) => (await api.get('/attendance', { params })).data;
export const fetchPunch = async (id) => (await api.get(`/attendance/${id}`)).data;
