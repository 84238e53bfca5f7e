import { JPEG, LARGEST_FILE_BYTES, PDF } from '../../rules/documents.js';
import { receiveFile } from '../http/multipart.js';
import { found } from '../http/refusal.js';
import { fileOf, id, integer, object, string } from '../http/schema.js';
import { findSlipFile } from '../slips/slipFile.js';
import { getReadable } from './attachments.js';
import { createUploader } from './uploads.js';

export function mediaRoutes(api, parts) {
  const upload = createUploader(parts);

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
      const { key, contentType } =
        (await findSlipFile(parts, caller, params.key)) ?? (await getReadable(parts.db, caller, params.key));
      const bytes = found(await parts.files.read(key), 'file');
      return reply.type(contentType).send(bytes);
    },
  );
}
