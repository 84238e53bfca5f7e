import { JPEG_QUALITIES } from '../../constants/photo';

// Pictures here are `data:` addresses, which go when nothing holds them.
export function discardPhoto() {}

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

function saveWithin(canvas, mostBytes, [quality, ...lower]) {
  const uri = canvas.toDataURL('image/jpeg', quality);
  const fits = uri.length * BYTES_PER_BASE64_CHARACTER <= mostBytes;
  return fits || lower.length === 0 ? uri : saveWithin(canvas, mostBytes, lower);
}

export async function shrinkPhoto(uri, longSide, mostBytes = Infinity) {
  const picture = Object.assign(document.createElement('img'), { src: uri });
  await picture.decode();
  const scale = Math.min(1, longSide / Math.max(picture.width, picture.height));
  const [width, height] = [picture.width, picture.height].map((side) => Math.round(side * scale));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' });
  context.drawImage(picture, 0, 0, width, height);
  return saveWithin(canvas, mostBytes, JPEG_QUALITIES);
}
