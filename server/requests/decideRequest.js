import { isHr } from '../../rules/access.js';
import { reasonForm } from '../../rules/decisionForms.js';
import { hasWorkingDay, withinBalance } from '../../rules/requestChecks.js';
import { listWorkingDays } from '../../rules/workingDays.js';
import { differences, recordAudit } from '../audit/audit.js';
import { ownCase } from '../auth/access.js';
import { readCalendar } from '../calendar/calendar.js';
import { lockEmployee } from '../db/locks.js';
import { iso } from '../db/values.js';
import { checkForm } from '../http/checkForm.js';
import { conflict, forbidden, refused } from '../http/refusal.js';
import { releaseApprovedTime, storeApprovedTime } from './approvedTime.js';
import { moveBalance } from './balance.js';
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

/** The days to deduct. The calendar and the balance may both have changed since the request was made. */
async function recountLeave(trx, { startDate, endDate }, employee) {
  const dates = listWorkingDays(startDate, endDate, await readCalendar(trx, startDate, endDate));
  for (const { code, problem } of [hasWorkingDay, withinBalance]) {
    const message = problem({ days: dates.length, balance: { availableDays: employee.leaveBalanceDays } });
    if (message) throw refused(code, message);
  }
  return dates;
}

/** Approves, rejects or cancels a request. Its status and the balance change together or not at all. */
export function decideRequest({ db, clock }, actor, id, { status, reason: given }) {
  return db.transaction().execute(async (trx) => {
    const { employeeId } = await viewRequest(trx, actor, id);
    const employee = await lockEmployee(trx, employeeId);
    // Read again, because another decision may have held the lock.
    const request = await viewRequest(trx, actor, id);
    if (status === 'cancelled') assertMayCancel(request, actor);
    else assertMayDecide(request);

    const undoesApproval = request.status === 'approved';
    const needsReason = status === 'rejected' || undoesApproval;
    const reason =
      needsReason || given?.trim() ? checkForm(reasonForm, { reason: given ?? '' }).reason : null;
    const change = { actor, now: clock.now(), reason };

    let { days } = request;
    if (request.type === 'leave' && status === 'approved') {
      const dates = await recountLeave(trx, request, employee);
      days = dates.length;
      await moveBalance(trx, change, employee, -days);
      await storeApprovedTime(trx, request, dates);
    } else if (status === 'approved') await storeApprovedTime(trx, request);
    if (undoesApproval) await releaseApprovedTime(trx, id);
    if (request.type === 'leave' && undoesApproval) await moveBalance(trx, change, employee, days);

    const approverId = status === 'cancelled' && !undoesApproval ? null : actor.id;
    const decision = { status, days, approverId, decisionReason: reason, decidedAt: iso(change.now) };
    await trx.updateTable('requests').set(decision).where('id', '=', id).execute();
    const entry = { entity: 'request', entityId: id, action: status, ...differences(request, decision) };
    await recordAudit(trx, change, entry);
    return viewRequest(trx, actor, id);
  });
}
