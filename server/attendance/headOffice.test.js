import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLog } from '../host/log.js';
import { refusalOf } from '../testing/apiClient.js';
import { headOfficeFor, LATE, verdictOf } from '../testing/punching.js';
import { freshPicture, samplePdf, uploadCapture } from '../testing/samples.js';

const DAY_MS = 86_400_000;
const SILENT_LOG = { log: createLog({ write() {} }) };

/** What is wrong with a punch, and its status when live and when late. */
const VERDICTS = [
  ['nothing', {}, null, 'accepted', 'accepted'],
  ['a score of exactly 0.80', { face: { faceScore: 0.8 } }, null, 'accepted', 'accepted'],
  ['a score of 0.795', { face: { faceScore: 0.795 } }, 'face_uncertain', 'flagged', 'flagged'],
  ['a score of exactly 0.60', { face: { faceScore: 0.6 } }, 'face_uncertain', 'flagged', 'flagged'],
  ['a score of 0.5999', { face: { faceScore: 0.5999 } }, 'face_not_recognised', 'rejected', 'rejected'],
  [
    'doubt about a turned face',
    { face: { turnedFaceInDoubt: true } },
    'face_uncertain',
    'flagged',
    'flagged',
  ],
  [
    'no face',
    { face: { problem: 'no_face', faceScore: null, livenessPassed: null } },
    'no_face',
    'rejected',
    'flagged',
  ],
  ['failed liveness', { face: { livenessPassed: false } }, 'liveness_failed', 'rejected', 'flagged'],
  ['a failing engine', { face: new Error('out of memory') }, 'not_checked', 'flagged', 'flagged'],
  ['accuracy 80 m at 145 m', { lat: -6.2013, accuracyM: 80 }, null, 'accepted', 'accepted'],
  ['accuracy 80 m at 156 m', { lat: -6.2014, accuracyM: 80 }, 'outside_geofence', 'rejected', 'flagged'],
  ['accuracy 101 m at the centre', { accuracyM: 101 }, 'accuracy_too_low', 'rejected', 'flagged'],
  ['unknown accuracy', { accuracyM: null }, 'accuracy_too_low', 'rejected', 'flagged'],
  ['no position', { lat: null, lng: null, accuracyM: null }, 'location_unavailable', 'rejected', 'flagged'],
  ['a mocked fix', { mocked: true }, 'mock_location', 'flagged', 'flagged'],
  ['a browser', { platform: 'web' }, 'browser', 'flagged', 'flagged'],
  ['a clock-out first', { kind: 'out' }, 'not_clocked_in', 'rejected', 'flagged'],
  ['a lost front picture', { photoKey: null }, 'not_checked', 'flagged', 'flagged'],
  ['an unknown picture', { photoKey: 'f'.repeat(32) }, 'not_checked', 'flagged', 'flagged'],
  ['no head turns', { liveness: null }, 'not_checked', 'flagged', 'flagged'],
  [
    'lost frames',
    { liveness: { steps: ['left', 'front', 'right'], frameKeys: [null, null, null] } },
    'not_checked',
    'flagged',
    'flagged',
  ],
  [
    'prompts of its own choosing',
    { liveness: { steps: [], frameKeys: [] } },
    'liveness_failed',
    'rejected',
    'flagged',
  ],
  ['a site’s proof', { liveness: null, qrPayload: 'HRIS1' }, 'not_checked', 'flagged', 'flagged'],
];

test('the head office verdicts', async (t) => {
  const { punch, faceCheck, clock } = await headOfficeFor(t, SILENT_LOG);
  for (const [fault, { face, ...fields }, reason, whenLive, whenLate] of VERDICTS) {
    await t.test(`${fault}: ${whenLive} when live, ${whenLate} when late`, async () => {
      faceCheck.answer(face);
      for (const [timing, status] of [
        [{}, whenLive],
        [LATE, whenLate],
      ]) {
        clock.advance(2 * DAY_MS);
        assert.equal(
          verdictOf(await punch({ ...fields, ...timing })),
          reason ? `${status}: ${reason}` : status,
        );
      }
    });
  }
});

test('an accepted punch carries its proof and the sentence to show', async (t) => {
  const { punch } = await headOfficeFor(t);
  const { message, faceScore, livenessPassed, flagReason, date, distanceM } = await punch({ lat: -6.2003 });
  assert.deepEqual(
    { message, faceScore, livenessPassed, flagReason, date, distanceM },
    {
      message: 'Clocked in 08:02',
      faceScore: 0.93,
      livenessPassed: true,
      flagReason: null,
      date: '2027-03-01',
      distanceM: 33,
    },
  );
});

