import { api } from './client';

const read = async (url, params) => (await api.get(url, { params })).data;

export const fetchReviewEntries = (params) => read('/attendance/review', params);
export const fetchReviewReasons = (params) => read('/attendance/review/reasons', params);
export const fetchReviewCounts = () => read('/attendance/review/counts');
export const fetchPendingCorrections = (cursor) =>
  read('/attendance/corrections', { status: 'pending', cursor });
export const fetchSpotChecks = (params) => read('/attendance/spot-checks', params);
export const fetchCompanyDay = (params) => read('/attendance/overview', params);
export const fetchCompanyGroups = (params) => read('/attendance/overview/groups', params);
export const fetchExports = (params) => read('/attendance/exports', params);
export const fetchExportReadiness = (params) => read('/attendance/export/readiness', params);

/** `changes` is `{ reason, revision, status?, date?, time?, trustPhone? }`. */
export const decidePunch = (id, changes) => api.patch(`/attendance/${id}`, changes);

/** Decides these records as they were seen: none that has changed since, and none in place of another. */
export const decidePunches = (records, status, reason) =>
  api.post('/attendance/review/decisions', {
    ids: records.map(({ id }) => id),
    revisions: Object.fromEntries(records.map(({ id, revision }) => [id, revision])),
    keepStanding: true,
    status,
    reason,
  });

export const decideCorrection = (id, decision) => api.patch(`/attendance/corrections/${id}`, decision);

export const enterPunch = (entry) => api.post('/attendance/manual', entry);

export const unblockEmployee = (id, reason) => api.post(`/employees/${id}/unblock`, { reason });
