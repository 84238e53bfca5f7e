import { createHash } from 'node:crypto';
import { DAY_MS } from '../../rules/localTime.js';
import { iso } from '../db/values.js';
import { busy } from '../http/refusal.js';
import { allowanceDate, assertAllowanceLeft, countUse } from '../limits/allowances.js';
import { createAccountLines } from '../limits/turns.js';
import { addMedia } from './attachments.js';
import { neighbouringKeys, newFileKey } from './fileStore.js';
import { inspectFile, inspectFrame } from './inspectFile.js';

const LONGEST_BACKLOG = 48;
// Far longer than a phone waits between sending a frame and sending its punch.
const UNATTACHED_LIFE_MS = 60 * DAY_MS;

// Several times what a large picture takes to decode. The app's frames and selfies earn no rest.
const restMsFor = (pixels) => 50 * (pixels / 1e6 - 2);

const assertMayUpload = (parts, uploader) => assertAllowanceLeft(parts, uploader, 'files', 'bytes');

/** Checks and records a file that has reached the disk. A refused one counts too, as it cost the same work. */
async function admitFile(parts, uploader, { key, size, sha256 }, restAfter) {
  const { db, files, clock } = parts;
  await assertMayUpload(parts, uploader);
  const count = (trx) => countUse(trx, uploader.id, allowanceDate(parts), { files: 1, bytes: size });
  const bytes = (await files.read(key)) ?? Buffer.alloc(0);
  const content = await inspectFile(bytes, (pixels) => restAfter(restMsFor(pixels))).catch(
    async (refusal) => {
      await count(db);
      throw refusal;
    },
  );
  await db.transaction().execute(async (trx) => {
    await count(trx);
    await addMedia(trx, {
      key,
      size,
      sha256,
      ...content,
      uploaderId: uploader.id,
      createdAt: iso(clock.now()),
    });
  });
  return { key, contentType: content.contentType, size };
}

/** The same for a burst's frames, which are in memory. They cost one transaction, and are kept all or none. */
async function admitFrames(parts, uploader, frames) {
  const { db, files, clock } = parts;
  await assertMayUpload(parts, uploader);
  const bytes = frames.reduce((sum, { length }) => sum + length, 0);
  const count = (trx) => countUse(trx, uploader.id, allowanceDate(parts), { files: frames.length, bytes });
  const keys = neighbouringKeys(frames.length);
  const describe = async (frame, index) => ({
    ...(await inspectFrame(frame)),
    key: keys[index],
    size: frame.length,
    sha256: createHash('sha256').update(frame).digest('hex'),
    uploaderId: uploader.id,
    createdAt: iso(clock.now()),
  });
  const rows = await Promise.all(frames.map(describe)).catch(async (refusal) => {
    await count(db);
    throw refusal;
  });
  try {
    await files.writeAll(keys.map((key, index) => [key, frames[index]]));
    await db.transaction().execute(async (trx) => {
      await count(trx);
      await addMedia(trx, rows);
    });
  } catch (error) {
    await Promise.all(keys.map(files.remove));
    throw error;
  }
  return { keys };
}

/**
 * `file(uploader, stream)` and `frames(uploader, receive)`. Each refuses at once while the server is behind, so that punches already
 * uploaded get the processor. A file streams to disk, so a slow sender holds no memory and holds up nobody.
 * An account's files are then checked one at a time, so it takes one place in the backlog at most.
 */
export function createUploader(parts) {
  const { files } = parts;
  const joinLine = createAccountLines();
  let backlog = 0;

  /** `work(admit)` receives the upload, then hands `admit` the checking and recording of it. */
  const inLine = (uploader, work) =>
    joinLine(uploader.id, async (inTurn) => {
      if (backlog >= LONGEST_BACKLOG || parts.faceCheck.isBusy()) throw busy();
      await assertMayUpload(parts, uploader);
      return work((check) =>
        inTurn((restAfter) => {
          backlog += 1;
          return check(restAfter).finally(() => (backlog -= 1));
        }),
      );
    });

  return {
    file: (uploader, stream) =>
      inLine(uploader, async (admit) => {
        const key = newFileKey();
        try {
          const measured = await files.write(key, stream);
          return await admit((restAfter) => admitFile(parts, uploader, { key, ...measured }, restAfter));
        } catch (error) {
          await files.remove(key);
          throw error;
        }
      }),
    frames: (uploader, receive) =>
      inLine(uploader, async (admit) => {
        const frames = await receive();
        return admit(() => admitFrames(parts, uploader, frames));
      }),
  };
}

/** The row goes first: a crash between the two leaves a stray file, never a key without its file. */
async function removeUnattached({ db, files }, ...condition) {
  const removed = await db
    .deleteFrom('media')
    .where('purpose', 'is', null)
    .where(...condition)
    .returning('key')
    .execute();
  await Promise.all(removed.map(({ key }) => files.remove(key)));
}

/** Removes these uploads, except any that a record holds. Call it after the transaction that attaches the rest. */
export async function discardUploads(parts, mediaRows) {
  const keys = mediaRows.map(({ key }) => key);
  if (keys.length) await removeUnattached(parts, 'key', 'in', keys);
}

/** Removes uploads that no record ever used. */
export const sweepUnattached = (parts) =>
  removeUnattached(parts, 'createdAt', '<', iso(parts.clock.now() - UNATTACHED_LIFE_MS));
