import { JPEG, LARGEST_FILE_BYTES, PDF } from '../../rules/documents.js';
import { receiveFile, receiveFiles } from '../http/multipart.js';
import { arrayOf, fileOf, id, integer, object, string } from '../http/schema.js';
import { findMedia, getReadable } from './attachments.js';
import { createDownloader } from './downloads.js';
import { createUploader } from './uploads.js';

const BURST = { most: 17, largestBytes: 1024 * 1024 };

const binary = { ...string, format: 'binary' };

/** A slip's PDF is made when first asked for: `findSlipFile(parts, viewer, key)` gives its `{key}`, or null. */
export function mediaRoutes(api, parts, { findSlipFile }) {
  const upload = createUploader(parts);
  const download = createDownloader(parts);

  async function getFile(viewer, key) {
    const ofSlip = await findSlipFile(parts, viewer, key);
    return ofSlip ? (await findMedia(parts.db, [ofSlip.key]))[0] : getReadable(parts.db, viewer, key);
  }

  api.post(
    '/media',
    {
      config: { rate: 'upload', multipart: object({ file: binary }, ['file']) },
      schema: {
        summary: 'Upload a JPEG or PDF of at most 5 MB',
        response: { 201: object({ key: string, contentType: string, size: integer }) },
      },
    },
    async (request, reply) => {
      const { chunks } = await receiveFile(request, LARGEST_FILE_BYTES);
      return reply.code(201).send(await upload.file(request.caller, chunks));
    },
  );

  api.post(
    '/media/frames',
    {
      config: { rate: 'upload', multipart: object({ file: arrayOf(binary) }, ['file']) },
      schema: {
        summary:
          'Upload a punch’s JPEG frames together: at most 17, and 1 MB in all. The keys keep their order',
        response: { 201: object({ keys: arrayOf(string) }) },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await upload.frames(request.caller, () => receiveFiles(request, BURST))),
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
      await download(caller, await getFile(caller, params.key), reply);
      return reply;
    },
  );
}
