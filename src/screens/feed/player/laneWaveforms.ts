import type { Idea } from '@/common/ideaSchema';
import { isLaneAudible } from '@/src/domain/arrangement/lanes';
import { getIdeaDurationSec } from '@/src/domain/idea';
import { computeIdeaWaveform } from '@/src/domain/waveforms/ideaWaveform';
import { createOverviewPeaks } from '@/src/domain/waveforms/peaks';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';
import { loadPeaks } from '@/src/storage/loadPeaks';

const MAX_WAVEFORM_COUNT = 4;
const PEAK_COUNT = 256;

type LaneWaveform = { laneId: string; colour: string; peaks: number[] };

/** The manifest's peaks are too coarse for the width of a row. */
function loadFinerPeaks(services: AudioStorageServices, idea: Idea): Idea {
  const directory = getIdeaDirectory(services.fileSystem, idea.id);
  const audioFiles = idea.audioFiles
    .filter(({ id }) => idea.clips.some((clip) => clip.audioFileId === id))
    .map((audioFile) => ({
      ...audioFile,
      peaks: createOverviewPeaks(loadPeaks(services, directory, audioFile), PEAK_COUNT),
    }));
  return { ...idea, audioFiles };
}

/** One waveform for each audible lane. The last also includes the lanes beyond the limit. */
export function loadLaneWaveforms(
  services: AudioStorageServices,
  storedIdea: Idea,
): LaneWaveform[] {
  const idea = loadFinerPeaks(services, storedIdea);
  const unmutedClips = idea.clips.filter((clip) => !clip.muted);
  const lanes = idea.lanes.filter(
    (lane) => isLaneAudible(idea, lane) && unmutedClips.some((clip) => clip.laneId === lane.id),
  );

  return lanes.slice(0, MAX_WAVEFORM_COUNT).map((lane, index) => {
    const group = index === MAX_WAVEFORM_COUNT - 1 ? lanes.slice(index) : [lane];
    const clips = unmutedClips.filter((clip) => group.some(({ id }) => id === clip.laneId));
    const coveredFraction = getIdeaDurationSec({ clips }) / getIdeaDurationSec(idea);
    const peaks = computeIdeaWaveform({ ...idea, clips }, Math.ceil(coveredFraction * PEAK_COUNT));
    return {
      laneId: lane.id,
      colour: group.at(-1)!.colour,
      peaks: Array.from({ length: PEAK_COUNT }, (_, peakIndex) => peaks[peakIndex] ?? 0),
    };
  });
}
