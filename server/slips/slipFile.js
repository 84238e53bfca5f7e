import { PDF } from '../../rules/documents.js';
import { readCompany } from '../calendar/company.js';
import { iso } from '../db/values.js';
import { addMedia } from '../media/attachments.js';
import { newFileKey } from '../media/fileStore.js';
import { assertMayRead, getSlip, presentSlip } from './queries.js';
import { renderSlip } from './slipPdf.js';

async function makePdf({ db, files, clock }, slip, column) {
  const original = slip.storedKey && (await files.read(slip.storedKey));
  const pdf = await renderSlip(presentSlip(slip), await readCompany(db), original);
  const key = newFileKey();
  const measured = await files.write(key, [pdf]);
  const storedKey = await db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('slips')
      .set({ [column]: key })
      .where('id', '=', slip.id)
      .where(column, 'is', null)
      .executeTakeFirst();
    // Another request made it first.
    if (!numUpdatedRows) return (await getSlip(trx, slip.id))[column];

    const use = { purpose: 'slip', ownerId: slip.employeeId, uploaderId: slip.publishedBy };
    await addMedia(trx, { key, contentType: PDF, ...measured, ...use, createdAt: iso(clock.now()) });
    return key;
  });
  if (storedKey !== key) await files.remove(key);
  return storedKey;
}

/**
 * The stored file behind a slip's `fileKey`, as `{key}`, made now if this is the first ask.
 * Null when the key is no slip's.
 */
export async function findSlipFile(parts, viewer, fileKey) {
  const slips = await parts.db.selectFrom('slips').selectAll().where('fileKey', '=', fileKey).execute();
  // HR's own PDF can serve a withdrawn slip and the one that replaced it.
  const slip = slips.find(({ withdrawnAt }) => !withdrawnAt) ?? slips[0];
  if (!slip) return null;
  assertMayRead(viewer, slip);
  const column = slip.withdrawnAt ? 'withdrawnKey' : 'storedKey';
  return { key: slip[column] ?? (await makePdf(parts, slip, column)) };
}
