import { MOST_LINES } from '../../../rules/money.js';
import { COLUMN_MARKS } from '../../../rules/sheetFile.js';
import { LONGEST_LABEL } from '../../../rules/slipForm.js';
import { readWrittenNumber } from '../../../rules/writtenNumber.js';
import { refusedField } from '../../http/refusal.js';
import { checkDistinct } from '../findings.js';
import { mapInSlices } from '../pacing.js';
import { keyOf, quoted, textOf } from '../reader/cells.js';
import { holdsNothing } from './amounts.js';

const anyOf = (words) => words.trim().split(/\s+/).join('|');
const whole = (words) => new RegExp(`^(${anyOf(words)})$`);

// Headings in English and Indonesian. They only give the preview its first state: HR's marks come first.
const NET = whole(
  'nett? nett?(pay|salary|total|amount|bonus) totalnet takehome(pay)? thp (gaji|total)bersih',
);
export const NAME = whole('(full|employee|staff)?name nama(lengkap|karyawan)?');
const DESCRIPTIVE =
  whole(`(no|nr|number|row|index)? id nik nip npwp ktp iban bank (no)?rek(ening)? account acct email phone mobile
  department dept position jabatan grade level age status location period month year currency notes? remarks? harikerja`);
// A figure in the heading, as in "Pension 2%" or "Leave pay (14 days)", describes an amount.
const NOT_MONEY =
  /^(no|nomor|days|hours|ytd)\b|^\D*(%|\b(no|number|id|code|account|acct|date|days|hours|hrs|rate|ytd))\W*$/i;
const SUM_OF = {
  earning: whole(
    '(sub|grand)?total jumlah (total)?gross(pay|salary|total)? total(earnings?|income|pay|pendapatan) (gaji)?bruto',
  ),
  deduction: whole('totaldeductions? (total|jumlah)potongan'),
};
const DEDUCTION = /\b(tax|deductions?|loan|pph ?\d*|bpjs|potongan|pinjaman|kasbon|pajak)\b/i;
const STILL_EARNING = /\b(allowance|refund|tunjangan)\b/i;
const DATE = /^\d{1,4}([-/.])\d{1,2}\1\d{1,4}\b/;

const valueOf = (cell) => cell.number ?? Object.values(readWrittenNumber(textOf(cell))?.readings ?? {})[0];

function couldBeAmount(cell) {
  if (cell.problem || valueOf(cell) != null) return true;
  return !cell.isDate && !DATE.test(textOf(cell)) && /^(\W*|rp\W*)\d|^[#=]/i.test(textOf(cell));
}

/** Account and tax numbers start with a zero, or are longer than anyone's pay. */
const looksLikeCode = (cell) => /^(0\d{3,}|\d{10,})$/.test(textOf(cell));

function proposeRole({ name, key, filled, negative }, guessDeductions) {
  if (NET.test(key)) return 'net';
  if (NAME.test(key) || DESCRIPTIVE.test(key) || NOT_MONEY.test(name.replace(/([a-z])([A-Z])|_/g, '$1 $2')))
    return 'ignore';
  if (filled.length && !filled.some(couldBeAmount)) return 'ignore';
  if (filled.some(looksLikeCode)) return null;
  const named = guessDeductions && DEDUCTION.test(name) && !STILL_EARNING.test(name);
  return negative || named || SUM_OF.deduction.test(key) ? 'deduction' : 'earning';
}

/** The columns that a form field names: a JSON array or a comma-separated list, of headings or letters such as $C. */
function columnsNamed(columns, field, text) {
  const named = (name) => {
    const byLetter = columns.filter(({ letter }) => `$${letter}` === name);
    return byLetter.length ? byLetter : columns.filter((column) => keyOf(column.name) === keyOf(name));
  };
  let names;
  try {
    names = [...JSON.parse(text).values()].map(String);
  } catch {
    names = named(text).length ? [text] : text.split(',');
  }
  return names
    .map((name) => name.trim())
    .filter(Boolean)
    .flatMap((name) => {
      const found = named(name);
      if (!found.length)
        throw refusedField(field, 'unknown_column', `The sheet has no column ${quoted(name)}.`);
      return found;
    });
}

function applyMarks(columns, fields) {
  for (const [field, role] of Object.entries(COLUMN_MARKS)) {
    for (const column of fields[field] ? columnsNamed(columns, field, fields[field]) : []) {
      if (column.marked && column.role !== role) {
        throw refusedField(field, 'marked_twice', `The column ${quoted(column.name)} is marked in two ways.`);
      }
      Object.assign(column, { role, marked: true });
    }
  }
}

/** Gross and Total are lines only when the sheet does not list what they add up. */
function ignoreSums(columns) {
  for (const [role, heading] of Object.entries(SUM_OF)) {
    const own = columns.filter((column) => column.role === role);
    const sums = own.filter(({ key, marked }) => !marked && heading.test(key));
    for (const column of sums.slice(sums.length === own.length ? 1 : 0)) column.role = 'ignore';
  }
}

export const isLine = ({ role }) => role === 'earning' || role === 'deduction';

function checkRoles(columns, table, findings) {
  const error = (column, sentence) => findings.error(table.headingRow, column, sentence);
  const lines = columns.filter(isLine);
  for (const column of columns.filter(({ role }) => !role)) {
    error(
      column,
      'This looks like an account or reference number. Mark the column as an earning, a deduction or ignored',
    );
  }
  for (const column of lines.filter(({ name }) => name.length > LONGEST_LABEL)) {
    error(column, `A line’s name can have at most ${LONGEST_LABEL} characters`);
  }
  for (const column of columns.filter(({ role }) => role === 'net').slice(1)) {
    error(column, 'Only one column can be the Net. Ignore the other');
  }
  // "BPJS" can stand on both sides of a slip, but not twice on one.
  checkDistinct(lines, ({ role, name }) => `${role} ${keyOf(name)}`, table, findings);
  if (!lines.some(({ role }) => role === 'earning'))
    error(null, 'No column is an earning. Mark at least one');
  if (lines.length > MOST_LINES) error(null, `A slip has at most ${MOST_LINES} lines. Ignore some columns`);
}

/**
 * The columns beside the employee number, each with its `role`, or null where HR must choose.
 * `negative` says that a column writes all its amounts with a minus or in brackets.
 */
export async function assignRoles(table, fields, findings) {
  const others = table.columns.filter(({ index }) => index !== table.employeeNoIndex);
  const columns = await mapInSlices(others, (column) => {
    const filled = table.rows.map(({ cells }) => cells[column.index]).filter((cell) => !holdsNothing(cell));
    const negative = !filled.some((cell) => valueOf(cell) > 0) && filled.some((cell) => valueOf(cell) < 0);
    const role = proposeRole({ ...column, filled, negative }, fields.deductions == null);
    return { ...column, role, negative };
  });
  applyMarks(columns, fields);
  ignoreSums(columns);
  checkRoles(columns, table, findings);
  return columns;
}
