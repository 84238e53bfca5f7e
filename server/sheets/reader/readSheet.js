import { Piscina } from 'piscina';
import { Refusal } from '../../http/refusal.js';
import { tooHeavy } from './limits.js';

const LONGEST_READ_MS = 60_000;
const MOST_MEMORY_MB = 1024;

/** Reads sheets one at a time, on a thread that exists only while it is needed, so that clock-ins never wait. */
export function createSheetReader() {
  const pool = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 30_000,
    resourceLimits: { maxOldGenerationSizeMb: MOST_MEMORY_MB },
  });
  return {
    /** The table in a CSV or Excel file, as `findTable` gives it. */
    async read(bytes, { worksheet, encoding } = {}) {
      const { table, refusal } = await pool
        .run({ bytes, worksheet, encoding }, { signal: AbortSignal.timeout(LONGEST_READ_MS) })
        .catch((error) => {
          throw error.name === 'AbortError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooHeavy() : error;
        });
      if (refusal) throw new Refusal(...refusal);
      return table;
    },
    close: () => pool.destroy(),
  };
}
