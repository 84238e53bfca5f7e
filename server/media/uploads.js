import { DAY_MS } from '../../rules/localTime.js';
import { iso } from '../db/values.js';
import { busy, Refusal, tooFast } from '../http/refusal.js';
import { newFileKey } from './fileStore.js';
import { inspectFile } from './inspectFile.js';

const LONGEST_BACKLOG = 48;
const DAILY_UNATTACHED = { files: 2000, bytes: 200 * 1024 * 1024 };
// Far longer than a phone waits between sending a frame and sending its punch.
const UNATTACHED_LIFE_MS = 60 * DAY_MS;

async function assertWithinQuota({ db, clock }, uploader) {
  const waiting = await db
    .selectFrom('media')
    .select(({ fn }) => [fn.countAll().as('files'), fn.sum('size').as('bytes')])
    .where('uploaderId', '=', uploader.id)
    .where('purpose', 'is', null)
    .where('createdAt', '>', iso(clock.now() - DAY_MS))
    .executeTakeFirst();
  if (waiting.files >= DAILY_UNATTACHED.files || waiting.bytes >= DAILY_UNATTACHED.bytes) {
    throw tooFast('Too many files were uploaded today and not used. Try again later.', 3600);
  }
}

/** Streams an upload to disk, so that slow senders hold no memory, then checks and records it. */
async function storeUpload(parts, uploader, stream) {
  const { db, files, clock } = parts;
  await assertWithinQuota(parts, uploader);
  const key = newFileKey();
  const measured = await files.write(key, stream);
  try {
    const contentType = await inspectFile(await files.read(key));
    await db
      .insertInto('media')
      .values({ key, uploaderId: uploader.id, contentType, ...measured, createdAt: iso(clock.now()) })
      .execute();
    return { key, contentType, size: measured.size };
  } catch (error) {
    if (error instanceof Refusal) await files.remove(key);
    throw error;
  }
}

/**
 * `upload(uploader, stream)`, which refuses at once while the server is behind, so that punches already
 * uploaded get the processor. Only files that have arrived whole count: a slow sender holds up nobody.
 */
export function createUploader(parts) {
  const backlog = new Set();
  return async function upload(uploader, stream) {
    if (backlog.size >= LONGEST_BACKLOG || parts.faceCheck.isBusy()) throw busy();
    async function* joiningBacklog() {
      yield* stream;
      backlog.add(stream);
    }
    return storeUpload(parts, uploader, joiningBacklog()).finally(() => backlog.delete(stream));
  };
}

/** Removes uploads that no record ever used. */
export async function sweepUnattached({ db, files, clock }) {
  const swept = await db
    .deleteFrom('media')
    .where('purpose', 'is', null)
    .where('createdAt', '<', iso(clock.now() - UNATTACHED_LIFE_MS))
    .returning('key')
    .execute();
  for (const { key } of swept) await files.remove(key);
}
