import { fetchAllSites } from '../api/sites';
import { keyValueStore } from '../device/keyValueStore';

const STORAGE_KEY = 'known-sites';

/** Keeps every site, with its code version, circle and clock, on the phone, for scans with no network. Gives their number. */
export async function refreshKnownSites() {
  const known = Object.fromEntries((await fetchAllSites()).map(({ id, ...site }) => [id, site]));
  await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(known));
  return Object.keys(known).length;
}

/** The site as last heard, or null. One that 0.1.0 kept has only `name`, `qrVersion` and `active`. */
export async function findKnownSite(id) {
  try {
    return JSON.parse(await keyValueStore.getItem(STORAGE_KEY))?.[id] ?? null;
  } catch {
    return null;
  }
}
