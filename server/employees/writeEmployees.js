import { isHr } from '../../rules/access.js';
import { differences, recordAudit } from '../audit/audit.js';
import { activeAdministrators, assertNotOwnCase } from '../auth/access.js';
import { followAccessChange } from '../auth/accessChanges.js';
import { batches, insertAll } from '../db/batches.js';
import { iso, toFlag } from '../db/values.js';
import { noteGalleryChanges } from '../faces/gallerySync.js';
import { conflict, forbidden } from '../http/refusal.js';
import { searchTextOf } from './directory.js';
import { recordEmploymentChanges, withEmploymentDates } from './employment.js';

export const lastAdministrator = () =>
  conflict('last_administrator', 'The last active administrator cannot be deactivated or demoted.');

export async function assertMayChange(trx, actor, before, changed) {
  if (!actor) return;
  if ('leaveBalanceDays' in changed) await assertNotOwnCase(trx, actor, before.id);
  // Codes are mailed to that address, so changing it would open their account.
  if ('email' in changed && isHr(before) && before.id !== actor.id) {
    throw forbidden('An administrator’s email address is theirs alone to change.');
  }
}

async function updateOne(trx, before, changed) {
  const searchText = searchTextOf({ ...before, ...changed });
  await trx
    .updateTable('employees')
    .set({ ...changed, ...('active' in changed && { active: toFlag(changed.active) }), searchText })
    .where('id', '=', before.id)
    .execute();
}

/**
 * A supervisor who is new too is linked afterwards. While a reference dangles, SQLite searches every table
 * that points at employees, attendance included, for each row that it inserts.
 */
async function insertNew(trx, added, now) {
  const reportsOf = new Map(added.map(({ id }) => [id, []]));
  for (const { id, values } of added) reportsOf.get(values.supervisorId)?.push(id);
  const rows = added.map(({ id, values }) => ({
    ...values,
    id,
    supervisorId: reportsOf.has(values.supervisorId) ? null : values.supervisorId,
    active: toFlag(values.active),
    searchText: searchTextOf(values),
    createdAt: iso(now),
  }));
  await insertAll(trx, 'employees', rows);
  for (const [supervisorId, reports] of reportsOf) {
    for (const ids of batches(reports)) {
      await trx.updateTable('employees').set({ supervisorId }).where('id', 'in', ids).execute();
    }
  }
}

/**
 * The one way employee records are written, one or thousands, in a transaction that holds the company lock.
 * Each entry is `{id, before, values}`: the presented record or null for a new one, and checked form values.
 * Only the fields that differ are written, and each change is audited. `change` is `recordAudit`'s, with
 * `onLeaving(trx, change, ids)`, which ends what other subjects hold open for those who are deactivated.
 */
export async function writeEmployees(trx, change, given) {
  const entries = await withEmploymentDates(trx, change.now, given);
  const added = entries.filter(({ before }) => !before);
  const edited = entries
    .filter(({ before }) => before)
    .map(({ before, values }) => ({ before, difference: differences(before, values) }))
    .filter(({ difference }) => difference);

  await insertNew(trx, added, change.now);
  for (const { before, difference } of edited) {
    await assertMayChange(trx, change.actor, before, difference.after);
    await followAccessChange(trx, change, before, difference.after);
    await updateOne(trx, before, difference.after);
  }

  if (edited.some(({ before }) => isHr(before)) && (await activeAdministrators(trx)).length === 0) {
    throw lastAdministrator();
  }
  await recordEmploymentChanges(trx, entries);
  const switched = edited.filter(({ difference }) => 'active' in difference.after);
  const leaverIds = switched.filter(({ before }) => before.active).map(({ before }) => before.id);
  if (leaverIds.length) await change.onLeaving(trx, change, leaverIds);
  await noteGalleryChanges(
    trx,
    switched.map(({ before }) => before.id),
  );
  await recordAudit(
    trx,
    change,
    added.map(({ id, values }) => ({ entity: 'employee', entityId: id, action: 'created', after: values })),
    edited.map(({ before, difference }) => ({
      entity: 'employee',
      entityId: before.id,
      action: 'updated',
      ...difference,
    })),
  );
}
