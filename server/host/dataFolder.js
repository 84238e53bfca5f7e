import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { createTokens } from '../auth/tokens.js';
import { settleTimeZone } from '../db/companyTimeZone.js';
import { openDatabase } from '../db/database.js';
import { createFileStore } from '../media/fileStore.js';
import { makePrivateFolder, readOrCreate } from './durableFiles.js';

export const DATA_FILES = { database: 'hris.sqlite', media: 'media', secrets: 'secrets.json', tls: 'tls' };

export const systemClock = { now: () => Date.now() };

/** The stored parts of the server, which every command needs: `{db, files, tokens, clock, timeZone}`. */
export async function openDataFolder({ dataDir, databaseUrl, timeZone }, clock = systemClock) {
  const inFolder = (name) => path.join(dataDir, DATA_FILES[name]);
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
