import { MAX_LANE_COUNT } from '@/common/limits';
import { getClipDurationSec } from '@/src/domain/arrangement/clips';
import { createLocalId } from '@/src/domain/ids';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { IdeaRepository } from '@/src/storage/IdeaRepository';

import type { VocalDescription } from './IdeaDescription';
import { seedIdea } from './seedIdea';

// 15 × 13 + 5 = 200 clips. At 120 BPM, 5 clips of 15 four-bar loops last 10 minutes.
const CLIPS_PER_VOCAL_LANE = 13;
const VOCAL_CLIP_INTERVAL_BARS = 23;
const BEAT_CLIP_COUNT = 5;

function describeVocal(laneIndex: number): VocalDescription {
  return {
    lane: { gainDb: -8, pan: ((laneIndex % 5) - 2) / 4 },
    phrase: { style: laneIndex % 2 === 0 ? 'rap' : 'sung', bars: 2, seed: laneIndex + 1 },
    startBars: Array.from(
      { length: CLIPS_PER_VOCAL_LANE },
      (_, clipIndex) => clipIndex * VOCAL_CLIP_INTERVAL_BARS + (laneIndex % 3) / 2,
    ),
    clip: { loopCount: 4 + (laneIndex % 8) },
  };
}

/** One idea of 16 lanes, 200 clips and 10 minutes. */
export function seedLargeIdea(services: AudioStorageServices): void {
  const idea = seedIdea(services, {
    feedIndex: 0,
    name: 'Posse cut',
    ageHours: 1,
    bpm: 120,
    rootNote: 57,
    beat: { groove: 'boomBap', loopCount: 15 },
    vocals: Array.from({ length: MAX_LANE_COUNT - 1 }, (_, laneIndex) => describeVocal(laneIndex)),
  });
  const beatClip = idea.clips.at(-1)!;
  const beatClipCopies = Array.from({ length: BEAT_CLIP_COUNT - 1 }, (_, copyIndex) => ({
    ...beatClip,
    id: createLocalId(),
    startSec: (copyIndex + 1) * getClipDurationSec(beatClip),
  }));
  const clips = [...idea.clips, ...beatClipCopies];
  new IdeaRepository(services.fileSystem).saveIdea({ ...idea, clips });
}
