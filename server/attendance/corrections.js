// A time that an employee proposes for a forgotten or wrong punch. HR's approval makes it an audited edit.
import { isHr } from '../../rules/access.js';
import { punchEntryForm, reasonForm } from '../../rules/decisionForms.js';
import { END_OF } from '../../rules/shift.js';
import { clockTimeOf } from '../../rules/workDay.js';
import { formatDate } from '../../rules/writtenDate.js';
import { recordAudit } from '../audit/audit.js';
import { lockEmployee } from '../db/locks.js';
import { readPage } from '../db/paging.js';
import { iso, newId } from '../db/values.js';
import { checkForm } from '../http/checkForm.js';
import { conflict, found, refused } from '../http/refusal.js';
import { tell } from '../inbox/tell.js';
import { assertPast, decidePunch, enterPunch, locateNamedTime, lockForDecision } from './decisions.js';

const MOST_PENDING = 20;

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

/** The same proposal sent twice is stored once. */
export function proposeCorrection({ db, clock }, caller, fields) {
  const proposal = checkForm(punchEntryForm, fields);
  return db.transaction().execute(async (trx) => {
    const employee = await lockEmployee(trx, caller.id);
    const pending = await selectCorrections(trx)
      .where('employeeId', '=', employee.id)
      .where('status', '=', 'pending')
      .execute();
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
    const { punch, place } = await locateNamedTime(trx, employee, proposal);
    assertPast(punch, now);
    const id = newId();
    const replacesTime = clockTimeOf(place.rival?.[END_OF[proposal.kind]]);
    await trx
      .insertInto('corrections')
      .values({
        ...proposal,
        id,
        employeeId: employee.id,
        replacesTime,
        status: 'pending',
        createdAt: iso(now),
      })
      .execute();
    const { reason, ...after } = proposal;
    await recordAudit(
      trx,
      { actor: caller, now, reason },
      { entity: 'correction', entityId: id, action: 'submitted', after },
    );
    return getCorrection(trx, id);
  });
}

/** Moves the punch that stands in the proposed one's place, or enters it where none does. */
async function applyCorrection(trx, change, employee, { kind, date, time, reason }) {
  const { punch, place } = await locateNamedTime(trx, employee, { kind, date, time });
  const edit = {
    ...change,
    reason: [`At the employee’s request: ${reason}`, change.reason].filter(Boolean).join('. '),
  };
  const { timestamp } = punch;
  return place.rivalId
    ? decidePunch(trx, edit, place.rivalId, { status: 'accepted', timestamp })
    : enterPunch(trx, edit, { employeeId: employee.id, kind, timestamp });
}

export function decideCorrection({ db, clock }, actor, id, { status, reason: given }) {
  const reason = given?.trim() ? checkForm(reasonForm, { reason: given }).reason : null;
  return db.transaction().execute(async (trx) => {
    const change = { actor, now: clock.now(), reason };
    const employee = await lockForDecision(trx, change, (await getCorrection(trx, id)).employeeId);
    const correction = await getCorrection(trx, id);
    if (correction.status !== 'pending')
      throw conflict('already_decided', `This correction is already ${correction.status}.`);

    const punch = status === 'approved' ? await applyCorrection(trx, change, employee, correction) : null;
    await trx
      .updateTable('corrections')
      .set({ status, decidedBy: actor.id, decisionReason: reason, punchId: punch?.id ?? null })
      .where('id', '=', id)
      .execute();
    const entry = { entity: 'correction', entityId: id, action: status };
    await recordAudit(trx, change, { ...entry, before: { status: 'pending' }, after: { status } });
    // An approval is told as the punch that it made.
    if (!punch) {
      const { kind, time, date } = correction;
      const title = `Your proposed clock-${kind} at ${time} on ${formatDate(date)} was rejected`;
      await tell(trx, change.now, {
        to: employee.id,
        about: 'correction',
        aboutId: id,
        tone: 'error',
        title,
        text: reason,
      });
    }
    return getCorrection(trx, id);
  });
}
