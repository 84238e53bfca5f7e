/** A browser cannot ask for the device's lock, so the account's password stands in. */
export const askForScreenLock = null;
