import { clockTimeOf } from '../../rules/workDay.js';
import { formatFullDay } from '../../rules/writtenDate.js';
import { decidePunch, inDecision, lockForDecision } from '../attendance/decisions.js';
import { conflict, notFound, Refusal } from '../http/refusal.js';

const RIVALS = 'Another of these punches would replace it. Accept only one of the two.';

/** By employee, so that two batches take their locks in one order, and by time, so that a shift begins before it ends. */
const readInOrder = (trx, ids) =>
  trx
    .selectFrom('attendance')
    .innerJoin('employees', 'employees.id', 'attendance.employeeId')
    .select([
      'attendance.id',
      'employeeId',
      'fullName',
      'kind',
      'date',
      'timestamp',
      'utcOffsetMinutes',
      'revision',
      'status',
    ])
    .where('attendance.id', 'in', ids)
    .orderBy('employeeId')
    .orderBy('timestamp')
    .execute();

/** Runs `step` for each punch, and makes a refusal say which one it was about. */
async function forEachPunch(punches, step) {
  for (const punch of punches) {
    try {
      await step(punch);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const which = `${punch.fullName}, clock-${punch.kind} at ${clockTimeOf(punch)} on ${formatFullDay(punch.date)}`;
      throw new Refusal(error.status, error.code, `Nothing was decided. ${which}: ${error.message}`, {
        id: punch.id,
      });
    }
  }
}

/** Accepts or rejects all of these punches, or none. */
export function decideMany(parts, actor, body) {
  const { status, revisions = {}, keepStanding } = body;
  const ids = [...new Set(body.ids)];
  return inDecision(parts, actor, body, async (trx, change) => {
    const unlocked = await readInOrder(trx, ids);
    if (unlocked.length < ids.length) throw notFound('punch');
    await forEachPunch(unlocked, ({ employeeId }) => lockForDecision(trx, change, employeeId));

    // Compared before any is decided, because accepting one punch can lift a flag from the next.
    const punches = await readInOrder(trx, ids);
    await forEachPunch(punches, ({ id, revision }) => {
      if ((revisions[id] ?? revision) !== revision)
        throw conflict('changed_meanwhile', 'Someone else changed it first.');
    });
    const items = [];
    await forEachPunch(punches, async ({ id }) =>
      items.push(await decidePunch(trx, change, id, { status, keepStanding })),
    );
    await forEachPunch(await readInOrder(trx, ids), (punch) => {
      if (punch.status !== status) throw conflict(`already_clocked_${punch.kind}`, RIVALS);
    });
    return { items };
  });
}
