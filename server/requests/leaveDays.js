import { reasonForm } from '../../rules/decisionForms.js';
import { listWorkingDays } from '../../rules/workingDays.js';
import { recordAudit } from '../audit/audit.js';
import { ownCase } from '../auth/access.js';
import { readCalendar } from '../calendar/calendar.js';
import { lockCompany, lockEmployee } from '../db/locks.js';
import { moveBalance } from '../employees/leaveBalance.js';
import { checkForm } from '../http/checkForm.js';
import { conflict, refused } from '../http/refusal.js';
import { daysOfRequest, leaveDaysBetween, markDays } from './approvedTime.js';
import { tellOfLeaveDays, tellOfUnchargedLeave } from './messages.js';
import { selectRequests, viewRequest } from './queries.js';

const isWorkingDay = (date, calendar) => listWorkingDays(date, date, calendar).length > 0;

/**
 * Gives dates of approved leave back, or charges them when `releasedAs` is null. The dates, the request's count
 * and the balance move together. False, with nothing changed, when the balance is too low.
 */
async function moveLeaveDays(trx, change, requestId, dates, releasedAs) {
  const leave = await trx.selectFrom('requests').selectAll().where('id', '=', requestId).executeTakeFirst();
  const employee = await lockEmployee(trx, leave.employeeId);
  const charging = releasedAs == null;
  const cost = charging ? dates.length : -dates.length;
  if (cost > employee.leaveBalanceDays) return false;

  const days = leave.days + cost;
  await markDays(trx, leave, dates, releasedAs);
  await trx.updateTable('requests').set({ days }).where('id', '=', requestId).execute();
  await moveBalance(trx, change, employee, -cost);
  await recordAudit(trx, change, {
    entity: 'request',
    entityId: requestId,
    action: charging ? 'days_charged' : 'days_given_back',
    before: { days: leave.days },
    after: { days, dates },
  });
  await tellOfLeaveDays(trx, change, leave, dates, charging);
  return true;
}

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
    if (!(await moveLeaveDays(trx, change, id, [date], charged ? null : 'given_back')))
      throw refused('over_balance', 'The leave balance has no whole day left.');
  });
}

function datesByRequest(days) {
  const byRequest = new Map(days.map(({ requestId }) => [requestId, []]));
  for (const { requestId, date } of days) byRequest.get(requestId).push(date);
  return byRequest;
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

  let daysCharged = 0;
  for (const [id, dates] of datesByRequest(freed)) await moveLeaveDays(trx, change, id, dates, 'day_off');
  for (const [id, dates] of datesByRequest(due))
    if (await moveLeaveDays(trx, change, id, dates, null)) daysCharged += dates.length;
  const uncharged = await findUncharged(trx, calendar, first, last);
  await tellOfUnchargedLeave(trx, change, uncharged);
  return { daysRefunded: freed.length, daysCharged, requestsToCheck: uncharged.length };
}
