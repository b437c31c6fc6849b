import type { Clip } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { MAX_LOOP_COUNT, MIN_CLIP_DURATION_SEC } from '@/common/limits';
import { createLocalId } from '@/src/domain/ids';
import { clampValue, toFrames, toSeconds } from '@/src/domain/units';

import { clampFades, putClip, sliceClip } from './clipRanges';
import { clampClipGain, getClipFrames } from './clips';

export type ClipChanges = Partial<Omit<Clip, 'id' | 'audioFileId'>>;

export function findClip(idea: Pick<Idea, 'clips'>, clipId: string | null): Clip | undefined {
  return idea.clips.find((clip) => clip.id === clipId);
}

/**
 * Applies `changes` within the clip limits, and trims whatever the clip then covers. Returns
 * `idea` itself if no field changes.
 */
export function changeClip(idea: Idea, clip: Clip, changes: ClipChanges): Idea {
  const requested = { ...clip, ...changes };
  const changed = clampFades({
    ...requested,
    startSec: Math.max(0, requested.startSec),
    loopCount: clampValue(requested.loopCount, 1, MAX_LOOP_COUNT),
    gainDb: clampClipGain(requested.gainDb),
  });
  const fields = Object.keys(changes) as (keyof ClipChanges)[];
  return fields.every((field) => changed[field] === clip[field]) ? idea : putClip(idea, changed);
}

/**
 * Returns where a split at `positionSec` cuts, or null if that is not inside the clip. Near a loop
 * seam it cuts at the seam, because a part under the minimum duration would be lost.
 */
export function findSplitSec(clip: Clip, positionSec: number): number | null {
  const { startFrame, endFrame, periodFrames } = getClipFrames(clip);
  const frame = toFrames(positionSec);
  const seamFrame = startFrame + Math.round((frame - startFrame) / periodFrames) * periodFrames;
  const isNearSeam = Math.abs(frame - seamFrame) < toFrames(MIN_CLIP_DURATION_SEC);
  const splitFrame = isNearSeam ? seamFrame : frame;
  return splitFrame > startFrame && splitFrame < endFrame ? toSeconds(splitFrame) : null;
}

/** The part that starts at the cut keeps the clip's id, so it stays selected for the next cut. */
export function splitClip(idea: Idea, clip: Clip, positionSec: number): Idea {
  const splitSec = findSplitSec(clip, positionSec);
  if (splitSec === null) return idea;
  const parts = [
    ...sliceClip({ ...clip, id: createLocalId() }, 0, splitSec),
    ...sliceClip(clip, splitSec, Infinity),
  ];
  return { ...idea, clips: idea.clips.flatMap((other) => (other.id === clip.id ? parts : other)) };
}

/**
 * Returns a copy that follows `clip`. With `stepSec`, it is a whole number of steps later, so it
 * keeps its timing against the beat.
 */
export function createClipCopy(clip: Clip, stepSec: number | null): Clip {
  const { startFrame, endFrame } = getClipFrames(clip);
  if (stepSec === null) return { ...clip, id: createLocalId(), startSec: toSeconds(endFrame) };
  // Rounding to frames can lengthen each repetition by one frame, which must not add a step.
  const stepCount = Math.ceil(toSeconds(endFrame - startFrame - clip.loopCount) / stepSec);
  const startSec = Math.max(toSeconds(endFrame), clip.startSec + stepCount * stepSec);
  return { ...clip, id: createLocalId(), startSec };
}

export function deleteClip(idea: Idea, clip: Clip): Idea {
  return { ...idea, clips: idea.clips.filter((other) => other.id !== clip.id) };
}
