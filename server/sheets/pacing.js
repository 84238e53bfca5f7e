import { setTimeout as sleep } from 'node:timers/promises';

// A clock-in takes dozens of turns of the event loop, and can wait one slice for each.
const SLICE_MS = 6;

/** Gives a function for long work to await often. Once a slice, it pauses so that other requests are answered. */
export function createPacer() {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < SLICE_MS) return;
    await sleep(1);
    sliceStart = performance.now();
  };
}

/** `items.map(work)`, paced. */
export async function mapInSlices(items, work) {
  const pace = createPacer();
  const results = [];
  for (const item of items) {
    results.push(work(item));
    await pace();
  }
  return results;
}
