import { insertAll } from '../db/batches.js';
import { iso, newId, toJson } from '../db/values.js';

/**
 * Records changes, each `{entity, entityId, action, before?, after?}`, in the transaction that makes them.
 * `actor` is null for the command line.
 */
export function recordAudit(trx, { actor, now, reason }, ...changes) {
  const rows = changes.flat().map(({ entity, entityId, action, before, after }) => ({
    id: newId(),
    actorId: actor?.id ?? null,
    entity,
    entityId,
    action,
    before: toJson(before),
    after: toJson(after),
    reason: reason || null,
    at: iso(now),
  }));
  return insertAll(trx, 'auditEntries', rows);
}

/** The fields of `after` that differ from `before`, as both held them; null when none does. */
export function differences(before, after) {
  const changed = Object.keys(after).filter((field) => after[field] !== before[field]);
  const pick = (values) => Object.fromEntries(changed.map((field) => [field, values[field]]));
  return changed.length ? { before: pick(before), after: pick(after) } : null;
}
