import { ValidationError } from 'yup';
import { employeeForm } from '../../../rules/employeeForm.js';
import { possibleValues, readWrittenNumber } from '../../../rules/writtenNumber.js';
import { damagedCode, readEmployeeNo } from '../employeeNumbers.js';
import { mapInSlices } from '../pacing.js';
import { isBlank, keyOf, quoted, textOf } from '../reader/cells.js';
import { dateReader } from './dates.js';

// What text looks like after it has been through the wrong encoding.
const GARBLED = /\uFFFD|[À-ÿ]{5}|Ã[¡-¿]|â€|\p{L}\?+\p{L}|\?\?/u;

const spelt = (value, ...keys) => keys.map((key) => [key, value]);

function choice(advice, ...spellings) {
  const values = new Map(spellings.flat());
  return (cell) => {
    const value = values.get(keyOf(textOf(cell)));
    return value == null
      ? { problem: `${quoted(textOf(cell))} is not understood. Write ${advice}` }
      : { value };
  };
}

function code(cell) {
  const problem = damagedCode(cell);
  return problem ? { problem } : { value: textOf(cell) };
}

function phone(cell) {
  const doubt = `${quoted(textOf(cell))} is kept as a number, so a leading 0 or + may be lost. Format the column as text and type it again`;
  return { ...code(cell), doubt: cell.number != null && /^[1-9]\d*$/.test(cell.text) && doubt };
}

function words(cell) {
  const value = textOf(cell);
  if (!GARBLED.test(value)) return { value };
  return {
    problem: `${quoted(value)} looks garbled. Choose another encoding, or save the file as “CSV UTF-8” or .xlsx`,
  };
}

function days(cell) {
  if (cell.number != null) return { value: cell.number };
  const written = readWrittenNumber(textOf(cell));
  if (!written || !/^(days?)?$/i.test(written.unit ?? ''))
    return { problem: `${quoted(textOf(cell))} is not a number of days` };
  const [value, other] = possibleValues(written);
  return other == null
    ? { value }
    : { problem: `${quoted(textOf(cell))} could be ${value} or ${other}. Write it plainly` };
}

const READERS = {
  phone,
  supervisorNo: code,
  leaveBalanceDays: days,
  workMode: choice(
    'Head Office or Operational',
    spelt('head_office', 'headoffice'),
    spelt('operational', 'operational'),
  ),
  role: choice(
    'Employee, Supervisor or HR Admin',
    spelt('employee', 'employee'),
    spelt('supervisor', 'supervisor'),
    spelt('hr_admin', 'hradmin', 'hradministrator'),
  ),
  active: choice(
    'Yes or No',
    spelt(true, 'yes', 'y', 'true', '1', 'active'),
    spelt(false, 'no', 'n', 'false', '0', 'inactive'),
  ),
};

/** A filled cell as `{value}` or `{problem}`, by the same rules as the Edit employee form. */
function readField(field, cell, reader = READERS[field] ?? words) {
  if (cell.problem) return cell;
  const read = reader(cell);
  if (read.problem || !employeeForm.fields[field]) return read;
  try {
    return { ...read, value: employeeForm.fields[field].validateSync(read.value) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { problem: `${quoted(textOf(cell))} cannot be used. ${error.message}` };
  }
}

/** Each row as `{number, given, refused}`: the values of its filled cells, and the fields of its bad ones. */
export async function readRows(sheet, columnsOf) {
  const { findings } = sheet;
  const fields = Object.entries(columnsOf).filter(([, [column]]) => column);
  const dateReaders = Object.fromEntries(
    fields
      .filter(([field]) => field.endsWith('On'))
      .map(([field, [{ index }]]) => [field, dateReader(sheet.rows.map(({ cells }) => cells[index]))]),
  );
  const rows = await mapInSlices(sheet.rows, (row) => {
    if (row.isTotal || !readEmployeeNo(row, sheet)) return null;
    const [given, refused] = [{}, []];
    for (const [field, columns] of fields) {
      const cells = columns
        .map(({ index }) => row.cells[index])
        .filter((cell) => !isBlank(cell) && textOf(cell) !== '-');
      if (!cells.length) continue;
      const cell =
        field === 'fullName'
          ? (cells.find(({ problem }) => problem) ?? cells.map(textOf).join(' '))
          : cells[0];
      const { value, problem, doubt } = readField(field, cell, dateReaders[field]);
      if (doubt && !problem) findings.doubt(row.number, columns[0], doubt);
      if (problem) {
        findings.error(row.number, columns[0], problem);
        refused.push(field);
      } else given[field] = value;
    }
    return { number: row.number, given, refused };
  });
  return rows.filter((row) => row?.given.employeeNo);
}
