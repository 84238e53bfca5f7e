import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { discardPicked } from './discardPicked';
import { shrinkPhoto } from './photo';

// Enough to read a page of small print, and well within the limit on a file's size.
const LONG_SIDE = 2400;

/** Whatever the picture was, HEIC included, it comes back as a JPEG, shaped like a chosen file. */
async function asSmallJpeg(uri, fileName) {
  const name = `${fileName?.replace(/\.\w+$/, '') || 'Photo'}.jpg`;
  return { uri: await shrinkPhoto(uri, LONG_SIDE), name, type: 'image/jpeg' };
}

/** A chosen file as it is, unless it is a JPG: even a small one can have more pixels than the server takes. */
export async function shrinkIfJpeg(file) {
  const isJpeg =
    file &&
    (/^image\/jpe?g$/.test(file.type) ||
      (file.type === 'application/octet-stream' && /\.jpe?g$/i.test(file.name)));
  if (!isJpeg || file.size === 0) return file;
  return asSmallJpeg(file.uri, file.name).finally(() => discardPicked(file));
}

async function pickWith(launch) {
  const { canceled, assets } = await launch({ mediaTypes: ['images'] });
  if (canceled || !assets.length) return null;
  return asSmallJpeg(assets[0].uri, assets[0].fileName);
}

export const choosePhoto = () => pickWith(launchImageLibraryAsync);

/** Rejects with the code `camera_denied` when the camera may not be used. */
export async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw Object.assign(new Error('Camera permission denied'), { code: 'camera_denied' });
  return pickWith(launchCameraAsync);
}
