import { dayCount } from '../../rules/requestChecks.js';
import { formatFullDay } from '../../rules/writtenDate.js';
import { activeAdministrators } from '../auth/access.js';
import { tell } from '../inbox/tell.js';
import { hasActiveSupervisor } from './authority.js';

// Messages may be mailed, so they never hold a request's note.

const ASKING = { sick: 'reports sickness', leave: 'asks for leave', overtime: 'claims overtime' };
const TONES = { approved: 'success', rejected: 'error', cancelled: 'warning' };

export function describePeriod({ startDate, endDate, startTime, endTime }) {
  if (startTime) return `${formatFullDay(startDate)}, ${startTime} to ${endTime}`;
  return startDate === endDate
    ? formatFullDay(startDate)
    : `${formatFullDay(startDate)} to ${formatFullDay(endDate)}`;
}

export async function tellApprovers(trx, now, request, employee) {
  const approverIds = (await hasActiveSupervisor(trx, employee))
    ? [employee.supervisorId]
    : (await activeAdministrators(trx)).map(({ id }) => id).filter((id) => id !== employee.id);
  const title = `${employee.fullName} ${ASKING[request.type]}`;
  const message = { about: 'request', aboutId: request.id, title, text: describePeriod(request) };
  await tell(
    trx,
    now,
    approverIds.map((to) => ({ ...message, to })),
  );
}

/** Tells each request's owner `wordsFor(request)` with the reason, unless they made the change themselves. */
function tellOwners(trx, { actor, now, reason }, requests, wordsFor) {
  const messages = requests
    .filter(({ employeeId }) => employeeId !== actor.id)
    .map((request) => {
      const { text, ...message } = wordsFor(request);
      const told = [text, reason].filter(Boolean).join('. ');
      return { ...message, to: request.employeeId, about: 'request', aboutId: request.id, text: told };
    });
  return tell(trx, now, messages);
}

export const tellOfDecision = (trx, change, request, status) =>
  tellOwners(trx, change, [request], () => ({
    tone: TONES[status],
    title: `Your ${request.type} request was ${status}`,
    text: describePeriod(request),
  }));

/** Each of `leaves` has the `dates` that were charged, or given back. */
export const tellOfLeaveDays = (trx, change, leaves, charged) =>
  tellOwners(trx, change, leaves, ({ dates }) => ({
    title: `${dayCount(dates.length)} ${charged ? 'taken from' : 'returned to'} your leave balance`,
    text: dates.map((date) => formatFullDay(date)).join(', '),
  }));

export const tellOfUnchargedLeave = (trx, { actor, now, reason }, leaves) =>
  tell(
    trx,
    now,
    leaves.map((leave) => ({
      to: actor.id,
      about: 'request',
      aboutId: leave.id,
      tone: 'warning',
      title: `${leave.employeeName}’s leave covers a working day that is not charged`,
      text: `${describePeriod(leave)}. ${reason}`,
    })),
  );
