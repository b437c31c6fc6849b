import { joinUri, type FileSystem } from '@/src/services/FileSystem';
import type { Photos } from '@/src/services/Photos';
import { readText, writeText } from '@/src/storage/files';

/** A photo is a text file, so that a test can tell the original from the scaled copy. */
export class FakePhotos implements Photos {
  isCameraAllowed = true;
  /** The content of the photo that the user picks next. With null, the user cancels. */
  nextPhoto: string | null = null;

  constructor(private readonly fileSystem: FileSystem) {}

  async requestCameraPermission() {
    return this.isCameraAllowed;
  }

  async pickPhoto() {
    return this.nextPhoto === null ? null : this.writeCacheFile('picked.heic', this.nextPhoto);
  }

  async createSquareJpeg(uri: string, maxSidePx: number) {
    return this.writeCacheFile('square.jpg', `${readText(this.fileSystem, uri)} at ${maxSidePx}`);
  }

  getImageUrl(uri: string) {
    return uri;
  }

  private writeCacheFile(name: string, text: string) {
    const uri = joinUri(this.fileSystem.cacheDirectory, name);
    writeText(this.fileSystem, uri, text);
    return uri;
  }
}
