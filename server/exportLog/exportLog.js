import { insertAll } from '../db/batches.js';
import { readPage } from '../db/paging.js';
import { iso, newId } from '../db/values.js';

// Which days payroll has been given, and which of them have changed since. It imports no subject, so any may call it.

const CHANGES_NAMED = 20;

const selectExports = (db, from, to) =>
  db.selectFrom('exports').where('lastDate', '>=', from).where('firstDate', '<=', to);

/** Call before the rows are read, so that a change during the download is not lost. Days after `today` hold nothing yet. */
export async function noteExport(db, { actor, now, today }, from, to) {
  if (from > today) return;
  const lastDate = to < today ? to : today;
  await db.transaction().execute(async (trx) => {
    await trx
      .insertInto('exports')
      .values({ id: newId(), firstDate: from, lastDate, exportedBy: actor.id, exportedAt: iso(now) })
      .execute();
    await trx.deleteFrom('changesSinceExport').where('date', '>=', from).where('date', '<=', to).execute();
  });
}

/** Call whenever these dates' rows in the export change: one employee's, or for null everyone's. */
export async function noteChangedDays(trx, employeeId, dates) {
  if (dates.length === 0) return;
  const sorted = [...new Set(dates)].sort();
  const ranges = await selectExports(trx, sorted[0], sorted.at(-1))
    .select(['firstDate', 'lastDate'])
    .execute();
  const rows = sorted
    .filter((date) => ranges.some(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate))
    .map((date) => ({ date, employeeId }));
  await insertAll(trx, 'changesSinceExport', rows);
}

/** The exports that hold any of these dates, newest first. */
export function listExports(db, { from, to, ...page }) {
  const exports = selectExports(db, from, to)
    .innerJoin('employees', 'employees.id', 'exports.exportedBy')
    .select([
      'exports.id',
      'firstDate as from',
      'lastDate as to',
      'exportedAt',
      'fullName as exportedByName',
    ]);
  return readPage(exports, page, { by: ['exports.id'], descending: true });
}

/** How many people's days differ from their last export, and the first few of them. */
export async function describeChanges(db, from, to) {
  const days = db
    .selectFrom('changesSinceExport')
    .select(['date', 'employeeId'])
    .distinct()
    .where('date', '>=', from)
    .where('date', '<=', to);
  const { count } = await db
    .selectFrom(days.as('days'))
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirst();
  const items = await db
    .selectFrom(days.orderBy('date').orderBy('employeeId').limit(CHANGES_NAMED).as('days'))
    .leftJoin('employees', 'employees.id', 'days.employeeId')
    .select(['date', 'fullName as employeeName'])
    .orderBy('date')
    .orderBy('searchText')
    .execute();
  return { count, items };
}
