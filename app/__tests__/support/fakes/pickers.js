import { files } from './files';

/** `pickers.offer({name, mimeType, size?})` is what the next file or photo picker returns; else it is cancelled. */
export const pickers = {
  offer({ name, contents = `contents of ${name}`, ...asset }) {
    const uri = `file:///cache/picked/${name}`;
    files.set(uri, contents);
    pickers.offered = { uri, name, fileName: name, size: contents.length, ...asset };
  },
  reset: () => Object.assign(pickers, { offered: null, cameraAllowed: true }),
};

async function pick() {
  const { offered } = pickers;
  pickers.offered = null;
  return { canceled: !offered, assets: offered && [offered] };
}

export const documentPicker = { getDocumentAsync: pick };

export const imagePicker = {
  launchCameraAsync: pick,
  launchImageLibraryAsync: pick,
  requestCameraPermissionsAsync: async () => ({ granted: pickers.cameraAllowed }),
};
