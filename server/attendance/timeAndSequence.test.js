import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusalOf } from '../testing/apiClient.js';
import { headOfficeFor, LATE, verdictOf } from '../testing/punching.js';

const HOUR_MS = 3_600_000;
const jakarta = (day, time) => `2027-03-0${day}T${time}:00+07:00`;
const summary = ({ date, in: clockIn, out, hours, status }) => [date, clockIn, out, hours, status];

test('23:30 UTC on 31 March is 06:30 on 1 April, and listed in April', async (t) => {
  const { punch, clock, month } = await headOfficeFor(t);
  clock.set('2027-03-31T23:30:00Z');
  await punch();
  assert.deepEqual(await month('2027-03'), []);
  assert.deepEqual((await month('2027-04')).map(summary), [['2027-04-01', '06:30', null, null, 'open']]);
});

test('a day shows the location’s times, whatever zone the phone writes them in', async (t) => {
  const { punch, clock, month } = await headOfficeFor(t);
  await punch({ timestamp: '2027-02-28T20:02:00-05:00' });
  clock.set(jakarta(1, '17:11'));
  await punch({ kind: 'out' });
  assert.deepEqual((await month()).map(summary), [['2027-03-01', '08:02', '17:11', 9.15, 'completed']]);
});

test('each location counts days in its own zone', async (t) => {
  const { punch, hr, office } = await headOfficeFor(t);
  await hr.patch(`/locations/${office.id}`, { timeZone: 'America/New_York' });
  const { date, localTime } = await punch();
  assert.deepEqual([date, localTime], ['2027-02-28', '20:02']);
});

test('a missing clock-out flags Monday with no invented hours, and Tuesday is open', async (t) => {
  const { punch, clock, month, review } = await headOfficeFor(t);
  clock.set(jakarta(1, '08:00'));
  await punch();
  clock.set('2027-03-01T23:59:59+07:00');
  assert.deepEqual([(await month())[0].status, await review()], ['open', []]);

  clock.set(jakarta(2, '07:55'));
  assert.equal(verdictOf(await punch()), 'accepted');
  assert.deepEqual((await month()).map(summary), [
    ['2027-03-02', '07:55', null, null, 'open'],
    ['2027-03-01', '08:00', null, null, 'flagged'],
  ]);
  assert.deepEqual(
    (await review()).map(({ type, date }) => [type, date]),
    [['missing_clock_out', '2027-03-01']],
  );
});

test('a clock-out that arrives the next day clears the flag', async (t) => {
  const { punch, clock, month, review } = await headOfficeFor(t);
  await punch();
  clock.set(jakarta(2, '07:02'));
  await punch({ kind: 'out', offlineQueued: true, sentAfterMs: 14 * HOUR_MS });
  assert.deepEqual((await month()).map(summary), [['2027-03-01', '08:02', '17:02', 9, 'completed']]);
  assert.deepEqual(await review(), []);
});

test('a second punch of a kind is rejected, live or late, and kept', async (t) => {
  const { punch, month, clock } = await headOfficeFor(t);
  await punch({ mocked: true });
  clock.advance(HOUR_MS);
  await punch({ kind: 'out' });
  assert.equal(verdictOf(await punch(LATE)), 'rejected: already_clocked_in');
  assert.equal(verdictOf(await punch({ kind: 'out' })), 'rejected: already_clocked_out');
  assert.equal((await month())[0].records.length, 4);
});

test('of simultaneous clock-ins exactly one stands', async (t) => {
  const { punch } = await headOfficeFor(t);
  const records = await Promise.all(Array.from({ length: 6 }, () => punch()));
  assert.deepEqual(records.map(({ status }) => status).sort(), ['accepted', ...Array(5).fill('rejected')]);
});

test('a resent punch gets its first verdict, and a resent rejection counts once', async (t) => {
  const { worker, draft, faceCheck, month } = await headOfficeFor(t);
  faceCheck.answer({ faceScore: 0.1 });
  const body = await draft();
  const together = await Promise.all([1, 2, 3].map(() => worker.post('/attendance', body)));
  assert.deepEqual(together.map(({ status }) => status).sort(), [200, 200, 201]);

  faceCheck.answer();
  const again = await worker.post('/attendance', { ...body, offlineQueued: true });
  assert.deepEqual([again.status, again.body], [200, together[0].body]);
  assert.equal((await month())[0].records.length, 1);
  assert.equal((await worker.get('/attendance/today')).body.blocked, false);
});

test('an id cannot be used for another punch, or by another person', async (t) => {
  const { worker, draft, hire } = await headOfficeFor(t);
  const body = await draft();
  await worker.post('/attendance', body);
  const otherClock = { ...body.clock, captured: { bootId: '41', elapsedMs: 1 } };
  for (const change of [{ kind: 'out' }, { timestamp: jakarta(1, '07:00') }, { clock: otherClock }]) {
    assert.equal(refusalOf(await worker.post('/attendance', { ...body, ...change })), '409 id_reused');
  }
  assert.equal(refusalOf(await (await hire()).post('/attendance', body)), '409 id_reused');
});

test('drift of exactly 5:00 passes and 5:01 is flagged; both keep the true time', async (t) => {
  const { punch, clock } = await headOfficeFor(t);
  clock.set(jakarta(1, '08:50'));
  const exact = await punch({ ...LATE, timestamp: '2027-03-01T08:35:00+07:00' });
  clock.set(jakarta(2, '08:50'));
  const over = await punch({ ...LATE, timestamp: '2027-03-02T08:34:59+07:00' });
  assert.deepEqual([verdictOf(exact), exact.localTime], ['accepted', '08:40']);
  assert.deepEqual(
    [verdictOf(over), over.localTime, over.deviceTimestamp],
    ['flagged: clock_drift', '08:40', '2027-03-02T01:34:59.000Z'],
  );
});

test('a live punch from a phone with a wrong clock takes the server’s time, unflagged', async (t) => {
  const { punch } = await headOfficeFor(t);
  const record = await punch({ timestamp: jakarta(1, '07:00') });
  assert.deepEqual([verdictOf(record), record.localTime], ['accepted', '08:02']);
});

test('a time that cannot be rebuilt is flagged, and is no later than arrival', async (t) => {
  const { punch } = await headOfficeFor(t);
  const record = await punch({ clock: null, timestamp: jakarta(5, '07:00') });
  assert.deepEqual(
    [verdictOf(record), record.date, record.localTime],
    ['flagged: time_unverified', '2027-03-01', '08:02'],
  );
});

test('a punch is very late after 72 hours', async (t) => {
  const { punch, clock } = await headOfficeFor(t);
  assert.equal(verdictOf(await punch({ ...LATE, sentAfterMs: 72 * HOUR_MS })), 'accepted');
  clock.advance(24 * HOUR_MS);
  assert.equal(verdictOf(await punch({ ...LATE, sentAfterMs: 72 * HOUR_MS + 1 })), 'flagged: sent_very_late');
});
