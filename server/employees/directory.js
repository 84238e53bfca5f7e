import { sql } from 'kysely';
import { isHr, maySeePrivateRecords } from '../../rules/access.js';
import { mapPage, readPage } from '../db/paging.js';
import {
  BY_NAME,
  countReports,
  presentEmployee,
  readEmployee,
  selectWithNames,
  selectInactiveIds,
} from './queries.js';

const MOST_SEARCH_WORDS = 8;

/** Without case, accents or apostrophes, and with one kind of dash, since keyboards differ in all of these. */
export const folded = (text) =>
  text
    .replace(/['‘’ʼʻ`´]/g, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .toLowerCase();

/** What the directory searches and sorts by, the name first. */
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

/** Asked apart, because as part of the search it would be tried on every name. */
const findByNumberOrEmail = (db, text) =>
  db
    .selectFrom('employees')
    .select('id')
    .where((row) =>
      row('employeeNo', 'in', [text, text.toUpperCase(), text.toLowerCase()]).or(
        'email',
        '=',
        text.toLowerCase(),
      ),
    )
    .execute();

/** A page of ids. It reads only indexes, because a search may have to pass every name in the company. */
async function findMatches(db, viewer, q, page) {
  const words = folded(q).split(/\s+/).filter(Boolean).slice(0, MOST_SEARCH_WORDS);
  const exact = isHr(viewer) && words.length ? await findByNumberOrEmail(db, q.trim()) : [];
  const matching = db
    .selectFrom('employees')
    .select(['id', 'searchText'])
    .where((eb) => eb.or([eb.and(words.map(containing)), ...exact.map(({ id }) => eb('id', '=', id))]))
    .$if(!isHr(viewer), (everyone) => everyone.where('id', 'not in', selectInactiveIds(db)));
  return mapPage(await readPage(matching, page, BY_NAME), ({ id }) => id);
}

export async function searchDirectory({ db }, viewer, { q = '', ...page }) {
  const matches = await findMatches(db, viewer, q, page);
  if (!matches.items.length) return matches;
  const rows = await selectWithNames(db).where('employees.id', 'in', matches.items).execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  const present = isHr(viewer) ? presentEmployee : directoryEntry;
  return mapPage(matches, (id) => present(byId.get(id)));
}

export async function viewEmployee({ db }, viewer, id) {
  const employee = await readEmployee(db, id);
  if (!maySeePrivateRecords(viewer, employee)) return directoryEntry(employee);
  return { ...employee, reportCount: await countReports(db, id) };
}
