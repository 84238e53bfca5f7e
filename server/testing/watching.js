import fs from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 60_000;

/** Asks again and again until `look` gives something, and returns that. */
export async function until(look) {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await pause(20)) {
    const seen = await look();
    if (seen) return seen;
  }
  throw new Error(`This never came true: ${look}`);
}

/** A promise that waits for `release`. */
export function awaitingRelease() {
  let release;
  return { promise: new Promise((resolve) => (release = resolve)), release };
}

/** The files in a media folder, as paths within it. */
export const storedFiles = async (root) =>
  (await fs.readdir(root, { recursive: true }).catch(() => [])).filter((name) => /\w{32}$/.test(name));
