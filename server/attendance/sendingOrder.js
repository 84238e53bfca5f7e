import { MINUTE_MS, plusDays } from '../../rules/localTime.js';
import { iso } from '../db/values.js';

/** Two verified times can each be half a minute out. */
const MARGIN_MS = MINUTE_MS;

/**
 * A phone's queue sends in order, so a punch dated before one that the phone has already sent was not queued.
 * Times that are in doubt prove nothing either way, and are flagged for that.
 */
export async function isOutOfOrder(trx, { row, reasons }) {
  if (!row.deviceHash || reasons.includes('time_unverified')) return false;
  const madeAt = (punch) => punch.fn.coalesce('originalTimestamp', 'timestamp');
  const later = await trx
    .selectFrom('attendance')
    .select('id')
    .where('employeeId', '=', row.employeeId)
    .where('date', '>=', plusDays(row.date, -2))
    .where('deviceHash', '=', row.deviceHash)
    .where(madeAt, '>', iso(Date.parse(row.timestamp) + MARGIN_MS))
    .where(madeAt, '<=', row.receivedAt)
    .where('reasons', 'not like', '%"time_unverified"%')
    .limit(1)
    .executeTakeFirst();
  return Boolean(later);
}
