import { HR } from '../sampleKit.js';

export const SAMPLES = {
  'GET /audit': [HR, ({ owner }) => ({ query: { entityId: owner.id } })],
};
