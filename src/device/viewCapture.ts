import { File } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '@/src/services/ViewCapture';

export function createDeviceViewCapture(): ViewCapture {
  return {
    async captureView(view, outputUri) {
      // Without useRenderInContext, iOS can return a blank image for a view larger than the screen.
      const base64 = await captureRef(view, { result: 'base64', useRenderInContext: true });
      const file = new File(outputUri);
      file.create();
      file.write(base64, { encoding: 'base64' });
    },
  };
}
