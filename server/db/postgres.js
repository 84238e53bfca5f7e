import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { KEPT_STATEMENTS } from './keptStatements.js';

// Counts and sums are 64-bit, which pg returns as text. Ours stay within the safe integers.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/**
 * Names each read, so that it is parsed once a connection: planning takes longer than running most of them.
 * Writes are planned afresh, because an import can outgrow a kept plan within one transaction.
 */
class PreparingClient extends pg.Client {
  #names = new Map();

  #nameOf(text) {
    const { count, longest } = KEPT_STATEMENTS;
    if (
      !this.#names.has(text) &&
      text.startsWith('select') &&
      text.length <= longest &&
      this.#names.size < count
    ) {
      this.#names.set(text, `read${this.#names.size}`);
    }
    return this.#names.get(text);
  }

  query(text, values) {
    return super.query({ name: this.#nameOf(text), text, values });
  }
}

export function postgresDialect(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    types,
    Client: PreparingClient,
    connectionTimeoutMillis: 10_000,
    // After a quiet spell, the first request need not wait for a new connection.
    min: 2,
  });
  // Unheard, a dropped connection ends the process. Its query fails anyway, and the pool reconnects.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
