import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
// Readable while the phone is locked, so that a send under way can finish; never copied to a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  async load() {
    try {
      return JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS));
    } catch {
      // Tokens that can no longer be decrypted mean signing in again.
      return null;
    }
  },
  save: async (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
  clear: async () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
