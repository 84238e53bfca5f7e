import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPhoneOf, hashDeviceId } from '../phones/phones.js';
import { refusalOf } from '../testing/apiClient.js';
import { createScriptedFaceCheck } from '../testing/doubles.js';
import { headOfficeFor, verdictOf } from '../testing/punching.js';
import { freshPicture, samplePdf } from '../testing/samples.js';
import { openGallery } from './gallerySync.js';

const stateOf = async (person) => {
  const { faceStatus, facePending, faceRejectionReason } = (await person.get('/me')).body;
  return [faceStatus, facePending, faceRejectionReason];
};

test('an enrolment is pending until HR decides, once', async (t) => {
  const { worker, enrol, hr } = await headOfficeFor(t, { enrolment: null });
  assert.deepEqual(await stateOf(worker), ['none', false, null]);
  const { id, consentAt } = await enrol(worker, { approve: false });
  assert.deepEqual([await stateOf(worker), consentAt], [['pending', true, null], '2027-03-01T01:02:00.000Z']);

  await hr.patch(`/face-references/${id}`, { status: 'rejected', reason: 'Take off the mask' });
  assert.deepEqual(await stateOf(worker), ['rejected', false, 'Take off the mask']);
  assert.equal(
    refusalOf(await hr.patch(`/face-references/${id}`, { status: 'approved' })),
    '409 already_decided',
  );
});

test('the approved face stays in force while a newer one waits, and only the newest waits', async (t) => {
  const { worker, enrol, hr, punch } = await headOfficeFor(t);
  await enrol(worker, { approve: false });
  const newest = await enrol(worker, { approve: false });
  assert.deepEqual([await stateOf(worker), verdictOf(await punch())], [['approved', true, null], 'accepted']);
  assert.deepEqual(
    (await hr.get('/face-references?status=pending')).body.items.map(({ id }) => id),
    [newest.id],
  );
});

test('the same photos sent twice at once make one enrolment', async (t) => {
  const { worker, hr } = await headOfficeFor(t, { enrolment: null });
  const photoKeys = await Promise.all([1, 2, 3].map(() => worker.upload(freshPicture())));
  const send = () => worker.post('/face-references', { photoKeys, consent: true });
  const replies = await Promise.all([send(), send()]);
  const { items } = (await hr.get(`/face-references?employeeId=${worker.id}`)).body;
  assert.deepEqual(
    replies.map(({ status, body }) => [status, [body.id]]),
    Array(2).fill([201, items.map(({ id }) => id)]),
  );
});

test('each decision about a face is told to its owner, and kept with who made it and why', async (t) => {
  const { worker, enrol, hr } = await headOfficeFor(t, { enrolment: null });
  const reject = ({ id }, reason) => hr.patch(`/face-references/${id}`, { status: 'rejected', reason });
  await enrol(worker, { approve: false });
  await reject(await enrol(worker, { approve: false }), 'Too dark');
  await reject(await enrol(worker), 'This is someone else');

  const oldestFirst = async (reply, line) => (await reply).body.items.map(line).reverse();
  assert.deepEqual(await oldestFirst(worker.get('/inbox'), ({ title, text }) => [title, text]), [
    ['Your face photos were not approved', 'Too dark'],
    ['Your face is approved', ''],
    ['Your face’s approval was withdrawn', 'This is someone else'],
  ]);
  assert.deepEqual(
    await oldestFirst(hr.get(`/audit?facesOf=${worker.id}`), (entry) => [
      entry.actorName,
      entry.action,
      entry.reason,
    ]),
    [
      [worker.fullName, 'enrolled', null],
      [worker.fullName, 'replaced', null],
      [worker.fullName, 'enrolled', null],
      [hr.fullName, 'rejected', 'Too dark'],
      [worker.fullName, 'enrolled', null],
      [hr.fullName, 'approved', null],
      [hr.fullName, 'rejected', 'This is someone else'],
    ],
  );
});

test('an approval accepts the punches that waited only on it', async (t) => {
  const { hr, punch, review } = await headOfficeFor(t, { enrolment: 'pending' });
  const waiting = await punch();
  assert.equal(verdictOf(waiting), 'flagged: face_not_approved');
  const [{ id }] = (await hr.get('/face-references?status=pending')).body.items;
  await hr.patch(`/face-references/${id}`, { status: 'approved' });
  assert.deepEqual(
    [verdictOf((await hr.get(`/attendance/${waiting.id}`)).body), await review()],
    ['accepted', []],
  );
});

