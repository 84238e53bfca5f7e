import { getDocumentAsync } from 'expo-document-picker';

export { discardPicked } from './discardPicked';

/**
 * Asks for one file of the given MIME `types`. Gives `{uri, name, type, size, file}`, or null when the person
 * backs out. `uri` is a temporary copy, and `file` is there only in a browser.
 */
export async function chooseFile(types) {
  const { canceled, assets } = await getDocumentAsync({ type: types, base64: false });
  if (canceled || !assets.length) return null;
  const [{ uri, name, mimeType, size, file }] = assets;
  return { uri, name, type: mimeType || 'application/octet-stream', size, file };
}
