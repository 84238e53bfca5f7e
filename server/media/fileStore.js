import { createHash, randomBytes } from 'node:crypto';
import { readFile } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { nullIfMissing, writeAllDurably, writeDurably } from '../system/durableFiles.js';

export const newFileKey = () => randomBytes(16).toString('hex');

// 4,096 folders keep each one small at ten million files.
const folderOf = (key) => key.slice(0, 3);

/** Keys that share a folder, for `writeAll`. */
export function neighbouringKeys(count) {
  const folder = folderOf(newFileKey());
  return Array.from({ length: count }, () => folder + newFileKey().slice(folder.length));
}

const readWhole = promisify(readFile);

/** Files under random keys. They are written once and never changed. */
export function createFileStore(root) {
  const pathOf = (key) => path.join(root, folderOf(key), key);
  return {
    root,

    /** Saves a stream, or an array of buffers. */
    async write(key, chunks) {
      const digest = createHash('sha256');
      let size = 0;
      async function* measured() {
        for await (const chunk of chunks) {
          digest.update(chunk);
          size += chunk.length;
          yield chunk;
        }
      }
      await writeDurably(pathOf(key), measured());
      return { size, sha256: digest.digest('hex') };
    },

    /** Saves `[key, bytes]` under neighbouring keys. */
    writeAll: (files) => writeAllDurably(path.join(root, folderOf(files[0][0])), files),

    /** Null when the file is gone or emptied: none is stored empty. */
    async read(key) {
      const bytes = await readWhole(pathOf(key)).catch(nullIfMissing);
      return bytes?.length ? bytes : null;
    },

    remove: (key) => fs.unlink(pathOf(key)).catch(nullIfMissing),
  };
}
