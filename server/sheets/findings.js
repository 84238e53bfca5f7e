import { refused } from '../http/refusal.js';
import { columnLetter, isBlank, quoted, textOf } from './reader/cells.js';

const MOST_LISTED = 200;
export const SAMPLE_ROWS = 10;

function createList() {
  const list = { count: 0, items: [] };
  const add = (row, column, sentence) => {
    list.count += 1;
    if (list.count > MOST_LISTED) return;
    const cell = column ? `${column.letter}${row}` : null;
    const place = column
      ? `Row ${row}, ${column.name ? quoted(column.name) : 'no heading'} (${cell})`
      : `Row ${row}`;
    list.items.push({
      row,
      column: column?.name || null,
      cell,
      message: `${place}: ${sentence.replace(/\.$/, '')}.`,
    });
  };
  return { add, count: () => list.count, sorted: () => list.items.toSorted((a, b) => a.row - b.row) };
}

/** A value under no heading is often half of one that a separator has split, which shifts the rest. */
function checkStrayCells({ columns, rows }, error) {
  const headed = new Set(columns.map(({ index }) => index));
  const isStray = (cell, index) => index > columns[0].index && !headed.has(index) && !isBlank(cell);
  for (const { number, cells } of rows) {
    const index = cells.findIndex(isStray);
    if (index < 0) continue;
    const advice =
      'Give its column one, or, if a comma or semicolon has split a value, put that value in quotation marks';
    error(
      number,
      { letter: columnLetter(index) },
      `${quoted(textOf(cells[index]))} has no heading above it. ${advice}`,
    );
  }
}

/**
 * Collects what an import finds, starting with what is wrong with the table itself.
 * `error` and `warn` take the row's number, the column or null, and a sentence. Only errors stop the import.
 */
export function startFindings(table) {
  const [errors, warnings] = [createList(), createList()];
  checkStrayCells(table, errors.add);
  for (const { number, reason } of table.skipped)
    warnings.add(number, null, `Left out, because it ${reason}`);
  return {
    error: errors.add,
    warn: warnings.add,
    errorCount: errors.count,
    report: () => ({
      rows: table.rows.length,
      errors: errors.sorted(),
      errorCount: errors.count(),
      warnings: warnings.sorted(),
      warningCount: warnings.count(),
    }),
  };
}

/** Refuses columns that mean the same thing, since either could be the right one. */
export function checkDistinct(columns, meaningOf, { headingRow }, findings) {
  const seen = new Map();
  for (const column of columns) {
    const twin = seen.get(meaningOf(column));
    if (twin)
      findings.error(headingRow, column, `Column ${twin.letter} has this heading too. Rename or remove one`);
    else seen.set(meaningOf(column), column);
  }
}

export const countActions = (entries) =>
  Object.fromEntries(
    ['created', 'updated', 'unchanged'].map((name) => [
      name,
      entries.filter(({ action }) => action === name).length,
    ]),
  );

export function assertNoErrors(report) {
  const { errors, errorCount } = report;
  if (!errorCount) return;
  const others = errorCount > 1 ? ` The sheet has ${errorCount} errors in all.` : '';
  throw refused('sheet_has_errors', `Nothing was imported. ${errors[0].message}${others}`, report);
}
