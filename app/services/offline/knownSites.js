import { fetchAllSites } from '../api/sites';
import { keyValueStore } from '../device/keyValueStore';

const STORAGE_KEY = 'known-sites';

/** Keeps every site's name and code version on the phone, for scans with no network. Gives their number. */
export async function refreshKnownSites() {
  const known = {};
  for (const { id, name, qrVersion, active } of await fetchAllSites())
    known[id] = { name, qrVersion, active };
  await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(known));
  return Object.keys(known).length;
}

/** `{name, qrVersion, active}` as last heard, or null. */
export async function findKnownSite(id) {
  try {
    return JSON.parse(await keyValueStore.getItem(STORAGE_KEY))?.[id] ?? null;
  } catch {
    return null;
  }
}
