import { adjustBalance } from '../../rules/workingDays.js';
import { withCurrentDays } from './queries.js';

/** The balance on record, the days that pending leave reserves, and what is left to ask for. */
export async function readBalance(db, { id, leaveBalanceDays }) {
  const pending = await db
    .selectFrom('requests')
    .select(['type', 'status', 'startDate', 'endDate'])
    .where('employeeId', '=', id)
    .where('status', '=', 'pending')
    .where('type', '=', 'leave')
    .execute();
  const reservedDays = (await withCurrentDays(db, pending)).reduce((sum, { days }) => sum + days, 0);
  const availableDays = Math.max(0, adjustBalance(leaveBalanceDays, -reservedDays));
  return { balanceDays: leaveBalanceDays, reservedDays, availableDays };
}
