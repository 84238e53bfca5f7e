import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { KEPT_STATEMENTS } from './keptStatements.js';

const WAIT_FOR_OTHER_WRITER_MS = 10_000;

/** Kysely prepares each query anew, which takes longer than running most of them. */
function reusingStatements(database) {
  const kept = new Map();
  return {
    prepare(text) {
      if (text.length > KEPT_STATEMENTS.longest) return database.prepare(text);
      if (kept.size > KEPT_STATEMENTS.count) kept.clear();
      if (!kept.has(text)) kept.set(text, database.prepare(text));
      return kept.get(text);
    },
    get inTransaction() {
      return database.inTransaction;
    },
    close: () => database.close(),
  };
}

class WriteLockingDriver extends SqliteDriver {
  // A plain BEGIN fails at its first write if another process, such as `hris admin`, wrote since.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file) {
  const database = new Database(file, { timeout: WAIT_FOR_OTHER_WRITER_MS });
  database.pragma('journal_mode = WAL');
  // An acknowledged punch must survive a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new WriteLockingDriver({ database: reusingStatements(database) }),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}
