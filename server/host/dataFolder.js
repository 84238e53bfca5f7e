import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import { createTokens } from '../auth/tokens.js';
import { settleTimeZone } from '../calendar/company.js';
import { openDatabase } from '../db/database.js';
import { createFileStore } from '../media/fileStore.js';
import { damagedFile, makePrivateFolder, readOrCreate } from '../system/durableFiles.js';
import { databaseAddress, dataFile } from './dataFiles.js';
import { assertBelongTogether, pairWithFolder } from './pairing.js';

const systemClock = { now: () => Date.now() };

async function readTokenKey(file) {
  const { tokenKey } = await readOrCreate(file, () => ({ tokenKey: randomBytes(32).toString('hex') }));
  if (!/^[0-9a-f]{64}$/.test(tokenKey)) throw damagedFile(file);
  return tokenKey;
}

/** The stored parts of the server, which every command needs: `{db, files, tokens, clock, dataDir}`. */
export async function openDataFolder(settings, { clock = systemClock, timeLimits } = {}) {
  const { dataDir } = settings;
  await assertBelongTogether(settings);
  await makePrivateFolder(dataDir);
  await fs.chmod(dataDir, 0o700);
  const db = await openDatabase(databaseAddress(settings), { timeLimits });
  try {
    await settleTimeZone(db, settings.timeZone);
    await pairWithFolder({ db, clock }, dataDir);
    const tokens = createTokens(await readTokenKey(dataFile(dataDir, 'secrets')), clock);
    return { db, clock, dataDir, tokens, files: createFileStore(dataFile(dataDir, 'media')) };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
