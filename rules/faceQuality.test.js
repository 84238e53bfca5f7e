import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enrolmentProblem, FACE_PROBLEM_MESSAGES, faceProblem } from './faceQuality.js';

const GOOD = {
  found: true,
  brightness: 150,
  sharpness: 0.5,
  pixelsAcross: 230,
  shareOfPicture: 0.36,
  secondFace: 0,
  yaw: 0,
};
const turned = (...yaws) => yaws.map((yaw) => ({ ...GOOD, yaw }));

test('each fault of a picture is named, and has a sentence', () => {
  const faults = [
    [{ found: false }, 'no_face'],
    [{ found: false, brightness: null }, 'no_face'],
    [{ found: false, brightness: 5 }, 'too_dark'],
    [{ brightness: 20 }, 'too_dark'],
    [{ shareOfPicture: 0.12 }, 'too_far'],
    [{ pixelsAcross: 40 }, 'too_far'],
    [{ sharpness: 0.2 }, 'blurred'],
    [{ secondFace: 0.9 }, 'two_faces'],
  ];
  for (const [fault, problem] of faults) {
    assert.equal(faceProblem({ ...GOOD, ...fault }), problem);
    assert.match(FACE_PROBLEM_MESSAGES[problem], /\.$/);
  }
});

test('a bystander in the background passes', () => {
  assert.equal(faceProblem({ ...GOOD, secondFace: 0.6 }), null);
});

test('an enrolment names the photo at fault', () => {
  assert.deepEqual(enrolmentProblem([GOOD, GOOD, { ...GOOD, sharpness: 0.1 }]), {
    problem: 'blurred',
    photo: 2,
  });
});

test('an enrolment needs one photo that faces the camera, and none in profile', () => {
  assert.equal(enrolmentProblem(turned(0, 45, -45)), null);
  assert.deepEqual(enrolmentProblem(turned(35, -45, 40)), { problem: 'not_facing_camera', photo: 1 });
  assert.deepEqual(enrolmentProblem(turned(0, 0, 70)), { problem: 'not_facing_camera', photo: 2 });
});
