import fs from 'node:fs/promises';

const FOLDER = new URL('.', import.meta.url);
const files = (await fs.readdir(FOLDER)).filter((file) => /^\d{3}-[a-z-]+\.js$/.test(file));

/** Each numbered file's one export, applied in order. A released migration never changes: add the next one. */
export const MIGRATIONS = Object.fromEntries(
  await Promise.all(
    files.map(async (file) => [file.slice(0, -3), ...Object.values(await import(new URL(file, FOLDER)))]),
  ),
);
