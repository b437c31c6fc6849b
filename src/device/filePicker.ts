import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/src/services/FilePicker';

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFile() {
      // A type filter goes by extension, so it would disable audio with a wrong or missing one.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      return asset ? { uri: asset.uri, name: asset.name } : null;
    },
  };
}
