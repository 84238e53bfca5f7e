import { ANYONE, HR } from '../sampleKit.js';

export const SAMPLES = {
  'GET /health': [ANYONE, () => ({})],
  'GET /server/warnings': [HR, () => ({})],
  'GET /server/restore': [HR, () => ({})],
  'POST /server/restore/checked': [HR, () => ({})],
  'GET /openapi.json': [ANYONE, () => ({})],
};
