// What a backup and a restore share: both copy a company from one folder to an empty one.
import fs from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { createFileStore } from '../media/fileStore.js';
import { flushFolder, makePrivateFolder, nullIfMissing, writeDurably } from '../system/durableFiles.js';
import { StartError } from '../system/startError.js';
import { dataFile } from './dataFiles.js';
import { writeLabel } from './pairing.js';

/** Rows that would let a copy's holder in, or let the copy pass for the live company. */
export const TABLES_LEFT_OUT = ['sessions', 'signInCodes', 'attempts', 'dataFolder'];

const COPIES_AT_ONCE = 8;
const ROWS_AT_ONCE = 2000;

const isWithin = (folder, outer) => `${folder}${path.sep}`.startsWith(`${outer}${path.sep}`);

export async function assertMayCopy(source, target) {
  if (isWithin(target, source)) throw new StartError('Choose a folder outside the data folder.');
  const present = (await fs.readdir(target).catch(nullIfMissing)) ?? [];
  // A freshly formatted disk has that one.
  if (present.some((name) => name !== 'lost+found'))
    throw new StartError(`${target} is not empty. Choose a new folder.`);
}

export async function emptyTablesLeftOut(db) {
  for (const { name } of await db.introspection.getTables()) {
    if (TABLES_LEFT_OUT.includes(name)) await db.deleteFrom(name).execute();
  }
}

async function* mediaRows(db) {
  for (let after = ''; ;) {
    const rows = await db
      .selectFrom('media')
      .select(['key', 'sha256', 'purpose'])
      .where('key', '>', after)
      .orderBy('key')
      .limit(ROWS_AT_ONCE)
      .execute();
    if (!rows.length) return;
    yield* rows;
    after = rows.at(-1).key;
  }
}

/** Copies every file that `db` names, damaged or not. Returns the rows of those that are not right, with a `fault`. */
export function copyMedia(db, source, target) {
  const [from, to] = [source, target].map((folder) => createFileStore(dataFile(folder, 'media')));
  async function copy(row) {
    const bytes = await from.read(row.key).catch((error) => error);
    if (bytes instanceof Error) return { ...row, fault: `cannot be read (${bytes.code})` };
    if (!bytes) return { ...row, fault: 'is missing or empty' };
    const { sha256 } = await to.write(row.key, [bytes]);
    return { ...row, fault: sha256 !== row.sha256 && 'is damaged' };
  }
  return Readable.from(mediaRows(db))
    .map(copy, { concurrency: COPIES_AT_ONCE })
    .filter(({ fault }) => fault)
    .toArray();
}

async function copyLocalAuthority(source, target) {
  const [from, to] = [source, target].map((folder) => dataFile(folder, 'tls'));
  for (const entry of (await fs.readdir(from, { withFileTypes: true }).catch(nullIfMissing)) ?? []) {
    if (entry.isFile())
      await writeDurably(path.join(to, entry.name), await fs.readFile(path.join(from, entry.name)));
  }
}

/** Makes `target` a copy, of which `copyRecords()` writes the database and the files. Until then it cannot be served. */
export async function makeCopy({ source, target, label }, copyRecords) {
  await writeDurably(dataFile(target, 'unfinished'), '');
  await fs.chmod(target, 0o700);
  await makePrivateFolder(dataFile(target, 'media'));
  const faults = await copyRecords();
  await copyLocalAuthority(source, target);
  await writeLabel(target, label);
  await fs.rm(dataFile(target, 'unfinished'));
  await flushFolder(target);
  return faults;
}
