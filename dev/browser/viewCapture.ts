import { toBlob } from 'html-to-image';

import type { FileSystem } from '@/src/services/FileSystem';
import type { ViewCapture } from '@/src/services/ViewCapture';
import { writeBytes } from '@/src/storage/files';

/** react-native-view-shot's web build is of no use here, because it has no transparency. */
export function createBrowserViewCapture(fileSystem: FileSystem): ViewCapture {
  return {
    async captureView(view, outputUri) {
      // Metro names an asset in the query.
      const blob = await toBlob(view as unknown as HTMLElement, { includeQueryParams: true });
      if (!blob) throw new Error(`The view for ${outputUri} has no area`);
      writeBytes(fileSystem, outputUri, new Uint8Array(await blob.arrayBuffer()));
    },
  };
}
