import { adjustBalance } from '../../rules/workingDays.js';
import { recordAudit } from '../audit/audit.js';

/** The balance on record, the days that pending leave reserves, and what is left to ask for. */
export async function readBalance(db, { id, leaveBalanceDays }) {
  const pending = await db
    .selectFrom('requests')
    .select(({ fn }) => fn.sum('days').as('days'))
    .where('employeeId', '=', id)
    .where('status', '=', 'pending')
    .where('type', '=', 'leave')
    .executeTakeFirst();
  const reservedDays = pending.days ?? 0;
  const availableDays = Math.max(0, adjustBalance(leaveBalanceDays, -reservedDays));
  return { balanceDays: leaveBalanceDays, reservedDays, availableDays };
}

/** Moves the balance of an employee whose lock `trx` holds. */
export async function moveBalance(trx, change, employee, days) {
  const before = { leaveBalanceDays: employee.leaveBalanceDays };
  const after = { leaveBalanceDays: adjustBalance(employee.leaveBalanceDays, days) };
  await trx.updateTable('employees').set(after).where('id', '=', employee.id).execute();
  const action = days < 0 ? 'leave_deducted' : 'leave_restored';
  await recordAudit(trx, change, { entity: 'employee', entityId: employee.id, action, before, after });
}
