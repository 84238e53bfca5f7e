import { refused } from '../http/refusal.js';
import { mapInSlices } from './pacing.js';
import { columnLetter, isBlank, isFigure, quoted, textOf } from './reader/cells.js';
import { MOST_ROWS, tooManyRows } from './reader/limits.js';

const TOTAL = /^(grand |sub[ -]?)?(totals?|sum|jumlah)($|[ :])/i;
const PHRASE = /\p{L}{2}([,:]| \p{L})/u;

/** A group's title, a note or a signature: no employee number, amount or address, in a row that stands out. */
function isNote({ cells }, employeeNo, { columns }, standsApart) {
  const filled = cells.filter((cell) => !isBlank(cell)).length;
  const isWords =
    PHRASE.test(employeeNo) ||
    ((filled === 1 || standsApart) && !/\d/.test(employeeNo)) ||
    (filled === 1 && /\p{L}{3}.* /u.test(employeeNo.slice(0, 100)));
  if (employeeNo && !isWords) return false;
  // The first column often counts the rows.
  const isData = (cell, index) =>
    textOf(cell).includes('@') || (index > columns[0].index && isFigure(cell) && /[1-9]/.test(textOf(cell)));
  return !cells.some(isData) && (2 * filled <= columns.length || (standsApart && filled < columns.length));
}

/** A value under no heading is often half of one that a separator has split, which shifts the rest. */
function checkStrayCells({ number, cells }, headed, findings) {
  const [first] = headed;
  const index = cells.findIndex((cell, at) => at > first && !headed.has(at) && !isBlank(cell));
  if (index < 0) return;
  const advice =
    'Give its column one, or, if a comma or semicolon has split a value, put that value in quotation marks';
  findings.error(
    number,
    { letter: columnLetter(index) },
    `${quoted(textOf(cells[index]))} has no heading above it. ${advice}`,
  );
}

/** The table's rows without its notes and repeated headings, each with its `employeeNo` as written and `isTotal`. */
export async function sortRows(table, numberColumn, findings) {
  const headed = new Set(table.columns.map(({ index }) => index));
  const repeatsHeadings = ({ cells }) =>
    table.headings.some((texts) =>
      table.columns.every(({ index }) => !texts[index] || texts[index] === textOf(cells[index])),
    );
  const kept = [];
  let lastEmployeeRow = table.rows[0]?.number - 1;
  await mapInSlices(table.rows, (row) => {
    const employeeNo = textOf(row.cells[numberColumn.index]);
    const leaveOut = (reason) => findings.warn(row.number, null, `Left out, because it ${reason}`);
    if (repeatsHeadings(row)) return leaveOut('repeats the headings');
    // Units often stand right under the headings.
    const standsApart = row.number > lastEmployeeRow + 1 || (!employeeNo && row === table.rows[0]);
    const isTotal = employeeNo ? TOTAL.test(employeeNo) : row.cells.some((cell) => TOTAL.test(textOf(cell)));
    if (isTotal) leaveOut('is a total');
    else if (isNote(row, employeeNo, table, standsApart)) return leaveOut('is about no employee');
    else {
      lastEmployeeRow = row.number;
      checkStrayCells(row, headed, findings);
      if (row.hidden)
        findings.doubt(
          row.number,
          null,
          `The row of ${quoted(employeeNo)} is hidden. Delete it, unless it counts`,
        );
    }
    kept.push({ ...row, employeeNo, isTotal });
  });
  const { length } = kept.filter(({ isTotal }) => !isTotal);
  if (length > MOST_ROWS) throw tooManyRows();
  if (!length) throw refused('empty_sheet', 'This sheet has headings but no employees under them.');
  return kept;
}
