import { api } from './client';

const EXTENSIONS = { 'application/pdf': '.pdf', 'image/jpeg': '.jpg', 'text/csv': '.csv' };
const LONGEST_NAME = 60;

/** Titles hold what people typed, so all but letters, digits and a few marks are left out. */
const toFileName = (title) =>
  [...title.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ').trim()].slice(0, LONGEST_NAME).join('') || 'file';

/** Reads a file from the API into memory, as `{name, type, bytes}`. It is named `title` plus its extension. */
export async function downloadFile(url, { title, ...request }) {
  const { data, headers } = await api.request({ url, ...request, responseType: 'arraybuffer' });
  const [type] = (headers['content-type'] ?? 'application/octet-stream').split(';');
  return { name: toFileName(title) + (EXTENSIONS[type] ?? ''), type, bytes: data };
}
