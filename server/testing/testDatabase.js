import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** A PostgreSQL server on which tests may create databases. Without it they run on SQLite. */
export const POSTGRES_URL = process.env.HRIS_TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** `{url, drop}` of an empty database. On SQLite there is no `url`. */
export async function createTestDatabase() {
  if (!POSTGRES_URL) return { drop: async () => {} };
  const name = `hris_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  return { url, drop: () => administer(`drop database ${name} with (force)`) };
}
