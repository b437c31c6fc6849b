import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@/src/services/ShareSheet';

export function createDeviceShareSheet(): ShareSheet {
  return { shareFile: (uri, { mimeType, uti }) => shareAsync(uri, { mimeType, UTI: uti }) };
}
