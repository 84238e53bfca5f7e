import { PDF } from '../../rules/documents.js';
import { iso } from '../db/values.js';
import { getEmployee } from '../employees/queries.js';
import { newFileKey } from '../media/fileStore.js';
import { assertMayRead, getSlip, presentSlip } from './queries.js';
import { renderSlip } from './slipPdf.js';

async function makePdf({ db, files, clock, timeZone }, slip) {
  const pdf = await renderSlip(presentSlip(slip), await getEmployee(db, slip.employeeId), timeZone);
  const key = newFileKey();
  const measured = await files.write(key, [pdf]);
  const storedKey = await db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('slips')
      .set({ storedKey: key })
      .where('id', '=', slip.id)
      .where('storedKey', 'is', null)
      .executeTakeFirst();
    // Another request made it first.
    if (!numUpdatedRows) return (await getSlip(trx, slip.id)).storedKey;

    const use = { purpose: 'slip', ownerId: slip.employeeId, uploaderId: slip.publishedBy };
    await trx
      .insertInto('media')
      .values({ key, contentType: PDF, ...measured, ...use, createdAt: iso(clock.now()) })
      .execute();
    return key;
  });
  if (storedKey !== key) await files.remove(key);
  return storedKey;
}

/**
 * The stored file behind a slip's `fileKey`, as `{key, contentType}`, made now if this is the first ask.
 * Null when the key is no slip's.
 */
export async function findSlipFile(parts, viewer, fileKey) {
  const slips = await parts.db.selectFrom('slips').selectAll().where('fileKey', '=', fileKey).execute();
  // HR's own PDF can serve a withdrawn slip and the one that replaced it.
  const slip = slips.find(({ withdrawnAt }) => !withdrawnAt) ?? slips[0];
  if (!slip) return null;
  assertMayRead(viewer, slip);
  return { key: slip.storedKey ?? (await makePdf(parts, slip)), contentType: PDF };
}
