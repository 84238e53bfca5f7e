import { malformed, Refusal } from './refusal.js';

const unreadable = () => malformed('The upload is cut short or malformed. Send it again.');

/**
 * The request's one file as `{filename, fields, chunks}`. Reading `chunks` refuses a file over `largestBytes`.
 * `fields` is complete once they have been read.
 */
export async function receiveFile(request, largestBytes) {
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
    if (part.file.truncated) {
      throw new Refusal(413, 'too_large', `A file can be at most ${largestBytes / 1024 / 1024} MB.`);
    }
  }
  return { filename: part.filename, fields: part.fields, chunks: chunks() };
}
