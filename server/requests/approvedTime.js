import { listDates } from '../../rules/workingDays.js';
import { insertAll } from '../db/batches.js';
import { noteChangedDays } from '../exportLog/exportLog.js';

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

const rowsOf = ({ id: requestId, employeeId, type, leaveType, hours }, dates) =>
  dates.map((date) => ({ requestId, date, employeeId, type, leaveType, hours }));

/** Stores a request's dates as it is approved. Leave gives the dates that it charges. */
export async function storeApprovedTime(trx, request, chargedDates) {
  const { type, startDate, endDate } = request;
  const dates = chargedDates ?? listDates(startDate, type === 'overtime' ? startDate : endDate);
  await insertAll(trx, 'approvedDays', rowsOf(request, dates));
  await noteChangedDays(trx, request.employeeId, dates);
}

/** `releasedAs` is null while a date counts; else 'day_off', 'given_back' or 'cancelled'. */
export const daysOfRequest = (db, requestId) =>
  db.selectFrom('approvedDays').select(['date', 'releasedAs']).where('requestId', '=', requestId).execute();

export const leaveDaysBetween = (db, first, last) =>
  db
    .selectFrom('approvedDays')
    .select(['requestId', 'date', 'releasedAs'])
    .where('type', '=', 'leave')
    .where('date', '>=', first)
    .where('date', '<=', last)
    .orderBy('date')
    .execute();

/** Makes these dates of an approved request count, with a null `releasedAs`, or stop counting. */
export async function markDays(trx, request, dates, releasedAs) {
  await trx
    .insertInto('approvedDays')
    .values(rowsOf(request, dates).map((row) => ({ ...row, releasedAs })))
    .onConflict((stored) => stored.columns(['requestId', 'date']).doUpdateSet({ releasedAs }))
    .execute();
  await noteChangedDays(trx, request.employeeId, dates);
}

export async function releaseApprovedTime(trx, request) {
  const dates = (await daysOfRequest(trx, request.id)).map(({ date }) => date);
  await markDays(trx, request, dates, 'cancelled');
}
