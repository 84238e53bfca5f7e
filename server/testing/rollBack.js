import { sql } from 'kysely';
import { insertAll } from '../db/batches.js';
import { POSTGRES_URL } from './testDatabase.js';

const OWNER_COLUMNS = ['employeeId', 'uploaderId'];

/** Lifts the rules against deleting records, and lets rows come back in any order. */
async function unguard(trx) {
  if (POSTGRES_URL) return sql`set local session_replication_role = replica`.execute(trx);
  const { rows } = await sql`select name from sqlite_schema where type = 'trigger'`.execute(trx);
  for (const { name } of rows) await sql`drop trigger ${sql.id(name)}`.execute(trx);
  return sql`pragma defer_foreign_keys = on`.execute(trx);
}

/**
 * A backup of all that a test company's database holds of `people`, which is far quicker than a real one.
 * Gives the function that puts it back.
 */
export async function backUpRowsOf({ parts: { db } }, people) {
  const ids = people.map(({ id }) => id);
  const tables = [];
  for (const { name, columns } of await db.introspection.getTables()) {
    const owner = OWNER_COLUMNS.find((wanted) => columns.some((column) => column.name === wanted));
    if (!owner) continue;
    tables.push({
      name,
      owner,
      rows: await db.selectFrom(name).selectAll().where(owner, 'in', ids).execute(),
    });
  }
  return () =>
    db.transaction().execute(async (trx) => {
      await unguard(trx);
      for (const { name, owner, rows } of tables) {
        await trx.deleteFrom(name).where(owner, 'in', ids).execute();
        await insertAll(trx, name, rows);
      }
    });
}
