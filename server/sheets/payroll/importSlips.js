import { addUp, toMajor } from '../../../rules/money.js';
import { slipPeriodForm } from '../../../rules/slipForm.js';
import { folded } from '../../employees/directory.js';
import { checkForm } from '../../http/checkForm.js';
import { markWithdrawn, storedLines, writeSlips } from '../../slips/publishing.js';
import { selectCurrentSlips } from '../../slips/queries.js';
import { indexByNumber, onceOnly } from '../employeeNumbers.js';
import { countActions, SAMPLE_ROWS, startFindings } from '../findings.js';
import { mapInSlices } from '../pacing.js';
import { quoted, textOf } from '../reader/cells.js';
import { runImport } from '../runImport.js';
import { readRows } from './readRows.js';
import { assignRoles, isLine } from './roles.js';

const wordsOf = (name) => folded(name).match(/\p{L}+/gu) ?? [];
const shareAWord = (one, other) =>
  one === other || wordsOf(one).some((word) => wordsOf(other).includes(word));

/** Each row that has lines, with its employee, their current slip, and the `action` that it calls for. */
async function planSlips(db, { rows, employeeNoColumn: column }, { period, replace }, findings) {
  const employees = await db
    .selectFrom('employees')
    .select(['id', 'employeeNo', 'fullName', 'active', 'position', 'department'])
    .execute();
  const slips = await selectCurrentSlips(db, period).execute();
  const index = indexByNumber(employees);
  const currentOf = new Map(slips.map((slip) => [slip.employeeId, slip]));
  const isFirst = onceOnly(column, findings);

  return rows.flatMap((row) => {
    const { number, employeeNo, name } = row;
    const { employee, problem = `No employee has the number ${quoted(employeeNo)}` } = index.find(employeeNo);
    if (!employee) findings.error(number, column, problem);
    if (!employee || !isFirst(number, employee.id, employeeNo) || !row.lines) return [];
    if (name && !shareAWord(name, employee.fullName)) {
      findings.warn(
        number,
        column,
        `This number is ${employee.fullName}’s, but the sheet says ${quoted(name)}`,
      );
    }
    if (!employee.active)
      findings.warn(number, column, `${employee.fullName} is not active, so cannot open the slip`);

    const current = currentOf.get(employee.id);
    const isSame = current?.currency === period.currency && current.lines === row.stored;
    const action = current ? (isSame ? 'unchanged' : 'updated') : 'created';
    if (action === 'updated' && !replace) {
      findings.error(
        number,
        column,
        `${employee.fullName} already has a different slip for this period. Withdraw it, or choose to replace slips`,
      );
    }
    return [{ ...row, employee, current, action }];
  });
}

function describeAmounts(table, columns, rows, currency) {
  const lines = rows.flatMap((row) => row.lines ?? []);
  const sums = new Map(columns.map((column) => [column, 0]));
  for (const { column, minor, reversed } of lines)
    sums.set(column, sums.get(column) + (reversed ? -minor : minor));
  const exampleIn = ({ index }) => textOf(table.rows.find(({ cells }) => textOf(cells[index]))?.cells[index]);
  return {
    totals: Object.fromEntries(
      Object.entries(addUp(lines)).map(([name, minor]) => [name, toMajor(minor, currency)]),
    ),
    columns: columns.map((column) => ({
      ...column,
      example: exampleIn(column).slice(0, 60),
      total: isLine(column) ? toMajor(sums.get(column), currency) : null,
    })),
  };
}

const sampleOf = (entries, currency) =>
  entries.slice(0, SAMPLE_ROWS).map(({ number, action, employee, lines }) => ({
    row: number,
    action,
    employeeNo: employee.employeeNo,
    fullName: employee.fullName,
    net: toMajor(addUp(lines).net, currency),
  }));

export async function importSlips(parts, actor, upload) {
  const { table, fields } = upload;
  const period = checkForm(slipPeriodForm, fields);
  const { currency } = period;
  const findings = startFindings(table);
  const columns = await assignRoles(table, fields, findings);
  const sheet = await readRows(table, columns, { ...period, decimalMark: fields.decimalMark }, findings);
  // Done here, so that the database is held only for the writing.
  sheet.rows = await mapInSlices(sheet.rows, (row) => ({
    ...row,
    stored: row.lines && storedLines(row.lines),
  }));
  const amounts = describeAmounts(table, columns, sheet.rows, currency);

  return runImport(parts, actor, upload, {
    subject: `${period.type} slips for ${period.period}`,
    plan: (db) => planSlips(db, sheet, { period, replace: fields.replace === 'true' }, findings),
    describe: (entries) => ({
      ...countActions(entries),
      ...findings.report(),
      ...amounts,
      currency,
      needsDecimalMark: sheet.needsDecimalMark,
      sample: sampleOf(entries, currency),
    }),
    async write(trx, change, entries) {
      const replaced = entries.flatMap(({ current }) => current?.id ?? []);
      await markWithdrawn(trx, { ...change, reason: 'Replaced by a new payroll sheet' }, replaced);
      const slips = entries.map(({ employee, stored }) => ({ employee, lines: stored }));
      await writeSlips(trx, change, period, slips);
    },
  });
}
