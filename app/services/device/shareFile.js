import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** On Android the receiving app may read the file well after the share sheet has closed. */
const KEEP_SHARED_MS = 60_000;
/** Its print dialog reads the file again at each change of printer or paper. */
const KEEP_PRINTED_MS = 15 * 60_000;

const root = () => new Directory(Paths.cache, 'shared-files');
const isCancellation = (error) => /CANCEL|INCOMPLETE/i.test(error?.code ?? '');

function remove(folder) {
  try {
    if (folder.exists) folder.delete();
  } catch {
    // The next sweep takes it.
  }
}

/** Gives `handOver` the address of a temporary copy. Each has a folder of its own, so that it keeps its name. */
async function lend({ name, bytes }, keepMs, handOver) {
  const folder = new Directory(root(), randomUUID());
  try {
    folder.create({ intermediates: true });
    const copy = new File(folder, name);
    copy.write(new Uint8Array(bytes));
    await handOver(copy.uri);
  } catch (error) {
    if (!isCancellation(error)) throw error;
  } finally {
    setTimeout(() => remove(folder), keepMs);
  }
}

/** False in a browser, where sharing and printing are both a download. */
export const hasShareSheet = true;

/** A file is `{name, type, bytes}`, the last an ArrayBuffer. */
export const shareFile = (file) =>
  lend(file, KEEP_SHARED_MS, (uri) => shareAsync(uri, { mimeType: file.type, dialogTitle: file.name }));

export const printFile = (file) => lend(file, KEEP_PRINTED_MS, (uri) => printAsync({ uri }));

/** iOS refuses a name that is taken, and the person's own file must not be replaced. */
function freeName(folder, name) {
  const taken = new Set(folder.list().map((entry) => entry.name));
  let candidate = name;
  for (let copy = 2; taken.has(candidate); copy += 1) candidate = name.replace(/(\.\w+)?$/, ` ${copy}$1`);
  return candidate;
}

/** Writes the file to a folder that the person chooses. True when it was saved there. */
export async function saveFile({ name, type, bytes }) {
  try {
    const folder = await Directory.pickDirectoryAsync();
    folder.createFile(freeName(folder, name), type).write(new Uint8Array(bytes));
    return true;
  } catch (error) {
    if (isCancellation(error)) return false;
    throw error;
  }
}

/** Removes every temporary copy, including those left by an app that was closed too soon. */
export const sweepSharedFiles = () => remove(root());
