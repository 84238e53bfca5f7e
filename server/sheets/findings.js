import { createHash } from 'node:crypto';
import { quoted } from './reader/cells.js';

const MOST_LISTED = 200;

function createList(onAdd) {
  const list = { count: 0, items: [] };
  list.add = (row, column, sentence) => {
    list.count += 1;
    onAdd?.(`${row} ${sentence}\n`);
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
  return list;
}

/**
 * Collects what an import finds. `error`, `doubt` and `warn` take the row's number, the column or null, and a
 * sentence. Doubts are errors until the upload's `confirm` quotes the report's `confirmation`, which stands for
 * exactly these doubts; they are then warnings.
 */
export function startFindings(confirm) {
  const digest = createHash('sha256');
  const [errors, warnings, doubts] = [createList(), createList(), createList((text) => digest.update(text))];

  function report() {
    const confirmation = doubts.count ? digest.copy().digest('hex').slice(0, 16) : null;
    const joined = (list, withDoubts) => {
      const extra = withDoubts ? doubts : createList();
      const items = [...list.items, ...extra.items.map((item) => ({ ...item, confirmable: true }))];
      return [items.slice(0, MOST_LISTED).sort((a, b) => a.row - b.row), list.count + extra.count];
    };
    const [stops, errorCount] = joined(errors, confirm !== confirmation);
    const [notes, warningCount] = joined(warnings, confirm === confirmation);
    return {
      errors: stops,
      errorCount,
      warnings: notes,
      warningCount,
      doubtCount: doubts.count,
      confirmation,
    };
  }
  return { error: errors.add, doubt: doubts.add, warn: warnings.add, report };
}

/** Refuses columns that mean the same thing, since either could be the right one. */
export function checkDistinct(columns, meaningOf, { headingRow, findings }) {
  const seen = new Map();
  for (const column of columns) {
    const twin = seen.get(meaningOf(column));
    if (twin)
      findings.error(headingRow, column, `Column ${twin.letter} holds this too. Rename one, or ignore it`);
    else seen.set(meaningOf(column), column);
  }
}
