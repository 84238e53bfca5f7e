import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY } from '../../constants/photo';

/** Removes a picture from the phone's cache. */
export function discardPhoto(uri) {
  try {
    new File(uri).delete();
  } catch {
    // Already gone, which is all that was wanted.
  }
}

/** Replaces a still with an upright JPEG no larger than `longSide`, and gives its address. */
export async function shrinkPhoto(uri, longSide) {
  const context = ImageManipulator.manipulate(uri);
  // Measured after loading, which applies the EXIF rotation.
  const whole = await context.renderAsync();
  const side = whole.width > whole.height ? 'width' : 'height';
  const small = await context.resize({ [side]: Math.min(longSide, whole[side]) }).renderAsync();
  const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [small, whole, context].forEach((held) => held.release());
  discardPhoto(uri);
  return saved.uri;
}
