import { api } from './client';

export const fetchProfile = async () => (await api.get('/me')).data;
export const setPassword = (passwords) => api.put('/me/password', passwords);

export const changeContact = async (fields) => (await api.patch('/me', fields)).data;
export const confirmPassword = (password) => api.post('/me/password/confirm', { password });
