import { api } from './client';

export const fetchMonth = async (params) => (await api.get('/attendance', { params })).data;
export const fetchPunch = async (id) => (await api.get(`/attendance/${id}`)).data;
export const fetchServerClock = async () => (await api.get('/attendance/server-clock')).data;

/** `proposal` is `{kind, date, time, reason}`. */
export const proposeTime = (proposal) => api.post('/attendance/corrections', proposal);
