import { describeChanges } from '../exportLog/exportLog.js';
import { selectShown } from './reviewList.js';

/** What HR should know before giving these dates to payroll. A day is one person's. */
export async function describeReadiness(parts, { from, to }) {
  const daysIn = (rows) =>
    rows.select(['employeeId', 'date']).where('date', '>=', from).where('date', '<=', to);
  const proposed = daysIn(parts.db.selectFrom('corrections').where('status', '=', 'pending'));
  const { count } = await parts.db
    .selectFrom(daysIn(selectShown(parts)).union(proposed).as('days'))
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirst();
  return { daysAwaitingReview: count, changedSinceExport: await describeChanges(parts.db, from, to) };
}
