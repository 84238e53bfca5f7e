import { HR } from '../sampleKit.js';

export const SAMPLES = {
  'GET /attendance/review': [HR, () => ({})],
  'GET /attendance/review/reasons': [HR, () => ({})],
  'GET /attendance/review/counts': [HR, () => ({})],
  'GET /attendance/export': [HR, ({ month }) => ({ query: { month } })],
};
