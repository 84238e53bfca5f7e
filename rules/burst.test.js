import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { planBurst } from './burst.js';

const STEPS = ['left', 'front', 'right'];
const CHALLENGES = ['left', 'right'].flatMap((first) =>
  ['left', 'right'].map((last) => [first, 'front', last]),
);

const chosen = (yaws, steps = STEPS) => planBurst(steps, yaws).candidates.map(([best]) => best);
const strays = (yaws, steps = STEPS) => planBurst(steps, yaws).strayed;

test('each step is found however late it comes, at the most recognisable turn', () => {
  const slow = [0, 0, 0, 0, 20, 32, 55, 55, 12, 1, -31];
  assert.deepEqual(chosen(slow), [5, 9, 10]);
  assert.equal(strays(slow), false);
});

test('a turn has a second frame as its witness when its neighbour shows it too', () => {
  assert.deepEqual(planBurst(STEPS, [0, 0, 30, 40, 0, -30, 0]).candidates, [[2, 3], [4], [5]]);
});

test('turns are measured from where the head started', () => {
  assert.equal(strays([12, 12, 40, 12, -12]), false);
  assert.equal(strays([12, 12, 24, 12, -12]), true);
});

test('the head may be absent or anywhere until it first faces the camera', () => {
  const { fronts, strayed } = planBurst(STEPS, [null, -40, 3, 30, 0, -30]);
  assert.deepEqual({ fronts, strayed }, { fronts: [2, 4], strayed: false });
});

test('swinging back and turning the same way again is no stray turn', () => {
  assert.equal(strays([0, 30, 0, 30, 0, -30]), false);
});

test('a clear turn that was not asked for strays, before, between or after the steps', () => {
  assert.equal(strays([0, -30, 0, 30, 0, -30]), true);
  assert.equal(strays([0, 30, 0, -30, 0, 30], ['left', 'front', 'left']), true);
  assert.equal(strays([0, 30, 0, -30, 0, 30]), true);
});

test('any burst gets frames in order, and no burst answers two challenges', () => {
  const yaw = fc.option(fc.constantFrom(-45, -30, -18, -10, 0, 0, 10, 18, 30, 45), { freq: 12 });
  const property = fc.property(fc.array(yaw, { minLength: 5, maxLength: 17, size: 'max' }), (yaws) => {
    const [first, second, third] = chosen(yaws);
    assert.ok(first > 0 && first < second && second < third && third < yaws.length);
    assert.ok(CHALLENGES.filter((steps) => !strays(yaws, steps)).length <= 1);
  });
  fc.assert(property, { seed: 12, numRuns: 500 });
});
