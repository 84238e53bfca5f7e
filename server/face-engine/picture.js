import sharp from 'sharp';
import { MOST_MEGAPIXELS } from '../../rules/documents.js';

const LONG_SIDE = 640;
export const LARGEST_DECODED_BYTES = LONG_SIDE * LONG_SIDE * 3;

/** Upright RGB pixels, at most `longSide` on the long side; null when the bytes are not a readable picture. */
export async function decodePicture(bytes, longSide = LONG_SIDE) {
  try {
    const { data, info } = await sharp(bytes, {
      limitInputPixels: MOST_MEGAPIXELS * 1e6,
      autoOrient: true,
      failOn: 'truncated',
    })
      .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true, kernel: 'linear' })
      .removeAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
  } catch {
    return null;
  }
}
