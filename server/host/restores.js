// What a restore left out must be put right by people, so it is recorded and shown to each administrator.
import { DAY_MS } from '../../rules/localTime.js';
import { recordAudit } from '../audit/audit.js';
import { iso, newId } from '../db/values.js';

// Once one administrator has checked a restore, the others are still shown it this long.
const SHOWN_TO_ALL_MS = 30 * DAY_MS;

/** For a backup that does not say when it was taken. It is no later, so the gap is never understated. */
async function lastAuditedAt(trx) {
  const last = await trx
    .selectFrom('auditEntries')
    .select('at')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.at;
}

export async function recordRestore(trx, now, takenAt) {
  const id = newId();
  const gap = { backupAt: takenAt ?? (await lastAuditedAt(trx)) ?? iso(now), restoredAt: iso(now) };
  await trx
    .insertInto('restores')
    .values({ id, ...gap })
    .execute();
  await recordAudit(trx, { now }, { entity: 'server', entityId: id, action: 'restored', after: gap });
}

/** Each administrator checks for themselves: one whom the restore brought back cannot hide it from the rest. */
function restoresToCheck(db, now, administrator) {
  const checks = (eb) => eb.selectFrom('restoreChecks').select('restoreId');
  return db
    .selectFrom('restores')
    .selectAll()
    .where('id', 'not in', (eb) => checks(eb).where('employeeId', '=', administrator.id))
    .where((eb) => eb('restoredAt', '>', iso(now - SHOWN_TO_ALL_MS)).or('id', 'not in', checks(eb)))
    .execute();
}

/** The time that the records may leave out, as `{backupAt, restoredAt}`; null when there is nothing to check. */
export async function gapToCheck({ db, clock }, administrator) {
  const restores = await restoresToCheck(db, clock.now(), administrator);
  const sorted = (field) => restores.map((restore) => restore[field]).sort();
  return restores.length
    ? { backupAt: sorted('backupAt')[0], restoredAt: sorted('restoredAt').at(-1) }
    : null;
}

export async function describeRestore(parts, administrator) {
  const administrators = await parts.db
    .selectFrom('employees')
    .select(['id', 'fullName', 'email'])
    .where('role', '=', 'hr_admin')
    .where('active', '=', 1)
    .orderBy('searchText')
    .execute();
  return { gap: await gapToCheck(parts, administrator), administrators };
}

export function markRestoreChecked({ db, clock }, actor) {
  const now = clock.now();
  return db.transaction().execute(async (trx) => {
    for (const { id } of await restoresToCheck(trx, now, actor)) {
      await trx
        .insertInto('restoreChecks')
        .values({ id: newId(), restoreId: id, employeeId: actor.id })
        .execute();
      await recordAudit(trx, { actor, now }, { entity: 'server', entityId: id, action: 'restore_checked' });
    }
  });
}
