import { api } from './client';

export const fetchReviewItems = async (cursor) =>
  (await api.get('/attendance/review', { params: { cursor } })).data;

/** `changes` is `{ reason, status?, date?, time? }`. */
export const decidePunch = (id, changes) => api.patch(`/attendance/${id}`, changes);

export const enterPunch = (entry) => api.post('/attendance/manual', entry);

export const unblockEmployee = (id, reason) => api.post(`/employees/${id}/unblock`, { reason });
