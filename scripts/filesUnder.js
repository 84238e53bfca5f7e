import fs from 'node:fs';
import path from 'node:path';

/** A folder's files at any depth, sorted, leaving out hidden folders and those named in `skipped`. */
export function filesUnder(folder, skipped = []) {
  return fs
    .readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !name.startsWith('.') && !skipped.includes(name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(file, skipped) : [file];
    })
    .sort();
}
