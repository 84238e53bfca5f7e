import { api } from './client';

export const fetchCompany = async () => (await api.get('/company')).data;
export const changeCompany = async (fields) => (await api.patch('/company', fields)).data;

export const fetchCalendar = async () => (await api.get('/calendar')).data;
export const fetchHolidays = async (year, cursor) =>
  (await api.get('/holidays', { params: { year, cursor } })).data;

// Each reply's `approvedLeave` says what the change did to leave.
export const saveWorkWeek = async (fields) => (await api.patch('/calendar', fields)).data;
export const addHoliday = async (fields) => (await api.post('/holidays', fields)).data;
export const withdrawHoliday = async (id) => (await api.patch(`/holidays/${id}`, { withdrawn: true })).data;
