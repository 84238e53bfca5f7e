import { randomUUID } from 'expo-crypto';
import { secureValues } from './secureValues';
import { withLock } from './sharedStorage';

const KEY = 'device-id';

async function readOrMake() {
  const kept = await secureValues.getItem(KEY);
  if (kept) return kept;
  const made = randomUUID();
  await secureValues.setItem(KEY, made);
  return made;
}

/**
 * This phone's random id, made at first use and kept through sign-out. Null while the secure store fails:
 * the punch is then flagged, where a new id would make the phone a stranger for good.
 */
export const readDeviceId = () => withLock(KEY, readOrMake).catch(() => null);
