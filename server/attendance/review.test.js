import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusalOf } from '../testing/apiClient.js';
import { headOfficeFor, LATE, verdictOf } from '../testing/punching.js';

const reason = 'Seen at the front desk';
const EVENING = '2027-03-01T20:00:00+07:00';

async function strikeOut({ punch, faceCheck }) {
  faceCheck.answer({ faceScore: 0.3 });
  const records = [await punch(), await punch(), await punch()];
  faceCheck.answer();
  return records;
}

test('three unrecognised faces block the day and tell HR once', async (t) => {
  const company = await headOfficeFor(t);
  const { punch, hr, clock } = company;
  await strikeOut(company);
  assert.equal(verdictOf(await punch()), 'rejected: blocked');
  assert.equal(verdictOf(await punch(LATE)), 'flagged: blocked');
  assert.deepEqual(
    (await hr.get('/inbox')).body.items.map(({ title }) => title).filter((title) => /blocked/.test(title)),
    ['Clocking blocked: Employee 1'],
  );
  assert.deepEqual((await hr.get('/attendance/review/counts')).body, {
    review: 2,
    blocked: 1,
    faceApprovals: 0,
  });

  clock.set('2027-03-02T00:00:00+07:00');
  assert.equal((await hr.get('/attendance/review/counts')).body.blocked, 0);
  assert.equal(verdictOf(await punch()), 'accepted');
});

test('a block stands for its rejections in the review list and its count, until it ends', async (t) => {
  const company = await headOfficeFor(t);
  const awaiting = async () => [
    (await company.review()).map(({ type }) => type),
    (await company.hr.get('/attendance/review/counts')).body.review,
  ];
  await strikeOut(company);
  assert.deepEqual(await awaiting(), [['blocked'], 1]);
  company.clock.set('2027-03-02T00:00:00+07:00');
  assert.deepEqual(await awaiting(), [['rejected'], 1]);
});

test('HR unblocks with a reason, which gives three new tries', async (t) => {
  const company = await headOfficeFor(t);
  const { punch, hr, worker, review } = company;
  await strikeOut(company);
  assert.equal(
    refusalOf(await hr.post(`/employees/${worker.id}/unblock`, { reason: ' ' })),
    '422 invalid_field',
  );
  await hr.post(`/employees/${worker.id}/unblock`, { reason });
  assert.equal((await review()).length, 1);
  assert.deepEqual((await strikeOut(company)).map(verdictOf), Array(3).fill('rejected: face_not_recognised'));

  await hr.post(`/employees/${worker.id}/unblock`, { reason });
  assert.equal(verdictOf(await punch()), 'accepted');
  assert.deepEqual(await review(), []);
  const [entry] = (await hr.get(`/audit?entityId=${worker.id}`)).body.items;
  assert.deepEqual([entry.action, entry.actorId, entry.reason], ['unblocked', hr.id, reason]);
});

test('accepting a flagged punch makes its hours count, and keeps the first verdict', async (t) => {
  const { punch, hr, clock, month, review } = await headOfficeFor(t);
  const { id } = await punch({ mocked: true });
  clock.set('2027-03-01T17:02:00+07:00');
  await punch({ kind: 'out' });
  const hoursOf = async () => (await month()).map((day) => [day.status, day.hours, day.hoursAwaitingReview]);
  assert.deepEqual(await hoursOf(), [['flagged', null, 9]]);

  const { body } = await hr.patch(`/attendance/${id}`, { status: 'accepted', reason });
  assert.deepEqual([verdictOf(body), body.originalStatus], ['accepted: mock_location', 'flagged']);
  assert.deepEqual([await hoursOf(), await review()], [[['completed', 9, null]], []]);
  const [entry] = (await hr.get(`/audit?entityId=${id}`)).body.items;
  assert.deepEqual([entry.before.status, entry.after.status, entry.reason], ['flagged', 'accepted', reason]);
});

