import assert from 'node:assert/strict';
import { test } from 'node:test';
import { followsPrompts, isSurelySamePerson, mayBeTiltedPrint, personInFrame } from './liveness.js';

/** A face at `yaw` that would be `width` wide if it faced the camera. A real head keeps a width of 1. */
const face = (yaw, width = 1) => ({ found: true, yaw, breadth: width * Math.cos((yaw * Math.PI) / 180) });
const STEPS = ['left', 'front', 'right'];
const turns = (...yaws) => yaws.map((yaw) => face(yaw));

test('a head that follows the prompts passes, with left as positive yaw', () => {
  assert.ok(followsPrompts(face(0), STEPS, turns(30, 2, -40)));
  assert.ok(!followsPrompts(face(0), STEPS, turns(-30, 2, 40)));
});

test('a turn is 17° from where the head started', () => {
  assert.ok(followsPrompts(face(5), ['left'], turns(22)));
  assert.ok(!followsPrompts(face(5), ['left'], turns(21.9)));
});

test('swinging from one side to nearly straight is not a turn', () => {
  assert.ok(!followsPrompts(face(-14), ['left'], turns(9)));
});

test('the first frame and each front frame face the camera', () => {
  assert.ok(!followsPrompts(face(16), ['right'], turns(-30)));
  assert.ok(!followsPrompts(face(5), STEPS, turns(30, 16, -30)));
});

test('no frame can answer both a turn and a front prompt', () => {
  assert.ok(!followsPrompts(face(-8), ['left', 'front', 'left'], turns(12, 12, 12)));
});

test('a face that narrows like a tilted print fails', () => {
  assert.ok(!followsPrompts(face(0), ['left'], [face(30, 0.94)]));
});

test('a frame with no face, a missing frame, an unknown prompt or no turn at all fails', () => {
  assert.ok(!followsPrompts(face(0), STEPS, [face(30), { found: false }, face(-30)]));
  assert.ok(!followsPrompts(face(0), STEPS, turns(30, 0)));
  assert.ok(!followsPrompts(face(0), ['up'], turns(30)));
  assert.ok(!followsPrompts(face(0), ['front'], turns(0)));
});

test('a print that is tilted from the start is doubted for being narrower than the enrolled face', () => {
  const [front, turned] = [face(0, 0.85), [face(25, 0.9)]];
  assert.ok(followsPrompts(front, ['left'], turned));
  assert.ok(mayBeTiltedPrint(1, front, ['left'], turned));
  assert.ok(!mayBeTiltedPrint(1, face(0), STEPS, turns(30, 0, -30)));
});

test('rocking across straight is doubted, unless the head started near it', () => {
  assert.ok(mayBeTiltedPrint(1, face(-12), ['left'], turns(12)));
  assert.ok(!mayBeTiltedPrint(1, face(-8), ['left'], turns(12)));
});

test('a prompted frame shows the same person, another, or leaves doubt', () => {
  const verdicts = [0.92, 0.89, 0.87].map((similarity) =>
    personInFrame({ similarity, colleagueIsCloser: false }),
  );
  assert.deepEqual(verdicts, ['same', 'doubt', 'other']);
});

test('a frame that is closer to a colleague is never taken for the employee', () => {
  assert.ok(isSurelySamePerson({ similarity: 0.97, colleagueIsCloser: false }));
  assert.ok(!isSurelySamePerson({ similarity: 0.97, colleagueIsCloser: true }));
  assert.equal(personInFrame({ similarity: 0.97, colleagueIsCloser: true }), 'doubt');
});
