import { refused } from '../../http/refusal.js';
import { quoted } from './cells.js';
import { findHeadings, readHeadings } from './headings.js';
import { MOST_CELLS, MOST_COLUMNS, tooManyCells, tooManyColumns } from './limits.js';

function chooseWorksheet(worksheets, wanted) {
  const headed = worksheets.filter(({ rows }) => findHeadings(rows));
  const known = headed.filter(({ rows }) => findHeadings(rows).isKnown);
  const usable = known.length ? known : headed;
  if (!usable.length) {
    throw refused(
      'no_headings',
      'No headings were found. Use a CSV or Excel file with a heading above each column.',
    );
  }
  const chosen = wanted
    ? headed.find(({ name }) => !name || name === wanted)
    : usable.length === 1 && usable[0];
  if (chosen) return chosen;
  const names = usable.map(({ name }) => name);
  throw refused('choose_worksheet', `Choose which worksheet to read: ${names.map(quoted).join(', ')}.`, {
    worksheets: names,
  });
}

/**
 * The table in a file: `{headingRow, headings, columns, rows, encoding}`. `rows` are all those under the headings,
 * as `{number, cells, hidden}`, numbered as in the sheet. Only a CSV has an `encoding`.
 */
export function findTable(worksheets, wanted) {
  const { rows, encoding = null } = chooseWorksheet(worksheets, wanted);
  if (rows.some(({ cells }) => cells.length > MOST_COLUMNS)) throw tooManyColumns();
  if (rows.reduce((sum, { cells }) => sum + cells.length, 0) > MOST_CELLS) throw tooManyCells();
  const { position } = findHeadings(rows);
  const { end, ...headed } = readHeadings(rows, position);
  return { ...headed, headingRow: rows[position].number, rows: rows.slice(end), encoding };
}
