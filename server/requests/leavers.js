import { recordAudit } from '../audit/audit.js';
import { batches } from '../db/batches.js';
import { iso } from '../db/values.js';

const reason = 'Cancelled because the employee left';

/** Cancels what people who have just been deactivated still had pending. It is `writeEmployees`' `onLeaving`. */
export async function cancelRequestsOfLeavers(trx, { actor, now }, employeeIds) {
  const decision = {
    status: 'cancelled',
    approverId: actor?.id ?? null,
    decisionReason: reason,
    decidedAt: iso(now),
  };
  for (const ids of batches(employeeIds)) {
    const cancelled = await trx
      .updateTable('requests')
      .set(decision)
      .where('employeeId', 'in', ids)
      .where('status', '=', 'pending')
      .returning('id')
      .execute();
    const entry = { entity: 'request', action: 'cancelled', before: { status: 'pending' }, after: decision };
    await recordAudit(
      trx,
      { actor, now, reason },
      cancelled.map(({ id }) => ({ ...entry, entityId: id })),
    );
  }
}
