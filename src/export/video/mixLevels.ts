import { isLaneAudible } from '@/src/domain/arrangement/lanes';
import { getIdeaDurationSec } from '@/src/domain/idea';
import { computeIdeaWaveform } from '@/src/domain/waveforms/ideaWaveform';
import { createOverviewPeaks } from '@/src/domain/waveforms/peaks';
import type { MixSource } from '@/src/export/audio/renderRange';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { loadPeaks } from '@/src/storage/loadPeaks';

export const LEVELS_PER_SECOND = 15;

/**
 * Returns the mix's levels from 0 to 1. They come from the stored peaks, so the preview has them
 * without a render, and the file has the same ones.
 */
export function loadMixLevels(
  services: AudioStorageServices,
  { idea, directory }: MixSource,
): number[] {
  const laneIds = idea.lanes.filter((lane) => isLaneAudible(idea, lane)).map((lane) => lane.id);
  const clips = idea.clips.filter((clip) => !clip.muted && laneIds.includes(clip.laneId));
  const audioFiles = idea.audioFiles
    .filter((audioFile) => clips.some((clip) => clip.audioFileId === audioFile.id))
    .map((audioFile) => {
      const peakCount = Math.ceil(audioFile.durationSec * LEVELS_PER_SECOND);
      const peaks = createOverviewPeaks(loadPeaks(services, directory, audioFile), peakCount);
      return { ...audioFile, peaks };
    });
  const levelCount = Math.ceil(getIdeaDurationSec({ clips }) * LEVELS_PER_SECOND);
  return computeIdeaWaveform({ ...idea, audioFiles }, levelCount);
}

/** Interpolates between the levels. It is 0 outside the mix. */
export function getLevelAt(levels: readonly number[], timeSec: number): number {
  const position = timeSec * LEVELS_PER_SECOND - 0.5;
  const index = Math.floor(position);
  const fraction = position - index;
  return (1 - fraction) * (levels[index] ?? 0) + fraction * (levels[index + 1] ?? 0);
}
