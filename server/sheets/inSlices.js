import { setImmediate as letOthersRun } from 'node:timers/promises';
import { batches } from '../db/batches.js';

/** `items.map(work)`, with pauses in which the server answers other requests. */
export async function mapInSlices(items, work) {
  const results = [];
  for (const slice of batches(items)) {
    results.push(...slice.map((item) => work(item)));
    await letOthersRun();
  }
  return results;
}
