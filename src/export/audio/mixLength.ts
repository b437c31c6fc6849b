import { getMixEndFrame, getTailFrames } from '@/src/audio/render/mixEnd';
import { toLinearGain } from '@/src/domain/units';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';

import { renderRange, type MixSource } from './renderRange';

const TAIL_THRESHOLD_DB = -70;
const TAIL_BLOCK_FRAMES = 4096;
/** The tail of the loudest possible lane is under the threshold after this much decay. */
const MAX_DECAY_DB = 100;

/** Returns the frame count of an export that applies `gainDb` to the mix. */
export type MixLengthGetter = (gainDb: number) => number;

/** Renders only the end of the reverb lanes, so that an export knows its length beforehand. */
export async function measureMixLength(
  services: AudioStorageServices,
  { idea, directory }: MixSource,
  signal?: AbortSignal,
): Promise<MixLengthGetter> {
  const lanes = idea.lanes.map((lane) =>
    getTailFrames(lane, MAX_DECAY_DB) > 0 ? lane : { ...lane, muted: true },
  );
  const reverbSource = { idea: { ...idea, lanes }, directory };
  const endFrame = getMixEndFrame(reverbSource.idea, MAX_DECAY_DB);
  const tailFrames = endFrame - getMixEndFrame(reverbSource.idea, 0);
  const range = {
    startFrame: Math.max(0, endFrame - 2 * tailFrames),
    endFrame,
    blockFrames: TAIL_BLOCK_FRAMES,
  };

  const blocks: { startFrame: number; peak: number }[] = [];
  await renderRange(services, reverbSource, range, { signal }, (block, startFrame) =>
    blocks.push({ startFrame, peak: block.masterPeak }),
  );

  return (gainDb) => {
    const threshold = toLinearGain(TAIL_THRESHOLD_DB - gainDb);
    // The export ends with one whole block that is under the threshold.
    const endFrames = blocks
      .filter((block) => block.peak >= threshold)
      .map((block) => block.startFrame + 2 * TAIL_BLOCK_FRAMES);
    return Math.max(getMixEndFrame(idea, 0), ...endFrames);
  };
}
