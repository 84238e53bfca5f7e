import { unescape } from 'node:querystring';
import { fileTooLarge } from '../../rules/documents.js';
import { malformed, Refusal } from './refusal.js';

const ROOM_FOR_FIELDS = 1024 * 1024;

const tooLarge = (bytes) => new Refusal(413, 'too_large', fileTooLarge(bytes));
const unreadable = () => malformed('The upload is cut short or malformed. Send it again.');

/** React Native percent-encodes a file's name. A name that is not wholly so encoded is left as it is. */
const plainName = (name = '') =>
  /^([\w.!~*'()-]|%[0-9A-F]{2})*$/.test(name) ? unescape(name).replaceAll('\0', '') : name;

/**
 * The request's one file as `{filename, fields, chunks}`. Reading `chunks` refuses a file over `largestBytes`.
 * `fields` is complete once they have been read.
 */
export async function receiveFile(request, largestBytes) {
  if (request.headers['content-length'] > largestBytes + ROOM_FOR_FIELDS) throw tooLarge(largestBytes);
  const part = await request.file({ limits: { fileSize: largestBytes } }).catch((error) => {
    throw error.statusCode ? error : unreadable();
  });
  if (!part) throw malformed('Choose a file.');

  async function* chunks() {
    try {
      for await (const chunk of part.file) {
        if (part.file.truncated) break;
        yield chunk;
      }
    } catch {
      if (!part.file.truncated) throw unreadable();
    }
    if (part.file.truncated) throw tooLarge(largestBytes);
  }
  return { filename: plainName(part.filename), fields: part.fields, chunks: chunks() };
}

/** The bytes of each of the request's files, of which there are at most `most`, and `largestBytes` in all. */
export async function receiveFiles(request, { most, largestBytes }) {
  if (request.headers['content-length'] > largestBytes) throw tooLarge(largestBytes);
  const files = [];
  let size = 0;
  try {
    for await (const part of request.files({ limits: { files: most, fileSize: largestBytes } })) {
      files.push(await part.toBuffer());
      size += files.at(-1).length;
      if (size > largestBytes) throw tooLarge(largestBytes);
    }
  } catch (error) {
    throw error instanceof Refusal || error.statusCode ? error : unreadable();
  }
  if (!files.length) throw malformed('Choose a file.');
  return files;
}
