/** React Native's FormData streams a file from its uri. */
export async function toUploadPart({ uri, name, type }) {
  return { uri, name, type };
}
