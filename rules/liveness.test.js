import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerPrompts, isSurelySamePerson, mayBeTiltedPrint, personInFrame } from './liveness.js';

/** A face at `yaw` that would be `width` wide if it faced the camera. A real head keeps a width of 1. */
const face = (yaw, width = 1) => ({ found: true, yaw, breadth: width * Math.cos((yaw * Math.PI) / 180) });
const STEPS = ['left', 'front', 'right'];
const turns = (...yaws) => yaws.map((yaw) => face(yaw));
const followsPrompts = (front, steps, faces, enrolledWidth = 1) =>
  answerPrompts({ front, steps, candidates: faces.map((each) => [each].flat()), enrolledWidth }) !== null;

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
  assert.ok(!followsPrompts(face(19), ['right'], turns(-30)));
  assert.ok(!followsPrompts(face(5), STEPS, turns(30, 19, -30)));
});

test('no frame can answer both a turn and a front prompt', () => {
  assert.ok(!followsPrompts(face(-8), ['left', 'front', 'left'], turns(12, 12, 12)));
});

test('a face that narrows like a tilted print fails', () => {
  assert.ok(!followsPrompts(face(0), ['left'], [face(30, 0.94)]));
});

test('a first frame that reads too wide is forgiven a little, if the enrolled face is narrower', () => {
  assert.ok(followsPrompts(face(0, 1.08), ['left'], turns(30)));
  assert.ok(!followsPrompts(face(0, 1.08), ['left'], turns(30), 1.08));
  assert.ok(!followsPrompts(face(0, 1.1), ['left'], turns(30), 0.5));
});

test('one wide frame does not carry a turn whose other frame is narrow', () => {
  assert.ok(!followsPrompts(face(0), ['left'], [[face(30, 0.96), face(28, 0.85)]]));
});

test('the frame that answers a turn is itself wide enough, as it is the one to be recognised', () => {
  const [print, head] = [face(30, 0.88), face(35, 1.1)];
  const capture = { front: face(0), steps: ['left'], candidates: [[print, head]], enrolledWidth: 1 };
  assert.deepEqual(answerPrompts(capture), [head]);
});

test('a turn counts from either frontal frame, as the phone drifts', () => {
  assert.ok(followsPrompts(face(0), STEPS, turns(30, 8, -12)));
  assert.ok(!followsPrompts(face(0), STEPS, turns(30, 0, -12)));
});

test('a frame with no face, an unknown prompt or no turn at all fails', () => {
  assert.ok(!followsPrompts(face(0), STEPS, [face(30), { found: false }, face(-30)]));
  assert.ok(!followsPrompts(face(0), ['up'], turns(30)));
  assert.ok(!followsPrompts(face(0), ['front'], turns(0)));
});

test('a print that is tilted from the start is doubted for being narrower than the enrolled face', () => {
  const [front, turned] = [face(0, 0.85), [face(25, 0.9)]];
  assert.ok(followsPrompts(front, ['left'], turned));
  assert.ok(mayBeTiltedPrint(1, front, ['left'], turned));
  assert.ok(!mayBeTiltedPrint(1, face(0), STEPS, turns(30, 0, -30)));
});

test('a shallow turn from aside, as of a print rocked across straight, must be as wide as enrolled', () => {
  assert.ok(mayBeTiltedPrint(1, face(-12), ['left'], [face(12, 0.99)]));
  assert.ok(!mayBeTiltedPrint(1, face(-12), ['left'], [face(12, 1.01)]));
  assert.ok(!mayBeTiltedPrint(1, face(-8), ['left'], [face(12, 0.97)]));
});

test('a prompted frame shows the same person, another, or leaves doubt', () => {
  const verdicts = [0.92, 0.89, 0.87].map((similarity) =>
    personInFrame({ similarity, colleagueIsCloser: false }),
  );
  assert.deepEqual(verdicts, ['same', 'doubt', 'other']);
});

test('only a far turn is recognised by its likeness to the front frame', () => {
  const match = { similarity: 0.9, toFront: 0.9, colleagueIsCloser: false };
  assert.equal(personInFrame({ ...match, yaw: -50 }), 'same');
  assert.equal(personInFrame({ ...match, yaw: 30 }), 'doubt');
});

test('a frame that is closer to a colleague is never taken for the employee', () => {
  assert.ok(isSurelySamePerson({ similarity: 0.97, colleagueIsCloser: false }));
  assert.ok(!isSurelySamePerson({ similarity: 0.97, colleagueIsCloser: true }));
  assert.equal(personInFrame({ similarity: 0.97, colleagueIsCloser: true }), 'doubt');
});
