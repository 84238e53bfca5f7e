import { employeeWarnings, findSupervisorLoops, SUPERVISOR_LOOP } from '../../../rules/recordRules.js';
import { batches } from '../../db/batches.js';
import { fromJson } from '../../db/values.js';
import { employmentProblem } from '../../employees/employment.js';
import { nameChecker, wordsOf } from '../names.js';
import { quoted } from '../reader/cells.js';
import { IMPORT_REASON } from '../runImport.js';

/** The form's rules and warnings, for the company as it would be `afterwards`. */
export function checkAsTheFormDoes(entries, afterwards, { columns, findings }) {
  const looped = findSupervisorLoops(
    new Map([...afterwards].map(([id, { supervisorId }]) => [id, supervisorId])),
  );
  const reportCounts = new Map();
  for (const { supervisorId, active } of afterwards.values())
    if (active) reportCounts.set(supervisorId, (reportCounts.get(supervisorId) ?? 0) + 1);

  for (const { number, id, before, changed } of entries.filter(({ action }) => action !== 'unchanged')) {
    const after = afterwards.get(id);
    if (looped.has(id) && (!before || changed.supervisorId))
      findings.error(number, columns.supervisorNo, SUPERVISOR_LOOP);
    const problem =
      after.leftOn && !after.joinedOn ? 'Give the day that they joined too' : employmentProblem(after);
    if (problem) findings.error(number, columns.leftOn ?? columns.joinedOn, problem);
    for (const [field, sentence] of Object.entries(employeeWarnings(before, after, reportCounts.get(id))))
      findings.warn(number, columns[field], `${after.fullName}. ${sentence}`);
  }
}

/** Whoever holds a record reads its slips, so a number must not pass to another person unnoticed. */
export function checkSamePeople(entries, employees, { columns, findings }) {
  const renamed = entries.filter(({ changed }) => changed?.fullName);
  const checkName = renamed.length && nameChecker(employees);
  for (const { number, before, values, changed } of renamed) {
    const { rival } = checkName(changed.fullName, before);
    const isStranger =
      !values.email && !wordsOf(changed.fullName).some((word) => wordsOf(before.fullName).includes(word));
    const how =
      (changed.email && 'with another email address') ||
      (rival && `which fits ${rival.fullName} (${rival.employeeNo})`) ||
      (isStranger && 'which shares no word with it');
    if (!how) continue;
    const change = `This number is ${before.fullName}’s, and would become ${quoted(changed.fullName)}, ${how}`;
    findings.doubt(
      number,
      columns.employeeNo,
      `${change}. Another person needs a number of their own, or they get these slips`,
    );
  }
}

/** A sheet may be old when it puts back an earlier balance, or overwrites one that has moved since the last import. */
export async function checkBalances(db, entries, { columns, findings }) {
  for (const batch of batches(entries.filter(({ changed }) => changed?.leaveBalanceDays != null))) {
    const moves = await db
      .selectFrom('auditEntries')
      .select(['entityId', 'before', 'reason'])
      .where(
        'entityId',
        'in',
        batch.map(({ id }) => id),
      )
      .where('before', 'like', '%"leaveBalanceDays":%')
      .orderBy('id')
      .execute();
    for (const { number, id, before, changed } of batch) {
      const own = moves.filter(({ entityId }) => entityId === id);
      const hasMoved = own.length > 0 && !own.at(-1).reason?.startsWith(IMPORT_REASON);
      if (
        !hasMoved &&
        !own.some((move) => fromJson(move.before).leaveBalanceDays === changed.leaveBalanceDays)
      )
        continue;
      const change = `${before.fullName}’s balance has moved to ${before.leaveBalanceDays}, and would be set to ${changed.leaveBalanceDays}`;
      findings.doubt(number, columns.leaveBalanceDays, `${change}. If the sheet is old, ignore this column`);
    }
  }
}
