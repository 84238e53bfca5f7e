import { createElement, useEffect, useImperativeHandle } from 'react';
import { files } from './files';

let count = 0;

function newPicture(size) {
  count += 1;
  const uri = `file:///cache/picture-${count}.jpg`;
  files.set(uri, `picture ${count}`);
  return { uri, ...size };
}

/** `permission` is what the person answers; `failure`, when set, is thrown by a shot; `props` are the preview's. */
export const camera = {
  reset: () => Object.assign(camera, { permission: 'granted', failure: null, shots: 0, props: null }),
};

function CameraView({ ref, ...props }) {
  useImperativeHandle(
    ref,
    () => ({
      getAvailableLensesAsync: async () => [],
      async takePictureAsync() {
        if (camera.failure) throw camera.failure;
        camera.shots += 1;
        return newPicture({ width: 3000, height: 4000 });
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
    saveAsync: async () => newPicture({ width: 480, height: 640 }),
  };
  const context = { resize: () => context, release() {}, renderAsync: async () => image };
  return context;
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
