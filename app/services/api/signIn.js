import { api } from './client';

export const fetchSignInOptions = async () => (await api.get('/auth/options')).data;
export const signInWithPassword = async (credentials) => (await api.post('/auth/login', credentials)).data;
export const signInWithCode = async (credentials) => (await api.post('/auth/otp/verify', credentials)).data;
export const requestMailedCode = (email) => api.post('/auth/otp/request', { email });
