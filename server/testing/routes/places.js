import { HR, made, next, SIGNED_IN } from '../sampleKit.js';
import { OFFICE } from '../samples.js';

const newSite = ({ office }) => ({ name: `Depot ${next()}`, locationId: office.id });
const addSite = (world) => made(world.hr.post('/sites', newSite(world)));

export const SAMPLES = {
  'GET /locations': [SIGNED_IN, () => ({})],
  'GET /locations/{id}': [SIGNED_IN, ({ office }) => ({ id: office.id })],
  'POST /locations': [HR, () => ({ body: { ...OFFICE, name: `Branch ${next()}` } })],
  'PATCH /locations/{id}': [HR, ({ office }) => ({ id: office.id, body: { radiusM: 100 + (next() % 400) } })],
  'GET /sites': [SIGNED_IN, () => ({})],
  'GET /sites/{id}': [SIGNED_IN, ({ site }) => ({ id: site.id })],
  'POST /sites': [HR, (world) => ({ body: newSite(world) })],
  'PATCH /sites/{id}': [HR, ({ site }) => ({ id: site.id, body: { name: `Yard ${next()}` } })],
  'GET /sites/{id}/qr': [HR, ({ site }) => ({ id: site.id })],
  'GET /sites/{id}/sheet': [HR, ({ site }) => ({ id: site.id })],
  'POST /sites/{id}/rotate': [HR, async (world) => ({ id: (await addSite(world)).id })],
  'POST /sites/verify': [SIGNED_IN, ({ payload }) => ({ body: { payload } })],
};
