import { setTimeout } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { KEPT_STATEMENTS, LONGEST_WAIT_MS } from './engineLimits.js';

const CHECKPOINT_EVERY_MS = 1000;
const LONGEST_PAUSE_MS = 50;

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

class SharedFileDriver extends SqliteDriver {
  #database;
  #checkpoints;

  constructor(database) {
    super({ database: reusingStatements(database) });
    this.#database = database;
    // Left alone, SQLite keeps up to 4 MB of the newest records only in a log file that is easily left behind.
    this.#checkpoints = setInterval(() => this.#checkpoint(), CHECKPOINT_EVERY_MS).unref();
  }

  async #checkpoint() {
    const connection = await super.acquireConnection();
    // One that fails loses nothing: the log still holds the records, and requests report a failing disk.
    await connection.executeQuery(CompiledQuery.raw('pragma wal_checkpoint(passive)')).catch(() => {});
    await this.releaseConnection();
  }

  /** SQLite's own wait for another program's lock would stop the process. This one lets reads go first. */
  async #executeWhenFree(connection, query) {
    const deadline = performance.now() + LONGEST_WAIT_MS;
    for (let pauseMs = 1; ; pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS)) {
      const mayWait = !this.#database.inTransaction;
      try {
        return await connection.executeQuery(query);
      } catch (error) {
        if (!mayWait || !error.code?.startsWith('SQLITE_BUSY') || performance.now() > deadline) throw error;
      }
      await this.releaseConnection();
      await setTimeout(pauseMs);
      await super.acquireConnection();
    }
  }

  async acquireConnection() {
    const connection = await super.acquireConnection();
    return {
      executeQuery: (query) => this.#executeWhenFree(connection, query),
      streamQuery: (query) => connection.streamQuery(query),
    };
  }

  // A plain BEGIN fails at its first write if another process, such as `hris admin`, wrote since.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  destroy() {
    clearInterval(this.#checkpoints);
    return super.destroy();
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file) {
  const database = new Database(file, { timeout: LONGEST_WAIT_MS });
  database.pragma('journal_mode = WAL');
  // An acknowledged punch must survive a power cut. On macOS a plain fsync stops at the drive's cache.
  database.pragma('synchronous = FULL');
  database.pragma('fullfsync = ON');
  // A large company's month of shifts, which the default 16 MB would read from the disk again and again.
  database.pragma('cache_size = -49152');
  database.pragma('foreign_keys = ON');
  database.pragma('busy_timeout = 0');
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new SharedFileDriver(database),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}
