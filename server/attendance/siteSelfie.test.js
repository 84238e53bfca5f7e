import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { FACE_PROBLEM_MESSAGES } from '../../rules/faceQuality.js';
import { startFaceCheck } from '../faces/faceCheck.js';
import { createLog } from '../host/log.js';
import { addNoise, dim } from '../testing/alteredPictures.js';
import { refusalOf } from '../testing/apiClient.js';
import { readFace, skipWithoutFaces } from '../testing/faces.js';
import { LATE, siteFor, verdictOf } from '../testing/punching.js';
import { freshPicture } from '../testing/samples.js';
import { DRAWN_SELFIE, EMPTY_YARD, placeInScene } from '../testing/selfies.js';

const faceCheck = await startFaceCheck({ threads: 1 });
after(() => faceCheck.close());

const plain = (background, width = 480, height = 640) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** `punchWith(selfie, fields)`, each on a day of its own, judged by the real engine. */
async function siteWithRealEngine(t) {
  const { punch, worker, clock } = await siteFor(t, { faceCheck });
  return async (selfie, fields) => {
    clock.advance(86_400_000);
    return punch({ photoKey: await worker.upload(freshPicture(selfie)), ...fields });
  };
}

test('a blank or dark selfie is taken again, or flagged once the moment has passed', async (t) => {
  const punchWith = await siteWithRealEngine(t);
  const cases = [
    ['grey', await plain('grey'), 'blank'],
    ['white', await plain('white'), 'blank'],
    ['grey with a sensor’s noise', await addNoise(await plain('grey'), 15), 'blank'],
    ['one pixel', await plain('grey', 1, 1), 'blank'],
    ['a long strip', await plain('grey', 6000, 2), 'blank'],
    ['black', await plain('black'), 'too_dark'],
    ['a face in the dark', await dim(DRAWN_SELFIE, 0.1), 'too_dark'],
  ];
  for (const [name, selfie, problem] of cases) {
    const record = await punchWith(selfie);
    assert.deepEqual(
      [verdictOf(record), record.message],
      ['rejected: no_face', FACE_PROBLEM_MESSAGES[problem]],
      name,
    );
  }
  const late = await punchWith(await plain('grey'), LATE);
  assert.deepEqual([verdictOf(late), late.flagReason], ['flagged: no_face', FACE_PROBLEM_MESSAGES.blank]);
});

test('a selfie of the surroundings alone is flagged, and one with a face is accepted', async (t) => {
  const punchWith = await siteWithRealEngine(t);
  assert.equal(verdictOf(await punchWith(EMPTY_YARD)), 'flagged: selfie_without_face');
  assert.equal(verdictOf(await punchWith(DRAWN_SELFIE)), 'accepted');
});

test(
  'a real face a tenth of the picture wide passes anywhere in it, at night too',
  { skip: skipWithoutFaces },
  async (t) => {
    const punchWith = await siteWithRealEngine(t);
    const photo = readFace('london/001/smiling_front.jpg');
    const face = { centre: [240, 340], width: 270 };
    for (const scene of [EMPTY_YARD, await plain('black', 1280, 720)]) {
      for (const at of [
        [0, 0],
        [0.5, 0.5],
        [0.3, 0.8],
        [1, 1],
      ]) {
        const selfie = await placeInScene(photo, face, { scene, share: 0.1, at });
        assert.equal(verdictOf(await punchWith(selfie)), 'accepted', `at ${at}`);
      }
    }
  },
);

test('a busy check makes the phone wait, and a failing one flags the punch', async (t) => {
  const { worker, draft, punch, faceCheck: scripted } = await siteFor(t, { log: createLog({ write() {} }) });
  const waiting = await draft();
  scripted.isBusy = () => true;
  assert.equal(refusalOf(await worker.post('/attendance', waiting)), '503 busy');
  scripted.isBusy = () => false;
  scripted.answer(new Error('The model failed'));
  assert.equal(verdictOf(await punch()), 'flagged: not_checked');
});
