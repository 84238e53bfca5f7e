import { createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { nullIfMissing, writeDurably } from '../system/durableFiles.js';

export const newFileKey = () => randomBytes(16).toString('hex');

/** Files under random keys. They are written once and never changed. */
export function createFileStore(root) {
  // 4,096 folders keep each one small at ten million files.
  const pathOf = (key) => path.join(root, key.slice(0, 3), key);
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

    /** Null when the file is gone or emptied: none is stored empty. */
    async read(key) {
      const bytes = await fs.readFile(pathOf(key)).catch(nullIfMissing);
      return bytes?.length ? bytes : null;
    },

    remove: (key) => fs.rm(pathOf(key), { force: true }),
  };
}
