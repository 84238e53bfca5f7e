import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureCapture } from './measureCapture.js';

const STEPS = ['left', 'front', 'right'];
const USABLE = { found: true, brightness: 150, pixelsAcross: 200, shareOfPicture: 0.4, sharpness: 0.4 };

/** An engine for pictures that are just their yaw. It lists those that it ran a recogniser on. */
function countingEngine() {
  const described = [];
  return {
    described,
    glance: async (yaw) => ({ yaw }),
    async measure(yaw, { poseOnly }) {
      if (poseOnly) return { found: true, yaw };
      described.push(yaw);
      return { ...USABLE, yaw, descriptor: { yaw } };
    },
  };
}

test('however long a burst is, one frame a step is recognised, and a second candidate only on demand', async () => {
  const engine = countingEngine();
  const yaws = [1, 2, 20, 31, 36, 50, 20, 3, 4, 5, -20, -29, -45, -50, -50, -50, -50];
  const { candidates, describe } = await measureCapture(engine, STEPS, yaws);
  assert.deepEqual(engine.described, [1, 31, 3, -29]);

  const [best, second] = await Promise.all(candidates[0].map(describe));
  assert.deepEqual([best.descriptor.yaw, second.descriptor.yaw, second.index], [31, 36, 4]);
  assert.deepEqual(engine.described.slice(4), [36]);
});

test('with one frame a step, each frame answers its own step', async () => {
  const { front, candidates } = await measureCapture(countingEngine(), STEPS, [40, 0, 30, 0]);
  assert.deepEqual(
    [front, ...candidates.flat()].map(({ index }) => index),
    [0, 1, 2, 3],
  );
});
