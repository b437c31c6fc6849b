import type { AudioFile, Clip, Take } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';

import { repeatBeatForFirstTake } from './beat';
import { putClip } from './clipRanges';
import { createClip } from './clips';

export function getTakeEndSec(take: Take): number {
  return take.startSec + take.outSec - take.inSec;
}

/** Creates the clip that plays a take where it was performed. */
export function createTakeClip(take: Take): Clip {
  const { laneId, audioFileId, startSec, inSec, outSec, gainDb } = take;
  return createClip({ laneId, audioFileId, startSec, inSec, outSec, gainDb });
}

/** Adds a new take and its clip, which trims whatever is beneath it. */
export function addTake(idea: Idea, take: Take, audioFile: AudioFile): Idea {
  return {
    ...putClip(repeatBeatForFirstTake(idea, getTakeEndSec(take)), createTakeClip(take)),
    audioFiles: [...idea.audioFiles, audioFile],
    takes: [...idea.takes, take],
  };
}
