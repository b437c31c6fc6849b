import { joinUri, type FileSystem } from '@/src/services/FileSystem';
import type { DrawList, EncoderSettings, MediaEncoder } from '@/src/services/MediaEncoder';
import { appendText, readText, writeText } from '@/src/storage/files';

/** Keeps the input of the latest file. The file itself holds only the names of the calls. */
export class FakeMediaEncoder implements MediaEncoder {
  settings!: EncoderSettings;
  isReleased = true;
  pcmChunks: Uint8Array[] = [];
  frames: DrawList[] = [];
  /** For each frame, the texts in its images. See `createFakeViewCapture`. */
  frameTexts: string[][] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  async startFile(settings: EncoderSettings) {
    if (!this.isReleased) throw new Error('releaseFile was not called for the previous file');
    Object.assign(this, { settings, isReleased: false, pcmChunks: [], frames: [], frameTexts: [] });
    writeText(this.fileSystem, settings.outputUri, 'started');
  }

  async appendBatch(pcm: Uint8Array, frames: DrawList[]) {
    this.pcmChunks.push(pcm);
    this.frames.push(...frames);
    this.frameTexts.push(...frames.map((frame) => this.readImageTexts(frame)));
  }

  async finishFile() {
    appendText(this.fileSystem, this.settings.outputUri, ', finished');
  }

  async releaseFile() {
    this.isReleased = true;
  }

  private readImageTexts(frame: DrawList) {
    const { imageDirectory } = this.settings.video!;
    return frame
      .filter((operation) => operation.kind === 'image')
      .map(({ imageName }) => readText(this.fileSystem, joinUri(imageDirectory, imageName)))
      .flatMap((json): string[] => JSON.parse(json));
  }
}
