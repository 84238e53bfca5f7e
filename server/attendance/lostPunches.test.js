import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS } from '../../rules/localTime.js';
import { expectSuccess } from '../testing/apiClient.js';
import { headOfficeFor, verdictOf } from '../testing/punching.js';
import { backUpRowsOf } from '../testing/rollBack.js';

const receiptOf = ({ id, kind, seal, status, reasons, timestamp }) => ({
  id,
  kind,
  seal,
  status,
  reasons,
  timestamp,
});

async function backedUpOffice(t) {
  const office = await headOfficeFor(t);
  const { worker } = office;
  return {
    ...office,
    restore: await backUpRowsOf(office, [worker]),
    ask: async (...punches) => expectSuccess(await worker.post('/attendance/settled', { punches })),
    sendAgain: async (record, changes, person = worker) =>
      expectSuccess(await person.post('/attendance/sent-again', { ...receiptOf(record), ...changes })),
  };
}

test('a lost day comes back once, with its times and proof, and is hours when HR accepts it together', async (t) => {
  const { clock, hr, worker, punch, month, review, restore, ask, sendAgain } = await backedUpOffice(t);
  const day = [await punch()];
  clock.advance(9 * HOUR_MS);
  day.push(await punch({ kind: 'out' }));
  const ids = day.map(({ id }) => id);
  assert.deepEqual(await ask(...day), { lostIds: [], changed: [] });

  await restore();
  clock.advance(96 * HOUR_MS);
  assert.deepEqual((await ask(...day)).lostIds, ids);
  const proofOf = ({ timestamp, receivedAt, lat, faceScore, locationName }) => [
    timestamp,
    receivedAt,
    lat,
    faceScore,
    locationName,
  ];
  for (const record of day) {
    const again = await sendAgain(record);
    assert.deepEqual(
      [verdictOf(again), again.photoKey, proofOf(again)],
      ['flagged: sent_again', null, proofOf(record)],
    );
    assert.equal((await worker.post('/attendance/sent-again', receiptOf(record))).status, 200);
  }
  assert.deepEqual([(await review()).length, (await month())[0].hours], [2, null]);

  expectSuccess(
    await hr.post('/attendance/review/decisions', { ids, status: 'accepted', reason: 'Restored' }),
  );
  assert.deepEqual([await review(), (await month())[0].hours], [[], 9]);
});

test('no punch comes back looking better, whatever the phone says of it', async (t) => {
  const { hr, faceCheck, punch, restore, ask, sendAgain } = await backedUpOffice(t);
  faceCheck.answer({ faceScore: 0.2 });
  const stranger = await punch();
  faceCheck.answer();
  const byHr = await punch();
  expectSuccess(await hr.patch(`/attendance/${byHr.id}`, { status: 'rejected', reason: 'A photo' }));
  const mocked = await punch({ mocked: true });
  const { changed } = await ask(stranger, byHr, mocked);
  assert.deepEqual(
    changed.map(({ id }) => id),
    [byHr.id],
  );

  await restore();
  const again = [];
  for (const record of [stranger, changed[0], mocked])
    again.push(await sendAgain(record, { status: 'accepted', reasons: [] }));
  assert.deepEqual(again.map(verdictOf), [
    'rejected: face_not_recognised, sent_again',
    'rejected: sent_again',
    'flagged: mock_location, sent_again',
  ]);
  assert.equal(again[1].message, 'Rejected by HR: A photo');
});

test('a receipt that is missing, altered, or another punch’s or person’s never counts as proof', async (t) => {
  const office = await backedUpOffice(t);
  const { hire, punch, restore, sendAgain } = office;
  const record = await punch();
  assert.doesNotMatch(Buffer.from(record.seal, 'base64url').toString('latin1'), /faceScore/);
  const colleague = await hire();
  const restoreColleague = await backUpRowsOf(office, [colleague]);
  await restore();
  assert.equal(verdictOf(await sendAgain(record, {}, colleague)), 'flagged: sent_again_unproven');
  await restoreColleague();

  const claims = { status: 'flagged', reasons: ['sent_again', 'constructor'] };
  for (const changes of [{ seal: null }, { seal: record.seal.slice(0, -4) }, { id: randomUUID() }]) {
    const unproven = await sendAgain(record, { ...claims, ...changes });
    await restore();
    // Nor does the receipt that it is given then.
    assert.deepEqual(
      [unproven, await sendAgain(unproven)].map(verdictOf),
      Array(2).fill('flagged: sent_again_unproven'),
    );
    await restore();
  }
  const rejected = { seal: null, status: 'rejected', reasons: ['face_not_recognised'] };
  assert.equal(
    verdictOf(await sendAgain(record, rejected)),
    'rejected: face_not_recognised, sent_again_unproven',
  );
});

test('a colleague learns nothing of a punch from its id', async (t) => {
  const { hire, punch } = await backedUpOffice(t);
  const record = await punch();
  const colleague = await hire();
  const asked = await colleague.post('/attendance/settled', { punches: [{ id: record.id }] });
  assert.deepEqual(asked.body, { lostIds: [record.id], changed: [] });
  assert.equal((await colleague.post('/attendance/sent-again', receiptOf(record))).body.code, 'id_reused');
});

test('a time that HR has entered meanwhile stands, and the lost one is put before HR', async (t) => {
  const { hr, worker, punch, review, restore, sendAgain } = await backedUpOffice(t);
  const record = await punch();
  await restore();
  const entry = { employeeId: worker.id, kind: 'in', date: '2027-03-01', time: '07:30', reason: 'Lost' };
  expectSuccess(await hr.post('/attendance/manual', entry));
  assert.equal(verdictOf(await sendAgain(record)), 'rejected: already_clocked_in, sent_again');
  assert.deepEqual(
    (await review()).map(({ type }) => type),
    ['rejected'],
  );
});

test('a lost retry replaces the failed try again', async (t) => {
  const office = await headOfficeFor(t);
  const { worker, faceCheck, punch } = office;
  faceCheck.answer({ livenessPassed: false });
  const kept = [await punch(), await punch(), await punch()].at(-1);
  const restore = await backUpRowsOf(office, [worker]);
  faceCheck.answer();
  const retry = await punch();
  await restore();

  const again = await worker.post('/attendance/sent-again', receiptOf(retry));
  assert.deepEqual(
    [verdictOf(again.body), (await worker.get(`/attendance/${kept.id}`)).body.status],
    ['flagged: sent_again', 'rejected'],
  );
});

test('a punch comes back though its enrolment was lost with it', async (t) => {
  const office = await headOfficeFor(t, { enrolment: null });
  const restore = await backUpRowsOf(office, [office.worker]);
  await office.enrol(office.worker);
  const record = await office.punch();
  await restore();
  const again = await office.worker.post('/attendance/sent-again', receiptOf(record));
  assert.equal(verdictOf(again.body), 'flagged: sent_again');
});

test('a phone that asks is told of a loss before its punch is judged; one that does not is judged as ever', async (t) => {
  const { worker, draft, punch, restore } = await backedUpOffice(t);
  const clockIn = await punch();
  const clockOut = await draft({ kind: 'out' });
  await restore();
  const post = async (fields) => (await worker.post('/attendance', { ...clockOut, ...fields })).body;
  const asking = { previousPunchId: clockIn.id, canUploadAgain: true };

  assert.equal((await post(asking)).code, 'earlier_punch_lost');
  assert.equal((await post({ canUploadAgain: true })).code, 'frames_lost');
  assert.equal(verdictOf(await post()), 'rejected: not_clocked_in, not_checked');
  assert.equal((await post(asking)).id, clockOut.id);
});
