import { createLocks } from './createLocks';

export const withLock = createLocks();

/** On a phone, nothing else writes to the app's storage. */
export const onStorageChangedElsewhere = () => () => {};
