import { PostgresDialect } from 'kysely';
import pg from 'pg';

// Counts and sums are 64-bit, which pg returns as text. Ours stay within the safe integers.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export function postgresDialect(connectionString) {
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // Unheard, a dropped connection ends the process. Its query fails anyway, and the pool reconnects.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
