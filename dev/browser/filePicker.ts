import { createLocalId } from '@/src/domain/ids';
import type { FilePicker } from '@/src/services/FilePicker';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';
import { writeBytes } from '@/src/storage/files';

function showFileDialog(): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

export function createBrowserFilePicker(fileSystem: FileSystem): FilePicker {
  return {
    async pickFile() {
      const file = await showFileDialog();
      if (!file) return null;
      const bytes = new Uint8Array(await file.arrayBuffer());
      const directory = joinUri(fileSystem.cacheDirectory, 'picked');
      const uri = joinUri(directory, createLocalId());
      fileSystem.createDirectory(directory);
      writeBytes(fileSystem, uri, bytes);
      return { uri, name: file.name };
    },
  };
}
