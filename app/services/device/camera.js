import { Camera } from 'expo-camera';
import { Platform } from 'react-native';

export { CameraView as CameraPreview } from 'expo-camera';

const SHOT_PATIENCE_MS = 8_000;

/**
 * The size to ask the camera for. Left alone it takes its largest, which costs Android two to four seconds a
 * shot. Android picks the nearest size that it has. iOS accepts only its own presets, and those that are
 * small and sharp enough are 16:9, which would narrow a site selfie.
 */
export const pictureSizeFor = ({ faceOnly }) =>
  Platform.select({ android: '1280x960', ios: faceOnly ? '1280x720' : undefined });

export async function cameraIsAllowed({ ask }) {
  // Not every browser can say without asking, and one that has said no asks nothing.
  if (Platform.OS === 'web') return (await Camera.requestCameraPermissionsAsync()).granted;
  if ((await Camera.getCameraPermissionsAsync()).granted) return true;
  return ask && (await Camera.requestCameraPermissionsAsync()).granted;
}

/** A still from a preview. On Android a shot can hang, so it is given up after a while. */
export function takeStill(preview) {
  return new Promise((resolve, reject) => {
    const shot = preview.takePictureAsync({ quality: 0.9, imageType: 'jpg', shutterSound: false });
    const timer = setTimeout(() => reject(new Error('The camera did not answer.')), SHOT_PATIENCE_MS);
    shot.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
