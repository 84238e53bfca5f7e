import fs from 'node:fs/promises';
import { LARGEST_FILE_BYTES } from '../../rules/documents.js';
import { Refusal } from '../http/refusal.js';
import { dataFile } from './dataFiles.js';

// Under the time-outs that load balancers and phones give this question.
const ANSWER_WITHIN_MS = 3000;
// A quota, or PostgreSQL's own disk, shows only in the writes that fail.
const UNSEEN_FULL_DISK = new Set(['EDQUOT', '53100']);
const FULL_DISK_REMEMBERED_MS = 30_000;

const unwell = (code, message) => new Refusal(503, code, message);
const databaseSilent = () => unwell('database_unavailable', 'The server cannot reach its database.');
const diskLost = () => unwell('disk_unavailable', 'The server cannot write to its data folder.');
const diskFull = () => unwell('disk_full', 'The server’s disk is full.');

async function freeBytesIn(folder) {
  await fs.access(folder, fs.constants.W_OK);
  const { bavail, bsize, files, ffree } = await fs.statfs(folder);
  // A disk can run out of names for files before it runs out of bytes.
  return files > 0 && ffree === 0 ? 0 : bavail * bsize;
}

/** The pictures may be on a disk of their own. */
export async function freeBytes(dataDir) {
  return Math.min(...(await Promise.all([dataDir, dataFile(dataDir, 'media')].map(freeBytesIn))));
}

/** The result of `work`, or `refusal()` when it fails or hangs, as a dead connection or network disk does. */
function orRefuse(work, refusal) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(refusal()), ANSWER_WITHIN_MS);
    work.then(resolve, () => reject(refusal()));
  }).finally(() => clearTimeout(timer));
}

/** Anyone may ask, so callers share the probe that is under way: hung ones cannot pile up. */
function sharingProbe(probe) {
  let running;
  return () => (running ??= probe().finally(() => (running = null)));
}

/** `check()` refuses, with the reason, while a punch could not be stored. `noteError` hears what requests meet. */
export function watchHealth({ db, dataDir }) {
  let fullUntil = 0;
  const askDatabase = sharingProbe(() => db.selectFrom('settings').select('key').limit(1).execute());
  const askDisk = sharingProbe(() => freeBytes(dataDir));
  return {
    noteError({ code }) {
      if (UNSEEN_FULL_DISK.has(code)) fullUntil = performance.now() + FULL_DISK_REMEMBERED_MS;
    },
    async check() {
      const [free] = await Promise.all([
        orRefuse(askDisk(), diskLost),
        orRefuse(askDatabase(), databaseSilent),
      ]);
      if (free < LARGEST_FILE_BYTES || performance.now() < fullUntil) throw diskFull();
    },
  };
}
