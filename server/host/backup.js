import { createReadStream, existsSync } from 'node:fs';
import { sql } from 'kysely';
import { holdsTables, withDatabase } from '../db/database.js';
import { runPostgresTool } from '../db/postgresTools.js';
import { iso } from '../db/values.js';
import { findMedia } from '../media/attachments.js';
import { flushFile, replaceDurably, writeDurably } from '../system/durableFiles.js';
import { StartError } from '../system/startError.js';
import { assertMayCopy, copyMedia, emptyTablesLeftOut, makeCopy, TABLES_LEFT_OUT } from './copyFolder.js';
import { databaseAddress, dataFile } from './dataFiles.js';
import { assertBelongTogether, readLabel } from './pairing.js';

async function snapshotSqlite(db, target) {
  const file = dataFile(target, 'database');
  // One read transaction: the copy is of one moment, and the server keeps writing.
  await sql`vacuum into ${file}`.execute(db);
  await withDatabase({ file }, async (copy) => {
    await sql`pragma secure_delete = on`.execute(copy);
    await emptyTablesLeftOut(copy);
    await sql`pragma journal_mode = delete`.execute(copy);
  });
  await flushFile(file);
}

async function snapshotPostgres(databaseUrl, target) {
  const file = dataFile(target, 'postgresDump');
  const leftOut = TABLES_LEFT_OUT.map((table) => `--exclude-table-data="${table}"`);
  await runPostgresTool('pg_dump', databaseUrl, ['--format=custom', ...leftOut, '--file', file]);
  await flushFile(file);
}

/** An upload that no record holds may have been discarded while the files were copied. */
async function stillRecorded(db, faults) {
  const kept = [];
  for (const row of faults) if (row.purpose || (await findMedia(db, [row.key])).length) kept.push(row);
  return kept;
}

/**
 * Copies the database first and the files after it. A file is on disk before any record names it, so the copy has
 * every file that its records name. The database is neither migrated nor written. Returns the files that are not right.
 */
export async function backUp(settings, target) {
  const { dataDir, databaseUrl } = settings;
  if (!['label', 'secrets'].some((name) => existsSync(dataFile(dataDir, name)))) {
    throw new StartError(
      `There is no company in ${dataDir}. Use the server’s own HRIS_DATA_DIR and HRIS_DATABASE_URL.`,
    );
  }
  await assertMayCopy(dataDir, target);
  await assertBelongTogether(settings);

  const { companyId, backup = { takenAt: iso(Date.now()) } } = await readLabel(dataDir);
  return withDatabase(databaseAddress(settings), (db) =>
    makeCopy({ source: dataDir, target, label: { companyId, backup } }, async () => {
      await (databaseUrl ? snapshotPostgres(databaseUrl, target) : snapshotSqlite(db, target));
      return stillRecorded(db, await copyMedia(db, dataDir, target));
    }),
  );
}

/** For HR's warnings. */
export const noteBackup = ({ dataDir }, faults) =>
  replaceDurably(
    dataFile(dataDir, 'lastBackup'),
    JSON.stringify({ at: iso(Date.now()), badFiles: faults.length }),
  );

async function assertRestorable({ databaseUrl }, source) {
  const has = (name) => existsSync(dataFile(source, name));
  if (has('unfinished') || !(has('database') || has('postgresDump'))) {
    throw new StartError(`${source} is not a finished backup.`);
  }
  if (!databaseUrl && !has('database')) {
    throw new StartError('This backup is of PostgreSQL. Set HRIS_DATABASE_URL to an empty database.');
  }
  if (databaseUrl && !has('postgresDump')) {
    throw new StartError(
      'This backup is of SQLite. Restore it without HRIS_DATABASE_URL, then run “hris move-to-postgres”.',
    );
  }
  if (databaseUrl && (await withDatabase({ url: databaseUrl }, holdsTables))) {
    throw new StartError('That PostgreSQL database already holds a company. Use an empty one.');
  }
}

async function loadDatabase({ dataDir, databaseUrl }, source) {
  if (databaseUrl) {
    const words = ['--single-transaction', '--no-privileges', dataFile(source, 'postgresDump')];
    return runPostgresTool('pg_restore', databaseUrl, words);
  }
  // As plain files: SQLite writes beside a database that it opens. A backup that was once served may have a log.
  for (const suffix of ['', '-wal']) {
    const [from, to] = [source, dataDir].map((folder) => dataFile(folder, 'database') + suffix);
    if (existsSync(from)) await writeDurably(to, createReadStream(from));
  }
}

/** Only reads the backup. The copy is recorded as a restore when it is first opened. Returns the files that are not right. */
export async function restoreFrom(settings, source) {
  const { dataDir } = settings;
  await assertMayCopy(source, dataDir);
  await assertRestorable(settings, source);

  const { companyId, backup = { takenAt: null } } = await readLabel(source);
  return makeCopy({ source, target: dataDir, label: { companyId, backup } }, async () => {
    await loadDatabase(settings, source);
    return withDatabase(databaseAddress(settings), async (db) => {
      // Backups of release 0.1.0 hold these rows.
      await emptyTablesLeftOut(db);
      return (await copyMedia(db, source, dataDir)).filter(({ purpose }) => purpose);
    });
  });
}
