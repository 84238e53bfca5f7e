import { headingKeyOf, isBlank, textOf } from './cells.js';
import { MOST_TITLE_ROWS } from './limits.js';

// In order of preference: beside an Employee No, a NIK is the national number.
const EMPLOYEE_NO = [
  'employeeno',
  'employeenumber',
  'empno',
  'staffno',
  'staffnumber',
  'employeeid',
  'staffid',
  'nip',
  'nik',
];

function employeeNoIndex(cells) {
  if (cells.filter((cell) => !isBlank(cell)).length < 2) return -1;
  const keys = cells.map((cell) => headingKeyOf(textOf(cell)));
  return keys.indexOf(EMPLOYEE_NO.find((key) => keys.includes(key)));
}

/** The first of `rows` that names the employee number column: `{position, employeeNoIndex}`, or null. */
export function findHeadings(rows) {
  const position = rows.slice(0, MOST_TITLE_ROWS).findIndex(({ cells }) => employeeNoIndex(cells) >= 0);
  return position < 0 ? null : { position, employeeNoIndex: employeeNoIndex(rows[position].cells) };
}
