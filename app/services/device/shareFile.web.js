/** The browser reads the address only once the person has chosen where to save. */
const KEEP_SHARED_MS = 60_000;

const lent = new Set();

function release(address) {
  URL.revokeObjectURL(address);
  lent.delete(address);
}

export const hasShareSheet = false;

export async function shareFile({ name, type, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  lent.add(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => release(href), KEEP_SHARED_MS);
}

export { shareFile as printFile, shareFile as saveFile };

export const sweepSharedFiles = () => lent.forEach(release);
