import { createElement, useEffect, useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import { files } from './files';

let count = 0;

function newPicture(size, bytes = 0) {
  count += 1;
  const uri = `file:///cache/picture-${count}.jpg`;
  files.set(uri, `picture ${count}`.padEnd(bytes));
  return { uri, ...size };
}

const FULL_SIZE = { width: 3000, height: 4000 };
const IOS_PRESETS = [
  '3840x2160',
  '1920x1080',
  '1280x720',
  '640x480',
  '352x288',
  'Photo',
  'High',
  'Medium',
  'Low',
];
const ANDROID_MS_A_MEGAPIXEL = 250;

/**
 * `permission` is what the person answers; `failure`, when set, is thrown by a shot; `props` are the preview's.
 * `shotMs`, when set, is how long every shot takes, and `bytesAtFullQuality` how large a saved picture is.
 */
export const camera = {
  reset: () =>
    Object.assign(camera, {
      permission: 'granted',
      failure: null,
      shots: 0,
      props: null,
      shotMs: null,
      bytesAtFullQuality: 0,
    }),
};

function sizeOfShot({ pictureSize }) {
  const [height, width] = pictureSize?.split('x').map(Number) ?? [];
  return width ? { width, height } : FULL_SIZE;
}

/** Android decodes, rotates and encodes a shot again before it answers: three seconds at full size. */
function timeOfShot({ width, height }) {
  if (camera.shotMs !== null) return camera.shotMs;
  return Platform.OS === 'android' ? ((width * height) / 1e6) * ANDROID_MS_A_MEGAPIXEL : 0;
}

function CameraView({ ref, ...props }) {
  if (Platform.OS === 'ios' && props.pictureSize && !IOS_PRESETS.includes(props.pictureSize))
    throw new Error(`iOS has no preset ${props.pictureSize}`);
  useImperativeHandle(
    ref,
    () => ({
      getAvailableLensesAsync: async () => [],
      async takePictureAsync() {
        if (camera.failure) throw camera.failure;
        camera.shots += 1;
        const size = sizeOfShot(camera.props);
        const ms = timeOfShot(size);
        if (ms > 0) await new Promise((resolve) => setTimeout(resolve, ms));
        return newPicture(size);
      },
    }),
    [],
  );
  useEffect(() => {
    camera.props = props;
  });
  useEffect(() => {
    camera.props.onCameraReady?.();
  }, []);
  return createElement('CameraView', { testID: 'camera' });
}

const answer = async () => ({ status: camera.permission, granted: camera.permission === 'granted' });

export const expoCamera = {
  CameraView,
  Camera: { getCameraPermissionsAsync: answer, requestCameraPermissionsAsync: answer },
};

function manipulate() {
  const image = {
    width: 480,
    height: 640,
    release() {},
    saveAsync: async ({ compress }) =>
      newPicture({ width: 480, height: 640 }, camera.bytesAtFullQuality * compress),
  };
  const context = { resize: () => context, release() {}, renderAsync: async () => image };
  return context;
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
