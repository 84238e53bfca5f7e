import { needsCurrentPassword } from '../auth/sessions.js';
import { iso } from '../db/values.js';
import { describeEnrolment } from '../faces/references.js';
import { countReports, readEmployee } from './queries.js';

/** The signed-in employee's record, with what the app needs to choose its screens. */
export async function describeSelf({ db, clock }, caller) {
  return {
    ...(await readEmployee(db, caller.id)),
    ...(await describeEnrolment(db, caller.id)),
    hasReports: (await countReports(db, caller.id)) > 0,
    needsCurrentPassword: needsCurrentPassword(caller, clock.now()),
  };
}

export const storePasswordHash = (trx, id, passwordHash) =>
  trx.updateTable('employees').set({ passwordHash }).where('id', '=', id).execute();

export const noteFirstSignIn = (trx, id, now) =>
  trx
    .updateTable('employees')
    .set({ firstSignInAt: iso(now) })
    .where('id', '=', id)
    .where('firstSignInAt', 'is', null)
    .execute();
