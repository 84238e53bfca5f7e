import { LARGEST_DECODED_BYTES } from '../face-engine/picture.js';

// The app's frames are smaller. A larger one can take ten times as long to decode.
const LARGE_PICTURE_BYTES = 64 * 1024;
const MOST_SPARE_CANVASES = 64;

/**
 * Hands the engine only as many pictures as it can start on, the oldest capture's first: captures that shared it
 * evenly would all finish late. A capture has one large picture there at a time, which leaves room for others'.
 */
export function createCaptureLanes(engine) {
  const { threads = 1 } = engine;
  const lanes = new Set();
  const spareCanvases = [];
  let free = 2 * threads;

  function startThoseThatFit() {
    for (const lane of lanes) {
      while (free > 0 && lane.waiting.length > 0 && !(lane.waiting[0].isLarge && lane.hasLarge)) {
        const { isLarge, start } = lane.waiting.shift();
        free -= 1;
        lane.hasLarge ||= isLarge;
        start();
      }
    }
  }

  async function inTurn(lane, picture, work) {
    const isLarge = picture.length > LARGE_PICTURE_BYTES;
    await new Promise((start) => {
      lane.waiting.push({ isLarge, start });
      startThoseThatFit();
    });
    try {
      return await work();
    } finally {
      free += 1;
      if (isLarge) lane.hasLarge = false;
      startThoseThatFit();
    }
  }

  /** Runs `work` with the engine, for one capture. A picture that it has glanced at is not decoded again. */
  async function run(work) {
    const lane = { waiting: [], hasLarge: false };
    const [tasks, canvases, decoded] = [[], [], new Map()];
    const inLane = (method) => (picture, options) => {
      tasks.push(inTurn(lane, picture, () => method(picture, options)));
      return tasks.at(-1);
    };
    async function glance(picture) {
      // Shared and used again, because copying pixels between threads costs more in garbage than decoding them.
      const pixels = spareCanvases.pop() ?? new Uint8Array(new SharedArrayBuffer(LARGEST_DECODED_BYTES));
      canvases.push(pixels);
      const seen = await engine.glance(picture, pixels);
      if (seen.size) decoded.set(picture, { pixels, ...seen.size });
      return seen;
    }
    const measure = (picture, options) =>
      engine.measure(picture, { ...options, decoded: decoded.get(picture) });

    lanes.add(lane);
    try {
      return await work({ glance: inLane(glance), measure: inLane(measure) });
    } finally {
      await Promise.allSettled(tasks);
      lanes.delete(lane);
      spareCanvases.push(...canvases.slice(0, Math.max(0, MOST_SPARE_CANVASES - spareCanvases.length)));
    }
  }

  const heldBack = () => [...lanes].reduce((count, { waiting }) => count + waiting.length, 0);
  return { run, waitingPerThread: () => engine.waitingPerThread() + heldBack() / threads };
}
