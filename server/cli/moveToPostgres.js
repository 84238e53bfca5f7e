import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { insertAll } from '../db/batches.js';
import { openDatabase } from '../db/database.js';
import { DATA_FILES } from '../host/dataFiles.js';
import { StartError } from '../system/startError.js';

const ROWS_IN_MEMORY = 5000;

function openAlone(file) {
  const source = new Database(file, { timeout: 0 });
  try {
    source.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch (error) {
    throw error.code === 'SQLITE_BUSY' ? new StartError('Stop the server first.') : error;
  }
  return source;
}

async function copyTables(source, trx) {
  if (await trx.selectFrom('employees').select('id').limit(1).executeTakeFirst()) {
    throw new StartError('That PostgreSQL database already holds a company. Use an empty one.');
  }
  await trx.deleteFrom('settings').execute();
  // In the order of their creation, each table comes after those that it refers to.
  const tables = source
    .prepare("select name from sqlite_schema where type = 'table' order by rowid")
    .pluck()
    .all();
  for (const table of tables.filter((name) => !/^(kysely|sqlite)_/.test(name))) {
    const rows = [];
    for (const row of source.prepare(`select * from "${table}"`).iterate()) {
      if (rows.push(row) === ROWS_IN_MEMORY) await insertAll(trx, table, rows.splice(0));
    }
    await insertAll(trx, table, rows);
  }
}

/** Copies the data folder's SQLite database into an empty PostgreSQL one, all or nothing. */
export async function moveToPostgres({ dataDir, databaseUrl }) {
  const file = path.join(dataDir, DATA_FILES.database);
  if (!databaseUrl) throw new StartError('Set HRIS_DATABASE_URL to the empty PostgreSQL database.');
  if (!existsSync(file)) throw new StartError(`There is no SQLite database in ${dataDir}.`);

  // Opening it migrates it, so that both sides have the same tables.
  await (await openDatabase({ file })).destroy();
  const source = openAlone(file);
  const target = await openDatabase({ url: databaseUrl });
  await target.transaction().execute((trx) => copyTables(source, trx));
  await target.destroy();
  source.close();
  await fs.rename(file, `${file}.moved`);
  console.log(
    `Moved. Serve with this HRIS_DATABASE_URL from now on. The old database is kept as ${file}.moved`,
  );
}
