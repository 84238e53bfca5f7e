import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawChallenge, isChallenge } from './challenge.js';

test('there are eight challenges, and the server knows each', () => {
  const drawn = Array.from({ length: 8 }, (_, bits) => {
    const rolls = [bits & 1, bits & 2, bits & 4].map((bit) => (bit ? 0.99 : 0));
    return drawChallenge(() => rolls.pop());
  });
  assert.equal(new Set(drawn.map(String)).size, 8);
  assert.ok(drawn.every(isChallenge));
});

test('prompts that need less movement are no challenge', () => {
  for (const steps of ['front front front', 'front left right', 'left left right', 'left', 'left up right']) {
    assert.equal(isChallenge(steps.split(' ')), false, steps);
  }
});
