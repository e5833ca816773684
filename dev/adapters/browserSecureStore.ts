import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStore } from '@/adapters/secureStore';

/** Browsers have no keychain, so the preview keeps secrets unencrypted. */
export const browserSecureStore: SecureStore = {
  getItem: (key) => AsyncStorage.getItem(`secure:${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure:${key}`, value),
  deleteItem: (key) => AsyncStorage.removeItem(`secure:${key}`),
};
