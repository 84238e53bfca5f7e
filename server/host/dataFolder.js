import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { createTokens } from '../auth/tokens.js';
import { settleTimeZone } from '../calendar/company.js';
import { openDatabase } from '../db/database.js';
import { createFileStore } from '../media/fileStore.js';
import { makePrivateFolder, readOrCreate } from '../system/durableFiles.js';
import { StartError } from '../system/startError.js';

export const DATA_FILES = {
  database: 'hris.sqlite',
  postgresDump: 'postgres.dump',
  media: 'media',
  secrets: 'secrets.json',
  tls: 'tls',
};

const systemClock = { now: () => Date.now() };

/** With the wrong database, an existing company would seem to be a new, empty one. */
function assertDatabaseFits(inFolder, databaseUrl) {
  const hasSqlite = existsSync(inFolder('database'));
  if (databaseUrl && hasSqlite) {
    throw new StartError(
      'This company is in SQLite. Run “hris move-to-postgres”, or unset HRIS_DATABASE_URL.',
    );
  }
  if (!databaseUrl && !hasSqlite && existsSync(inFolder('media'))) {
    throw new StartError(
      'This data folder has files but no database. Set HRIS_DATABASE_URL if it uses PostgreSQL; otherwise it is an unfinished backup.',
    );
  }
}

/** The stored parts of the server, which every command needs: `{db, files, tokens, clock, timeZone}`. */
export async function openDataFolder({ dataDir, databaseUrl, timeZone }, clock = systemClock) {
  const inFolder = (name) => path.join(dataDir, DATA_FILES[name]);
  assertDatabaseFits(inFolder, databaseUrl);
  await makePrivateFolder(dataDir);
  await fs.chmod(dataDir, 0o700);
  const secrets = await readOrCreate(inFolder('secrets'), () => ({
    tokenKey: randomBytes(32).toString('hex'),
  }));
  const db = await openDatabase({ url: databaseUrl, file: inFolder('database') });
  return {
    db,
    clock,
    files: createFileStore(inFolder('media')),
    tokens: createTokens(secrets.tokenKey, clock),
    timeZone: await settleTimeZone(db, timeZone),
  };
}
