import { AsyncLocalStorage } from 'node:async_hooks';
import { Kysely } from 'kysely';

/**
 * A database that refuses to be used from inside one of its own transactions. Such a query would wait for ever on
 * SQLite, and on PostgreSQL would run outside the transaction. Its transactions take no options, as the engines
 * share none.
 */
export function createGuardedDatabase(dialect) {
  const current = new AsyncLocalStorage();
  const driver = dialect.createDriver();
  const acquire = driver.acquireConnection.bind(driver);
  // A transaction acquires its connection once, before its work starts.
  driver.acquireConnection = () => {
    if (current.getStore()?.isOpen)
      throw new Error('Inside a transaction, use its trx, not the outer database.');
    return acquire();
  };

  const db = new Kysely({ dialect: Object.assign(dialect, { createDriver: () => driver }) });
  const begin = db.transaction.bind(db);
  async function runMarked(work, trx) {
    // Timers and other work that outlive the transaction inherit this mark, so it must be taken back.
    const mark = { isOpen: true };
    try {
      return await current.run(mark, work, trx);
    } finally {
      mark.isOpen = false;
    }
  }
  db.transaction = () => ({ execute: (work) => begin().execute((trx) => runMarked(work, trx)) });
  return db;
}
