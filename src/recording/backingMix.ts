import type { Idea } from '@/common/ideaSchema';
import { repeatBeatForFirstTake } from '@/src/domain/repeatBeat';
import { clearLaneRange } from '@/src/domain/clipRanges';

import type { RecordingPlan } from './takeJournal';

/** A short beat is repeated at least this far beyond the position. */
const REPEAT_AHEAD_SEC = 60;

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
      const idea = repeatBeatForFirstTake(plan.idea, coveredSec);
      backingMix = clearLaneRange(idea, plan.laneId, plan.startSec, plan.endSec ?? Infinity);
    }
    return backingMix;
  };
}
