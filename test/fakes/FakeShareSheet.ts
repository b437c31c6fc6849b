import { getUriFileName } from '@/dev/files/uriFileName';
import type { FileSystem } from '@/src/services/FileSystem';
import type { FileType, ShareSheet } from '@/src/services/ShareSheet';
import { readBytes } from '@/src/storage/files';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: { name: string; mimeType: string; bytes: Uint8Array }[] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  async shareFile(uri: string, { mimeType }: FileType) {
    const bytes = readBytes(this.fileSystem, uri);
    this.sharedFiles.push({ name: getUriFileName(uri), mimeType, bytes });
  }
}