test('HR can withdraw a mistaken approval', async (t) => {
  const { worker, enrol, hr, punch } = await headOfficeFor(t, { enrolment: null });
  const { id } = await enrol(worker);
  await hr.patch(`/face-references/${id}`, { status: 'rejected', reason: 'This is someone else' });
  assert.equal(verdictOf(await punch()), 'rejected: face_not_enrolled');
});

test('enrolment needs consent and three usable pictures of one’s own', async (t) => {
  const { worker, hr, faceCheck } = await headOfficeFor(t, { enrolment: null });
  const [first, second, third] = await Promise.all([1, 2, 3].map(() => worker.upload(freshPicture())));
  const send = (last, consent = true) =>
    worker.post('/face-references', { photoKeys: [first, second, last], consent });
  assert.equal(refusalOf(await send(third, false)), '422 consent_required');
  assert.equal(refusalOf(await send('missing')), '422 unknown_file');
  assert.equal(refusalOf(await send(await hr.upload(freshPicture()))), '403 forbidden');
  assert.equal(refusalOf(await send(await worker.upload(samplePdf()))), '415 wrong_file_type');

  faceCheck.enrol = async () => ({ problem: 'too_dark', photo: 2 });
  const { body } = await send(third);
  assert.deepEqual([body.code, body.photo, await stateOf(worker)], ['too_dark', 2, ['none', false, null]]);
});

test('one of two administrators cannot approve their own face', async (t) => {
  const { hr, hire, enrol } = await headOfficeFor(t);
  await hire({ role: 'hr_admin' });
  const { id } = await enrol(hr, { approve: false });
  assert.equal(refusalOf(await hr.patch(`/face-references/${id}`, { status: 'approved' })), '403 own_case');
});

test('HR is warned of a face that matches a colleague', async (t) => {
  const { hr, hire, enrol, worker, faceCheck } = await headOfficeFor(t);
  await enrol(await hire(), { approve: false });
  faceCheck.findLookAlike = () => worker.id;
  const [{ lookAlike }] = (await hr.get('/face-references?status=pending')).body.items;
  assert.deepEqual(lookAlike, { id: worker.id, fullName: worker.fullName });
});

test('an enrolment’s phone is kept as a hash, shown to HR in words, and trusted with the approval', async (t) => {
  const { hr, hire, worker, parts } = await headOfficeFor(t, { enrolment: null });
  const colleague = await hire();
  async function enrolFrom(deviceId, person) {
    const photoKeys = await Promise.all([1, 2, 3].map(() => person.upload(freshPicture())));
    const sent = await person.post('/face-references', { photoKeys, consent: true, deviceId });
    const listed = await hr.get('/face-references?status=pending');
    const decided = await hr.patch(`/face-references/${sent.body.id}`, { status: 'approved' });
    for (const { bytes } of [sent, listed, decided])
      assert.ok(!bytes.includes(deviceId) && !bytes.includes(hashDeviceId(deviceId)));
    const [{ newPhone, phoneOwner }] = listed.body.items;
    return [newPhone, phoneOwner];
  }
  assert.deepEqual(await enrolFrom('first-phone', worker), [false, null]);
  assert.equal(await findPhoneOf(parts.db, worker.id), hashDeviceId('first-phone'));
  assert.deepEqual(await enrolFrom('first-phone', colleague), [false, worker.fullName]);
  assert.deepEqual(await enrolFrom('second-phone', worker), [true, null]);
});

test('colleagues in the face check are the active, approved ones', async (t) => {
  const { hr, hire, enrol, worker, faceCheck, parts } = await headOfficeFor(t);
  const colleagues = async () => (await parts.gallery.catchUp()) ?? [...faceCheck.templates.keys()];
  await enrol(await hire(), { approve: false });
  assert.deepEqual(await colleagues(), [worker.id]);
  await hr.patch(`/employees/${worker.id}`, { active: false });
  assert.deepEqual(await colleagues(), []);
  await hr.patch(`/employees/${worker.id}`, { active: true });
  assert.deepEqual(await colleagues(), [worker.id]);
});

test('a new model makes its templates again from the photos', async (t) => {
  const { parts, worker } = await headOfficeFor(t);
  const faceCheck = { ...createScriptedFaceCheck(), modelVersion: 'next' };
  await openGallery({ ...parts, faceCheck });
  assert.equal(String(faceCheck.templates.get(worker.id)), 'recomputed');
});
