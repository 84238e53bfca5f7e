import sharp from 'sharp';
import { JPEG, MOST_FRAME_MEGAPIXELS, MOST_MEGAPIXELS, PDF, WRONG_FILE_TYPE } from '../../rules/documents.js';
import { Refusal, refused } from '../http/refusal.js';

// Readers accept a PDF whose marker lies this near its start.
const PDF_MARKER_BYTES = 1024;

const damaged = () => refused('damaged_file', 'This file is cut short or damaged. Take or save it again.');

const isJpeg = (bytes) => bytes.toString('hex', 0, 3) === 'ffd8ff';

async function countPixelsOfWhole(bytes, beforeDecoding) {
  try {
    const picture = sharp(bytes, { failOn: 'error', limitInputPixels: MOST_MEGAPIXELS * 1e6 });
    const { width, height } = await picture.metadata();
    beforeDecoding(width * height);
    // Decoding at an eighth of the size reads every byte for a fraction of the work.
    await picture.resize(8, 8, { fit: 'fill', kernel: 'nearest' }).raw().toBuffer();
    return width * height;
  } catch (error) {
    if (!error.message.includes('pixel limit')) throw damaged();
    throw new Refusal(413, 'too_large', `A picture can have at most ${MOST_MEGAPIXELS} megapixels.`);
  }
}

/**
 * A file's `{contentType, pixels}`, told from its content. Anything but a whole JPEG or PDF is refused.
 * `beforeDecoding(pixels)` hears what a picture will cost, whether or not it proves whole.
 */
export async function inspectFile(bytes, beforeDecoding) {
  if (isJpeg(bytes)) {
    return { contentType: JPEG, pixels: await countPixelsOfWhole(bytes, beforeDecoding) };
  }
  if (bytes.subarray(0, PDF_MARKER_BYTES).includes('%PDF-')) {
    if (!bytes.includes('%%EOF')) throw damaged();
    return { contentType: PDF, pixels: null };
  }
  throw new Refusal(415, 'wrong_file_type', WRONG_FILE_TYPE);
}

/** The same for a punch's frame, from its header alone, because the face check is about to decode it. */
export async function inspectFrame(bytes) {
  if (!isJpeg(bytes)) throw new Refusal(415, 'wrong_file_type', 'A frame must be a JPG picture.');
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(damaged()));
  if (width * height > MOST_FRAME_MEGAPIXELS * 1e6)
    throw new Refusal(413, 'too_large', `A frame can have at most ${MOST_FRAME_MEGAPIXELS} megapixels.`);
  return { contentType: JPEG, pixels: width * height };
}
