import { ANYONE } from '../sampleKit.js';

export const SAMPLES = {
  'GET /health': [ANYONE, () => ({})],
  'GET /openapi.json': [ANYONE, () => ({})],
};
