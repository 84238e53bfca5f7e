import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createCaptureLanes } from './captureLanes.js';

test('a short capture does not wait for all of a long one, whose pictures still count as waiting', async () => {
  const given = [];
  async function glance(picture) {
    given.push(picture);
    await nextTurn();
    if (picture === 'b') throw new Error('The model failed');
    return picture;
  }
  const lanes = createCaptureLanes({ threads: 1, glance, waitingPerThread: () => 0 });
  const glanceAt = (pictures) => Promise.allSettled([...pictures].map(lanes.open().glance));
  const [long, short] = [glanceAt('abcdefgh'), glanceAt('XYZ')];
  assert.equal(lanes.waitingPerThread(), 7);

  assert.equal((await long).map(({ value = '!' }) => value).join(''), 'a!cdefgh');
  await short;
  assert.deepEqual([given.join(''), lanes.waitingPerThread()], ['abXYcdZefgh', 0]);
});

test('large pictures are given one at a time', async () => {
  const atOnce = [];
  let running = 0;
  async function measure() {
    atOnce.push((running += 1));
    await nextTurn();
    running -= 1;
  }
  const lane = createCaptureLanes({ threads: 2, measure }).open();
  await Promise.all([1e6, 1e6, 1e4, 1e4].map((size) => lane.measure(Buffer.alloc(size))));
  assert.deepEqual(atOnce, [1, 1, 1, 2]);
});
