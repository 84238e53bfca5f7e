/** Decoded here, because the content security policy need not let fetch read `data:` addresses. */
function decodeDataUri(uri) {
  return Uint8Array.from(atob(uri.slice(uri.indexOf(',') + 1)), (character) => character.charCodeAt(0));
}

/** A browser refuses to read a chosen file that has changed since, and would report that as a network failure. */
const readChosen = (file) =>
  file.arrayBuffer().catch(() => {
    throw new Error('This file has changed or moved since you chose it. Choose it again.');
  });

const readAddress = async (uri) => (uri.startsWith('data:') ? decodeDataUri(uri) : (await fetch(uri)).blob());

/** A browser's FormData needs a Blob. `file` is a picker's File, or the bytes of a kept one. */
export async function toUploadPart({ uri, type, file }) {
  return new Blob([await (file ? readChosen(new Blob([file])) : readAddress(uri))], { type });
}
