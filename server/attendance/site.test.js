import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusalOf } from '../testing/apiClient.js';
import { LATE, siteFor, verdictOf } from '../testing/punching.js';

const reading = (elapsedMs, bootId = '41') => ({ bootId, elapsedMs });
const scannedAt = (scanned) => ({ clock: { scanned, captured: reading(500_000), sent: reading(500_000) } });

const VERDICTS = [
  ['a selfie 120 s after the scan', scannedAt(reading(380_000)), 'accepted'],
  ['a selfie 121 s after the scan', scannedAt(reading(379_000)), 'rejected: selfie_too_late'],
  ['a selfie before the scan', scannedAt(reading(501_000)), 'rejected: selfie_too_late'],
  ['a scan from another boot', scannedAt(reading(499_000, '40')), 'rejected: selfie_too_late'],
  ['no scan time', scannedAt(null), 'flagged: not_checked'],
  ['no selfie', { photoKey: null }, 'flagged: not_checked'],
  ['another QR code', { qrPayload: 'https://example.com' }, 'rejected: qr_invalid, not_checked'],
  ['a site id with no code', { qrPayload: null }, 'rejected: qr_invalid, not_checked'],
  ['a version that the code does not hold', { qrVersion: 2 }, 'rejected: qr_invalid'],
  ['a position 400 m away', { lat: -6.2036 }, 'flagged: outside_geofence'],
  ['a vague position', { accuracyM: 900 }, 'flagged: accuracy_too_low'],
  [
    'the head office’s proof',
    { qrPayload: null, liveness: { steps: [], frameKeys: [] } },
    'flagged: not_checked',
  ],
];

test('the operational verdicts', async (t) => {
  const { punch, clock } = await siteFor(t);
  for (const [fault, fields, verdict] of VERDICTS) {
    await t.test(`${fault}: ${verdict}`, async () => {
      clock.advance(86_400_000);
      assert.equal(verdictOf(await punch(fields)), verdict);
    });
  }
});

test('a valid scan and selfie give an accepted record with the site and the photo', async (t) => {
  const { punch, site, worker } = await siteFor(t);
  const { status, siteId, siteName, qrVersion, faceScore, photoKey } = await punch();
  assert.deepEqual(
    [status, siteId, siteName, qrVersion, faceScore],
    ['accepted', site.id, 'North Yard', 1, null],
  );
  assert.equal((await worker.get(`/media/${photoKey}`)).status, 200);
});

test('denied location today is flagged with no coordinates, whatever yesterday’s were', async (t) => {
  const { punch, clock } = await siteFor(t);
  await punch();
  clock.advance(86_400_000);
  const record = await punch({ lat: null, lng: null, accuracyM: null });
  assert.deepEqual(
    [verdictOf(record), record.lat, record.lng],
    ['flagged: location_unavailable', null, null],
  );
});

test('a rotated code is rejected, unless a late punch scanned it before the rotation', async (t) => {
  const { punch, site, hr, worker, payload, clock } = await siteFor(t);
  const rotated = (await hr.post(`/sites/${site.id}/rotate`)).body;
  assert.equal(refusalOf(await worker.post('/sites/verify', { payload })), '422 qr_outdated');
  const { siteId, name, qrVersion } = (await worker.post('/sites/verify', { payload: rotated.payload })).body;
  assert.deepEqual([siteId, name, qrVersion], [site.id, 'North Yard', 2]);

  assert.equal(verdictOf(await punch()), 'rejected: qr_outdated');
  assert.equal(verdictOf(await punch(LATE)), 'flagged: qr_outdated');
  clock.advance(86_400_000);
  assert.equal(verdictOf(await punch(LATE)), 'rejected: qr_outdated');
});

test('an old print cannot be renumbered, and an inactive site’s code is invalid', async (t) => {
  const { site, hr, worker, payload } = await siteFor(t);
  const rotated = (await hr.post(`/sites/${site.id}/rotate`)).body;
  const verify = async (code) => refusalOf(await worker.post('/sites/verify', { payload: code }));
  assert.equal(await verify(payload.replace(`${site.id}.1.`, `${site.id}.2.`)), '422 qr_invalid');
  await hr.patch(`/sites/${site.id}`, { active: false });
  assert.equal(await verify(rotated.payload), '422 qr_invalid');
});

test('the site’s secret is in no reply and no audit entry', async (t) => {
  const { site, hr, parts } = await siteFor(t);
  const { qrSecret } = await parts.db.selectFrom('sites').select('qrSecret').executeTakeFirst();
  const replies = [
    await hr.post(`/sites/${site.id}/rotate`),
    await hr.patch(`/sites/${site.id}`, { name: 'Yard' }),
    ...(await Promise.all(['/sites', `/sites/${site.id}`, `/sites/${site.id}/qr`, '/audit'].map(hr.get))),
  ];
  assert.deepEqual(
    replies.map(({ status, bytes }) => [status, bytes.includes(qrSecret)]),
    Array(6).fill([200, false]),
  );
});
