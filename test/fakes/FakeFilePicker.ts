import type { FilePicker, PickedFile } from '@/src/services/FilePicker';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';
import { writeBytes } from '@/src/storage/files';

export class FakeFilePicker implements FilePicker {
  private readonly queuedFiles: { name: string; bytes: Uint8Array }[] = [];
  private pickCount = 0;

  constructor(private readonly fileSystem: FileSystem) {}

  /** Sets the file that the user picks next. With none queued, the user cancels. */
  queueFile(name: string, bytes: Uint8Array) {
    this.queuedFiles.push({ name, bytes });
  }

  async pickFile(): Promise<PickedFile | null> {
    const file = this.queuedFiles.shift();
    if (!file) return null;
    const uri = joinUri(this.fileSystem.cacheDirectory, `${++this.pickCount}-${file.name}`);
    writeBytes(this.fileSystem, uri, file.bytes);
    return { uri, name: file.name };
  }
}
