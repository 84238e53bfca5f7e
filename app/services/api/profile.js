import { api } from './client';

export const changeContact = async (fields) => (await api.patch('/me', fields)).data;
export const confirmPassword = (password) => api.post('/me/password/confirm', { password });
