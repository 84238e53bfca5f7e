import { addUp, formatAmount, toMajor } from '../../../rules/money.js';
import { employeeNoReader } from '../employeeNumbers.js';
import { mapInSlices } from '../pacing.js';
import { isBlank, quoted, textOf } from '../reader/cells.js';
import { amountReader, markProvenBy } from './amounts.js';
import { isLine, NAME } from './roles.js';

const OPPOSITE = { earning: 'deduction', deduction: 'earning' };

async function findProvenMark(rows, columns) {
  const marks = new Set();
  await mapInSlices(rows, ({ cells }) =>
    columns.forEach(({ index }) => marks.add(markProvenBy(cells[index]))),
  );
  marks.delete(null);
  return marks.size === 1 ? [...marks][0] : null;
}

/** A cell's line. Among positive amounts a negative one is a correction, and goes on the other side. */
function lineOf(column, minor) {
  const reversed = minor < 0 && !(column.role === 'deduction' && column.negative);
  const kind = reversed ? OPPOSITE[column.role] : column.role;
  return { label: column.name, kind, minor: Math.abs(minor), column, reversed };
}

const STATED = { currency: /^[A-Z]{3}$/, period: /^\d{4}-\d\d$/ };

/** A sheet that names its own currency or month must name the one being published. */
function checkStated({ number, cells }, columns, chosen, findings) {
  for (const column of columns.filter(({ key, marked }) => Object.hasOwn(STATED, key) && !marked)) {
    const [stated, wanted] = [textOf(cells[column.index]).toUpperCase(), chosen[column.key]];
    if (STATED[column.key].test(stated) && !stated.startsWith(wanted)) {
      findings.error(number, column, `This row is for ${stated}, and the slips are for ${wanted}`);
    }
  }
}

function warnOfNoNet(columns, { headingRow }, findings) {
  const ignored = columns
    .filter(({ role, marked }) => role === 'ignore' && !marked)
    .map(({ name }) => quoted(name));
  const leftOut = ignored.length ? `. Not on the slips: ${ignored.join(', ')}` : '';
  findings.warn(
    headingRow,
    null,
    `There is no Net column to check against, so compare the totals with payroll’s own${leftOut}`,
  );
}

/** With no Net to check against, a sum under a heading that we do not know would be paid twice. */
function checkForSums(rows, columns, { headingRow }, findings) {
  for (const column of columns.filter(({ role, marked }) => role === 'earning' && !marked)) {
    const sumsTheRest = ({ lines }) => {
      const earlier = lines.filter((line) => line.column.index < column.index);
      const { earnings, net } = addUp(earlier);
      return [earnings, net].includes(lines.find((line) => line.column === column)?.minor);
    };
    const hasSeveralParts = ({ lines }) =>
      lines.filter((line) => line.column.index < column.index).length > 1;
    if (rows.every(sumsTheRest) && rows.some(hasSeveralParts)) {
      findings.error(
        headingRow,
        column,
        'This column adds up the ones before it. Mark it as the Net, as ignored, or as an earning',
      );
    }
  }
}

/** `{rows, needsDecimalMark}`. A row is `{number, employeeNo, name, lines}`, and has no lines when a cell is bad. */
export async function readRows(table, columns, { period, currency, decimalMark }, findings) {
  const lineColumns = columns.filter(isLine);
  const net = columns.find(({ role }) => role === 'net');
  const name = columns.find(({ key }) => NAME.test(key));
  const provenMark = await findProvenMark(table.rows, net ? [...lineColumns, net] : lineColumns);
  const readAmount = amountReader({ currency, chosenMark: decimalMark, provenMark });
  const shown = (minor) => formatAmount(toMajor(minor, currency), currency);
  const roundedColumns = new Set();
  let needsDecimalMark = false;

  function amountIn({ number, cells }, column) {
    const { minor, problem, ambiguous, rounded } = readAmount(cells[column.index]);
    if (problem) findings.error(number, column, problem);
    if (rounded && !roundedColumns.has(column)) {
      roundedColumns.add(column);
      findings.warn(number, column, `Rounded to ${shown(minor)}, like any other such amount in this column`);
    }
    needsDecimalMark ||= Boolean(ambiguous);
    return minor;
  }

  function checkNet(row, lines, stated) {
    const computed = addUp(lines).net;
    if (computed === stated) return;
    const states = isBlank(row.cells[net.index]) ? 'The Net is empty' : `The sheet states ${shown(stated)}`;
    const isRounding = roundedColumns.size && Math.abs(computed - stated) <= lines.length;
    const advice = isRounding
      ? 'Round each amount in the sheet'
      : 'Check the amounts, and which columns are deductions';
    findings.error(
      row.number,
      net,
      `${states}, but earnings less deductions come to ${shown(computed)}. ${advice}`,
    );
  }

  function checkRow(row, lines) {
    for (const { column, kind, minor } of lines.filter(({ reversed }) => reversed)) {
      const reading = `${quoted(textOf(row.cells[column.index]))} would be ${kind === 'earning' ? 'an' : 'a'} ${kind} of ${shown(minor)}`;
      if (net) findings.warn(row.number, column, reading);
      else
        findings.error(
          row.number,
          column,
          `${reading}. Add a Net column to confirm that, or remove the minus`,
        );
    }
    if (addUp(lines).net < 0) findings.warn(row.number, null, 'Deductions exceed earnings');
    checkStated(row, columns, { period, currency }, findings);
  }

  function linesOf(row) {
    const amounts = lineColumns.map((column) => amountIn(row, column));
    const stated = net ? amountIn(row, net) : 0;
    if (stated == null || amounts.includes(undefined)) return null;
    const lines = lineColumns
      .map((column, index) => lineOf(column, amounts[index]))
      .filter(({ minor }) => minor);
    checkRow(row, lines);
    if (net) checkNet(row, lines, stated);
    if (!lines.length) findings.warn(row.number, null, 'Left out, because it has no amounts');
    return lines.length ? lines : null;
  }

  const employeeNos = employeeNoReader(table, findings);
  const rows = await mapInSlices(table.rows, (row) => {
    const employeeNo = employeeNos.read(row);
    return {
      number: row.number,
      employeeNo,
      name: name && textOf(row.cells[name.index]),
      lines: employeeNo && linesOf(row),
    };
  });
  if (!net) {
    checkForSums(
      rows.filter(({ lines }) => lines),
      lineColumns,
      table,
      findings,
    );
    warnOfNoNet(columns, table, findings);
  }
  return {
    rows: rows.filter(({ employeeNo }) => employeeNo),
    employeeNoColumn: employeeNos.column,
    needsDecimalMark,
  };
}
