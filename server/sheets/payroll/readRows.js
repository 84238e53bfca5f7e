import { addUp, formatAmount, toMajor } from '../../../rules/money.js';
import { readEmployeeNo } from '../employeeNumbers.js';
import { mapInSlices } from '../pacing.js';
import { isBlank, quoted, textOf } from '../reader/cells.js';
import { roundingLeeway } from './arithmetic.js';
import { isLine, SUMS } from './roles.js';
import { namesAnotherPeriod } from './statedPeriod.js';
import { totalsChecker } from './totals.js';

const OPPOSITE = { earning: 'deduction', deduction: 'earning' };

/** A cell's line. Among positive amounts a negative one is a correction, and goes on the other side. */
function lineOf(column, amount) {
  const reversed = amount.minor < 0 && !(column.role === 'deduction' && column.negative);
  const kind = reversed ? OPPOSITE[column.role] : column.role;
  return { label: column.name, kind, minor: Math.abs(amount.minor), unit: amount.unit, column, reversed };
}

/** The employees' rows as `{number, cells, employeeNo, lines}`. `lines` is null when a cell is bad. */
export async function readRows(sheet, net, leeway, { period, currency }) {
  const { columns, findings } = sheet;
  const lineColumns = columns.filter(isLine);
  const used = net ? [...lineColumns, net] : lineColumns;
  const shown = (minor) => formatAmount(toMajor(minor, currency), currency);
  const sums = Object.entries(SUMS).flatMap(([side, heading]) =>
    columns
      .filter(({ role, key, amounts }) => amounts && role === 'ignore' && heading.test(key))
      .map((column) => [side, column]),
  );
  const [periods, currencies] = ['period', 'currency'].map((role) =>
    columns.filter((column) => column.role === role),
  );
  let hasRounded = false;

  /** The lines that make the Net as the sheet shows it: none, or one for its rounding. */
  function roundingOf({ number, cells }, lines, stated) {
    const computed = addUp(lines).net;
    if (Math.abs(stated.minor - computed) > Math.max(roundingLeeway(lines, stated), leeway(stated))) {
      const states = isBlank(cells[net.index])
        ? 'The Net is empty'
        : `The sheet states ${shown(stated.minor)}`;
      const advice = 'Check the amounts, and which columns are deductions';
      findings.error(
        number,
        net,
        `${states}, but earnings less deductions come to ${shown(computed)}. ${advice}`,
      );
      return [];
    }
    const gap = stated.shown - computed;
    if (gap && !hasRounded)
      findings.warn(
        number,
        net,
        `A “Rounding” line of ${shown(gap)} makes this Net, as in any other such row`,
      );
    hasRounded ||= gap !== 0;
    return gap ? [{ label: 'Rounding', kind: gap > 0 ? 'earning' : 'deduction', minor: Math.abs(gap) }] : [];
  }

  function checkLines({ number, cells }, at, lines) {
    for (const { column, kind, minor } of lines.filter(({ reversed }) => reversed)) {
      const reading = `${quoted(textOf(cells[column.index]))} would be ${kind === 'earning' ? 'an' : 'a'} ${kind} of ${shown(minor)}`;
      if (net) findings.warn(number, column, reading);
      else
        findings.error(number, column, `${reading}. Add a Net column to confirm that, or remove the minus`);
    }
    for (const [side, column] of sums) {
      const signed = lines.filter((line) => `${line.column.role}s` === side);
      const sum = Math.abs(addUp(signed).net);
      const stated = column.amounts[at];
      if (stated.minor && Math.abs(Math.abs(stated.minor) - sum) > roundingLeeway(signed, stated))
        (net ? findings.warn : findings.doubt)(
          number,
          column,
          `The ${side} come to ${shown(sum)}, not ${shown(stated.minor)}`,
        );
    }
    if (addUp(lines).net < 0) findings.warn(number, null, 'Deductions exceed earnings');
  }

  function checkStated({ number, cells }) {
    const says = ({ index }, wanted) =>
      `This row is for ${textOf(cells[index])}, and the slips are for ${wanted}`;
    const otherPeriod = periods.find(({ index }) => namesAnotherPeriod(cells[index], period));
    if (otherPeriod) findings.doubt(number, otherPeriod, says(otherPeriod, period));
    for (const column of currencies) {
      const stated = textOf(cells[column.index]).toUpperCase();
      if (/^[A-Z]{3}$/.test(stated) && stated !== currency)
        findings.error(number, column, says(column, currency));
    }
  }

  function linesOf(row, at) {
    checkStated(row);
    const bad = used.filter(({ amounts }) => amounts[at].problem);
    for (const column of bad) findings.error(row.number, column, column.amounts[at].problem);
    if (bad.length) return null;
    const lines = lineColumns
      .map((column) => lineOf(column, column.amounts[at]))
      .filter(({ minor }) => minor);
    checkLines(row, at, lines);
    return net ? [...lines, ...roundingOf(row, lines, net.amounts[at])] : lines;
  }

  const totals = totalsChecker(sheet.rows, used);
  const rows = await mapInSlices([...sheet.rows.entries()], ([at, row]) => {
    const differing = row.isTotal && totals.differing(at);
    if (differing)
      findings.doubt(
        row.number,
        differing,
        'This total is not the sum of its rows. A row may be missing, or in it twice',
      );
    if (!row.isTotal && (row.isTotal = totals.addsUpOthers(at)))
      findings.warn(row.number, null, 'Left out, because it is a total');
    if (row.isTotal) return totals.endGroup();
    totals.add(at);
    return readEmployeeNo(row, sheet) && { ...row, lines: linesOf(row, at) };
  });
  return rows.filter(Boolean);
}
