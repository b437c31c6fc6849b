import { createLocalId } from '@/src/domain/ids';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';
import type { Photos } from '@/src/services/Photos';
import { readBytes, writeBytes } from '@/src/storage/files';

import { createBrowserFilePicker } from './filePicker';

/** A file dialog stands in for the photo library and for the camera. */
export function createBrowserPhotos(fileSystem: FileSystem): Photos {
  const filePicker = createBrowserFilePicker(fileSystem);
  const objectUrls = new Map<string, string>();
  const readBlob = (uri: string): Blob => new Blob([readBytes(fileSystem, uri).slice()]);

  return {
    requestCameraPermission: async () => confirm('Allow Sixteens to use the camera?'),
    pickPhoto: async () => (await filePicker.pickFile())?.uri ?? null,
    async createSquareJpeg(uri, maxSidePx) {
      const bitmap = await createImageBitmap(readBlob(uri));
      const sidePx = Math.min(bitmap.width, bitmap.height, maxSidePx);
      const scale = sidePx / Math.min(bitmap.width, bitmap.height);
      const [width, height] = [bitmap.width * scale, bitmap.height * scale];
      const canvas = new OffscreenCanvas(sidePx, sidePx);
      const context = canvas.getContext('2d')!;
      context.drawImage(bitmap, (sidePx - width) / 2, (sidePx - height) / 2, width, height);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
      const jpegUri = joinUri(fileSystem.cacheDirectory, `${createLocalId()}.jpg`);
      writeBytes(fileSystem, jpegUri, new Uint8Array(await blob.arrayBuffer()));
      return jpegUri;
    },
    getImageUrl(uri) {
      if (!fileSystem.exists(uri)) return 'data:,';
      if (!objectUrls.has(uri)) objectUrls.set(uri, URL.createObjectURL(readBlob(uri)));
      return objectUrls.get(uri)!;
    },
  };
}
