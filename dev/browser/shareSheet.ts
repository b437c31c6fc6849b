import { getUriFileName } from '@/dev/files/uriFileName';
import type { FileSystem } from '@/src/services/FileSystem';
import type { ShareSheet } from '@/src/services/ShareSheet';
import { readBytes } from '@/src/storage/files';

/** Downloads the file. */
export function createBrowserShareSheet(fileSystem: FileSystem): ShareSheet {
  return {
    async shareFile(uri, { mimeType }) {
      const blob = new Blob([readBytes(fileSystem, uri) as BlobPart], { type: mimeType });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = getUriFileName(uri);
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
