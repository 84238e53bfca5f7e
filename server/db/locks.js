// SQLite runs one write transaction at a time. On PostgreSQL, an update that changes nothing holds its row
// until the transaction ends, across servers. To take both locks, take the company's first.

/** Serialises work on one employee's punches, requests and balance. Returns their current row. */
export const lockEmployee = (trx, id) =>
  trx
    .updateTable('employees')
    .set((row) => ({ active: row.ref('active') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

/** Serialises work whose rules span employees, such as keeping one administrator. */
export const lockCompany = (trx) =>
  trx
    .updateTable('settings')
    .set((row) => ({ value: row.ref('value') }))
    .where('key', '=', 'timeZone')
    .execute();
