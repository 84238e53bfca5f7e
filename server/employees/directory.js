import { sql } from 'kysely';
import { isHr, maySeePrivateRecords } from '../auth/access.js';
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

export async function searchDirectory({ db }, viewer, { q = '', ...page }) {
  const words = folded(q).split(/\s+/).filter(Boolean).slice(0, MOST_SEARCH_WORDS);
  const matching = selectEmployees(db).where(({ and, or, eb }) => {
    const byName = and(words.map(containing));
    if (!isHr(viewer)) return and([byName, eb('employees.active', '=', 1)]);
    // As a subquery, so that the search reads only the index of names.
    const exactly = db
      .selectFrom('employees')
      .select('id')
      .where((row) => row.or({ employeeNo: q.trim(), email: folded(q.trim()) }));
    return or([byName, eb('employees.id', 'in', exactly)]);
  });
  const rows = await readPage(matching, page, { by: ['employees.searchText', 'employees.id'] });
  return mapPage(rows, isHr(viewer) ? presentEmployee : directoryEntry);
}

export async function viewEmployee({ db }, viewer, id) {
  const employee = await readEmployee(db, id);
  return maySeePrivateRecords(viewer, employee) ? employee : directoryEntry(employee);
}
