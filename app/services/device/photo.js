import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITIES } from '../../constants/photo';

/** Removes a picture from the phone's cache. */
export function discardPhoto(uri) {
  try {
    new File(uri).delete();
  } catch {
    // Already gone, which is all that was wanted.
  }
}

async function saveWithin(image, mostBytes, [compress, ...lower]) {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
  if (lower.length === 0 || !(new File(uri).size > mostBytes)) return uri;
  discardPhoto(uri);
  return saveWithin(image, mostBytes, lower);
}

/** Replaces a still with an upright JPEG no larger than `longSide` and `mostBytes`, and gives its address. */
export async function shrinkPhoto(uri, longSide, mostBytes = Infinity) {
  const context = ImageManipulator.manipulate(uri);
  // Measured after loading, which applies the EXIF rotation.
  const whole = await context.renderAsync();
  const side = whole.width > whole.height ? 'width' : 'height';
  const small = await context.resize({ [side]: Math.min(longSide, whole[side]) }).renderAsync();
  const saved = await saveWithin(small, mostBytes, JPEG_QUALITIES);
  [small, whole, context].forEach((held) => held.release());
  discardPhoto(uri);
  return saved;
}
