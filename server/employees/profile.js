import { needsCurrentPassword } from '../auth/passwords.js';
import { describeEnrolment } from '../faces/references.js';
import { readEmployee } from './queries.js';

/** The signed-in employee's record, with what the app needs to choose its screens. */
export async function describeSelf({ db, clock }, caller) {
  const report = await db
    .selectFrom('employees')
    .select('id')
    .where('supervisorId', '=', caller.id)
    .where('active', '=', 1)
    .limit(1)
    .executeTakeFirst();
  return {
    ...(await readEmployee(db, caller.id)),
    ...(await describeEnrolment(db, caller.id)),
    hasReports: Boolean(report),
    needsCurrentPassword: needsCurrentPassword(caller, clock.now()),
  };
}
