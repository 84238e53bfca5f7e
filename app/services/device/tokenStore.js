import { secureValues } from './secureValues';

const KEY = 'session';

export const tokenStore = {
  async load() {
    try {
      return JSON.parse(await secureValues.getItem(KEY));
    } catch {
      // Tokens that can no longer be decrypted mean signing in again.
      return null;
    }
  },
  save: (tokens) => secureValues.setItem(KEY, JSON.stringify(tokens)),
  clear: () => secureValues.removeItem(KEY),
};
