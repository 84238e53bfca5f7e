import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, so that a send under way can finish; never moved to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureValues = {
  getItem: async (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: async (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: async (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
