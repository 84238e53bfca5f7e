import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess, refusalOf } from '../testing/apiClient.js';
import { headOfficeFor, inJakarta, LATE, verdictOf } from '../testing/punching.js';

const note = 'On floor 18';
const propose = (worker, kind, date, time) =>
  worker.post('/attendance/corrections', { kind, date, time, reason: 'Flat battery' });
const settle = (hr, { body }, status, reason) =>
  hr.patch(`/attendance/corrections/${body.id}`, { status, reason });
const latestMessage = async (person) => (await person.get('/inbox')).body.items[0];

test('a note sends a weak or distant position to HR, and excuses nothing else', async (t) => {
  const { punchAt, faceCheck } = await headOfficeFor(t);
  assert.equal(
    verdictOf(await punchAt('2027-03-01 08:00', 'in', { lat: -6.3, note: ' ' })),
    'rejected: outside_geofence',
  );
  const weak = await punchAt('2027-03-01 08:01', 'in', { accuracyM: 140, note });
  assert.deepEqual([verdictOf(weak), weak.note], ['flagged: accuracy_too_low', note]);

  faceCheck.answer({ livenessPassed: false });
  const still = await punchAt('2027-03-01 17:00', 'out', { lat: -6.3, note });
  assert.equal(verdictOf(still), 'rejected: liveness_failed, outside_geofence');
});

test('a passing retry replaces the third failure, and the morning’s failures spare the evening', async (t) => {
  const { punchAt, faceCheck, review, today } = await headOfficeFor(t);
  faceCheck.answer({ livenessPassed: false });
  const tries = [];
  for (const minute of [0, 1, 2, 3]) tries.push(await punchAt(`2027-03-01 08:0${minute}`, 'in'));
  assert.deepEqual(
    tries.map((record) => `${verdictOf(record)} ${record.mayRetry}`),
    [0, 1, 2, 3].map((index) =>
      index === 2 ? 'flagged: liveness_failed true' : 'rejected: liveness_failed false',
    ),
  );

  faceCheck.answer();
  assert.equal(verdictOf(await punchAt('2027-03-01 08:04', 'in')), 'accepted');
  const { day } = await today();
  assert.deepEqual(
    [day.in, day.records[2].message, await review()],
    ['08:04', 'Replaced by a later try', []],
  );

  faceCheck.answer({ livenessPassed: false });
  assert.equal(verdictOf(await punchAt('2027-03-01 17:00', 'out')), 'rejected: liveness_failed');
});

test('a retry that is rejected, or hours later, leaves the kept punch alone', async (t) => {
  const { punchAt, faceCheck, today } = await headOfficeFor(t);
  faceCheck.answer({ livenessPassed: false });
  await punchAt('2027-03-01 08:00', 'in', LATE);
  faceCheck.answer({ faceScore: 0.3 });
  assert.equal(verdictOf(await punchAt('2027-03-01 08:15', 'in')), 'rejected: face_not_recognised');
  faceCheck.answer();
  assert.equal(verdictOf(await punchAt('2027-03-01 13:00', 'in')), 'rejected: already_clocked_in');
  assert.equal((await today()).day.in, '08:00');
});

test('approving a face accepts the punches that were flagged for nothing else', async (t) => {
  const { punchAt, hr, month } = await headOfficeFor(t, { enrolment: 'pending' });
  await punchAt('2027-03-01 08:00', 'in');
  await punchAt('2027-03-01 16:00', 'out');
  await punchAt('2027-03-02 08:00', 'in', { mocked: true });
  const [{ id }] = (await hr.get('/face-references?status=pending')).body.items;
  expectSuccess(await hr.patch(`/face-references/${id}`, { status: 'approved' }));
  const [tuesday, monday] = await month();
  assert.deepEqual([monday.hours, verdictOf(tuesday.records[0])], [8, 'flagged: mock_location']);
});

