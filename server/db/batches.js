// Both engines limit the values in one statement, to about 32,000.
const BATCH_ROWS = 500;

export function* batches(rows, size = BATCH_ROWS) {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}

export async function insertAll(db, table, rows) {
  for (const batch of batches(rows)) await db.insertInto(table).values(batch).execute();
}
