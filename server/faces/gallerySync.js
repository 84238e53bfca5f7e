import { insertAll } from '../db/batches.js';
import { fromJson } from '../db/values.js';
import { inForceOrPending } from './references.js';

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

/** Templates of another model cannot be compared, so they are made again from their photos. */
async function recomputeOutdated({ db, files, faceCheck }) {
  const { modelVersion } = faceCheck;
  const outdated = await db
    .selectFrom('faceReferences')
    .select(['id', 'photoKeys'])
    .where('modelVersion', '<>', modelVersion)
    .where(inForceOrPending)
    .execute();
  for (const { id, photoKeys } of outdated) {
    const photos = await Promise.all(fromJson(photoKeys).map(files.read));
    const template = photos.includes(null) ? null : await faceCheck.recompute(photos);
    await db.updateTable('faceReferences').set({ template, modelVersion }).where('id', '=', id).execute();
  }
}

/** Keeps the face check's colleagues equal to the active employees' approved faces in the database. */
export async function openGallery({ db, files, faceCheck }) {
  let seenChangeNo = 0;

  async function catchUp() {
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

  await recomputeOutdated({ db, files, faceCheck });
  await catchUp();
  return { catchUp };
}
