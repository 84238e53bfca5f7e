import { setImmediate as nextTurn } from 'node:timers/promises';
import { insertAll } from '../db/batches.js';
import { fromJson } from '../db/values.js';
import { busy, Refusal } from '../http/refusal.js';
import { inForceOrPending } from './references.js';

// About two seconds of work. The start waits for so few, and then no phone is told to wait.
const FEW_TEMPLATES = 25;

async function lastChangeNo(db) {
  const { last } = await db
    .selectFrom('galleryChanges')
    .select(({ fn }) => fn.max('changeNo').as('last'))
    .executeTakeFirst();
  return last ?? 0;
}

/** Tells every server to read these employees' faces again. The company lock keeps the numbers in order. */
export async function noteGalleryChanges(trx, employeeIds) {
  if (!employeeIds.length) return;
  const last = await lastChangeNo(trx);
  const changes = employeeIds.map((employeeId, index) => ({ employeeId, changeNo: last + index + 1 }));
  await insertAll(trx, 'galleryChanges', changes);
}

const selectOutdated = ({ db, faceCheck }) =>
  db.selectFrom('faceReferences').where('modelVersion', '<>', faceCheck.modelVersion).where(inForceOrPending);

/**
 * Makes a template again from its photos. Without them all there is none, so its punches are flagged, and it
 * stays outdated: the next start tries again, by when the files may be back.
 */
async function remakeTemplate({ db, files, faceCheck }, { id, photoKeys }) {
  const photos = await Promise.all(fromJson(photoKeys).map((key) => files.read(key).catch(() => null)));
  const remade = photos.includes(null)
    ? { template: null }
    : { template: await faceCheck.recompute(photos), modelVersion: faceCheck.modelVersion };
  await db.updateTable('faceReferences').set(remade).where('id', '=', id).execute();
}

/** One at a time, which leaves the engine free for site selfies, and skips what another server has done. */
async function remakeOutdated(parts, signal) {
  for (let lastId = ''; ;) {
    signal.throwIfAborted();
    const reference = await selectOutdated(parts)
      .select(['id', 'photoKeys'])
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(1)
      .executeTakeFirst();
    if (!reference) return;
    await remakeTemplate(parts, reference);
    lastId = reference.id;
    // SQLite answers without yielding, and requests need their turn.
    await nextTurn();
  }
}

const stillUpdating = () =>
  new Refusal(503, 'busy', 'The server is preparing faces after an upgrade. Try again in a few minutes.', {
    retryAfterS: 30,
  });

/**
 * Keeps the face check's colleagues equal to the active employees' approved faces in the database.
 * Templates of another model cannot be compared, so they are made again in the background. A verdict weighs a face
 * against every colleague's, so until all are done `catchUp` refuses with a 503, which the phones wait out.
 */
export async function openGallery(parts) {
  const { db, faceCheck, log } = parts;
  const closing = new AbortController();
  let seenChangeNo = 0;
  let remaking = null;
  let remade = false;

  /** A run that failed starts again at the next call. */
  function keepRemaking() {
    remaking ??= remakeOutdated(parts, closing.signal).then(
      () => (remade = true),
      (error) => {
        if (!closing.signal.aborted)
          log.error({ err: error }, 'Faces could not be prepared for the new model');
        remaking = null;
      },
    );
  }

  async function loadChanges() {
    const changes = await db
      .selectFrom('galleryChanges')
      .innerJoin('employees', 'employees.id', 'galleryChanges.employeeId')
      .leftJoin('faceReferences', (join) =>
        join.onRef('faceReferences.employeeId', '=', 'employees.id').on('inForce', '=', 1),
      )
      .select(['changeNo', 'employees.id', 'active', 'template'])
      .where('changeNo', '>', seenChangeNo)
      .orderBy('changeNo')
      .execute();
    for (const { changeNo, id, active, template } of changes) {
      // Another punch may have applied it meanwhile.
      if (changeNo <= seenChangeNo) continue;
      faceCheck.setTemplate(id, active ? template : null);
      seenChangeNo = changeNo;
    }
  }

  const outdated = await selectOutdated(parts)
    .select('id')
    .limit(FEW_TEMPLATES + 1)
    .execute();
  keepRemaking();
  if (outdated.length <= FEW_TEMPLATES) await remaking;
  if (remade) await loadChanges();
  return {
    /** Read a template only after this: before it, the template may be the old model's. */
    async catchUp() {
      if (remade) return loadChanges();
      keepRemaking();
      throw stillUpdating();
    },
    /** Stops after the template in hand. The next start goes on from there. */
    async close() {
      closing.abort();
      await remaking;
    },
  };
}

/** The face check, up to date with other servers' approvals. Past its backlog, the phone sends again later. */
export async function readyFaceCheck({ faceCheck, gallery }) {
  await gallery.catchUp();
  if (faceCheck.isBusy()) throw busy();
  return faceCheck;
}
