import assert from 'node:assert/strict';
import { test } from 'node:test';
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
