import { ScratchBuffer } from '@/src/domain/tasks/ScratchBuffer';
import type { StereoBlock } from '@/src/services/AudioOutput';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import {
  BYTES_PER_SAMPLE,
  createWavHeader,
  getFrameByteOffset,
  WAV_HEADER_BYTES,
} from '@/src/storage/wavFormat';

const CHANNEL_COUNT = 2;

export function getWavByteCount(frameCount: number): number {
  return getFrameByteOffset(frameCount, CHANNEL_COUNT);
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
