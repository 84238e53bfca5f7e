import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** A PostgreSQL server on which tests may create databases. Without it they run on SQLite. */
export const POSTGRES_URL = process.env.HRIS_TEST_DATABASE_URL;

async function administer(server, statement) {
  const client = new pg.Client(server);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** `{url, drop}` of an empty database. With no PostgreSQL `server` there is no `url`. */
export async function createTestDatabase(server = POSTGRES_URL) {
  if (!server) return { drop: async () => {} };
  const name = `hris_test_${randomBytes(6).toString('hex')}`;
  await administer(server, `create database ${name}`);
  const url = Object.assign(new URL(server), { pathname: name }).href;
  return { url, drop: () => administer(server, `drop database ${name} with (force)`) };
}