test('a proposed clock-out becomes hours in one step, as an audited entry', async (t) => {
  const { punchAt, clock, worker, hr, month, today, review } = await headOfficeFor(t);
  await punchAt('2027-03-01 08:00', 'in');
  clock.set(inJakarta('2027-03-02 07:30'));
  assert.equal(refusalOf(await propose(worker, 'in', '2027-03-02', '07:31')), '422 in_the_future');
  const proposal = await propose(worker, 'out', '2027-03-01', '17:00');
  assert.deepEqual([proposal.status, proposal.body.status], [201, 'pending']);
  assert.equal((await propose(worker, 'out', '2027-03-01', '17:00')).body.id, proposal.body.id);
  assert.equal((await month())[0].hours, null);

  const { punchId } = expectSuccess(await settle(hr, proposal, 'approved'));
  assert.deepEqual(
    [(await month())[0].hours, await review(), (await today()).corrections[0].status],
    [9, [], 'approved'],
  );
  const [entry] = (await hr.get(`/audit?entityId=${punchId}`)).body.items;
  assert.deepEqual(
    [entry.action, entry.actorId, entry.reason],
    ['entered', hr.id, 'At the employee’s request: Flat battery'],
  );
  assert.equal(
    (await latestMessage(worker)).title,
    'Your clock-out at 17:00 on 1 Mar 2027 was entered by HR',
  );
  assert.equal(refusalOf(await settle(hr, proposal, 'rejected')), '409 already_decided');
});

test('a proposal for a wrong time moves that punch, and a rejected one changes nothing', async (t) => {
  const { punchAt, worker, hr, month } = await headOfficeFor(t);
  const { id } = await punchAt('2027-03-01 11:00', 'in');
  await punchAt('2027-03-01 17:00', 'out');
  await settle(hr, await propose(worker, 'in', '2027-03-01', '06:00'), 'rejected', 'The doors open at 07:00');
  assert.deepEqual(
    [(await month())[0].hours, (await latestMessage(worker)).text],
    [6, 'The doors open at 07:00'],
  );

  const proposal = await propose(worker, 'in', '2027-03-01', '08:00');
  const { punchId, replacesTime } = expectSuccess(await settle(hr, proposal, 'approved'));
  assert.deepEqual([punchId, replacesTime, (await month())[0].hours], [id, '11:00', 9]);
});

test('nobody approves their own proposal, sees a colleague’s, or has more than 20 waiting', async (t) => {
  const { hr, hire, worker } = await headOfficeFor(t);
  await hire({ role: 'hr_admin' });
  assert.equal(
    refusalOf(await settle(hr, await propose(hr, 'in', '2027-03-01', '07:00'), 'approved')),
    '403 own_case',
  );
  assert.deepEqual((await worker.get('/attendance/corrections')).body.items, []);
  for (let day = 1; day <= 20; day += 1)
    expectSuccess(await propose(worker, 'in', `2027-01-${day + 10}`, '08:00'));
  assert.equal(refusalOf(await propose(worker, 'in', '2027-02-01', '08:00')), '422 too_many_pending');
});

test('two proposals make a second shift, and leave the clocked one alone', async (t) => {
  const { punchAt, worker, hr, month } = await headOfficeFor(t);
  await punchAt('2027-03-01 13:00', 'in');
  await punchAt('2027-03-01 17:00', 'out');
  const proposals = [
    await propose(worker, 'in', '2027-03-01', '07:00'),
    await propose(worker, 'out', '2027-03-01', '11:00'),
  ];
  for (const proposal of proposals) expectSuccess(await settle(hr, proposal, 'approved'));
  assert.equal((await month())[0].hours, 8);
});

test('a proposal never replaces a punch that HR was not shown', async (t) => {
  const { punchAt, worker, hr, month, clock } = await headOfficeFor(t);
  await punchAt('2027-03-01 08:00', 'in');
  clock.set(inJakarta('2027-03-01 20:00'));
  const proposal = await propose(worker, 'out', '2027-03-01', '19:00');
  await punchAt('2027-03-01 15:00', 'out', { offlineQueued: true, sentAfterMs: 6 * 3_600_000 });
  assert.equal(refusalOf(await settle(hr, proposal, 'approved')), '409 changed_meanwhile');
  const [{ replacesTime }] = (await hr.get('/attendance/corrections?status=pending')).body.items;
  assert.deepEqual([replacesTime, (await month())[0].hours], ['15:00', 7]);
});

test('an approved time settles no doubt about the proof', async (t) => {
  const { punchAt, worker, hr, review } = await headOfficeFor(t);
  await punchAt('2027-03-01 08:00', 'in', { mocked: true });
  expectSuccess(await settle(hr, await propose(worker, 'in', '2027-03-01', '07:59'), 'approved'));
  assert.deepEqual(
    (await review()).map(({ record }) => [record.localTime, verdictOf(record)]),
    [['07:59', 'flagged: mock_location']],
  );
});
