import { api } from './client';

export const fetchServerWarnings = async () => (await api.get('/server/warnings')).data.items;
export const fetchRestore = async () => (await api.get('/server/restore')).data;
export const markRestoreChecked = () => api.post('/server/restore/checked');
