import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusalOf } from '../testing/apiClient.js';
import { openSite } from '../testing/punching.js';
import { next } from '../testing/sampleKit.js';
import { OFFICE } from '../testing/samples.js';
import { companyFor } from '../testing/testCompany.js';

test('a radius is 50 to 500 whole metres, and a zone must exist', async (t) => {
  const { hr } = await companyFor(t);
  const statusOf = async (fields) =>
    (await hr.post('/locations', { ...OFFICE, name: `Branch ${next()}`, ...fields })).status;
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

test('a location has no start time and is not overnight until HR says so', async (t) => {
  const { hr, office } = await companyFor(t);
  const hoursOf = ({ overnight, startsAt, graceMinutes }) => ({ overnight, startsAt, graceMinutes });
  const change = (fields) => hr.patch(`/locations/${office.id}`, fields);
  assert.deepEqual(hoursOf(office), { overnight: false, startsAt: null, graceMinutes: 0 });
  const nights = { overnight: true, startsAt: '22:00', graceMinutes: 10 };
  assert.deepEqual(hoursOf((await change(nights)).body), nights);
  assert.deepEqual(hoursOf((await change({ startsAt: null })).body), { ...nights, startsAt: null });
  for (const graceMinutes of [-1, 2.5, 241]) assert.equal((await change({ graceMinutes })).status, 422);
});

test('two locations or two sites cannot share a name, but twins that exist can be edited', async (t) => {
  const company = await companyFor(t);
  const { hr, office, parts } = company;
  await openSite(company);
  assert.equal(
    refusalOf(await hr.post('/locations', { ...OFFICE, name: ' head  OFFICE' })),
    '409 already_taken',
  );
  const twice = await Promise.all(
    ['Gate', 'gate'].map((name) => hr.post('/sites', { name, locationId: office.id })),
  );
  assert.deepEqual(twice.map(refusalOf).sort(), ['201', '409 already_taken']);
  const { id } = twice.find(({ status }) => status === 201).body;
  assert.equal(refusalOf(await hr.patch(`/sites/${id}`, { name: 'north yard' })), '409 already_taken');

  await parts.db.updateTable('sites').set({ name: 'North Yard' }).execute();
  assert.equal((await hr.patch(`/sites/${id}`, { active: false })).status, 200);
});

test('a scan tells the site’s circle and clock, and says so when the site or its location is inactive', async (t) => {
  const company = await companyFor(t);
  const { hr, office } = company;
  const { site, payload } = await openSite(company);
  const scan = async () => (await hr.post('/sites/verify', { payload })).body;
  await hr.patch(`/sites/${site.id}`, { active: false });
  assert.match(JSON.stringify(await scan()), /This site is not active/);

  await hr.patch(`/sites/${site.id}`, { active: true });
  await hr.patch(`/locations/${office.id}`, { active: false, timeZone: 'Asia/Jayapura' });
  for (const told of [await scan(), (await hr.get('/sites')).body.items[0]]) {
    assert.deepEqual([told.locationActive, told.radiusM, told.utcOffsetMinutes], [false, 100, 540]);
  }
});
