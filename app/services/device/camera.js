import { Camera } from 'expo-camera';
import { Platform } from 'react-native';

export { CameraView as CameraPreview } from 'expo-camera';

export const FRAME_LONG_SIDE = 640;
const SHOT_PATIENCE_MS = 8_000;

export async function cameraIsAllowed({ ask }) {
  // Not every browser can say without asking, and one that has said no asks nothing.
  if (Platform.OS === 'web') return (await Camera.requestCameraPermissionsAsync()).granted;
  if ((await Camera.getCameraPermissionsAsync()).granted) return true;
  return ask && (await Camera.requestCameraPermissionsAsync()).granted;
}

/** A full-size still from a preview. On Android a shot can hang, so it is given up after a while. */
export function takeStill(preview) {
  return new Promise((resolve, reject) => {
    const shot = preview.takePictureAsync({ quality: 0.9, imageType: 'jpg', shutterSound: false });
    const timer = setTimeout(() => reject(new Error('The camera did not answer.')), SHOT_PATIENCE_MS);
    shot.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
