import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shrinkPhoto } from './photo';

// Enough to read a page of small print, and well within the limit on a file's size.
const LONG_SIDE = 2400;

/** Whatever the picture was, HEIC included, it comes back as a JPEG, like a file from `pickFile`. */
async function pickWith(launch) {
  const { canceled, assets } = await launch({ mediaTypes: ['images'] });
  if (canceled || !assets.length) return null;
  const [{ uri, fileName }] = assets;
  const name = `${fileName?.replace(/\.\w+$/, '') || 'Photo'}.jpg`;
  return { uri: await shrinkPhoto(uri, LONG_SIDE), name, type: 'image/jpeg' };
}

export const choosePhoto = () => pickWith(launchImageLibraryAsync);

/** Rejects with the code `camera_denied` when the camera may not be used. */
export async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw Object.assign(new Error('Camera permission denied'), { code: 'camera_denied' });
  return pickWith(launchCameraAsync);
}
