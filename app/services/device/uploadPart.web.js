/** Decoded here, because the content security policy need not let fetch read `data:` addresses. */
function decodeDataUri(uri) {
  return Uint8Array.from(atob(uri.slice(uri.indexOf(',') + 1)), (character) => character.charCodeAt(0));
}

/** A browser's FormData needs a Blob. `file` is one already, as the pickers give it. */
export async function toUploadPart({ uri, type, file }) {
  const bytes = file ?? (uri.startsWith('data:') ? decodeDataUri(uri) : await (await fetch(uri)).blob());
  return new Blob([bytes], { type });
}
