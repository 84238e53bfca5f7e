// A time that an employee proposes for a forgotten or wrong punch. HR's approval makes it an audited edit.
import { isHr } from '../../rules/access.js';
import { punchEntryForm, reasonForm } from '../../rules/decisionForms.js';
import { END_OF } from '../../rules/shift.js';
import { clockTimeOf } from '../../rules/workDay.js';
import { formatFullDay } from '../../rules/writtenDate.js';
import { recordAudit } from '../audit/audit.js';
import { lockEmployee } from '../db/locks.js';
import { readPage } from '../db/paging.js';
import { fromJson, iso, newId } from '../db/values.js';
import { checkForm } from '../http/checkForm.js';
import { conflict, found, refused } from '../http/refusal.js';
import { tell } from '../inbox/tell.js';
import { assertPast, decidePunch, enterLocated, locateNamedTime, lockForDecision } from './decisions.js';
import { getPunch, wallClockOf } from './records.js';

const MOST_PENDING = 20;
const TIME_REASONS = [
  'after_midnight',
  'long_shift',
  'zones_differ',
  'server_clock',
  'clock_drift',
  'time_unverified',
];

const selectCorrections = (db) =>
  db
    .selectFrom('corrections')
    .innerJoin('employees', 'employees.id', 'corrections.employeeId')
    .selectAll('corrections')
    .select('employees.fullName as employeeName');

const getCorrection = async (db, id) =>
  found(await selectCorrections(db).where('corrections.id', '=', id).executeTakeFirst(), 'correction');

export const correctionsBetween = (db, employeeId, first, last) =>
  selectCorrections(db)
    .where('employeeId', '=', employeeId)
    .where('date', '>=', first)
    .where('date', '<=', last)
    .orderBy('corrections.id')
    .execute();

export async function countPendingCorrections(db) {
  const { count } = await db
    .selectFrom('corrections')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('status', '=', 'pending')
    .executeTakeFirst();
  return count;
}

/** HR gets everyone's, and anyone else their own. Oldest first. */
export function listCorrections({ db }, viewer, { status, ...page }) {
  const corrections = selectCorrections(db)
    .$if(!isHr(viewer), (all) => all.where('employeeId', '=', viewer.id))
    .$if(status != null, (all) => all.where('status', '=', status));
  return readPage(corrections, page, { by: ['corrections.id'] });
}

const pendingOf = (db, employee) =>
  selectCorrections(db).where('employeeId', '=', employee.id).where('status', '=', 'pending').execute();

/** The instant of a proposal, and the punch that it would move: none where it fills a gap or begins another shift. */
async function targetOf(trx, employee, { kind, date, time }, pending) {
  const located = await locateNamedTime(trx, employee, { kind, date, time });
  const { punch, place } = located;
  const standing = place.rival?.[END_OF[kind]];
  const wallOf = (at) => `${at.date} ${at.time}`;
  const endsFirst = (other) =>
    other.kind === 'out' &&
    wallOf({ date, time }) < wallOf(other) &&
    wallOf(other) <= wallOf(wallClockOf(standing));
  const moved = kind === 'in' && standing && pending.some(endsFirst) ? null : standing;
  return { located, timestamp: punch.timestamp, movedId: moved?.id, replacesTime: clockTimeOf(moved) };
}

/** HR decides on what each proposal would replace, so that is kept current. */
async function refreshTargets(trx, employee) {
  const pending = await pendingOf(trx, employee);
  for (const correction of pending) {
    const { replacesTime } = await targetOf(trx, employee, correction, pending);
    if (replacesTime === correction.replacesTime) continue;
    await trx.updateTable('corrections').set({ replacesTime }).where('id', '=', correction.id).execute();
  }
}

