import { reasonForm } from '../../rules/decisionForms.js';
import { listWorkingDays } from '../../rules/workingDays.js';
import { ownCase } from '../auth/access.js';
import { readCalendar } from '../calendar/calendar.js';
import { lockCompany } from '../db/locks.js';
import { checkForm } from '../http/checkForm.js';
import { conflict, refused } from '../http/refusal.js';
import { daysOfRequest, daysOn, leaveDaysBetween } from './approvedTime.js';
import { tellOfUnchargedLeave } from './messages.js';
import { moveLeaveDays } from './moveLeaveDays.js';
import { selectRequests, viewRequest } from './queries.js';

const isWorkingDay = (date, calendar) => listWorkingDays(date, date, calendar).length > 0;

/** HR gives one day of approved leave back, or charges a working day that it covers. */
export function setLeaveDay({ db, clock }, actor, id, { date, charged, reason: given = '' }) {
  const { reason } = checkForm(reasonForm, { reason: given });
  return db.transaction().execute(async (trx) => {
    await lockCompany(trx);
    const leave = await viewRequest(trx, actor, id);
    if (leave.type !== 'leave' || leave.status !== 'approved')
      throw conflict('not_approved_leave', 'Only the days of approved leave can be changed.');
    if (!leave.mayChangeDays) throw ownCase();
    if (date < leave.startDate || date > leave.endDate)
      throw refused('outside_leave', 'This leave does not cover that date.');

    const stored = (await daysOfRequest(trx, id)).find((day) => day.date === date);
    if (charged === (stored?.releasedAs === null)) return;
    if (charged && !isWorkingDay(date, await readCalendar(trx, date, date)))
      throw refused('no_working_days', 'That date is a day off, so it costs no leave.');
    const change = { actor, now: clock.now(), reason };
    if (!(await moveLeaveDays(trx, change, daysOn(leave, [date]), charged ? null : 'given_back')))
      throw refused('over_balance', 'The leave balance has no whole day left.');
  });
}

/** Approved leave that covers a working day which nobody has decided to charge or to give back. */
async function findUncharged(trx, calendar, first, last) {
  const leaves = await selectRequests(trx)
    .where('requests.type', '=', 'leave')
    .where('status', '=', 'approved')
    .where('endDate', '>=', first)
    .where('startDate', '<=', last)
    .execute();
  const decided = new Set(
    (await leaveDaysBetween(trx, first, last))
      .filter(({ releasedAs }) => releasedAs !== 'day_off')
      .map(({ requestId, date }) => requestId + date),
  );
  const isOpen = (id, date) => first <= date && date <= last && !decided.has(id + date);
  return leaves.filter(({ id, startDate, endDate }) =>
    listWorkingDays(startDate, endDate, calendar).some((date) => isOpen(id, date)),
  );
}

/**
 * Follows a change of the calendar from `first` to `last`. Charged dates that became days off are refunded, and
 * are charged again if that is undone. Any other new working day inside approved leave is put to HR.
 */
export async function refitLeave(trx, change, first, last) {
  const calendar = await readCalendar(trx, first, last);
  const days = await leaveDaysBetween(trx, first, last);
  const freed = days.filter(({ date, releasedAs }) => !releasedAs && !isWorkingDay(date, calendar));
  const due = days.filter(({ date, releasedAs }) => releasedAs === 'day_off' && isWorkingDay(date, calendar));

  const daysRefunded = await moveLeaveDays(trx, change, freed, 'day_off');
  const daysCharged = await moveLeaveDays(trx, change, due, null);
  const uncharged = await findUncharged(trx, calendar, first, last);
  await tellOfUnchargedLeave(trx, change, uncharged);
  return { daysRefunded, daysCharged, requestsToCheck: uncharged.length };
}
