import { createHash } from 'node:crypto';
import { JPEG, LARGEST_FILE_BYTES, PDF } from '../../rules/documents.js';
import { receiveFile } from '../http/multipart.js';
import { Refusal } from '../http/refusal.js';
import { fileOf, id, integer, object, string } from '../http/schema.js';
import { findMedia, getReadable } from './attachments.js';
import { createUploader } from './uploads.js';

/** The bytes that were stored, and never what a failing disk has left of them. */
async function readWhole({ files, log }, { key, sha256 }) {
  const bytes = await files.read(key);
  if (bytes && createHash('sha256').update(bytes).digest('hex') === sha256) return bytes;
  log.error('A stored file is missing or damaged. `hris backup` names every such file.');
  throw new Refusal(404, 'not_found', 'This file is missing or damaged on the server. Tell HR.');
}

/** A slip's PDF is made when first asked for: `findSlipFile(parts, viewer, key)` gives its `{key}`, or null. */
export function mediaRoutes(api, parts, { findSlipFile }) {
  const upload = createUploader(parts);

  async function getFile(viewer, key) {
    const ofSlip = await findSlipFile(parts, viewer, key);
    return ofSlip ? (await findMedia(parts.db, [ofSlip.key]))[0] : getReadable(parts.db, viewer, key);
  }

  api.post(
    '/media',
    {
      config: { rate: 'upload', multipart: object({ file: { ...string, format: 'binary' } }, ['file']) },
      schema: {
        summary: 'Upload a JPEG or PDF of at most 5 MB',
        response: { 201: object({ key: string, contentType: string, size: integer }) },
      },
    },
    async (request, reply) => {
      const { chunks } = await receiveFile(request, LARGEST_FILE_BYTES);
      return reply.code(201).send(await upload(request.caller, chunks));
    },
  );

  api.get(
    '/media/:key',
    {
      schema: {
        summary: 'A file, for those who may read its record',
        params: object({ key: id }, ['key']),
        response: { 200: fileOf(JPEG, PDF) },
      },
    },
    async ({ caller, params }, reply) => {
      const file = await getFile(caller, params.key);
      const bytes = await readWhole(parts, file);
      return reply.type(file.contentType).send(bytes);
    },
  );
}
