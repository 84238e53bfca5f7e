import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createCaptureLanes } from './captureLanes.js';

test('the oldest capture goes first, whatever fails, and pictures held back count as waiting', async () => {
  const given = [];
  async function glance(picture) {
    given.push(picture);
    await nextTurn();
    if (picture === 'b') throw new Error('The model failed');
    return picture;
  }
  const lanes = createCaptureLanes({ threads: 1, glance, waitingPerThread: () => 0 });
  const glanceAt = (pictures) => lanes.run((lane) => Promise.allSettled([...pictures].map(lane.glance)));
  const [long, short] = [glanceAt('abcdefgh'), glanceAt('XYZ')];
  assert.equal(lanes.waitingPerThread(), 9);

  assert.equal((await long).map(({ value = '!' }) => value).join(''), 'a!cdefgh');
  await short;
  assert.deepEqual([given.join(''), lanes.waitingPerThread()], ['abcdefghXYZ', 0]);
});

test('a capture’s large pictures are given one at a time, and hold no other capture up', async () => {
  const given = [];
  async function measure({ length }) {
    given.push(length);
    await nextTurn();
  }
  const lanes = createCaptureLanes({ threads: 1, measure });
  const measureAll = (...sizes) =>
    lanes.run((lane) => Promise.all(sizes.map((size) => lane.measure(Buffer.alloc(size)))));
  await Promise.all([measureAll(1e6, 2e6, 3e6), measureAll(1, 2)]);
  assert.deepEqual(given, [1e6, 1, 2e6, 2, 3e6]);
});

test('a picture that was glanced at is measured from its own pixels, also when canvases are used again', async () => {
  async function glance(picture, canvas) {
    canvas[0] = picture.charCodeAt(0);
    return { size: { width: 1, height: 1 } };
  }
  const measure = async (picture, { decoded }) => (decoded ? String.fromCharCode(decoded.pixels[0]) : '?');
  const lanes = createCaptureLanes({ threads: 1, glance, measure });
  const look = (pictures) =>
    lanes.run(async (lane) => {
      await Promise.all([...pictures].map(lane.glance));
      return (await Promise.all([...pictures, 'new'].map((picture) => lane.measure(picture)))).join('');
    });
  assert.deepEqual(
    [await look('abc'), ...(await Promise.all([look('de'), look('fg')]))],
    ['abc?', 'de?', 'fg?'],
  );
});
