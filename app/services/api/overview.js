import { api } from './client';

// The small summaries that Home shows.
export const fetchRequestCounts = async () => (await api.get('/requests/counts')).data;
export const fetchLatestSlip = async () => (await api.get('/slips/latest')).data.slip;
export const fetchReviewCounts = async () => (await api.get('/attendance/review/counts')).data;
