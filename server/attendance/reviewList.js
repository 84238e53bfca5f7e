import { mapPage, readPage } from '../db/paging.js';
import { iso } from '../db/values.js';
import { countPendingReferences } from '../faces/references.js';
import { presentPunch, selectPunches } from './records.js';

const selectShown = ({ db, clock }) =>
  db.selectFrom('reviewItems').where(({ and, or, eb }) => {
    const now = iso(clock.now());
    return and([
      or([eb('shownFrom', 'is', null), eb('shownFrom', '<=', now)]),
      or([eb('shownUntil', 'is', null), eb('shownUntil', '>', now)]),
    ]);
  });

export async function listReview(parts, page) {
  const shown = selectShown(parts)
    .innerJoin('employees', 'employees.id', 'reviewItems.employeeId')
    .select(['reviewItems.id', 'type', 'date', 'recordId', 'employeeId', 'fullName', 'employeeNo']);
  const items = await readPage(shown, page, { by: ['date', 'reviewItems.id'], descending: true });
  if (!items.items.length) return items;

  const recordIds = items.items.map(({ recordId }) => recordId);
  const punches = await selectPunches(parts.db).where('attendance.id', 'in', recordIds).execute();
  const records = new Map(punches.map((punch) => [punch.id, presentPunch(punch)]));
  return mapPage(items, ({ employeeId, fullName, employeeNo, recordId, ...item }) => ({
    ...item,
    employee: { id: employeeId, fullName, employeeNo },
    record: records.get(recordId),
  }));
}

export async function countReview(parts) {
  const counts = await selectShown(parts)
    .select(({ fn }) => [fn.countAll().as('review'), fn.count('shownUntil').as('blocked')])
    .executeTakeFirst();
  return { ...counts, faceApprovals: await countPendingReferences(parts.db) };
}
