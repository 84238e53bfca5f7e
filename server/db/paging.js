import { sql } from 'kysely';
import { LARGEST_PAGE_SIZE } from '../../rules/paging.js';
import { malformed } from '../http/refusal.js';

const DEFAULT_PAGE_SIZE = 50;

// A cursor is the last row's sort values, joined by the one character that stored text cannot hold.
const SEPARATOR = '\0';

function readCursor(cursor, columns) {
  const values = Buffer.from(cursor, 'base64url').toString().split(SEPARATOR);
  if (values.length !== columns.length) throw malformed('This cursor does not belong to this list.');
  return values;
}

/**
 * One page of a query, as `{items, next}`. `by` names selected text columns that together are unique.
 * A page costs the same however deep it lies.
 */
export async function readPage(query, { cursor, limit = DEFAULT_PAGE_SIZE }, { by, descending = false }) {
  const size = Number(limit);
  if (size > LARGEST_PAGE_SIZE) throw malformed(`A page holds at most ${LARGEST_PAGE_SIZE} items.`);

  let ordered = by.reduce((sorted, column) => sorted.orderBy(column, descending ? 'desc' : 'asc'), query);
  if (cursor) {
    const position = sql`(${sql.join(by.map((column) => sql.ref(column)))})`;
    ordered = ordered.where(position, descending ? '<' : '>', sql`(${sql.join(readCursor(cursor, by))})`);
  }
  const rows = await ordered.limit(size + 1).execute();
  if (rows.length <= size) return { items: rows, next: null };

  const lastValues = by.map((column) => rows[size - 1][column.split('.').at(-1)]);
  return { items: rows.slice(0, size), next: Buffer.from(lastValues.join(SEPARATOR)).toString('base64url') };
}

export const mapPage = ({ items, next }, present) => ({ items: items.map((item) => present(item)), next });