test('a rejection stays listed until a punch stands or HR confirms it', async (t) => {
  const { punch, hr, review, month } = await headOfficeFor(t);
  const { id } = await punch({ lat: -6.3 });
  assert.deepEqual(
    (await review()).map((item) => [item.type, item.id]),
    [['rejected', id]],
  );
  const { body } = await hr.patch(`/attendance/${id}`, { status: 'rejected', reason: 'Was at home' });
  assert.deepEqual(
    [body.message, await review(), (await month())[0].status],
    ['Rejected by HR: Was at home', [], 'rejected'],
  );
});

test('rejecting a clock-in puts its clock-out up for review', async (t) => {
  const { punch, hr, review, month } = await headOfficeFor(t);
  const clockIn = await punch();
  const clockOut = await punch({ kind: 'out' });
  await hr.patch(`/attendance/${clockIn.id}`, { status: 'rejected', reason });
  assert.deepEqual([(await review()).map(({ id }) => id), (await month())[0].hours], [[clockOut.id], null]);
});

test('HR cannot enter a second clock-in into an open shift', async (t) => {
  const { punch, hr, worker, clock } = await headOfficeFor(t);
  await punch();
  clock.set(EVENING);
  const entry = { employeeId: worker.id, kind: 'in', date: '2027-03-01', time: '07:30', reason };
  assert.equal(refusalOf(await hr.post('/attendance/manual', entry)), '409 already_clocked_in');
});

test('HR enters a forgotten clock-out on the location’s clock, also past midnight', async (t) => {
  const { punch, hr, worker, clock, month, review } = await headOfficeFor(t);
  clock.set(EVENING);
  await punch();
  clock.set('2027-03-03T09:00:00+07:00');
  const enter = (date, time) =>
    hr.post('/attendance/manual', { employeeId: worker.id, kind: 'out', date, time, reason });
  assert.equal(refusalOf(await enter('2027-03-01', '19:00')), '422 not_clocked_in');
  assert.equal(refusalOf(await enter('2027-03-03', '09:01')), '422 in_the_future');

  const { status, body } = await enter('2027-03-02', '02:00');
  assert.deepEqual([status, body.shiftDate, body.enteredByHr], [201, '2027-03-01', true]);
  assert.deepEqual([(await month())[0].hours, await review()], [6, []]);
});

test('a corrected time moves the punch, keeps the original, and must fit the day', async (t) => {
  const { punch, hr, clock, month, review } = await headOfficeFor(t);
  const { id, timestamp } = await punch();
  clock.set('2027-03-01T17:00:00+07:00');
  await punch({ kind: 'out' });
  clock.set(EVENING);
  const correct = (date, time) => hr.patch(`/attendance/${id}`, { date, time, reason });
  assert.equal(refusalOf(await correct('2027-03-01', '18:00')), '422 after_clock_out');
  assert.equal((await correct('2027-03-01', '07:30')).body.localTime, '07:30');
  assert.equal((await month())[0].hours, 9.5);

  assert.equal((await correct('2027-02-26', '08:00')).body.originalTimestamp, timestamp);
  assert.deepEqual(
    (await review()).map(({ type, date }) => `${date} ${type}`),
    ['2027-03-01 flagged', '2027-02-26 missing_clock_out'],
  );
});

test('only a sole administrator decides their own attendance', async (t) => {
  const { hr, hire, clock } = await headOfficeFor(t);
  const entry = { employeeId: hr.id, kind: 'in', timestamp: new Date(clock.now()).toISOString(), reason };
  const { status, body } = await hr.post('/attendance/manual', entry);
  assert.equal(status, 201);

  await hire({ role: 'hr_admin' });
  const attempts = [
    await hr.post('/attendance/manual', { ...entry, kind: 'out' }),
    await hr.patch(`/attendance/${body.id}`, { status: 'rejected', reason }),
    await hr.post(`/employees/${hr.id}/unblock`, { reason }),
  ];
  assert.deepEqual(attempts.map(refusalOf), Array(3).fill('403 own_case'));
});

test('only HR gets the reference photos with a punch', async (t) => {
  const { punch, hr, worker } = await headOfficeFor(t);
  const { id } = await punch();
  assert.equal((await hr.get(`/attendance/${id}`)).body.referencePhotoKeys.length, 3);
  assert.deepEqual((await worker.get(`/attendance/${id}`)).body.referencePhotoKeys, []);
});
