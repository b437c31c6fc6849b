import { ScratchBuffer } from '@/src/domain/tasks/ScratchBuffer';
import type { StereoBlock } from '@/src/services/AudioOutput';
import { joinUri, type FileHandle, type FileSystem } from '@/src/services/FileSystem';
import { createStagingUri } from '@/src/storage/libraryLayout';

const SAMPLE_BYTES = Float32Array.BYTES_PER_ELEMENT;
const CHANNEL_NAMES = ['left', 'right'] as const;

export const SPOOL_BYTES_PER_FRAME = SAMPLE_BYTES * CHANNEL_NAMES.length;

/** A mix in temporary files of float samples, so that mastering passes do not mix it again. */
export class MixSpool {
  private readonly directory: string;
  private readonly files: Record<keyof StereoBlock, FileHandle>;
  private readonly scratch = new ScratchBuffer();

  constructor(private readonly fileSystem: FileSystem) {
    this.directory = createStagingUri(fileSystem);
    fileSystem.createDirectory(this.directory);
    this.files = {
      left: fileSystem.createFile(joinUri(this.directory, 'left')),
      right: fileSystem.createFile(joinUri(this.directory, 'right')),
    };
  }

  writeBlock(block: StereoBlock, startFrame: number): void {
    for (const name of CHANNEL_NAMES) {
      const { buffer, byteOffset, byteLength } = block[name];
      const bytes = new Uint8Array(buffer, byteOffset, byteLength);
      this.files[name].write(startFrame * SAMPLE_BYTES, bytes);
    }
  }

  /** The next call overwrites the result. */
  readBlock(startFrame: number, endFrame: number): StereoBlock {
    this.scratch.reset();
    const frameCount = endFrame - startFrame;
    const readChannel = (file: FileHandle): Float32Array => {
      const scratch = this.scratch.allocateBytes(frameCount * SAMPLE_BYTES);
      const bytes = file.read(startFrame * SAMPLE_BYTES, scratch.length, scratch);
      return new Float32Array(bytes.buffer, bytes.byteOffset, frameCount);
    };
    return { left: readChannel(this.files.left), right: readChannel(this.files.right) };
  }

  dispose(): void {
    for (const name of CHANNEL_NAMES) this.files[name].close();
    this.fileSystem.remove(this.directory);
  }
}
