import * as SecureStore from 'expo-secure-store';

import type { KeyValueStore } from '@/src/services/KeyValueStore';

/** Uploads continue during playback on a locked phone, where iOS's default refuses to read. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createDeviceSecureStore(): KeyValueStore {
  return {
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
