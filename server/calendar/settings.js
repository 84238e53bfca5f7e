/** The stored texts of these company settings, by key. One that was never set is left out. */
export async function readCompanySettings(db, keys) {
  const rows = await db.selectFrom('settings').selectAll().where('key', 'in', keys).execute();
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

export const writeCompanySettings = (db, values) =>
  db
    .insertInto('settings')
    .values(Object.entries(values).map(([key, value]) => ({ key, value })))
    .onConflict((taken) => taken.column('key').doUpdateSet((row) => ({ value: row.ref('excluded.value') })))
    .execute();
