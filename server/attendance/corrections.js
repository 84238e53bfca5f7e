import { reasonForm } from '../../rules/decisionForms.js';
import { instantOf, wallClockIn } from '../../rules/localTime.js';
import { REASON_MESSAGES } from '../../rules/reasons.js';
import { placePunch, standingPunch } from '../../rules/workDay.js';
import { recordAudit } from '../audit/audit.js';
import { assertNotOwnCase } from '../auth/access.js';
import { lockEmployee } from '../db/locks.js';
import { iso, newId } from '../db/values.js';
import { checkForm } from '../http/checkForm.js';
import { conflict, found, malformed, refusedField } from '../http/refusal.js';
import { workplaceOf } from '../places/locations.js';
import { getPunch, presentPunch, sequenceBetween, withDayBefore } from './records.js';
import { rebuildReviewItems } from './reviewItems.js';

const alreadyStands = (kind) =>
  conflict(`already_clocked_${kind}`, `Another clock-${kind} stands that day. Correct or reject that one.`);

/** Runs one of HR's decisions about an employee's attendance, alone and with its reason checked. */
function decideFor({ db, clock }, actor, employeeId, body, decide) {
  return db.transaction().execute(async (trx) => {
    const employee = found(await lockEmployee(trx, employeeId), 'employee');
    await assertNotOwnCase(trx, actor, employeeId);
    const { reason } = checkForm(reasonForm, body);
    return decide(trx, employee, { actor, reason, now: clock.now() });
  });
}

/** The instant that HR gave, as a `timestamp` or as the location's wall clock; null for neither. */
function givenTime({ timestamp, date, time }, timeZone, now) {
  if (!timestamp && !date) return null;
  const instant = timestamp ? Date.parse(timestamp) : instantOf(date, time, timeZone);
  if (instant > now) throw refusedField('time', 'in_the_future', 'This time is still in the future.');
  return instant;
}

/** The date and time columns for a standing punch at `time`, refused unless it fits that day's sequence. */
async function placeByHr(trx, { id, employeeId, kind, timeZone }, time) {
  const local = wallClockIn(time, timeZone);
  const others = (await sequenceBetween(trx, employeeId, ...withDayBefore(local.date))).filter(
    (other) => other.id !== id,
  );
  const { date, reason } = placePunch({ kind, time, date: local.date }, others);
  if (reason === `already_clocked_${kind}`) throw alreadyStands(kind);
  if (reason === 'not_clocked_in') throw refusedField('time', reason, `${REASON_MESSAGES[reason]}.`);

  const clockOut = standingPunch(
    others.filter((other) => other.date === date),
    'out',
  );
  if (kind === 'in' && clockOut && Date.parse(clockOut.timestamp) < time) {
    throw refusedField('time', 'after_clock_out', 'The clock-in must come before that day’s clock-out.');
  }
  return { date, timestamp: iso(time), utcOffsetMinutes: local.utcOffsetMinutes };
}

async function assertNoneOtherStands(trx, { id, employeeId, date, kind }) {
  const standing = standingPunch(await sequenceBetween(trx, employeeId, date, date), kind);
  if (standing && standing.id !== id) throw alreadyStands(kind);
}

const audited = ({ status, timestamp, date, kind }) => ({ status, timestamp, date, kind });

async function finish(trx, change, action, before, id) {
  const after = await getPunch(trx, id);
  for (const date of new Set([after.date, before?.date ?? after.date])) {
    await rebuildReviewItems(trx, after.employeeId, date);
  }
  await recordAudit(trx, change, {
    entity: 'attendance',
    entityId: id,
    action,
    before: before && audited(before),
    after: audited(after),
  });
  return presentPunch(after);
}

/** Accepts, rejects or moves a punch. The server's own verdict and time stay on the record. */
export async function correctPunch(parts, actor, id, body) {
  const { employeeId } = await getPunch(parts.db, id);
  return decideFor(parts, actor, employeeId, body, async (trx, employee, change) => {
    const before = await getPunch(trx, id);
    const time = givenTime(body, before.timeZone, change.now);
    if (!body.status && time == null) throw malformed('Give a status or a time.');
    const status = body.status ?? before.status;
    if (status === 'rejected' && time != null) {
      throw conflict('punch_rejected', 'A rejected punch has no time to correct. Accept it as well.');
    }
    if (status !== 'rejected' && time == null) await assertNoneOtherStands(trx, before);

    await trx
      .updateTable('attendance')
      .set({
        ...(time != null && (await placeByHr(trx, before, time))),
        status,
        strike: status === 'rejected' ? before.strike : 0,
        decidedBy: actor.id,
        decisionReason: change.reason,
        originalStatus: before.originalStatus ?? before.status,
        originalTimestamp: before.originalTimestamp ?? before.timestamp,
      })
      .where('id', '=', id)
      .execute();
    return finish(trx, change, time == null ? status : 'corrected', before, id);
  });
}

/** A punch on HR's word: a forgotten clock-out, or someone who cannot use the face check. */
export function enterPunch(parts, actor, body) {
  return decideFor(parts, actor, body.employeeId, body, async (trx, employee, change) => {
    const { location, timeZone } = await workplaceOf({ ...parts, db: trx }, employee);
    const time = givenTime(body, timeZone, change.now);
    if (time == null) throw malformed('Give a timestamp, or a date and a time.');
    const punch = { id: newId(), employeeId: employee.id, kind: body.kind, timeZone };
    await trx
      .insertInto('attendance')
      .values({
        ...punch,
        ...(await placeByHr(trx, punch, time)),
        mode: employee.workMode,
        locationId: location?.id,
        status: 'accepted',
        reasons: '[]',
        receivedAt: iso(change.now),
        enteredBy: actor.id,
        decisionReason: change.reason,
      })
      .execute();
    return finish(trx, change, 'entered', null, punch.id);
  });
}

export function unblockEmployee(parts, actor, employeeId, body) {
  return decideFor(parts, actor, employeeId, body, async (trx, employee, change) => {
    const cleared = await trx
      .updateTable('attendance')
      .set({ strike: 0 })
      .where('employeeId', '=', employeeId)
      // A literal, so that the index of strikes is used.
      .where(({ eb, lit }) => eb('strike', '=', lit(1)))
      .returning('date')
      .execute();
    for (const date of new Set(cleared.map((punch) => punch.date)))
      await rebuildReviewItems(trx, employeeId, date);
    await recordAudit(trx, change, {
      entity: 'employee',
      entityId: employeeId,
      action: 'unblocked',
      before: { strikes: cleared.length },
      after: { strikes: 0 },
    });
    return { blocked: false };
  });
}
