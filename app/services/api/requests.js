import { api } from './client';

const read = async (url, params) => (await api.get(url, { params })).data;

export const fetchRequests = (employeeId, cursor) => read('/requests', { employeeId, cursor });
export const fetchRequest = (id) => read(`/requests/${id}`);
export const fetchLeaveBalance = () => read('/requests/balance');
export const submitRequest = async (fields) => (await api.post('/requests', fields)).data;
export const changeRequestStatus = async (id, status, reason) =>
  (await api.patch(`/requests/${id}`, { status, reason })).data;

export const fetchAwaitingDecision = (cursor) => read('/team/pending', { cursor });
export const fetchTeamToday = (cursor) => read('/team/today', { cursor });

export const fetchCalendar = () => read('/calendar');
export const saveWorkWeek = async (workWeek) => (await api.patch('/calendar', { workWeek })).data;
export const fetchHolidays = (year, cursor) => read('/holidays', { year, cursor });
export const addHoliday = async (fields) => (await api.post('/holidays', fields)).data;
export const withdrawHoliday = (id) => api.patch(`/holidays/${id}`, { withdrawn: true });
