import { identityKey } from '../../rules/recordRules.js';
import { quoted, SCIENTIFIC, textOf } from './reader/cells.js';

// Spreadsheets keep 15 digits of a number.
const LARGEST_EXACT = 1e15;

const anyZeros = (employeeNo) => employeeNo.replace(/^0+/, '');

/** Why a cell that should hold a code, such as an employee or phone number, no longer does; or null. */
export function damagedCode(cell) {
  if (cell?.problem) return cell.problem;
  const text = textOf(cell);
  const mangled = cell?.date || cell?.number >= LARGEST_EXACT || cell?.number % 1 || SCIENTIFIC.test(text);
  return mangled
    ? `The spreadsheet has turned this into ${quoted(text)}. Format the column as text and type it again`
    : null;
}

/** Looks employees up by number. `find` gives `{employee}`, `{problem}` for a near miss, or `{}`. */
export function indexByNumber(employees) {
  const by = (keyOf) => new Map(employees.map((employee) => [keyOf(employee.employeeNo), employee]));
  const [exact, byCase, byZeros] = [by(String), by(identityKey), by(anyZeros)];
  const twins = new Set(
    employees
      .filter((one) => byCase.get(identityKey(one.employeeNo)) !== one)
      .map((one) => identityKey(one.employeeNo)),
  );
  return {
    find(employeeNo) {
      if (exact.has(employeeNo)) return { employee: exact.get(employeeNo) };
      if (twins.has(identityKey(employeeNo))) {
        return {
          problem: `Several employee numbers differ from ${quoted(employeeNo)} only in letter case. Write it exactly`,
        };
      }
      if (byCase.has(identityKey(employeeNo))) return { employee: byCase.get(identityKey(employeeNo)) };
      // A guess here could give one person's pay to another.
      const near = byZeros.get(anyZeros(employeeNo));
      if (!near) return {};
      const cause = `${quoted(employeeNo)} differs from ${quoted(near.employeeNo)} (${near.fullName}) only in leading zeros`;
      return {
        problem: `${cause}, which spreadsheets drop. Format the column as text and write the number in full`,
      };
    },
  };
}

/** A row's employee number, or null after reporting one that is missing or damaged. */
export function readEmployeeNo({ number, cells, employeeNo }, { numberColumn, findings }) {
  const problem = employeeNo
    ? damagedCode(cells[numberColumn.index])
    : 'Enter the employee number. If this row is a total, write “Total” here';
  if (problem) findings.error(number, numberColumn, problem);
  return problem ? null : employeeNo;
}

/** Reports a value that an earlier row holds already. The check returns true for a value seen first. */
export function onceOnly(column, findings) {
  const firstRows = new Map();
  return (number, key, shown) => {
    const first = firstRows.get(key);
    if (first)
      findings.error(
        number,
        column,
        `${quoted(shown)} is in row ${first} too. Keep one row for each employee`,
      );
    else firstRows.set(key, number);
    return !first;
  };
}
