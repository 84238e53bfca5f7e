import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ACCEPT_SCORE, DOUBT_SCORE, faceReasons, scoreFace } from './faceScore.js';

const crowd = (size, similarity) => Array(size).fill(similarity);
const accepts = (match) => scoreFace(match) >= ACCEPT_SCORE;
const PASSED = { problem: null, faceScore: 0.9, livenessPassed: true, turnedFaceInDoubt: false };

test('scores are compared unrounded', () => {
  const reasonsAt = (faceScore) => faceReasons({ ...PASSED, faceScore });
  assert.deepEqual(reasonsAt(0.8), []);
  assert.deepEqual(reasonsAt(0.795), ['face_uncertain']);
  assert.deepEqual(reasonsAt(0.6), ['face_uncertain']);
  assert.deepEqual(reasonsAt(0.5999), ['face_not_recognised']);
});

test('a score that is not a number is never accepted', () => {
  for (const faceScore of [NaN, null, undefined]) {
    assert.deepEqual(faceReasons({ ...PASSED, faceScore }), ['face_not_recognised']);
  }
});

test('each fault of a check has its reason', () => {
  assert.deepEqual(faceReasons({ ...PASSED, problem: 'too_dark', faceScore: null }), ['no_face']);
  assert.deepEqual(faceReasons({ ...PASSED, turnedFaceInDoubt: true }), ['face_uncertain']);
  assert.deepEqual(faceReasons({ ...PASSED, livenessPassed: false }), ['liveness_failed']);
  assert.deepEqual(faceReasons({ ...PASSED, faceScore: 0.7, livenessPassed: false }), [
    'face_uncertain',
    'liveness_failed',
  ]);
});

test('a match that a large mixed company accepts is not enough in a small one', () => {
  assert.ok(accepts({ similarity: 0.92, colleagues: crowd(200, 0.8) }));
  for (const size of [0, 1, 4, 8, 10]) {
    assert.ok(!accepts({ similarity: 0.92, colleagues: crowd(size, 0.7) }), `${size} colleagues`);
    assert.ok(accepts({ similarity: 0.93, colleagues: crowd(size, 0.7) }), `${size} colleagues`);
  }
});

test('nor is it enough among ten look-alikes', () => {
  assert.ok(!accepts({ similarity: 0.92, colleagues: [...crowd(190, 0.8), ...crowd(10, 0.89)] }));
});

test('a weak match must lead the closest colleague, and a strong one must equal them', () => {
  const colleagues = crowd(200, 0.8);
  assert.ok(!accepts({ similarity: 0.92, colleagues, closestColleague: 0.912 }));
  assert.ok(accepts({ similarity: 0.96, colleagues, closestColleague: 0.96 }));
});

test('a face that is plainly a colleague’s is not recognised', () => {
  assert.ok(
    scoreFace({ similarity: 0.92, colleagues: crowd(200, 0.8), closestColleague: 0.97 }) < DOUBT_SCORE,
  );
});

test('the score lies between 0 and 1, rises with the match, and never accepts over a closer colleague', () => {
  const similarity = fc.integer({ min: 6000, max: 10_000 }).map((value) => value / 10_000);
  const property = fc.property(
    similarity,
    similarity,
    similarity,
    fc.array(similarity, { maxLength: 30 }),
    (a, b, closestColleague, colleagues) => {
      const [weaker, stronger] = [Math.min(a, b), Math.max(a, b)].map((match) =>
        scoreFace({ similarity: match, colleagues, closestColleague }),
      );
      assert.ok(weaker >= 0 && weaker <= stronger && stronger <= 1);
      assert.ok(closestColleague <= Math.max(a, b) || stronger < ACCEPT_SCORE);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
