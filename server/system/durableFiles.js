import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { StartError } from './startError.js';

export const nullIfMissing = (error) => (error.code === 'ENOENT' ? null : Promise.reject(error));

export const makePrivateFolder = (folder) => fs.mkdir(folder, { recursive: true, mode: 0o700 });

export async function flushFile(file, flags = 'r+') {
  const handle = await fs.open(file, flags);
  await handle.sync().finally(() => handle.close());
}

/** A new name survives a power cut only once its folder is flushed. Windows cannot open a folder to do so. */
export async function flushFolder(folder) {
  if (process.platform !== 'win32') await flushFile(folder, 'r');
}

/** Writes a new private file, from bytes or a stream: whole and on disk when this returns, or absent. */
export async function writeDurably(file, content) {
  const folder = path.dirname(file);
  const handle = await fs.open(file, 'wx', 0o600).catch(nullIfMissing);
  if (!handle) {
    await makePrivateFolder(folder);
    await flushFolder(path.dirname(folder));
    return writeDurably(file, content);
  }
  try {
    await handle.writeFile(content);
    await handle.sync();
  } catch (error) {
    await fs.rm(file);
    throw error;
  } finally {
    await handle.close();
  }
  await flushFolder(folder);
}

// Unlike its promised twin, it makes no file handle, which costs more than a small write.
const writeSmallFile = promisify(writeFile);

/** Writes `[name, bytes]` as new private files in one folder, which is flushed once for them all. */
export async function writeAllDurably(folder, files) {
  if (await makePrivateFolder(folder)) await flushFolder(path.dirname(folder));
  const options = { flag: 'wx', mode: 0o600, flush: true };
  const writes = await Promise.allSettled(
    files.map(([name, bytes]) => writeSmallFile(path.join(folder, name), bytes, options)),
  );
  const failure = writes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
  await flushFolder(folder);
}

/** Puts new content under a name: readers get the old or the new, whole. */
export async function replaceDurably(file, content) {
  const draft = `${file}.${randomUUID()}`;
  await writeDurably(draft, content);
  await fs.rename(draft, file);
  await flushFolder(path.dirname(file));
}

export const damagedFile = (file) =>
  new StartError(`${file} is damaged. Put back a good copy, or remove it to have a new one made.`);

/** A JSON file's value, or null when there is no such file. */
export async function readJson(file) {
  const text = await fs.readFile(file, 'utf8').catch(nullIfMissing);
  try {
    return JSON.parse(text);
  } catch {
    throw damagedFile(file);
  }
}

/** A JSON file's value, made at first use. Servers that start together all get the winner's. */
export async function readOrCreate(file, create) {
  const stored = await readJson(file);
  if (stored) return stored;

  const draft = `${file}.${randomUUID()}`;
  await writeDurably(draft, JSON.stringify(await create()));
  await fs.link(draft, file).catch((error) => (error.code === 'EEXIST' ? null : Promise.reject(error)));
  await fs.rm(draft);
  await flushFolder(path.dirname(file));
  return (await readJson(file)) ?? Promise.reject(damagedFile(file));
}
