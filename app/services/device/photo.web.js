import { JPEG_QUALITY } from '../../constants/photo';

// Pictures here are `data:` addresses, which go when nothing holds them.
export function discardPhoto() {}

export async function shrinkPhoto(uri, longSide) {
  const picture = Object.assign(document.createElement('img'), { src: uri });
  await picture.decode();
  const scale = Math.min(1, longSide / Math.max(picture.width, picture.height));
  const [width, height] = [picture.width, picture.height].map((side) => Math.round(side * scale));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' });
  context.drawImage(picture, 0, 0, width, height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}