/** The same proposal sent twice is stored once. */
export function proposeCorrection({ db, clock }, caller, fields) {
  const proposal = checkForm(punchEntryForm, fields);
  return db.transaction().execute(async (trx) => {
    const employee = await lockEmployee(trx, caller.id);
    const pending = await pendingOf(trx, employee);
    const same = pending.find((other) =>
      ['kind', 'date', 'time'].every((field) => other[field] === proposal[field]),
    );
    if (same) return same;
    if (pending.length >= MOST_PENDING) {
      throw refused(
        'too_many_pending',
        `${MOST_PENDING} of your corrections already await HR. Ask HR to decide those first.`,
      );
    }

    const now = clock.now();
    assertPast(await targetOf(trx, employee, proposal, pending), now);
    const id = newId();
    await trx
      .insertInto('corrections')
      .values({
        ...proposal,
        id,
        employeeId: employee.id,
        status: 'pending',
        createdAt: iso(now),
      })
      .execute();
    await refreshTargets(trx, employee);
    const { reason, ...after } = proposal;
    await recordAudit(
      trx,
      { actor: caller, now, reason },
      { entity: 'correction', entityId: id, action: 'submitted', after },
    );
    return getCorrection(trx, id);
  });
}

/** Moves the punch in the proposed one's place, or enters one. A doubt about more than its time stays for review. */
async function applyCorrection(trx, change, employee, { reason }, { located, timestamp, movedId }) {
  const edit = {
    ...change,
    reason: [`At the employee’s request: ${reason}`, change.reason].filter(Boolean).join('. '),
  };
  if (!movedId) return enterLocated(trx, edit, employee, located);
  const { reasons } = await getPunch(trx, movedId);
  const settlesAll = fromJson(reasons).every((code) => TIME_REASONS.includes(code));
  return decidePunch(trx, edit, movedId, { timestamp, ...(settlesAll && { status: 'accepted' }) });
}

async function recordDecision(trx, change, correction, status, punch) {
  const { id, employeeId, kind, time, date } = correction;
  await trx
    .updateTable('corrections')
    .set({ status, decidedBy: change.actor.id, decisionReason: change.reason, punchId: punch?.id ?? null })
    .where('id', '=', id)
    .execute();
  const entry = { entity: 'correction', entityId: id, action: status };
  await recordAudit(trx, change, { ...entry, before: { status: 'pending' }, after: { status } });
  // An approval is told as the punch that it made.
  if (punch) return;
  const title = `Your proposed clock-${kind} at ${time} on ${formatFullDay(date)} was rejected`;
  await tell(trx, change.now, {
    to: employeeId,
    about: 'correction',
    aboutId: id,
    tone: 'error',
    title,
    text: change.reason,
  });
}

export async function decideCorrection({ db, clock }, actor, id, { status, reason: given }) {
  const reason = given?.trim() ? checkForm(reasonForm, { reason: given }).reason : null;
  const outcome = await db.transaction().execute(async (trx) => {
    const change = { actor, now: clock.now(), reason };
    const employee = await lockForDecision(trx, change, (await getCorrection(trx, id)).employeeId);
    const pending = await pendingOf(trx, employee);
    const correction = pending.find((each) => each.id === id) ?? (await getCorrection(trx, id));
    if (correction.status !== 'pending')
      throw conflict('already_decided', `This correction is already ${correction.status}.`);

    const target = await targetOf(trx, employee, correction, pending);
    if (status === 'rejected') await recordDecision(trx, change, correction, status, null);
    else if (target.replacesTime === correction.replacesTime)
      await recordDecision(
        trx,
        change,
        correction,
        status,
        await applyCorrection(trx, change, employee, correction, target),
      );
    await refreshTargets(trx, employee);
    return getCorrection(trx, id);
  });
  if (outcome.status !== 'pending') return outcome;
  const effect = outcome.replacesTime
    ? `replace the clock-${outcome.kind} at ${outcome.replacesTime}`
    : 'replace nothing';
  throw conflict(
    'changed_meanwhile',
    `That day has changed: this would now ${effect}. Approve it again if that is right.`,
  );
}
