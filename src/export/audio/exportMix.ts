import type { TaskControl } from '@/src/domain/tasks/blockTask';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { writeAllOrNone } from '@/src/storage/writeAllOrNone';

import { MAX_MASTERING_GAIN_DB } from './masteringGain';
import { measureMixLength } from './mixLength';
import { SPOOL_BYTES_PER_FRAME } from './MixSpool';
import { getWavByteCount, writeWavFile } from './outputFiles';
import { renderRange, type MixSource } from './renderRange';
import { writeMasteredMix } from './writeMasteredMix';

const WAV_CEILING_DBTP = -1;
/** AAC encoding raises true peaks, so its input is limited lower. */
export const AAC_CEILING_DBTP = -2.5;

export type MixRequest = MixSource & {
  /** In an existing directory. */
  outputUri: string;
  mastered: boolean;
  /** The highest true peak of a mastered mix. */
  ceilingDbtp?: number;
};

/**
 * Writes the mix as a stereo WAV file. Unmastered, it has the samples that playback has. Rejects
 * once `control.signal` is aborted, or with `InsufficientStorageError`, and then leaves no file.
 */
export async function exportMix(
  services: AudioStorageServices,
  request: MixRequest,
  control: TaskControl = {},
): Promise<void> {
  const { outputUri, mastered, ceilingDbtp = WAV_CEILING_DBTP } = request;
  const getFrameCount = await measureMixLength(services, request, control.signal);
  const endFrame = getFrameCount(mastered ? MAX_MASTERING_GAIN_DB : 0);
  const spoolBytes = mastered ? endFrame * SPOOL_BYTES_PER_FRAME : 0;
  const requiredBytes = getWavByteCount(endFrame) + spoolBytes;

  await writeAllOrNone(services.fileSystem, [outputUri], requiredBytes, () => {
    if (mastered) {
      return writeMasteredMix(services, { ...request, ceilingDbtp }, getFrameCount, control);
    }
    const range = { startFrame: 0, endFrame, hasLimiter: true };
    return writeWavFile(services, outputUri, endFrame, (appendBlock) =>
      renderRange(services, request, range, control, (block) => appendBlock(block, 1)),
    );
  });
}