test('a good face with a mocked fix is flagged, and HR sees why', async (t) => {
  const { punch, review } = await headOfficeFor(t);
  await punch({ mocked: true });
  const [{ type, record }] = await review();
  assert.deepEqual([type, record.flagReason], ['flagged', 'The phone reported a mock location.']);
});

test('all reasons are kept, and the message names the one that rejected', async (t) => {
  const { punch, faceCheck } = await headOfficeFor(t);
  faceCheck.answer({ faceScore: 0.2 });
  const record = await punch({ ...LATE, kind: 'out', mocked: true });
  assert.equal(verdictOf(record), 'rejected: face_not_recognised, not_clocked_in, mock_location');
  assert.equal(record.message, 'Face not recognised');
});

test('a dark picture says so', async (t) => {
  const { punch, faceCheck } = await headOfficeFor(t);
  faceCheck.answer({ problem: 'too_dark', faceScore: null, livenessPassed: null });
  assert.match((await punch()).message, /dark/i);
});

test('0,0 is stored as no position', async (t) => {
  const { punch } = await headOfficeFor(t);
  const { lat, lng, reasons } = await punch({ lat: 0, lng: 0 });
  assert.deepEqual([lat, lng, reasons], [null, null, ['location_unavailable']]);
});

test('a company can allow browsers', async (t) => {
  const { punch } = await headOfficeFor(t, { allowBrowserClocking: true });
  assert.equal(verdictOf(await punch({ platform: 'web' })), 'accepted');
});

test('with no face enrolled a live punch is rejected and a late one flagged', async (t) => {
  const { punch } = await headOfficeFor(t, { enrolment: null });
  assert.equal(verdictOf(await punch()), 'rejected: face_not_enrolled');
  assert.equal(verdictOf(await punch(LATE)), 'flagged: face_not_enrolled');
});

test('a face that awaits HR flags the punch', async (t) => {
  const { punch } = await headOfficeFor(t, { enrolment: 'pending' });
  assert.equal(verdictOf(await punch()), 'flagged: face_not_approved');
});

test('with no active location the punch is kept and flagged', async (t) => {
  const { punch, hr, office } = await headOfficeFor(t);
  await hr.patch(`/locations/${office.id}`, { active: false });
  assert.equal(verdictOf(await punch()), 'flagged: not_checked');
});

test('the third failed liveness in a day goes to HR, and is no strike', async (t) => {
  const { punch, faceCheck, worker } = await headOfficeFor(t);
  faceCheck.answer({ livenessPassed: false });
  const statuses = [await punch(), await punch(), await punch()].map(({ status }) => status);
  assert.deepEqual(statuses, ['rejected', 'rejected', 'flagged']);
  assert.equal((await worker.get('/attendance/today')).body.blocked, false);
});

test('pictures cannot serve twice, by key or by bytes, whoever sends them', async (t) => {
  const { punch, worker, hire, enrol, draft, clock } = await headOfficeFor(t);
  const bytes = freshPicture();
  const first = await punch({ photoKey: await worker.upload(bytes) });
  clock.advance(DAY_MS);
  assert.equal(verdictOf(await punch({ liveness: first.liveness })), 'rejected: frames_reused');
  assert.equal(verdictOf(await punch({ photoKey: await worker.upload(bytes) })), 'rejected: frames_reused');

  const colleague = await hire();
  const { photoKeys } = await enrol(colleague);
  for (const photoKey of [await colleague.upload(bytes), photoKeys[0]]) {
    const { body } = await colleague.post(
      '/attendance',
      await draft({ ...(await uploadCapture(colleague)), photoKey }),
    );
    assert.equal(verdictOf(body), 'rejected: frames_reused');
  }
});

test('a colleague’s upload or a PDF is no proof, and stays theirs', async (t) => {
  const { punch, worker, hire } = await headOfficeFor(t);
  const theirs = await (await hire()).upload(freshPicture());
  const record = await punch({ photoKey: theirs });
  assert.deepEqual([verdictOf(record), record.photoKey], ['flagged: not_checked', null]);
  assert.equal((await worker.get(`/media/${theirs}`)).status, 403);
  assert.equal(
    verdictOf(await punch({ kind: 'out', photoKey: await worker.upload(samplePdf()) })),
    'flagged: not_checked',
  );
});

test('a busy face check asks the phone to send again, and stores nothing', async (t) => {
  const { worker, draft, faceCheck, month } = await headOfficeFor(t);
  const punch = await draft();
  faceCheck.isBusy = () => true;
  const reply = await worker.post('/attendance', punch);
  assert.deepEqual([refusalOf(reply), reply.headers['retry-after'], await month()], ['503 busy', '3', []]);
});
