import { refused } from '../../http/refusal.js';
import { columnLetter, headingKeyOf, isBlank, quoted, textOf } from './cells.js';
import { findHeadings } from './headings.js';
import { MOST_CELLS, MOST_COLUMNS, MOST_ROWS, tooManyCells, tooManyColumns, tooManyRows } from './limits.js';

const TOTAL = /^(grand |sub[ -]?)?(totals?|sum|jumlah)($|[ :])/i;

function chooseWorksheet(worksheets, wanted) {
  const usable = worksheets.filter(({ rows }) => findHeadings(rows));
  if (!usable.length) {
    throw refused(
      'no_headings',
      'No “Employee No” heading was found. Use a CSV or Excel file with a heading above each column.',
    );
  }
  const chosen = wanted
    ? usable.find(({ name }) => !name || name === wanted)
    : usable.length === 1 && usable[0];
  if (chosen) return chosen;
  const names = usable.map(({ name }) => name);
  throw refused('choose_worksheet', `Choose which worksheet to read: ${names.map(quoted).join(', ')}.`, {
    worksheets: names,
  });
}

/** Why a row under the headings is about no employee, or null. */
function reasonToSkip({ cells }, headings, employeeNoIndex, isAtFoot) {
  const employeeNo = textOf(cells[employeeNoIndex]);
  if (employeeNo === textOf(headings[employeeNoIndex])) return 'repeats the headings';
  const filled = cells.filter((cell) => !isBlank(cell)).map(textOf);
  if (employeeNo ? TOTAL.test(employeeNo) : filled.some((text) => TOTAL.test(text))) return 'is a total';
  return isAtFoot && filled.length === 1 && /\p{L}{2}.* /u.test(filled[0].slice(0, 100)) ? 'is a note' : null;
}

/**
 * The employees' table in a file: `{headingRow, columns, employeeNoIndex, rows, skipped}`.
 * A column is `{index, letter, name, key}` and a row `{number, cells}`, numbered as in the sheet.
 */
export function findTable(worksheets, wanted) {
  const { rows: all } = chooseWorksheet(worksheets, wanted);
  if (all.some(({ cells }) => cells.length > MOST_COLUMNS)) throw tooManyColumns();
  if (all.reduce((sum, { cells }) => sum + cells.length, 0) > MOST_CELLS) throw tooManyCells();
  const { position, employeeNoIndex } = findHeadings(all);
  const { number: headingRow, cells: headings } = all[position];

  const [rows, skipped] = [[], []];
  for (const row of all.slice(position + 1).reverse()) {
    const reason = reasonToSkip(row, headings, employeeNoIndex, rows.length === 0);
    if (reason) skipped.push({ number: row.number, reason });
    else rows.push(row);
  }
  if (rows.length > MOST_ROWS) throw tooManyRows();
  if (!rows.length) throw refused('empty_sheet', 'This sheet has headings but no employees under them.');

  const columns = Array.from(headings, textOf)
    .map((name, index) => ({ index, letter: columnLetter(index), name, key: headingKeyOf(name) }))
    .filter(({ name }) => name);
  return { headingRow, columns, employeeNoIndex, rows: rows.reverse(), skipped: skipped.reverse() };
}
