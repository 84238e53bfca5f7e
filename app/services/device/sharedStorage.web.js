import { createLocks } from './createLocks';

/** Held across all tabs, and let go by the browser when one closes. Web Locks need a secure page. */
export const withLock = navigator.locks ? (name, work) => navigator.locks.request(name, work) : createLocks();

export function onStorageChangedElsewhere(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
