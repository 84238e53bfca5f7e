import { fromJson, toJson } from '../db/values.js';
import { refusedField } from '../http/refusal.js';
import { keyOf, quoted } from './reader/cells.js';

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

/** Two columns can share a heading, so a mark is kept under the heading and its place among those. */
const memoryKey = ({ name, index }, columns) =>
  `${name.toLowerCase()} ${columns.filter((other) => other.index < index && other.name === name).length}`;

async function readMarks(db, sheet) {
  const row = await db.selectFrom('sheetMarks').select('marks').where('sheet', '=', sheet).executeTakeFirst();
  return fromJson(row?.marks ?? '{}');
}

/**
 * The columns with the role that HR has `marked` in this upload, and the one `remembered` from the last `sheet`
 * of its kind. `roleFields` maps the form's fields to roles.
 */
export async function markColumns(db, sheet, { table, fields }, roleFields) {
  const memory = await readMarks(db, sheet);
  const columns = table.columns.map((column) => ({
    ...column,
    remembered: memory[memoryKey(column, table.columns)],
  }));
  for (const [field, role] of Object.entries(roleFields)) {
    for (const column of fields[field] ? columnsNamed(columns, field, fields[field]) : []) {
      if (column.marked && column.marked !== role) {
        throw refusedField(field, 'marked_twice', `The column ${quoted(column.name)} is marked in two ways.`);
      }
      column.marked = role;
    }
  }
  return columns;
}

// Setting one of these aside for one sheet must not switch it off for good.
const ALWAYS_READ = ['fullName', 'period', 'leaveBalanceDays'];

/** Gives `role` to the columns that HR has marked with it, or else to those remembered, or else to those that `fit`. */
export function giveRole(columns, role, fit) {
  const free = columns.filter((column) => !column.role && !column.marked);
  const isOpen = ({ remembered }) => !remembered || (remembered === 'ignore' && ALWAYS_READ.includes(role));
  const chosen = [
    columns.filter(({ marked }) => marked === role),
    free.filter(({ remembered }) => remembered === role),
    free.filter((column) => isOpen(column) && fit(column)),
  ].find(({ length }) => length);
  for (const column of chosen ?? []) column.role = role;
  return chosen ?? [];
}

export async function rememberMarks(trx, sheet, columns) {
  const made = columns
    // A column that is empty this month may hold pay the next.
    .filter(({ marked, amounts, hasNumbers }) => marked && !(marked === 'ignore' && amounts && !hasNumbers))
    .map((column) => [memoryKey(column, columns), column.marked]);
  if (!made.length) return;
  const marks = toJson({ ...(await readMarks(trx, sheet)), ...Object.fromEntries(made) });
  await trx
    .insertInto('sheetMarks')
    .values({ sheet, marks })
    .onConflict((conflict) => conflict.column('sheet').doUpdateSet({ marks }))
    .execute();
}
