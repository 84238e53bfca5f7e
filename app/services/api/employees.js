import { api } from './client';

/** `params` are `q`, `cursor` and `limit`. */
export const fetchEmployees = async (params) => (await api.get('/employees', { params })).data;
export const fetchEmployee = async (id) => (await api.get(`/employees/${id}`)).data;
export const createEmployee = async (fields) => (await api.post('/employees', fields)).data;
export const changeEmployee = async (id, fields) => (await api.patch(`/employees/${id}`, fields)).data;
export const issueSignInCode = async (id) => (await api.post(`/employees/${id}/sign-in-code`, {})).data.code;
