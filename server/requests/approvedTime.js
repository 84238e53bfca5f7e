import { listDates } from '../../rules/workingDays.js';
import { insertAll } from '../db/batches.js';

/**
 * One date of an approved request: a day that leave charged, a day of sickness, or the day that overtime began.
 * @typedef {object} ApprovedDay
 * @property {string} employeeId
 * @property {string} date
 * @property {'leave' | 'sick' | 'overtime'} type
 * @property {string} requestId
 * @property {?string} leaveType
 * @property {?number} hours
 */

/**
 * The days that count, of these employees or, for null, of everyone. In no order.
 * @returns {Promise<ApprovedDay[]>}
 */
export const approvedTimeBetween = async (db, employeeIds, first, last) =>
  employeeIds?.length === 0
    ? []
    : db
        .selectFrom('approvedDays')
        .select(['employeeId', 'date', 'type', 'requestId', 'leaveType', 'hours'])
        .$if(employeeIds != null, (days) => days.where('employeeId', 'in', employeeIds))
        .where('date', '>=', first)
        .where('date', '<=', last)
        .where('releasedAs', 'is', null)
        .execute();

/** Stores a request's dates as it is approved. Leave gives the dates that it charges. */
export function storeApprovedTime(trx, request, chargedDates) {
  const { id: requestId, employeeId, type, leaveType, hours, startDate, endDate } = request;
  const dates = chargedDates ?? listDates(startDate, type === 'overtime' ? startDate : endDate);
  const rows = dates.map((date) => ({ requestId, date, employeeId, type, leaveType, hours }));
  return insertAll(trx, 'approvedDays', rows);
}

export const releaseApprovedTime = (trx, requestId) =>
  trx
    .updateTable('approvedDays')
    .set({ releasedAs: 'cancelled' })
    .where('requestId', '=', requestId)
    .execute();
