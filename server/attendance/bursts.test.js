import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import sharp from 'sharp';
import { QUICK_LENGTH, unit } from '../face-engine/descriptor.js';
import { SHADING_LENGTH } from '../face-engine/shading.js';
import { CAPTURES_REMEMBERED } from '../faces/earlierCaptures.js';
import { startFaceCheck } from '../faces/faceCheck.js';
import { fingerprintOf, reflectionOf } from '../faces/fingerprint.js';
import { DISGUISES } from '../testing/alteredPictures.js';
import { readFace, skipWithoutFaces } from '../testing/faces.js';
import { headOfficeFor, verdictOf } from '../testing/punching.js';
import { uploadCapture } from '../testing/samples.js';

const DAY_MS = 86_400_000;

const uploadBurst = (worker) => uploadCapture(worker, Array.from({ length: 10 }));
const sentKeys = ({ photoKey, liveness }) => [photoKey, ...liveness.frameKeys];

async function stillStored(worker, keys) {
  const replies = await Promise.all(keys.map((key) => worker.get(`/media/${key}`)));
  return keys.filter((_, index) => replies[index].status === 200);
}

test('of a burst, only the frames that were judged are kept, and sending it again changes nothing', async (t) => {
  const { worker, faceCheck, draft } = await headOfficeFor(t);
  faceCheck.answer({ used: [1, 3, 6, 9] });
  const punch = await draft(await uploadBurst(worker));
  const { body: record } = await worker.post('/attendance', punch);

  const judged = [1, 3, 6, 9].map((index) => sentKeys(punch)[index]);
  assert.equal(verdictOf(record), 'accepted');
  assert.deepEqual(sentKeys(record), judged);
  assert.deepEqual(await stillStored(worker, sentKeys(punch)), judged);
  const { body: again } = await worker.post('/attendance', punch);
  assert.deepEqual([verdictOf(again), sentKeys(again)], ['accepted', judged]);
});

test('a burst with a lost frame is flagged, and keeps one frame from each third for HR', async (t) => {
  const { worker, punch } = await headOfficeFor(t);
  const burst = await uploadBurst(worker);
  const sent = sentKeys(burst);
  burst.liveness.frameKeys.push(null);
  const record = await punch(burst);
  assert.equal(verdictOf(record), 'flagged: not_checked');
  assert.deepEqual(await stillStored(worker, sent), [sent[0], sent[3], sent[6], sent[9]]);
});

test('a frame of more than 3 megapixels is not looked at, and the punch is flagged', async (t) => {
  const { worker, punch } = await headOfficeFor(t);
  const withLastFrame = async (height) => {
    const frame = sharp({ create: { width: 1500, height, channels: 3, background: 'grey' } });
    return uploadCapture(worker, [undefined, undefined, undefined, await frame.jpeg().toBuffer()]);
  };
  assert.equal(verdictOf(await punch(await withLastFrame(2000))), 'accepted');
  const tooLarge = await punch({ kind: 'out', ...(await withLastFrame(2001)) });
  assert.equal(verdictOf(tooLarge), 'flagged: not_checked');
});

describe('copied frames', () => {
  function vector(name, outputLength) {
    const bytes = createHash('shake128', { outputLength }).update(name).digest();
    return unit(Float32Array.from(bytes, (byte) => byte - 127.5));
  }

  /** A measured face, unlike any of another name. */
  const frame = (name) => ({
    descriptor: { quick: vector(name, QUICK_LENGTH) },
    shading: vector(name, SHADING_LENGTH),
    mirroredShading: vector(`mirrored ${name}`, SHADING_LENGTH),
  });

  async function historyFor(t) {
    const company = await headOfficeFor(t);
    /** Clocks in on the next day with these frames. */
    function clockInWith(names) {
      company.clock.advance(DAY_MS);
      const faces = names.split(' ').map(frame);
      company.faceCheck.answer({
        marks: { fingerprint: fingerprintOf(faces), reflection: reflectionOf(faces) },
      });
      return company.punch().then(verdictOf);
    }
    return { ...company, clockInWith };
  }

  test('are known in any order and from several punches, but one like frame is no copy', async (t) => {
    const { clockInWith } = await historyFor(t);
    assert.equal(await clockInWith('a b c d'), 'accepted');
    assert.equal(await clockInWith('a e f g'), 'accepted');
    assert.equal(await clockInWith('c d a d'), 'flagged: frames_copied');
    assert.equal(await clockInWith('a b c new'), 'flagged: frames_copied');
    assert.equal(await clockInWith('a b f g'), 'flagged: frames_copied');
  });

  test('are looked for among a fixed number of the latest captures', async (t) => {
    const { clockInWith, parts } = await historyFor(t);
    await clockInWith('a b c d');
    await clockInWith('e f g h');
    const { db } = parts;
    await db
      .updateTable('captureFingerprints')
      .set({ serial: CAPTURES_REMEMBERED })
      .where('serial', '=', 2)
      .execute();
    await clockInWith('i j k l');
    assert.equal(await clockInWith('e f g h'), 'flagged: frames_copied');
    assert.equal(await clockInWith('a b c d'), 'accepted');
  });
});

describe('with real faces', { skip: skipWithoutFaces }, () => {
  let faceCheck;
  before(async () => {
    faceCheck = await startFaceCheck({ threads: 1 });
  });
  after(() => faceCheck.close());

  const photos = (mood, poses) => poses.split(' ').map((pose) => readFace(`london/001/${mood}_${pose}.jpg`));

  async function enrolledFor(t) {
    const company = await headOfficeFor(t, { faceCheck, enrolment: null });
    await company.enrol(company.worker, { pictures: photos('neutral', 'front left right') });
    t.after(() => faceCheck.setTemplate(company.worker.id, null));
    return company;
  }

  test('an old punch’s frames, saved again and posted two days back, are flagged', async (t) => {
    const { worker, punch, clock } = await enrolledFor(t);
    const burst = photos('smiling', 'front front left left front front right right');
    const honest = await punch(await uploadCapture(worker, burst));
    assert.equal(verdictOf(honest), 'accepted');

    clock.advance(3 * DAY_MS);
    const downloads = await Promise.all(sentKeys(honest).map((key) => worker.get(`/media/${key}`)));
    for (const [kind, hoursAgo, disguise] of [
      ['in', 48, 'saved again'],
      ['out', 35, 'rotated 4°'],
    ]) {
      const copies = await Promise.all(downloads.map(({ bytes }) => DISGUISES[disguise](bytes)));
      const backdated = { kind, offlineQueued: true, sentAfterMs: hoursAgo * 3_600_000 };
      const record = await punch({ ...backdated, ...(await uploadCapture(worker, copies)) });
      assert.equal(verdictOf(record), 'flagged: frames_copied');
    }
  });

  test('so are the enrolment’s photos, even mirrored', async (t) => {
    const { worker, punch } = await enrolledFor(t);
    const copies = await Promise.all(photos('neutral', 'front right front left').map(DISGUISES.mirrored));
    assert.equal(verdictOf(await punch(await uploadCapture(worker, copies))), 'flagged: frames_copied');
  });
});
