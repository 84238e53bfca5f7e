import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { KEPT_STATEMENTS, LONGEST_WAIT_MS } from './engineLimits.js';

const GOODBYE_MS = 1000;

// PostgreSQL frees the locks of a server that has gone silent. Set for each transaction, as poolers require.
const BEGIN_WITH_LIMITS = `begin;
  set local statement_timeout = ${LONGEST_WAIT_MS - 1000};
  set local idle_in_transaction_session_timeout = ${LONGEST_WAIT_MS}`;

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

/** Gives up on a database that does not answer, as after a failover or when a firewall forgets a connection. */
class ImpatientClient extends PreparingClient {
  #silence;

  hangUp() {
    this.#silence = Object.assign(new Error('PostgreSQL did not answer'), { code: 'DATABASE_SILENT' });
    this.connection.stream.destroy(this.#silence);
  }

  async query(text, values) {
    if (this.#silence) throw this.#silence;
    const timer = setTimeout(() => this.emit('silent'), LONGEST_WAIT_MS);
    return super
      .query(text === 'begin' ? BEGIN_WITH_LIMITS : text, values)
      .finally(() => clearTimeout(timer));
  }

  end(done) {
    setTimeout(() => this.connection.stream.destroy(), GOODBYE_MS).unref();
    return super.end(done);
  }
}

/** With `timeLimits`, as for serving, no query takes longer than LONGEST_WAIT_MS. */
export function postgresDialect(connectionString, { timeLimits }) {
  const pool = new pg.Pool({
    connectionString,
    types,
    Client: timeLimits ? ImpatientClient : PreparingClient,
    connectionTimeoutMillis: LONGEST_WAIT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // After a quiet spell, the first request need not wait for a new connection.
    min: 2,
  });
  const clients = new Set();
  // Unheard, a dropped connection ends the process. Its query fails anyway, and the pool reconnects.
  pool.on('error', () => {});
  pool.on('remove', (client) => clients.delete(client));
  pool.on('connect', (client) => {
    clients.add(client.on('error', () => {}));
    // Connections fall silent together. Finding each out by itself would cost one more wait apiece.
    client.on('silent', () => clients.forEach((each) => each.hangUp()));
  });
  return new PostgresDialect({ pool });
}
