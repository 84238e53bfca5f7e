import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OFFICE } from '../testing/samples.js';
import { companyFor } from '../testing/testCompany.js';

test('a radius is 50 to 500 whole metres, and a zone must exist', async (t) => {
  const { hr } = await companyFor(t);
  const statusOf = async (fields) => (await hr.post('/locations', { ...OFFICE, ...fields })).status;
  for (const radiusM of [50, 500]) assert.equal(await statusOf({ radiusM }), 201);
  for (const radiusM of [49, 501, 99.5]) assert.equal(await statusOf({ radiusM }), 422);
  assert.equal(await statusOf({ latitude: 106.8, longitude: -6.2 }), 422);
  assert.equal(await statusOf({ timeZone: 'Asia/Bandung' }), 422);
  assert.equal(await statusOf({ latitude: null }), 400);
});

test('a location takes the company’s zone, and its changes are audited', async (t) => {
  const { hr, office } = await companyFor(t);
  assert.equal(office.timeZone, 'Asia/Jakarta');
  await hr.patch(`/locations/${office.id}`, { radiusM: 150 });
  const [entry] = (await hr.get(`/audit?entityId=${office.id}`)).body.items;
  assert.deepEqual([entry.before, entry.after], [{ radiusM: 100 }, { radiusM: 150 }]);
});
