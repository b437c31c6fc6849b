import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/src/services/Clipboard';

export function createDeviceClipboard(): Clipboard {
  return {
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
