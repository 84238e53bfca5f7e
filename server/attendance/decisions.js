// What HR does to punches: accept, reject, move, enter, unblock.
import { reasonForm } from '../../rules/decisionForms.js';
import { instantOf } from '../../rules/localTime.js';
import { REASON_MESSAGES } from '../../rules/reasons.js';
import { END_OF, instantOfEnd } from '../../rules/shift.js';
import { clockTimeOf, minutesBetween } from '../../rules/workDay.js';
import { formatFullDay } from '../../rules/writtenDate.js';
import { recordAudit } from '../audit/audit.js';
import { assertNotOwnCase } from '../auth/access.js';
import { lockEmployee } from '../db/locks.js';
import { iso, newId } from '../db/values.js';
import { checkForm } from '../http/checkForm.js';
import { conflict, found, malformed, refusedField } from '../http/refusal.js';
import { tell } from '../inbox/tell.js';
import { recognisePhone } from '../phones/phones.js';
import { adoptPhone } from './clearFlags.js';
import { getPunch, presentPunch, stands, wallClockOf } from './records.js';
import { Timesheet } from './timesheet.js';
import { usualWorkplaceOf } from './workplace.js';

/** Runs one of HR's decisions in a transaction, with its reason checked. `decide` gets `trx` and the change. */
export function inDecision({ db, clock }, actor, body, decide) {
  const { reason } = checkForm(reasonForm, body);
  return db.transaction().execute((trx) => decide(trx, { actor, reason, now: clock.now() }));
}

export async function lockForDecision(trx, { actor }, employeeId) {
  const employee = found(await lockEmployee(trx, employeeId), 'employee');
  await assertNotOwnCase(trx, actor, employeeId);
  return employee;
}

const hasTime = ({ timestamp, date }) => Boolean(timestamp || date);
const roughDateOf = ({ timestamp, date }) => date ?? iso(timestamp).slice(0, 10);
const timestampIn = (timeZone, { timestamp, date, time }) =>
  iso(timestamp ?? instantOf(date, time, timeZone));

export function assertPast({ timestamp }, now) {
  if (Date.parse(timestamp) > now)
    throw refusedField('time', 'in_the_future', 'This time is still in the future.');
}

function inTheWay(kind, rival) {
  const otherEnd = kind === 'in' ? 'first shift’s clock-out' : 'second shift’s clock-in';
  return conflict(
    `already_clocked_${kind}`,
    `The clock-${kind} at ${clockTimeOf(rival[END_OF[kind]])} stands in the way. Correct or reject it, or for two shifts enter the ${otherEnd} first.`,
  );
}

/** HR may record any shifts that do not overlap, two on one date included. */
function assertFits({ kind, timestamp }, { reason, rival }) {
  if (reason === 'not_clocked_in') throw refusedField('time', reason, `${REASON_MESSAGES[reason]}.`);
  const precedesWholeShift = kind === 'in' && rival?.clockOut && timestamp < rival.clockIn.timestamp;
  if (rival && !precedesWholeShift) throw inTheWay(kind, rival);
}

/** A punch at a time that someone names, on the clock of the shift that it falls in, else of the usual workplace. */
export async function locateNamedTime(db, employee, named) {
  const sheet = await Timesheet.open(db, employee.id, roughDateOf(named));
  const inZoneOf = ({ timeZone, locationId }) => {
    const punch = { kind: named.kind, timestamp: timestampIn(timeZone, named), timeZone, locationId };
    // Screens show minutes, so a shift that begins in the minute in which another ended follows it.
    const { clockOut } = (named.kind === 'in' && sheet.locate(punch).rival) || {};
    const follows = clockOut && minutesBetween(instantOfEnd(punch), instantOfEnd(clockOut)) === 0;
    if (follows) punch.timestamp = clockOut.timestamp;
    return { sheet, punch, place: sheet.locate(punch) };
  };
  for (const shift of sheet.shifts.toReversed()) {
    const located = inZoneOf(shift);
    if ((located.place.rival ?? located.place.joins)?.id === shift.id) return located;
  }
  const { location, timeZone } = await usualWorkplaceOf(db, employee);
  return inZoneOf({ timeZone, locationId: location?.id ?? null });
}

function tellOwner(trx, { actor, now, reason }, punch, outcome) {
  if (actor.id === punch.employeeId) return null;
  const { date, time } = wallClockOf(punch);
  return tell(trx, now, {
    to: punch.employeeId,
    about: 'attendance',
    aboutId: punch.id,
    tone: stands(punch) ? 'success' : 'error',
    title: `Your clock-${punch.kind} at ${time} on ${formatFullDay(date)} was ${outcome}`,
    text: reason,
  });
}

