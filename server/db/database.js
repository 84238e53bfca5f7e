import { Migrator, sql } from 'kysely';
import { StartError } from '../system/startError.js';
import { MIGRATIONS } from './migrations/index.js';
import { postgresDialect } from './postgres.js';
import { schemaTools } from './schemaTools.js';
import { sqliteDialect } from './sqlite.js';
import { createGuardedDatabase } from './transactionGuard.js';

async function migrate(db, engine) {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [name, { up: (trx) => up(schemaTools(trx, engine)) }]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;

  const applied = await db.selectFrom('kysely_migration').select('name').execute();
  if (applied.every(({ name }) => name in MIGRATIONS)) throw error;
  throw new StartError('This database was written by a newer release. Upgrade the program to open it.');
}

/** The database as it is: PostgreSQL when there is a `url`, else the SQLite `file`. */
export async function connect({ url, file }, { timeLimits = false } = {}) {
  try {
    const db = createGuardedDatabase(url ? postgresDialect(url, { timeLimits }) : sqliteDialect(file));
    await sql`select 1`.execute(db);
    return db;
  } catch (error) {
    throw new StartError(
      `Cannot open ${url ? 'the PostgreSQL database' : file}: ${error.message || error.code}.`,
    );
  }
}

/** Runs `work(db)` on the database as it is, and closes it. */
export async function withDatabase(address, work) {
  const db = await connect(address);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

export const holdsTables = async (db) =>
  (await db.introspection.getTables()).some(({ name }) => name === 'employees');

/** A migrated database. A migration may take as long as it needs, whatever the `options`. */
export async function openDatabase(address, options) {
  if (address.url) {
    await withDatabase(address, (db) => migrate(db, 'postgres'));
    return connect(address, options);
  }
  const db = await connect(address);
  try {
    await migrate(db, 'sqlite');
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
