import { forbidden } from '../http/refusal.js';

export const isHr = (employee) => employee.role === 'hr_admin';

/** Slips and enrolment photos. */
export const maySeePrivateRecords = (viewer, owner) => viewer.id === owner.id || isHr(viewer);

/** Attendance and requests. Supervision follows `supervisorId`, not the role. */
export const maySeeWorkRecords = (viewer, owner) =>
  maySeePrivateRecords(viewer, owner) || owner.supervisorId === viewer.id;

export function assertActive(employee) {
  if (!employee?.active) throw forbidden('Account not active, contact HR', 'account_inactive');
  return employee;
}

export const activeAdministrators = (db) =>
  db
    .selectFrom('employees')
    .select(['id', 'email', 'firstSignInAt'])
    .where('role', '=', 'hr_admin')
    .where('active', '=', 1)
    .execute();

export const ownCase = () => forbidden('Someone else must decide this, because it is your own.', 'own_case');

/** Nobody decides their own case, except an administrator who has no colleague to ask. */
export async function assertNotOwnCase(db, actor, employeeId) {
  if (actor.id !== employeeId) return;
  if (isHr(actor) && (await activeAdministrators(db)).length === 1) return;
  throw ownCase();
}
