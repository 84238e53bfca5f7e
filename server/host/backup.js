import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import Database from 'better-sqlite3';
import { DATA_FILES } from './dataFolder.js';
import {
  flushFile,
  flushFolder,
  makePrivateFolder,
  nullIfMissing,
  writeDurably,
} from '../system/durableFiles.js';
import { StartError } from '../system/startError.js';

const COPIES_AT_ONCE = 8;

function snapshotSqlite(source, target) {
  const database = new Database(source, { fileMustExist: true });
  try {
    // One read transaction: the copy is of one moment, and the server keeps writing.
    database.prepare('vacuum into ?').run(target);
  } finally {
    database.close();
  }
}

async function snapshotPostgres(databaseUrl, target) {
  // Other users of the machine can read a command's arguments, so the password goes by the environment.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  try {
    await promisify(execFile)('pg_dump', ['--format=custom', '--no-owner', '--file', target, url.href], {
      env,
    });
  } catch (error) {
    throw new StartError(
      error.code === 'ENOENT' ? 'Install pg_dump, PostgreSQL’s own backup tool.' : error.stderr,
    );
  }
}

async function* filesIn(root, folder) {
  const entries = await fs.readdir(path.join(root, folder), { withFileTypes: true }).catch(nullIfMissing);
  for (const entry of entries ?? []) {
    const name = path.join(folder, entry.name);
    yield* entry.isDirectory() ? filesIn(root, name) : [name];
  }
}

async function copyFiles(source, target) {
  async function* names() {
    yield DATA_FILES.secrets;
    yield* filesIn(source, DATA_FILES.tls);
    yield* filesIn(source, DATA_FILES.media);
  }
  await Readable.from(names()).forEach(
    async (name) => {
      // A refused upload may be removed while we copy.
      const bytes = await fs.readFile(path.join(source, name)).catch(nullIfMissing);
      if (bytes) await writeDurably(path.join(target, name), bytes);
    },
    { concurrency: COPIES_AT_ONCE },
  );
}

/**
 * Copies the database first and the files after it. A file is on disk before any record names it, so the copy
 * has every file that its records name. The database gets its name last, so an unfinished copy is never served.
 */
export async function backUp({ dataDir, databaseUrl }, target) {
  const sqliteFile = path.join(dataDir, DATA_FILES.database);
  if (!existsSync(databaseUrl ? path.join(dataDir, DATA_FILES.secrets) : sqliteFile)) {
    throw new StartError(
      `There is no company in ${dataDir}. Use the server’s own HRIS_DATA_DIR and HRIS_DATABASE_URL.`,
    );
  }
  if (`${target}${path.sep}`.startsWith(`${dataDir}${path.sep}`)) {
    throw new StartError('Choose a folder outside the data folder.');
  }
  if ((await fs.readdir(target).catch(nullIfMissing))?.length) {
    throw new StartError(`${target} is not empty. Choose a new folder.`);
  }

  await makePrivateFolder(path.join(target, DATA_FILES.media));
  await fs.chmod(target, 0o700);
  const unfinished = path.join(target, 'unfinished');
  await (databaseUrl ? snapshotPostgres(databaseUrl, unfinished) : snapshotSqlite(sqliteFile, unfinished));
  await flushFile(unfinished);
  await copyFiles(dataDir, target);
  await fs.rename(unfinished, path.join(target, databaseUrl ? DATA_FILES.postgresDump : DATA_FILES.database));
  await flushFolder(target);
}
