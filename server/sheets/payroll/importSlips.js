import { addUp, toMajor } from '../../../rules/money.js';
import { PAYROLL_MARKS } from '../../../rules/sheetFile.js';
import { slipPeriodForm } from '../../../rules/slipForm.js';
import { checkForm } from '../../http/checkForm.js';
import { markWithdrawn, storedLines, writeSlips } from '../../slips/publishing.js';
import { selectCurrentSlips } from '../../slips/queries.js';
import { indexByNumber, onceOnly } from '../employeeNumbers.js';
import { giveRole } from '../marks.js';
import { nameChecker } from '../names.js';
import { mapInSlices } from '../pacing.js';
import { quoted, textOf } from '../reader/cells.js';
import { startImport, runImport, SAMPLE_ROWS } from '../runImport.js';
import { readAmounts } from './amounts.js';
import { netLeewayIn } from './arithmetic.js';
import { readRows } from './readRows.js';
import { assignRoles, isLine } from './roles.js';

const HEADINGS = {
  fullName: /^((full|first|middle|last|sur|employee|staff)?name|nama(lengkap|karyawan|pegawai)?)$/,
  period: /^((pay|payroll|salary)?(period|month)|year|periode?(gaji)?|bulan(gaji)?|tahun)$/,
  currency: /^(currency|matauang)$/,
};

const readEmployees = (db) =>
  db
    .selectFrom('employees')
    .select(['id', 'employeeNo', 'fullName', 'active', 'position', 'department'])
    .execute();

/** Under a heading that we do not know, the names are in the first column that mostly holds employees' names. */
async function findNames(db, { columns, rows }) {
  const checkName = nameChecker(await readEmployees(db));
  const isSomeones = (text) => /\p{L}/u.test(text) && checkName(text, { fullName: '' }).rival;
  const first = rows.slice(0, 50).filter(({ isTotal }) => !isTotal);
  const holdsNames = ({ index }) =>
    2 * first.filter(({ cells }) => isSomeones(textOf(cells[index]))).length >= (first.length || 1);
  const found = columns.find((column) => !column.role && holdsNames(column));
  giveRole(columns, 'fullName', (column) => column === found);
}

/** Each row that calls for something, with its employee, their current slip, and that `action`. */
async function planSlips(db, rows, { columns, numberColumn, findings }, { period, replace }) {
  const employees = await readEmployees(db);
  const slips = await selectCurrentSlips(db, period).execute();
  const [index, checkName] = [indexByNumber(employees), nameChecker(employees)];
  const currentOf = new Map(slips.map((slip) => [slip.employeeId, slip]));
  const isFirst = onceOnly(numberColumn, findings);
  const nameColumns = columns.filter(({ role }) => role === 'fullName');

  return rows.flatMap((row) => {
    const { number, employeeNo, lines } = row;
    const say = (level, sentence) => findings[level](number, numberColumn, sentence);
    const { employee, problem = `No employee has the number ${quoted(employeeNo)}` } = index.find(employeeNo);
    if (!employee) say('error', problem);
    if (!employee || !isFirst(number, employee.id, employeeNo) || !lines) return [];
    const current = currentOf.get(employee.id);
    if (!lines.length && !current) return say('warn', 'Left out, because it has no amounts') ?? [];

    const name = nameColumns
      .map((column) => textOf(row.cells[column.index]))
      .join(' ')
      .trim();
    const { fits, rival } = name ? checkName(name, employee) : { fits: true };
    if (rival || !fits) {
      const whose = rival ? `, which fits ${rival.fullName} (${rival.employeeNo})` : '';
      say('doubt', `This number is ${employee.fullName}’s, but the sheet says ${quoted(name)}${whose}`);
    }
    if (!employee.active) say('warn', `${employee.fullName} is not active, so cannot open the slip`);

    const isSame = current?.currency === period.currency && current.lines === row.stored;
    const action = current ? (isSame ? 'unchanged' : 'updated') : 'created';
    if (action === 'updated' && !replace)
      say(
        'error',
        `${employee.fullName} already has a different slip for this period. Withdraw it, or choose to replace slips`,
      );
    else if (!lines.length)
      say(
        'warn',
        `This row has no amounts, so ${employee.fullName}’s slip is withdrawn and none takes its place`,
      );
    return [{ ...row, employee, current, action }];
  });
}

/** The sheet's totals. Each line's column gets its own `total` too. */
function addUpSheet(columns, rows, currency) {
  const lines = rows.flatMap((row) => row.lines ?? []);
  const sums = new Map();
  for (const { column, minor, reversed } of lines)
    sums.set(column, (sums.get(column) ?? 0) + (reversed ? -minor : minor));
  for (const column of columns.filter(isLine)) column.total = toMajor(sums.get(column) ?? 0, currency);
  return Object.fromEntries(
    Object.entries(addUp(lines)).map(([name, minor]) => [name, toMajor(minor, currency)]),
  );
}

export async function importSlips(parts, actor, upload) {
  const { fields } = upload;
  const period = checkForm(slipPeriodForm, fields);
  const { currency } = period;
  const sheet = await startImport(parts.db, upload, period.type, PAYROLL_MARKS);
  const { columns } = sheet;
  for (const [role, heading] of Object.entries(HEADINGS))
    giveRole(columns, role, ({ key }) => heading.test(key));
  if (!columns.some(({ role }) => role === 'fullName')) await findNames(parts.db, sheet);

  await readAmounts(sheet, { currency, chosenMark: fields.decimalMark });
  const leewayIn = ({ amounts }) =>
    netLeewayIn(amounts.filter(({ minor }, at) => minor && !sheet.rows[at].isTotal));
  const net = sheet.numberColumn && (await assignRoles(sheet, leewayIn));
  // Stored here, so that the database is held only for the writing.
  const rows = await mapInSlices(await readRows(sheet, net, net && leewayIn(net), period), (row) => ({
    ...row,
    stored: row.lines && storedLines(row.lines),
  }));
  const totals = addUpSheet(columns, rows, currency);

  return runImport(parts, actor, upload, {
    sheet,
    subject: `${period.type} slips for ${period.period}`,
    plan: (db) => planSlips(db, rows, sheet, { period, replace: fields.replace === 'true' }),
    describe: (entries) => ({
      totals,
      currency,
      needsDecimalMark: columns.some(
        ({ role, amounts }) => role !== 'ignore' && amounts?.some(({ ambiguous }) => ambiguous),
      ),
      sample: entries
        .slice(0, SAMPLE_ROWS)
        .map(({ number, action, employee: { employeeNo, fullName }, lines }) => ({
          ...{ row: number, action, employeeNo, fullName },
          net: toMajor(addUp(lines).net, currency),
        })),
    }),
    async write(trx, change, entries) {
      const replaced = entries.flatMap(({ current }) => current?.id ?? []);
      await markWithdrawn(trx, { ...change, reason: 'Replaced by a new payroll sheet' }, replaced);
      const slips = entries
        .filter(({ lines }) => lines.length)
        .map(({ employee, stored }) => ({ employee, lines: stored }));
      await writeSlips(trx, change, period, slips);
    },
  });
}
