import { createHash } from 'node:crypto';
import { finished } from 'node:stream/promises';
import { Refusal } from '../http/refusal.js';
import { createAccountLines } from '../limits/turns.js';

// Checking and encrypting a file takes the thread that answers everyone, and the file stays in memory until sent.
const FOR_EACH_ACCOUNT = { bytesPerMs: 10 * 1024, unsentBytes: 50 * 1024 * 1024 };

/** The bytes that were stored, and never what a failing disk has left of them. */
async function readWhole({ files, log }, { key, sha256 }) {
  const bytes = await files.read(key);
  if (bytes && createHash('sha256').update(bytes).digest('hex') === sha256) return bytes;
  log.error('A stored file is missing or damaged. `hris backup` names every such file.');
  throw new Refusal(404, 'not_found', 'This file is missing or damaged on the server. Tell HR.');
}

/** `download(viewer, media, reply)` answers with a file, at a pace that leaves the server to the others. */
export function createDownloader(parts) {
  const joinLine = createAccountLines(FOR_EACH_ACCOUNT.unsentBytes);
  return function download(viewer, media, reply) {
    async function send(inTurn) {
      const bytes = await inTurn((restAfter) => {
        restAfter(media.size / FOR_EACH_ACCOUNT.bytesPerMs);
        return readWhole(parts, media);
      });
      reply.type(media.contentType).send(bytes);
      // A viewer who hangs up has finished too.
      await finished(reply.raw).catch(() => {});
    }
    return joinLine(viewer.id, send, media.size);
  };
}
