import { isHr } from '../../../rules/access.js';
import { employeeForm } from '../../../rules/employeeForm.js';
import { identityKey } from '../../../rules/recordRules.js';
import { STAFF_HEADINGS } from '../../../rules/sheetFile.js';
import { differences } from '../../audit/audit.js';
import { newId } from '../../db/values.js';
import { presentEmployee } from '../../employees/queries.js';
import { assertMayChange, lastAdministrator } from '../../employees/writeEmployees.js';
import { Refusal } from '../../http/refusal.js';
import { indexByNumber, onceOnly } from '../employeeNumbers.js';
import { quoted } from '../reader/cells.js';
import { checkAsTheFormDoes, checkBalances, checkSamePeople } from './checkChanges.js';

const NEEDED_WHEN_NEW = ['fullName', 'email', 'workMode'];

/** Pairs each row with the employee who has its number, or with a new id. */
function matchRows(rows, employees, { columns, findings }) {
  const index = indexByNumber(employees);
  const isFirst = onceOnly(columns.employeeNo, findings);
  const defaults = employeeForm.getDefault();
  return rows.flatMap(({ number, given, refused }) => {
    const { employeeNo, supervisorNo, location, ...fields } = given;
    const { employee: before = null, problem } = index.find(employeeNo);
    if (problem) findings.error(number, columns.employeeNo, problem);
    if (problem || !isFirst(number, before?.id ?? identityKey(employeeNo), employeeNo)) return [];

    for (const field of before ? [] : NEEDED_WHEN_NEW) {
      if (field in fields || refused.includes(field)) continue;
      findings.error(
        number,
        columns[field],
        `${quoted(employeeNo)} is a new employee, so needs a value under “${STAFF_HEADINGS[field]}”`,
      );
    }
    const values = before ? fields : { ...defaults, employeeNo, ...fields };
    return [{ number, id: before?.id ?? newId(), before, values, supervisorNo, location }];
  });
}

function linkSupervisors(entries, employees, { columns, findings }) {
  const newcomers = entries.filter(({ before }) => !before).map(({ id, values }) => ({ ...values, id }));
  const index = indexByNumber([...employees, ...newcomers]);
  for (const { number, id, values, supervisorNo } of entries.filter((entry) => entry.supervisorNo)) {
    const { employee, problem } = index.find(supervisorNo);
    const unknown = `No employee has the number ${quoted(supervisorNo)}, here or in this sheet`;
    if (!employee) findings.error(number, columns.supervisorNo, problem ?? unknown);
    else if (employee.id === id)
      findings.error(number, columns.supervisorNo, 'Nobody can be their own supervisor');
    else values.supervisorId = employee.id;
  }
}

function linkLocations(entries, locations, { columns, findings }) {
  const byName = new Map();
  for (const location of locations) {
    const name = identityKey(location.name);
    byName.set(name, [...(byName.get(name) ?? []), location]);
  }
  for (const { number, values, location } of entries.filter((entry) => entry.location)) {
    const named = byName.get(identityKey(location)) ?? [];
    const matches = named.length > 1 ? named.filter(({ active }) => active) : named;
    const problem = named.length
      ? `Several locations are called ${quoted(location)}. Rename one under Locations`
      : `No location is called ${quoted(location)}. Add it under Locations first`;
    if (matches.length === 1) values.locationId = matches[0].id;
    else findings.error(number, columns.location, problem);
  }
}

function checkEmails(entries, employees, { columns, findings }) {
  const holders = new Map(employees.map((employee) => [employee.email, employee]));
  const isFirst = onceOnly(columns.email, findings);
  for (const { number, id, values } of entries.filter((entry) => entry.values.email)) {
    const holder = holders.get(values.email);
    if (!holder || holder.id === id) isFirst(number, values.email, values.email);
    else
      findings.error(
        number,
        columns.email,
        `${holder.fullName} (${holder.employeeNo}) already has this email address`,
      );
  }
}

/** What writing would refuse, found beforehand so that the preview can name the row. */
async function checkAdministrators(db, actor, entries, afterwards, findings) {
  const edited = entries.filter(({ before, action }) => action === 'updated' && isHr(before));
  for (const { number, before, changed } of edited) {
    await assertMayChange(db, actor, before, changed).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
      findings.error(number, null, error.message);
    });
  }
  if (!edited.length) return;
  if (![...afterwards.values()].some((employee) => isHr(employee) && employee.active)) {
    findings.error(edited[0].number, null, lastAdministrator().message);
  }
}

/** What the rows would do to the company: entries for `writeEmployees`, with their `action` and what `changed`. */
export async function planStaff(db, actor, rows, sheet) {
  const employees = (await db.selectFrom('employees').selectAll().execute()).map(presentEmployee);
  const locations = await db.selectFrom('locations').select(['id', 'name', 'active']).execute();
  const entries = matchRows(rows, employees, sheet);
  linkSupervisors(entries, employees, sheet);
  linkLocations(entries, locations, sheet);
  checkEmails(entries, employees, sheet);
  for (const entry of entries) {
    entry.changed = entry.before && differences(entry.before, entry.values)?.after;
    entry.action = entry.before ? (entry.changed ? 'updated' : 'unchanged') : 'created';
  }
  const afterwards = new Map(employees.map((employee) => [employee.id, employee]));
  for (const { id, before, values } of entries) afterwards.set(id, { ...before, ...values });
  await checkAdministrators(db, actor, entries, afterwards, sheet.findings);
  checkSamePeople(entries, employees, sheet);
  await checkBalances(db, entries, sheet);
  checkAsTheFormDoes(entries, afterwards, sheet);
  return entries;
}