/** The columns of a punch that comes to stand at `timestamp`. Accepting a refused one rejects the one in its way. */
async function makeRoom(trx, sheet, change, before, { timestamp, isMoved, keepStanding }) {
  const punch = { ...before, timestamp };
  const { rivalId, ...place } = sheet.locate(punch);
  if (rivalId && !stands(before)) {
    if (keepStanding) throw inTheWay(punch.kind, place.rival);
    const replacement = {
      ...change,
      reason: `Replaced by the clock-${punch.kind} at ${clockTimeOf(place.columns)}. ${change.reason}`,
    };
    const values = { status: 'rejected', decidedBy: change.actor.id, decisionReason: replacement.reason };
    await sheet.revise(await getPunch(trx, rivalId), values, replacement, 'replaced');
    return sheet.locate(punch).columns;
  }
  const own = sheet.shifts.find(({ clockIn }) => clockIn?.id === before.id);
  if (own?.clockOut && own.date === place.date && instantOfEnd(own.clockOut) < Date.parse(timestamp)) {
    throw refusedField('time', 'after_clock_out', 'The clock-in must come before that day’s clock-out.');
  }
  if (isMoved) assertFits(punch, place);
  return place.columns;
}

/**
 * Accepts, rejects or moves a punch. `decision` is `{status?, revision?, trustPhone?, keepStanding?}`, with a time
 * to move it. With `keepStanding`, it refuses to replace another punch.
 */
export async function decidePunch(trx, change, id, decision) {
  const { employeeId } = await getPunch(trx, id);
  await lockForDecision(trx, change, employeeId);
  const before = await getPunch(trx, id);
  const isMoved = hasTime(decision);
  const status = decision.status ?? before.status;
  if (!decision.status && !isMoved) throw malformed('Give a status or a time.');
  if ((decision.revision ?? before.revision) !== before.revision) {
    throw conflict(
      'changed_meanwhile',
      `This punch has changed since you opened it. It is now ${before.status}.`,
    );
  }
  if (status === 'rejected' && isMoved) {
    throw conflict('punch_rejected', 'A rejected punch has no time to correct. Accept it as well.');
  }

  const timestamp = isMoved ? timestampIn(before.timeZone, decision) : before.timestamp;
  if (isMoved) assertPast({ timestamp }, change.now);
  const sheet = await Timesheet.open(trx, employeeId, before.date, roughDateOf({ timestamp }));
  // A clock-out that stands alone never joins another date's shift unless HR names its time.
  const { joins } = sheet.locate(before);
  const findsItsClockIn = before.kind === 'out' && joins?.date === before.date;
  const needsRoom = status !== 'rejected' && (!stands(before) || isMoved || findsItsClockIn);
  const values = {
    ...(needsRoom && (await makeRoom(trx, sheet, change, before, { ...decision, timestamp, isMoved }))),
    status,
    strike: status === 'rejected' ? before.strike : 0,
    decidedBy: change.actor.id,
    decisionReason: change.reason,
  };
  const action = isMoved ? 'corrected' : status;
  const after = await sheet.revise(before, values, change, action);
  await sheet.save();

  if (status === 'accepted' && after.deviceHash && after.mode === 'head_office') {
    const isFirstPhone = (await recognisePhone(trx, employeeId, after.deviceHash)) === 'unclaimed';
    if (decision.trustPhone || isFirstPhone) await adoptPhone(trx, change, after);
  }
  await tellOwner(trx, change, after, action);
  return presentPunch(await getPunch(trx, id));
}

/** A punch on HR's word: a forgotten clock-out, or someone who cannot use the face check. */
export async function enterPunch(trx, change, entry) {
  const employee = await lockForDecision(trx, change, entry.employeeId);
  if (!hasTime(entry)) throw malformed('Give a timestamp, or a date and a time.');
  const row = await enterLocated(trx, change, employee, await locateNamedTime(trx, employee, entry));
  return presentPunch(await getPunch(trx, row.id));
}

/** The same for a locked employee and a punch that `locateNamedTime` has placed. Gives its row. */
export async function enterLocated(trx, change, employee, { sheet, punch, place }) {
  assertPast(punch, change.now);
  assertFits(punch, place);
  const row = {
    ...punch,
    ...place.columns,
    id: newId(),
    employeeId: employee.id,
    mode: employee.workMode,
    status: 'accepted',
    reasons: '[]',
    receivedAt: iso(change.now),
    enteredBy: change.actor.id,
    decisionReason: change.reason,
  };
  await sheet.add(row, change, 'entered');
  await sheet.save();
  await tellOwner(trx, change, row, 'entered by HR');
  return row;
}

export async function unblockEmployee(trx, change, employeeId) {
  await lockForDecision(trx, change, employeeId);
  const cleared = await trx
    .updateTable('attendance')
    .set({ strike: 0 })
    .where('employeeId', '=', employeeId)
    // A literal, so that the index of strikes is used.
    .where(({ eb, lit }) => eb('strike', '=', lit(1)))
    .returning('date')
    .execute();
  if (cleared.length) {
    const sheet = await Timesheet.open(trx, employeeId, ...cleared.map(({ date }) => date));
    for (const { date } of cleared) sheet.changedDates.add(date);
    await sheet.save();
  }
  await recordAudit(trx, change, {
    entity: 'employee',
    entityId: employeeId,
    action: 'unblocked',
    before: { strikes: cleared.length },
    after: { strikes: 0 },
  });
  return { blocked: false };
}
