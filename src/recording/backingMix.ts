import type { Idea } from '@/common/ideaSchema';
import { clearLaneRange } from '@/src/domain/arrangement/clipRanges';
import { repeatShortBeat } from '@/src/domain/arrangement/repeatBeat';
import { isTakeUsed } from '@/src/domain/arrangement/takes';

import type { RecordingPlan } from './takeJournal';

/** A short beat is repeated at least this far beyond the position. */
const REPEAT_AHEAD_SEC = 60;

function clearRecordedRange(idea: Idea, { laneId, startSec, endSec }: RecordingPlan): Idea {
  return clearLaneRange(idea, laneId, startSec, endSec ?? Infinity);
}

/** A take counts as the first if no other plays beside it, so a retake after a false start does. */
export function repeatBeatForFirstTake(idea: Idea, plan: RecordingPlan, endSec: number): Idea {
  const clearedIdea = clearRecordedRange(idea, plan);
  const hasOtherTake = idea.takes.some((take) => isTakeUsed(clearedIdea, take));
  return hasOtherTake ? idea : repeatShortBeat(idea, endSec);
}

/**
 * Returns a getter for what the performer hears at a position: the idea with the recorded lane
 * silent where the take goes, and a short beat repeating for as long as the take lasts.
 */
export function createBackingMixGetter(plan: RecordingPlan): (positionSec: number) => Idea {
  let backingMix = plan.idea;
  let coveredSec = -Infinity;
  return (positionSec) => {
    if (positionSec + REPEAT_AHEAD_SEC > coveredSec) {
      coveredSec = positionSec + 2 * REPEAT_AHEAD_SEC;
      backingMix = clearRecordedRange(repeatBeatForFirstTake(plan.idea, plan, coveredSec), plan);
    }
    return backingMix;
  };
}
