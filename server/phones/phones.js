// One person, one phone. A phone is known only by the hash of the random id that the app keeps on it.
import { createHash } from 'node:crypto';
import { recordAudit } from '../audit/audit.js';

export const hashDeviceId = (deviceId) =>
  deviceId ? createHash('sha256').update(deviceId).digest('hex') : null;

export async function findPhoneOf(db, employeeId) {
  const row = await db
    .selectFrom('phones')
    .select('deviceHash')
    .where('employeeId', '=', employeeId)
    .executeTakeFirst();
  return row?.deviceHash ?? null;
}

/** The name of a colleague whose phone this is, or null. */
export async function findOtherOwner(db, employeeId, deviceHash) {
  if (!deviceHash) return null;
  const owner = await db
    .selectFrom('phones')
    .innerJoin('employees', 'employees.id', 'phones.employeeId')
    .select('fullName')
    .where('deviceHash', '=', deviceHash)
    .where('employeeId', '<>', employeeId)
    .executeTakeFirst();
  return owner?.fullName ?? null;
}

/** Whose phone it is to this person: 'own', 'other', or 'unclaimed' when neither has a match on record. */
export async function recognisePhone(db, employeeId, deviceHash) {
  const own = await findPhoneOf(db, employeeId);
  if (own) return own === deviceHash ? 'own' : 'other';
  return (await findOtherOwner(db, employeeId, deviceHash)) ? 'other' : 'unclaimed';
}

/** Makes it the person's one phone. With no `deviceHash`, the one on record stays. */
export async function trustPhone(trx, change, employeeId, deviceHash) {
  const known = await findPhoneOf(trx, employeeId);
  if (!deviceHash || known === deviceHash) return;
  await trx
    .insertInto('phones')
    .values({ employeeId, deviceHash })
    .onConflict((taken) => taken.column('employeeId').doUpdateSet({ deviceHash }))
    .execute();
  const action = known ? 'phone_changed' : 'phone_trusted';
  await recordAudit(trx, change, { entity: 'employee', entityId: employeeId, action });
}
