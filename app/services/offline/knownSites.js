import { fetchSites } from '../api/sites';
import { keyValueStore } from '../device/keyValueStore';

const STORAGE_KEY = 'known-sites';
const LARGEST_PAGE = 200;

/** Keeps every site's name and code version on the phone, for scans with no network. Gives their number. */
export async function refreshKnownSites() {
  const known = {};
  let cursor;
  do {
    const { items, next } = await fetchSites({ cursor, limit: LARGEST_PAGE });
    for (const { id, name, qrVersion, active } of items) known[id] = { name, qrVersion, active };
    cursor = next;
  } while (cursor);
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
