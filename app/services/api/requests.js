import { api } from './client';

const read = async (url, params) => (await api.get(url, { params })).data;

export const fetchRequests = (employeeId, cursor) => read('/requests', { employeeId, cursor });
export const fetchRequest = (id) => read(`/requests/${id}`);
export const fetchLeaveBalance = () => read('/requests/balance');
export const submitRequest = async (fields) => (await api.post('/requests', fields)).data;
export const fetchRequestCounts = () => read('/requests/counts');
export const changeRequestStatus = (id, decision) => api.patch(`/requests/${id}`, decision);
export const changeLeaveDay = (id, day) => api.patch(`/requests/${id}/days`, day);

export const fetchAwaitingDecision = (scope, cursor) => read('/team/pending', { scope, cursor });
export const fetchTeamToday = (cursor) => read('/team/today', { cursor });
