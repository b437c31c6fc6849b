import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { Photos } from '@/src/services/Photos';

const JPEG_QUALITY = 0.85;

/** Both platforms decode to an upright bitmap and encode that, so no metadata is carried over. */
async function createSquareJpeg(uri: string, maxSidePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const cropSidePx = Math.min(original.width, original.height);
  const sidePx = Math.min(cropSidePx, maxSidePx);
  const square = await context
    .crop({
      originX: Math.floor((original.width - cropSidePx) / 2),
      originY: Math.floor((original.height - cropSidePx) / 2),
      width: cropSidePx,
      height: cropSidePx,
    })
    .resize({ width: sidePx, height: sidePx })
    .renderAsync();
  const result = await square.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A camera's bitmap is too large to leave to the garbage collector.
  [context, original, square].forEach((sharedObject) => sharedObject.release());
  return result.uri;
}

export function createDevicePhotos(): Photos {
  return {
    requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
    async pickPhoto(source) {
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const { assets } = await launchPicker({
        mediaTypes: 'images',
        allowsEditing: true,
        aspect: [1, 1],
      });
      return assets?.[0]?.uri ?? null;
    },
    createSquareJpeg,
    getImageUrl: (uri) => uri,
  };
}
