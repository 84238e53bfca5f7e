import { adjustBalance } from '../../rules/workingDays.js';
import { recordAudit } from '../audit/audit.js';
import { batches } from '../db/batches.js';

/** The balances of these employees by id, whose locks `trx` then holds. */
export async function lockBalances(trx, employeeIds) {
  const balances = new Map();
  for (const ids of batches(employeeIds)) {
    const rows = await trx
      .updateTable('employees')
      .set((row) => ({ active: row.ref('active') }))
      .where('id', 'in', ids)
      .returning(['id', 'leaveBalanceDays'])
      .execute();
    for (const { id, leaveBalanceDays } of rows) balances.set(id, leaveBalanceDays);
  }
  return balances;
}

/** Adds `days` to each `{id, leaveBalanceDays, days}`, whose lock `trx` holds. A holiday can move thousands. */
export async function moveBalances(trx, change, moves) {
  const idsByBalance = new Map();
  const entries = moves.map(({ id, leaveBalanceDays, days }) => {
    const balance = adjustBalance(leaveBalanceDays, days);
    if (!idsByBalance.has(balance)) idsByBalance.set(balance, []);
    idsByBalance.get(balance).push(id);
    const action = days < 0 ? 'leave_deducted' : 'leave_restored';
    return {
      entity: 'employee',
      entityId: id,
      action,
      before: { leaveBalanceDays },
      after: { leaveBalanceDays: balance },
    };
  });
  for (const [leaveBalanceDays, everyone] of idsByBalance) {
    for (const ids of batches(everyone))
      await trx.updateTable('employees').set({ leaveBalanceDays }).where('id', 'in', ids).execute();
  }
  await recordAudit(trx, change, entries);
}
