import { isHr } from '../../rules/access.js';
import { forbidden } from '../http/refusal.js';

/** The account that a new company starts with. */
export const FIRST_ADMINISTRATOR = 'admin@company.invalid';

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

const hasJustRemovedOne = (db, { id }) =>
  db.selectFrom('removedAdministrators').select('employeeId').where('removedBy', '=', id).executeTakeFirst();

/** Removing one's colleagues does not make one the only administrator until a week has passed. */
export const isOnlyAdministrator = async (db, employee) =>
  isHr(employee) && (await activeAdministrators(db)).length === 1 && !(await hasJustRemovedOne(db, employee));

export const ownCase = () => forbidden('Someone else must decide this, because it is your own.', 'own_case');

/** Nobody decides their own case, except an administrator who has no colleague to ask. */
export async function assertNotOwnCase(db, actor, employeeId) {
  if (actor.id !== employeeId || (await isOnlyAdministrator(db, actor))) return;
  if (!(await hasJustRemovedOne(db, actor))) throw ownCase();
  throw forbidden(
    'You removed another administrator this week, so someone else must decide what is your own.',
    'own_case',
  );
}
