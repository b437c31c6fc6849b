import type { Clip } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { MIN_CLIP_DURATION_SEC } from '@/common/limits';
import { createLocalId } from '@/src/domain/ids';
import { containsPosition, type TimeRange } from '@/src/domain/timing/timeRanges';
import { toFrames, toSeconds } from '@/src/domain/units';

import { getClipDurationSec, getClipEndSec, getClipFrames, type ClipFrames } from './clips';

export function getClipRange(clip: Clip): TimeRange {
  return { startSec: clip.startSec, endSec: getClipEndSec(clip) };
}

/**
 * Returns the lane's clip at `positionSec`. Where there is none, a clip that is shorter than
 * `minDurationSec` counts as being that long, so that it can still be touched.
 */
export function findClipAt(
  idea: Pick<Idea, 'clips'>,
  laneId: string,
  positionSec: number,
  minDurationSec: number,
): Clip | undefined {
  const laneClips = idea.clips.filter((clip) => clip.laneId === laneId);
  const isNear = (clip: Clip): boolean =>
    Math.abs(clip.startSec + getClipDurationSec(clip) / 2 - positionSec) <= minDurationSec / 2;
  return (
    laneClips.find((clip) => containsPosition(getClipRange(clip), positionSec)) ??
    laneClips.find(isNear)
  );
}

export function clampFades(clip: Clip): Clip {
  const maxFadeSec = getClipDurationSec(clip) / 2;
  return {
    ...clip,
    fadeInSec: Math.min(clip.fadeInSec, maxFadeSec),
    fadeOutSec: Math.min(clip.fadeOutSec, maxFadeSec),
  };
}

/** Makes consecutive `parts` stand for `clip`: the first keeps its id, and the outer its fades. */
export function assignIdAndFades(clip: Clip, parts: readonly Clip[]): Clip[] {
  return parts.map((part, index) =>
    clampFades({
      ...part,
      id: index === 0 ? clip.id : createLocalId(),
      fadeInSec: index === 0 ? clip.fadeInSec : 0,
      fadeOutSec: index === parts.length - 1 ? clip.fadeOutSec : 0,
    }),
  );
}

/** The range is either within one repetition or a whole number of repetitions. */
function createPart(clip: Clip, frames: ClipFrames, startFrame: number, endFrame: number): Clip {
  const phase = (startFrame - frames.startFrame) % frames.periodFrames;
  const periodFrames = Math.min(endFrame - startFrame, frames.periodFrames);
  const inFrame = clip.reversed ? frames.outFrame - phase - periodFrames : frames.inFrame + phase;
  return clampFades({
    ...clip,
    startSec: toSeconds(startFrame),
    inSec: toSeconds(inFrame),
    outSec: toSeconds(inFrame + periodFrames),
    loopCount: (endFrame - startFrame) / periodFrames,
    fadeInSec: startFrame === frames.startFrame ? clip.fadeInSec : 0,
    fadeOutSec: endFrame === frames.endFrame ? clip.fadeOutSec : 0,
  });
}

/**
 * Returns the clips that play what `clip` plays between two timeline positions: up to three for a
 * looped clip. The first keeps the clip's id. A part under the minimum duration is left out.
 */
export function sliceClip(clip: Clip, startSec: number, endSec: number): Clip[] {
  const frames = getClipFrames(clip);
  const startFrame = Math.max(frames.startFrame, toFrames(startSec));
  const endFrame = Math.min(frames.endFrame, toFrames(endSec));
  if (endFrame <= startFrame) return [];
  if (startFrame === frames.startFrame && endFrame === frames.endFrame) return [clip];

  const roundToSeam = (frame: number, round: (value: number) => number): number =>
    frames.startFrame +
    round((frame - frames.startFrame) / frames.periodFrames) * frames.periodFrames;
  const firstSeamFrame = Math.min(endFrame, roundToSeam(startFrame, Math.ceil));
  const lastSeamFrame = Math.max(firstSeamFrame, roundToSeam(endFrame, Math.floor));
  const ranges = [
    [startFrame, firstSeamFrame],
    [firstSeamFrame, lastSeamFrame],
    [lastSeamFrame, endFrame],
  ] as const;

  return ranges
    .filter(([fromFrame, toFrame]) => toFrame - fromFrame >= toFrames(MIN_CLIP_DURATION_SEC))
    .map(([fromFrame, toFrame], index) => ({
      ...createPart(clip, frames, fromFrame, toFrame),
      id: index === 0 ? clip.id : createLocalId(),
    }));
}

/** Trims, splits or removes the lane's clips so that none plays between the two positions. */
export function clearLaneRange(idea: Idea, laneId: string, startSec: number, endSec: number): Idea {
  const clips = idea.clips.flatMap((clip) => {
    if (clip.laneId !== laneId) return [clip];
    const parts = [...sliceClip(clip, 0, startSec), ...sliceClip(clip, endSec, Infinity)];
    return parts.map((part, index) => (index === 0 ? part : { ...part, id: createLocalId() }));
  });
  return { ...idea, clips };
}

/** Adds `clip`, or replaces the clip with its id, and trims whatever is beneath it. */
export function putClip(idea: Idea, clip: Clip): Idea {
  const otherClips = idea.clips.filter((other) => other.id !== clip.id);
  const endSec = toSeconds(getClipFrames(clip).endFrame);
  const cleared = clearLaneRange(
    { ...idea, clips: otherClips },
    clip.laneId,
    clip.startSec,
    endSec,
  );
  return { ...cleared, clips: [...cleared.clips, clip] };
}
