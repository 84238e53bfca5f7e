import { isHr } from '../../rules/access.js';
import { reasonForm } from '../../rules/decisionForms.js';
import { dayCount, hasWorkingDay, withinBalance } from '../../rules/requestChecks.js';
import { listWorkingDays } from '../../rules/workingDays.js';
import { differences, recordAudit } from '../audit/audit.js';
import { ownCase } from '../auth/access.js';
import { readCalendar } from '../calendar/calendar.js';
import { lockCompany, lockEmployee } from '../db/locks.js';
import { iso } from '../db/values.js';
import { moveBalances } from '../employees/leaveBalance.js';
import { checkForm } from '../http/checkForm.js';
import { conflict, forbidden, refused } from '../http/refusal.js';
import { releaseApprovedTime, storeApprovedTime } from './approvedTime.js';
import { tellOfDecision } from './messages.js';
import { viewRequest } from './queries.js';

const alreadySettled = ({ status }, advice = '') =>
  conflict('already_decided', `This request is already ${status}.${advice}`);

function assertMayDecide(request) {
  // Everyone else who may see a request may also decide it.
  if (!request.isApprover) throw ownCase();
  if (!request.mayDecide) throw alreadySettled(request);
}

function assertMayCancel(request, actor) {
  if (request.mayCancel) return;
  if (request.status === 'approved' && isHr(actor)) throw ownCase();
  if (request.employeeId !== actor.id && (!isHr(actor) || request.status === 'pending')) {
    throw forbidden('A pending request is cancelled by the person who made it, and an approved one by HR.');
  }
  throw alreadySettled(request, request.status === 'approved' ? ' Ask HR to cancel it.' : '');
}

/** Deducts leave as the calendar and the balance now stand, unless the approver was shown another count. */
async function chargeLeave(trx, change, leave, employee, shownDays) {
  const { startDate, endDate, days } = leave;
  if (shownDays != null && shownDays !== days) {
    const message = `The work calendar has changed, so this leave now takes ${dayCount(days)}, not ${shownDays}. Nothing was deducted.`;
    throw conflict('days_changed', message, { days });
  }
  for (const { code, problem } of [hasWorkingDay, withinBalance]) {
    const message = problem({ days, balance: { availableDays: employee.leaveBalanceDays } });
    if (message) throw refused(code, message);
  }
  await moveBalances(trx, change, [{ ...employee, days: -days }]);
  const dates = listWorkingDays(startDate, endDate, await readCalendar(trx, startDate, endDate));
  await storeApprovedTime(trx, leave, dates);
}

async function undoApproval(trx, change, request, employee) {
  const { type, days } = request;
  if (type === 'leave' && days > 0) await moveBalances(trx, change, [{ ...employee, days }]);
  await releaseApprovedTime(trx, request);
}

/** Approves, rejects or cancels a request. Its status and the balance change together or not at all. */
export function decideRequest({ db, clock }, actor, id, { status, reason: given, days: shownDays }) {
  return db.transaction().execute(async (trx) => {
    // Keeps other decisions out, and the calendar still.
    await lockCompany(trx);
    const request = await viewRequest(trx, actor, id);
    const employee = await lockEmployee(trx, request.employeeId);
    if (status === 'cancelled') assertMayCancel(request, actor);
    else assertMayDecide(request);

    const undoesApproval = request.status === 'approved';
    const needsReason = status === 'rejected' || undoesApproval;
    const reason =
      needsReason || given?.trim() ? checkForm(reasonForm, { reason: given ?? '' }).reason : null;
    const change = { actor, now: clock.now(), reason };

    if (undoesApproval) await undoApproval(trx, change, request, employee);
    if (status === 'approved' && request.type === 'leave')
      await chargeLeave(trx, change, request, employee, shownDays);
    else if (status === 'approved') await storeApprovedTime(trx, request);

    const approverId = status === 'cancelled' && !undoesApproval ? null : actor.id;
    const decision = { status, approverId, decisionReason: reason, decidedAt: iso(change.now) };
    const { days } = request;
    await trx
      .updateTable('requests')
      .set({ ...decision, days })
      .where('id', '=', id)
      .execute();
    const { before, after } = differences(request, decision);
    await recordAudit(trx, change, {
      entity: 'request',
      entityId: id,
      action: status,
      before,
      after: { ...after, days },
    });
    await tellOfDecision(trx, change, request, status);
    return viewRequest(trx, actor, id);
  });
}
