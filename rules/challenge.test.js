import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawChallenge, isChallenge } from './challenge.js';

test('there are four challenges, each with front between its turns, and the server knows each', () => {
  const drawn = [0, 1, 2, 3].map((bits) => {
    const rolls = [bits & 1, bits & 2].map((bit) => (bit ? 0.99 : 0));
    return drawChallenge(() => rolls.pop());
  });
  assert.equal(new Set(drawn.map(String)).size, 4);
  assert.ok(drawn.every((steps) => steps[1] === 'front' && isChallenge(steps)));
});

test('what 0.1.0 draws is still a challenge', () => {
  assert.ok(isChallenge(['left', 'right', 'left']));
  assert.ok(isChallenge(['right', 'left', 'front']));
});

test('prompts that need less movement are no challenge', () => {
  for (const steps of ['front front front', 'front left right', 'left left right', 'left', 'left up right']) {
    assert.equal(isChallenge(steps.split(' ')), false, steps);
  }
});
