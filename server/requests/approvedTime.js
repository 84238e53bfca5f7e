import { listDates } from '../../rules/workingDays.js';
import { batches } from '../db/batches.js';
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

/** A request's {@link ApprovedDay} on each of these dates. */
export const daysOn = ({ id: requestId, employeeId, type, leaveType, hours }, dates) =>
  dates.map((date) => ({ requestId, date, employeeId, type, leaveType, hours }));

/** Makes `days` count, with a null `releasedAs`; else it says why they do not: 'day_off', 'given_back' or 'cancelled'. */
export async function markDays(trx, days, releasedAs) {
  for (const batch of batches(days)) {
    await trx
      .insertInto('approvedDays')
      .values(batch.map((day) => ({ ...day, releasedAs })))
      .onConflict((stored) => stored.columns(['requestId', 'date']).doUpdateSet({ releasedAs }))
      .execute();
  }
  // Only the calendar changes several people's days at once, and it changes those dates for everyone.
  const people = [...new Set(days.map(({ employeeId }) => employeeId))];
  await noteChangedDays(
    trx,
    people.length === 1 ? people[0] : null,
    days.map(({ date }) => date),
  );
}

/** Stores a request's dates as it is approved. Leave gives the dates that it charges. */
export function storeApprovedTime(trx, request, chargedDates) {
  const { type, startDate, endDate } = request;
  const dates = chargedDates ?? listDates(startDate, type === 'overtime' ? startDate : endDate);
  return markDays(trx, daysOn(request, dates), null);
}

export const daysOfRequest = (db, requestId) =>
  db.selectFrom('approvedDays').selectAll().where('requestId', '=', requestId).execute();

export const releaseApprovedTime = async (trx, { id }) =>
  markDays(trx, await daysOfRequest(trx, id), 'cancelled');

/** Everyone's, whether or not they still count. */
export const leaveDaysBetween = (db, first, last) =>
  db
    .selectFrom('approvedDays')
    .selectAll()
    .where('type', '=', 'leave')
    .where('date', '>=', first)
    .where('date', '<=', last)
    .orderBy('date')
    .execute();
