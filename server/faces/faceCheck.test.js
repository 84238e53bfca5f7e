import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import sharp from 'sharp';
import { faceReasons } from '../../rules/faceScore.js';
import { blur, compose, dim, holdUpPrint } from '../testing/alteredPictures.js';
import { readFace, skipWithoutFaces } from '../testing/faces.js';
import { startFaceCheck } from './faceCheck.js';

const [ANA, BEA, CY] = ['001', '002', '004'];
const STEPS = ['left', 'front', 'right'];

const photo = (person, pose, mood = 'smiling') => readFace(`london/${person}/${mood}_${pose}.jpg`);
const doing = (person, poses) => poses.map((pose) => photo(person, pose));
const neutral = (person) => STEPS.map((pose) => photo(person, pose, 'neutral'));

let check;
before(async () => {
  check = await startFaceCheck({ threads: 1 });
});
after(() => check.close());

test('bytes that show nobody get a problem, never an error', async () => {
  const plain = (background, width = 480) =>
    sharp({ create: { width, height: 640, channels: 3, background } })
      .jpeg()
      .toBuffer();
  const wall = await plain('grey');
  const pictures = [
    [Buffer.alloc(0), 'no_face'],
    [Buffer.from('%PDF-1.4'), 'no_face'],
    [wall.subarray(0, 400), 'no_face'],
    [wall, 'no_face'],
    [await plain('grey', 1), 'no_face'],
    [await plain('black'), 'too_dark'],
  ];
  for (const [bytes, problem] of pictures) {
    assert.deepEqual(await check.enrol([bytes, bytes, bytes]), { problem, photo: 0 });
  }
  assert.equal(await check.recompute([wall, wall, wall]), null);
});

test('a template of another model is refused', () => {
  assert.throws(() => check.setTemplate('ana', Buffer.alloc(512)), /must be recomputed/);
});

test('it is busy only while its backlog is long', async () => {
  const backlog = Array.from({ length: 100 }, () => check.recompute([Buffer.alloc(0)]));
  assert.equal(check.isBusy(), true);
  await Promise.all(backlog);
  assert.equal(check.isBusy(), false);
});

