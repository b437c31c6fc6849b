import type { Clip } from '@/common/arrangementSchemas';
import { createClip } from '@/src/domain/arrangement/clips';
import { findLaneGainDb } from '@/src/domain/arrangement/takeGain';
import { getTakeEndSec } from '@/src/domain/arrangement/takes';
import { getBarDurationSec } from '@/src/domain/timing/tempo';
import { clampValue } from '@/src/domain/units';

import type { TakeRecorder } from './TakeRecorder';

function getPassDurationSec({ plan }: TakeRecorder): number {
  return (plan.endSec ?? Infinity) - plan.startSec;
}

function countCompletePasses(recorder: TakeRecorder): number {
  if (!recorder.plan.isLooping) return 0;
  return Math.floor(Math.max(0, recorder.getRecordedSec()) / getPassDurationSec(recorder));
}

/** The number of the running take among the takes of its lane and part of the song, from 1. */
export function getLiveTakeNumber(recorder: TakeRecorder): number {
  const { idea, laneId, startSec, endSec } = recorder.plan;
  const partEndSec = endSec ?? startSec + getBarDurationSec(idea);
  const earlierTakes = idea.takes.filter(
    (take) =>
      take.laneId === laneId && take.startSec < partEndSec && getTakeEndSec(take) > startSec,
  );
  return earlierTakes.length + countCompletePasses(recorder) + 1;
}

/** A clip for drawing what the running pass has captured. It is empty during the count-in. */
export function createLiveClip(recorder: TakeRecorder): Clip {
  const { plan, inSec } = recorder.getJournal();
  const passSec = getPassDurationSec(recorder);
  const passOffsetSec = plan.isLooping ? countCompletePasses(recorder) * passSec : 0;
  const durationSec = clampValue(recorder.getRecordedSec() - passOffsetSec, 0, passSec);
  return createClip({
    laneId: plan.laneId,
    audioFileId: plan.audioFileId,
    startSec: plan.startSec,
    inSec: inSec + passOffsetSec,
    outSec: inSec + passOffsetSec + durationSec,
    gainDb: findLaneGainDb(plan.idea, plan) ?? 0,
  });
}
