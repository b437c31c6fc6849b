import { ScratchBuffer } from '@/src/domain/tasks/ScratchBuffer';
import type { StereoBlock } from '@/src/services/AudioOutput';
import type { FileSystem } from '@/src/services/FileSystem';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { hasFreeSpace } from '@/src/storage/files';
import {
  BYTES_PER_SAMPLE,
  createWavHeader,
  getFrameByteOffset,
  WAV_HEADER_BYTES,
} from '@/src/storage/wavFormat';

const CHANNEL_COUNT = 2;

/** An export does not fit in the free storage. */
export class InsufficientStorageError extends Error {
  constructor(readonly requiredBytes: number) {
    super(`requiredBytes (${requiredBytes}) exceeds the free storage`);
  }
}

export function getWavByteCount(frameCount: number): number {
  return getFrameByteOffset(frameCount, CHANNEL_COUNT);
}

export function checkFreeSpace(fileSystem: FileSystem, requiredBytes: number): void {
  if (!hasFreeSpace(fileSystem, requiredBytes)) throw new InsufficientStorageError(requiredBytes);
}

/** Runs `writeFiles` if `requiredBytes` are free, and removes `uris` if it rejects. */
export async function writeAllOrNone(
  fileSystem: FileSystem,
  uris: string[],
  requiredBytes: number,
  writeFiles: () => Promise<void>,
): Promise<void> {
  checkFreeSpace(fileSystem, requiredBytes);
  try {
    await writeFiles();
  } catch (error) {
    const isStorageFull = !hasFreeSpace(fileSystem);
    for (const uri of uris) fileSystem.remove(uri);
    throw isStorageFull ? new InsufficientStorageError(requiredBytes) : error;
  }
}

export type BlockWriter = (block: StereoBlock, gain: number) => void;

/** Creates a stereo WAV file, to which `writeBlocks` appends exactly `frameCount` frames. */
export async function writeWavFile<Result>(
  { audioDsp, fileSystem }: AudioStorageServices,
  uri: string,
  frameCount: number,
  writeBlocks: (appendBlock: BlockWriter) => Promise<Result>,
): Promise<Result> {
  const file = fileSystem.createFile(uri);
  const scratch = new ScratchBuffer();
  let offset = WAV_HEADER_BYTES;
  try {
    file.write(0, createWavHeader(frameCount, CHANNEL_COUNT));
    return await writeBlocks(({ left, right }, gain) => {
      scratch.reset();
      const pcm = scratch.allocateBytes(left.length * CHANNEL_COUNT * BYTES_PER_SAMPLE);
      file.write(offset, audioDsp.encodePcm([left, right], gain, pcm));
      offset += pcm.length;
    });
  } finally {
    file.close();
  }
}
