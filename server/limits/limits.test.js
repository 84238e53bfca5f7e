import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { expectSuccess, formWithFile, refusalOf } from '../testing/apiClient.js';
import { headOfficeFor, LATE, siteFor, verdictOf } from '../testing/punching.js';
import { freshPicture, honestPunch, samplePdf, uploadCapture } from '../testing/samples.js';
import { companyFor } from '../testing/testCompany.js';
import { awaitingRelease, storedFiles, until } from '../testing/watching.js';
import { DAILY_ALLOWANCES } from './allowances.js';

const MB = 1024 * 1024;
// From the test company's 01:02 UTC.
const SECONDS_TO_MIDNIGHT = (22 * 60 + 58) * 60;

const tryUpload = (person, bytes = freshPicture()) => person.post('/media', formWithFile(bytes));
async function tryEnrolment(person, photo) {
  const photoKeys = await Promise.all([1, 2, 3].map(() => person.upload(freshPicture(photo))));
  return person.post('/face-references', { photoKeys, consent: true });
}
const greyOf = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
const lower = (parts, allowances) => void (parts.allowances = { ...DAILY_ALLOWANCES, ...allowances });

test('a week’s queue, with every frame that a punch may have, goes through at once', async (t) => {
  const { worker, clock } = await headOfficeFor(t);
  const frame = Buffer.concat([freshPicture()], (400 * 1024) / 16);
  for (let index = 0; index < 14; index += 1) {
    const sentAfterMs = (14 - index) * 12 * 3_600_000;
    const capture = await uploadCapture(worker, Array(17).fill(frame));
    const punch = honestPunch(clock.now() - sentAfterMs, { ...LATE, ...capture, sentAfterMs });
    assert.equal((await worker.post('/attendance', punch)).status, 201);
  }
});

test('files named in rejected punches count: 100 MB a day, for each account', async (t) => {
  const { worker, hire, clock } = await siteFor(t);
  const large = Buffer.concat([freshPicture()], 5 * MB - 12);
  for (let count = 0; count < 20; count += 1) {
    const photoKey = await worker.upload(freshPicture(large));
    const { body } = await worker.post('/attendance', honestPunch(clock.now(), { photoKey }));
    assert.equal(body.status, 'rejected');
  }

  const { body, headers, status } = await tryUpload(worker);
  assert.deepEqual(
    [status, body.message, Number(headers['retry-after'])],
    [429, 'One account can send at most 100 MB a day. Try again in 23 hours.', SECONDS_TO_MIDNIGHT],
  );
  assert.equal((await tryUpload(await hire())).status, 201);
  clock.advance(SECONDS_TO_MIDNIGHT * 1000);
  assert.deepEqual([(await tryUpload(worker)).status, (await tryUpload(worker)).status], [201, 201]);
});

test('uploads sent together, or refused, do not get past the count; HR has ten times as many', async (t) => {
  const { hr, hire, parts } = await companyFor(t);
  lower(parts, { files: 3 });
  const worker = await hire();
  assert.equal(refusalOf(await tryUpload(worker, samplePdf().subarray(0, 20))), '422 damaged_file');
  const accepted = async (person) =>
    (await Promise.all(Array.from({ length: 40 }, () => tryUpload(person)))).filter(
      ({ status }) => status === 201,
    );
  assert.deepEqual([(await accepted(worker)).length, (await accepted(hr)).length], [2, 30]);
  assert.equal((await storedFiles(parts.files.root)).length, 32);
});

test('the 101st punch of a day waits, and is stored the next day with its own time', async (t) => {
  const { worker, draft, clock } = await siteFor(t);
  const post = (punch) => worker.post('/attendance', punch);
  const first = await draft();
  const record = expectSuccess(await post(first));
  for (let count = 1; count < 100; count += 1) expectSuccess(await post(honestPunch(clock.now())));
  assert.deepEqual([(await post(first)).status, (await post(first)).body.id], [200, record.id]);

  clock.advance(3_600_000);
  const [madeAt, last] = [clock.now(), await draft({ kind: 'out' })];
  assert.equal(refusalOf(await post(last)), '429 too_fast');
  clock.advance(86_400_000);
  const { clock: readings } = honestPunch(madeAt, { sentAfterMs: 86_400_000 });
  const stored = expectSuccess(await post({ ...last, offlineQueued: true, clock: readings }));
  assert.deepEqual([verdictOf(stored), stored.timestamp], ['accepted', last.timestamp]);
});

test('a punch turned away as busy uses none of the allowance', async (t) => {
  const { worker, draft, faceCheck, parts } = await headOfficeFor(t);
  lower(parts, { punches: 1 });
  const punch = await draft();
  faceCheck.isBusy = () => true;
  assert.equal(refusalOf(await worker.post('/attendance', punch)), '503 busy');
  faceCheck.isBusy = () => false;
  assert.equal((await worker.post('/attendance', punch)).status, 201);
});

test('enrolments are counted too', async (t) => {
  const { worker, parts } = await headOfficeFor(t, { enrolment: null });
  lower(parts, { enrolments: 2 });
  const replies = await Promise.all([1, 2, 3].map(() => tryEnrolment(worker)));
  assert.deepEqual(replies.map(refusalOf).sort(), ['201', '201', '429 too_fast']);
});

test('one account’s face checks run one at a time, and a colleague’s passes them', async (t) => {
  const { worker, draft, hire, enrol, faceCheck, clock } = await headOfficeFor(t);
  const colleague = await hire();
  await enrol(colleague);
  const { judge } = faceCheck;
  const { promise: released, release } = awaitingRelease();
  let begun = 0;
  faceCheck.judge = async (capture) => {
    if (capture.employeeId === worker.id) {
      begun += 1;
      await released;
    }
    return judge(capture);
  };

  const drafts = [await draft(), await draft(), await draft()];
  const held = Promise.all(drafts.map((punch) => worker.post('/attendance', punch)));
  await until(() => begun);
  const passing = await colleague.post(
    '/attendance',
    honestPunch(clock.now(), await uploadCapture(colleague)),
  );
  assert.deepEqual([verdictOf(passing.body), begun], ['accepted', 1]);
  release();
  assert.deepEqual((await held).map(refusalOf), ['201', '201', '201']);
});

test('a picture over 3 megapixels never reaches the face check, and its punch is kept', async (t) => {
  const { worker, punch, clock, faceCheck } = await headOfficeFor(t);
  const [largest, tooLarge] = [await greyOf(1500, 2000), await greyOf(1501, 2000)];
  assert.equal(verdictOf(await punch({ photoKey: await worker.upload(largest) })), 'accepted');

  clock.advance(86_400_000);
  const reached = [];
  faceCheck.judge = faceCheck.enrol = async () => reached.push('a picture');
  const record = await punch(await uploadCapture(worker, Array(4).fill(tooLarge)));
  const enrolment = await tryEnrolment(worker, tooLarge);
  assert.deepEqual(
    [verdictOf(record), refusalOf(enrolment), reached],
    ['flagged: not_checked', '413 too_large', []],
  );
});
