import { needsCurrentPassword } from '../auth/passwords.js';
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
