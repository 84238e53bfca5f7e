import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusalOf } from '../testing/apiClient.js';
import { companyFor } from '../testing/testCompany.js';
import { settleTimeZone } from './company.js';

const MAKASSAR = { latitude: -5.14, longitude: 119.42, radiusM: 100 };

test('a server’s UTC is pointed out and given to no location, until HR chooses a zone', async (t) => {
  const { hr, parts } = await companyFor(t);
  await parts.db.deleteFrom('settings').execute();
  await parts.db.insertInto('settings').values({ key: 'timeZone', value: 'UTC' }).execute();
  const zoneOfNew = async (name) => (await hr.post('/locations', { ...MAKASSAR, name })).body.timeZone;

  assert.equal((await hr.patch('/company', { name: 'PT Maju' })).body.needsTimeZone, true);
  assert.equal(await zoneOfNew('Port'), 'Asia/Makassar');
  assert.equal(refusalOf(await hr.patch('/company', { timeZone: 'Jakarta' })), '422 invalid_time_zone');

  await hr.patch('/company', { timeZone: 'UTC' });
  assert.deepEqual((await hr.get('/company')).body, {
    name: 'PT Maju',
    timeZone: 'UTC',
    needsTimeZone: false,
  });
  assert.equal(await zoneOfNew('Depot'), 'UTC');
});

test('HR’s zone is audited and outlasts a restart, until the server’s setting itself changes', async (t) => {
  const { hr, parts } = await companyFor(t);
  await hr.patch('/company', { timeZone: 'Asia/Makassar' });
  const [{ before, after }] = (await hr.get('/audit?entityId=company')).body.items;
  assert.deepEqual([before, after], [{ timeZone: 'Asia/Jakarta' }, { timeZone: 'Asia/Makassar' }]);
  assert.equal(await settleTimeZone(parts.db, 'Asia/Jakarta'), 'Asia/Makassar');
  assert.equal(await settleTimeZone(parts.db, undefined), 'Asia/Makassar');
  assert.equal(await settleTimeZone(parts.db, 'Asia/Tokyo'), 'Asia/Tokyo');
});
