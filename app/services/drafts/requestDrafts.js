import { randomUUID } from 'expo-crypto';
import { createKeptFiles } from '../device/keptFiles';
import { keyValueStore } from '../device/keyValueStore';

// Each draft is one entry: `{version, id, type, fields, attachment: {storedAs, name, type} | null, savedAt}`.
// A change to that shape needs a new version, and a way to read this one.
const VERSION = 1;

const attachments = createKeptFiles('request-drafts');
const prefixOf = (employeeId) => `request-draft/${employeeId}/`;

/** An entry that this release cannot read is left alone, for the release that wrote it. */
function parse(text) {
  try {
    const draft = JSON.parse(text);
    return draft.version === VERSION ? [draft] : [];
  } catch {
    return [];
  }
}

async function removeAttachments(id, except) {
  const names = (await attachments.list()).filter((name) => name.startsWith(`${id}_`) && name !== except);
  await Promise.all(names.map(attachments.remove));
}

/** Newest first. */
export async function listDrafts(employeeId) {
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefixOf(employeeId)));
  const entries = await keyValueStore.multiGet(keys);
  return entries.flatMap(([, text]) => parse(text)).sort((one, other) => other.savedAt - one.savedAt);
}

/** The draft with its attachment as `file`, which is null if that has been lost. Null for no such draft. */
export async function openDraft(employeeId, id) {
  const [draft] = parse(await keyValueStore.getItem(prefixOf(employeeId) + id));
  if (!draft) return null;
  const contents = draft.attachment && (await attachments.find(draft.attachment.storedAs));
  return { ...draft, file: contents && { ...draft.attachment, ...contents } };
}

/** A new file is stored before the entry and the old one removed after it, so a failure loses neither. */
export async function saveDraft(employeeId, { id = randomUUID(), type, fields, file }) {
  const attachment = file
    ? { storedAs: file.storedAs ?? `${id}_${randomUUID()}`, name: file.name, type: file.type }
    : null;
  if (file && !file.storedAs) await attachments.keep(attachment.storedAs, file);
  const draft = { version: VERSION, id, type, fields, attachment, savedAt: Date.now() };
  await keyValueStore.setItem(prefixOf(employeeId) + id, JSON.stringify(draft));
  await removeAttachments(id, attachment?.storedAs);
}

export async function discardDraft(employeeId, id) {
  await removeAttachments(id);
  await keyValueStore.removeItem(prefixOf(employeeId) + id);
}
