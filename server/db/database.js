import { Kysely, Migrator } from 'kysely';
import { StartError } from '../system/startError.js';
import { MIGRATIONS } from './migrations/index.js';
import { postgresDialect } from './postgres.js';
import { schemaTools } from './schemaTools.js';
import { sqliteDialect } from './sqlite.js';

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

/** A migrated database: PostgreSQL when there is a `url`, else the SQLite `file`. */
export async function openDatabase({ url, file }) {
  const db = new Kysely({ dialect: url ? postgresDialect(url) : sqliteDialect(file) });
  try {
    await migrate(db, url ? 'postgres' : 'sqlite');
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