describe('with real faces', { skip: skipWithoutFaces }, () => {
  let template;
  before(async () => {
    ({ template } = await check.enrol(neutral(ANA)));
  });

  const judge = (capture) =>
    check.judge({
      employeeId: 'ana',
      template,
      front: photo(ANA, 'front'),
      steps: STEPS,
      frames: doing(ANA, STEPS),
      ...capture,
    });
  const reasons = async (capture) => faceReasons(await judge(capture));

  test('the only employee of a company is accepted', async () => {
    assert.deepEqual(await reasons(), []);
  });

  test('so is one who enrolled at another sitting, facing the camera', async () => {
    const sitting = (number, poses) =>
      poses.map((pose) => readFace(`pointing04/01/s${number}_${pose}_level.jpg`));
    const enrolment = await check.enrol(sitting(1, ['front', 'front', 'left15']));
    const [front, ...frames] = sitting(2, ['front', 'left30', 'front', 'right45']);
    assert.deepEqual(await reasons({ ...enrolment, front, frames }), []);
  });

  test('another person is not recognised, though alive', async () => {
    const result = await judge({ front: photo(BEA, 'front'), frames: doing(BEA, STEPS) });
    assert.deepEqual(faceReasons(result), ['face_not_recognised']);
    assert.equal(result.livenessPassed, true);
  });

  test('a still photo, the wrong order, and a photo followed by another’s turns fail liveness', async () => {
    const cheats = [
      doing(ANA, ['front', 'front', 'front']),
      doing(ANA, STEPS.toReversed()),
      doing(BEA, STEPS),
      [photo(ANA, 'left'), photo(ANA, 'front'), photo(BEA, 'right')],
    ];
    for (const frames of cheats) assert.deepEqual(await reasons({ frames }), ['liveness_failed']);
  });

  test('a raised chin in the first frame is not taken for a print', async () => {
    const sitting = (number, poses) => poses.map((pose) => readFace(`pointing04/02/s${number}_${pose}.jpg`));
    const enrolment = await check.enrol(sitting(1, ['front_level', 'left15_level', 'right15_level']));
    const [front, ...frames] = sitting(2, ['front_up', 'left30_level', 'front_level', 'right30_level']);
    assert.deepEqual(await reasons({ ...enrolment, front, frames }), []);
  });

  const burst = (person, poses) => doing(person, poses.split(' '));

  test('a late burst passes, though its first frame is dark or blurred', async () => {
    const frames = burst(ANA, 'front front front left left front right');
    for (const front of [await dim(photo(ANA, 'front'), 0.1), await blur(photo(ANA, 'front'), 8)]) {
      const result = await judge({ front, frames });
      assert.deepEqual([faceReasons(result), result.used], [[], [1, 4, 6, 7]]);
    }
  });

  test('a burst fails when it is still, skips front, turns every way or borrows its turns', async () => {
    const cheats = [
      burst(ANA, 'front front front front front'),
      burst(ANA, 'front left left right right'),
      burst(ANA, 'left front right front left front right'),
      [...burst(BEA, 'left left'), photo(ANA, 'front'), ...burst(BEA, 'right right')],
    ];
    for (const frames of cheats) assert.deepEqual(await reasons({ frames }), ['liveness_failed']);
  });

  test('a bent print is not accepted, whichever way it starts and turns', async () => {
    const views = await Promise.all(
      [0, 35, -35, 55, -55].map((degrees) =>
        holdUpPrint(photo(ANA, 'front'), { degrees, distance: 1.2, bend: 2 }),
      ),
    );
    for (const front of views.slice(0, 3)) {
      for (const turned of views.slice(1)) {
        for (const side of ['left', 'right'])
          assert.notDeepEqual(await reasons({ front, steps: [side], frames: [turned] }), []);
      }
      for (const [slightly, far] of [
        [1, 3],
        [2, 4],
      ].map((pair) => pair.map((view) => views[view]))) {
        const frames = [slightly, far, slightly, front, slightly, far];
        for (const side of ['left', 'right'])
          assert.notDeepEqual(await reasons({ front, steps: [side, 'front', side], frames }), []);
      }
    }
  });

  test('without its frames a capture is scored, and liveness is unknown', async () => {
    const { faceScore, livenessPassed } = await judge({ steps: [], frames: [] });
    assert.ok(faceScore >= 0.8);
    assert.equal(livenessPassed, null);
  });

  test('sideways, large, PNG and grey pictures are read', async () => {
    const image = () => sharp(photo(ANA, 'front'));
    const variants = [
      image().rotate(270).withMetadata({ orientation: 6 }).jpeg(),
      image().resize(2400).jpeg(),
      image().ensureAlpha().png(),
      image().toColourspace('b-w').jpeg(),
    ];
    for (const variant of variants) {
      const { faceScore } = await judge({ front: await variant.toBuffer(), steps: [], frames: [] });
      assert.ok(faceScore >= 0.6, `scored ${faceScore}`);
    }
  });

  test('enrolment and capture both say what to fix', async () => {
    const [ana, cy] = [photo(ANA, 'front'), photo(CY, 'front')];
    const faults = {
      too_dark: await dim(ana, 0.1),
      blurred: await blur(ana, 8),
      too_far: await compose(480, 640, [{ jpeg: ana, width: 120, left: 180, top: 240 }]),
      two_faces: await compose(640, 480, [
        { jpeg: ana, width: 320, left: 0, top: 20 },
        { jpeg: cy, width: 320, left: 320, top: 20 },
      ]),
    };
    for (const [problem, front] of Object.entries(faults)) {
      assert.deepEqual(await check.enrol([ana, front, ana]), { problem, photo: 1 });
      assert.deepEqual(await judge({ front }), {
        problem,
        faceScore: null,
        livenessPassed: null,
        turnedFaceInDoubt: false,
        used: [0, 1, 2, 3],
      });
    }
  });

  test('a bystander in the background passes', async () => {
    const front = await compose(480, 640, [
      { jpeg: photo(ANA, 'front'), width: 480, left: 0, top: 0 },
      { jpeg: photo(CY, 'front'), width: 200, height: 200, left: 280, top: 0 },
    ]);
    assert.deepEqual(await reasons({ front }), []);
  });

  test('an enrolment of two people, or of turned heads alone, is refused', async () => {
    assert.deepEqual(await check.enrol([...doing(ANA, ['front', 'front']), photo(CY, 'front')]), {
      problem: 'not_same_person',
      photo: null,
    });
    assert.equal((await check.enrol(doing(ANA, ['left', 'right', 'left']))).problem, 'not_facing_camera');
  });

  test('recomputing gives the enrolled template again', async () => {
    assert.deepEqual(await check.recompute(neutral(ANA)), template);
  });

  test('a face that a colleague has enrolled is reported, and cannot pass over theirs', async (t) => {
    t.after(() => ['twin', 'bea'].forEach((id) => check.setTemplate(id, null)));
    check.setTemplate('bea', await check.recompute(neutral(BEA)));
    assert.equal(check.findLookAlike('ana', template), null);

    check.setTemplate('twin', await check.recompute(doing(ANA, STEPS)));
    assert.equal(check.findLookAlike('ana', template), 'twin');
    assert.notDeepEqual(await reasons(), []);
  });
});
