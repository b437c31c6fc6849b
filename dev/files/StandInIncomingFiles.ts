import { createLocalId } from '@/src/domain/ids';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';
import type { IncomingFile, IncomingFiles } from '@/src/services/IncomingFiles';
import type { Unsubscribe } from '@/src/services/Unsubscribe';
import { writeBytes } from '@/src/storage/files';

export class StandInIncomingFiles implements IncomingFiles {
  private readonly launchFiles: IncomingFile[] = [];
  private listener: ((file: IncomingFile) => void) | null = null;

  constructor(private readonly fileSystem: FileSystem) {}

  /** Hands a file over as another app does. Before the app listens, that is a cold start. */
  sendFile(name: string, bytes: Uint8Array): void {
    const file = {
      copyToCache: async () => {
        const uri = joinUri(this.fileSystem.cacheDirectory, createLocalId());
        writeBytes(this.fileSystem, uri, bytes);
        return { uri, name };
      },
    };
    if (this.listener) this.listener(file);
    else this.launchFiles.push(file);
  }

  addListener(listener: (file: IncomingFile) => void): Unsubscribe {
    this.listener = listener;
    this.launchFiles.splice(0).forEach(listener);
    return () => {
      this.listener = null;
    };
  }
}
