import { adjustBalance } from '../../rules/workingDays.js';
import { recordAudit } from '../audit/audit.js';

/** Moves the balance of an employee whose lock `trx` holds. */
export async function moveBalance(trx, change, employee, days) {
  const before = { leaveBalanceDays: employee.leaveBalanceDays };
  const after = { leaveBalanceDays: adjustBalance(employee.leaveBalanceDays, days) };
  await trx.updateTable('employees').set(after).where('id', '=', employee.id).execute();
  const action = days < 0 ? 'leave_deducted' : 'leave_restored';
  await recordAudit(trx, change, { entity: 'employee', entityId: employee.id, action, before, after });
}
