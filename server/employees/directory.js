import { sql } from 'kysely';
import { isHr, maySeePrivateRecords } from '../../rules/access.js';
import { mapPage, readPage } from '../db/paging.js';
import { presentEmployee, readEmployee, selectEmployees } from './queries.js';

const MOST_SEARCH_WORDS = 8;

export const folded = (text) => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** What the directory searches and sorts by: without case or accents, and the name first. */
export const searchTextOf = ({ fullName, department }) => folded(`${fullName}\n${department}`);

const directoryEntry = ({ id, fullName, position, department, workMode }) => ({
  id,
  fullName,
  position,
  department,
  workMode,
});

const containing = (word) =>
  sql`employees."searchText" like ${`%${word.replace(/[%_!]/g, '!$&')}%`} escape '!'`;

const BY_NAME = { by: ['employees.searchText', 'employees.id'] };

/** Asked apart, because as part of the search it would be tried on every name. */
const findByNumberOrEmail = (db, text) =>
  db
    .selectFrom('employees')
    .select('id')
    .where((row) => row.or({ employeeNo: text, email: folded(text) }))
    .execute();

export async function searchDirectory({ db }, viewer, { q = '', ...page }) {
  const words = folded(q).split(/\s+/).filter(Boolean).slice(0, MOST_SEARCH_WORDS);
  const named = ({ and }) => and(words.map(containing));
  if (!isHr(viewer)) {
    const colleagues = db.selectFrom('employees').selectAll().where('active', '=', 1).where(named);
    return mapPage(await readPage(colleagues, page, BY_NAME), directoryEntry);
  }
  const exact = words.length ? await findByNumberOrEmail(db, q.trim()) : [];
  const matching = selectEmployees(db).where((eb) =>
    eb.or([named(eb), ...exact.map(({ id }) => eb('employees.id', '=', id))]),
  );
  return mapPage(await readPage(matching, page, BY_NAME), presentEmployee);
}

export async function viewEmployee({ db }, viewer, id) {
  const employee = await readEmployee(db, id);
  return maySeePrivateRecords(viewer, employee) ? employee : directoryEntry(employee);
}
