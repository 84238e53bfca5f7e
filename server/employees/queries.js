import { maySeeWorkRecords } from '../../rules/access.js';
import { forbidden, found } from '../http/refusal.js';

export const getEmployee = async (db, id) =>
  found(await db.selectFrom('employees').selectAll().where('id', '=', id).executeTakeFirst(), 'employee');

/** The employee, if `viewer` may see their attendance and requests. */
export async function getVisibleEmployee(db, viewer, employeeId) {
  const employee = employeeId === viewer.id ? viewer : await getEmployee(db, employeeId);
  if (!maySeeWorkRecords(viewer, employee)) throw forbidden();
  return employee;
}

export const findEmployeeByEmail = (db, email) =>
  db.selectFrom('employees').selectAll().where('email', '=', email.trim().toLowerCase()).executeTakeFirst();

/** The condition is a literal, so that the index of inactive employees is used. */
export const selectInactiveIds = (db) =>
  db
    .selectFrom('employees as inactive')
    .select('id')
    .where(({ eb, lit }) => eb('active', '=', lit(0)));

export async function countReports(db, supervisorId) {
  const { count } = await db
    .selectFrom('employees')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('supervisorId', '=', supervisorId)
    .where('active', '=', 1)
    .executeTakeFirst();
  return count;
}

/** The order in which people are paged. */
export const BY_NAME = { by: ['employees.searchText', 'employees.id'] };

/** Employees with the names of their supervisor and location. */
export const selectWithNames = (db) =>
  db
    .selectFrom('employees')
    .leftJoin('employees as supervisor', 'supervisor.id', 'employees.supervisorId')
    .leftJoin('locations', 'locations.id', 'employees.locationId')
    .selectAll('employees')
    .select(['supervisor.fullName as supervisorName', 'locations.name as locationName']);

/** A row as the API and the employee form know it. */
export const presentEmployee = ({ passwordHash, ...row }) => ({
  ...row,
  active: row.active === 1,
  hasPassword: passwordHash != null,
});

export const readEmployee = async (db, id) =>
  presentEmployee(
    found(await selectWithNames(db).where('employees.id', '=', id).executeTakeFirst(), 'employee'),
  );
