import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('../..', import.meta.url));

export const facesDir = path.resolve(root, process.env.HRIS_TEST_FACES || '../shared/faces');

/** For node:test's `skip` option. */
export const skipWithoutFaces = existsSync(path.join(facesDir, 'london'))
  ? false
  : `no face photos in ${facesDir}; set HRIS_TEST_FACES to their folder`;

export const readFace = (relativePath) => readFileSync(path.join(facesDir, relativePath));
