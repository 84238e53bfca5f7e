import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { expectSuccess } from './apiClient.js';

/** A folder for each release: its `data` folder, and in `expected.json` what HR read from it then. */
export const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));

export const describeReply = (reply) =>
  expectSuccess(reply) ?? { sha256: createHash('sha256').update(reply.bytes).digest('hex') };
