import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import tls from 'node:tls';
import { promisify } from 'node:util';
import pg from 'pg';
import { StartError } from '../system/startError.js';

/** What the server's driver made of the address's TLS options, in libpq's words. The two read `sslmode` differently. */
function sslModeOf(ssl) {
  if (!ssl) return 'prefer';
  if (ssl.rejectUnauthorized === false) return 'require';
  return ssl.checkServerIdentity ? 'verify-ca' : 'verify-full';
}

async function trustedAuthorities({ ca }) {
  const extra = process.env.NODE_EXTRA_CA_CERTS;
  return ca ?? [...tls.rootCertificates, extra ? await fs.readFile(extra, 'utf8') : ''].join('\n');
}

/** Runs pg_dump or pg_restore on the database that the server reaches at `url`, trusting what the server trusts. */
export async function runPostgresTool(tool, url, words) {
  const { host, port, user, password, database, ssl } = new pg.Client(url);
  const given = new URL(url).searchParams;
  const sslMode = sslModeOf(ssl);
  const scratch = await fs.mkdtemp(path.join(os.tmpdir(), 'hris-'));
  const authorities = path.join(scratch, 'authorities.pem');
  // Other users of the machine can read a command's arguments, so the address goes by the environment.
  const env = {
    ...process.env,
    PGHOST: host,
    PGPORT: port,
    PGUSER: user,
    PGPASSWORD: password ?? undefined,
    PGDATABASE: database,
    PGOPTIONS: given.get('options') ?? process.env.PGOPTIONS,
    PGSSLMODE: sslMode,
    PGSSLROOTCERT: authorities,
    PGSSLCERT: given.get('sslcert') ?? undefined,
    PGSSLKEY: given.get('sslkey') ?? undefined,
    PGCONNECT_TIMEOUT: 10,
  };
  try {
    if (sslMode.startsWith('verify')) await fs.writeFile(authorities, await trustedAuthorities(ssl));
    await promisify(execFile)(tool, ['--no-password', '--no-owner', '--dbname', database, ...words], { env });
  } catch (error) {
    const isMissing = error.code === 'ENOENT' && error.path === tool;
    throw new StartError(
      isMissing ? `Install ${tool}, one of PostgreSQL’s own tools.` : error.stderr || error.message,
    );
  } finally {
    await fs.rm(scratch, { recursive: true });
  }
}
