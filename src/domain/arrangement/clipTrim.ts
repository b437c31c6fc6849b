import type { AudioFile, Clip } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { MIN_CLIP_DURATION_SEC } from '@/common/limits';
import { getAudioFile } from '@/src/domain/idea';
import { getBarDurationSec } from '@/src/domain/timing/tempo';
import {
  moveEdge,
  shiftRange,
  type RangeEdge,
  type RangeLimits,
  type TimeRange,
} from '@/src/domain/timing/timeRanges';
import { toFrames, toSeconds } from '@/src/domain/units';

import { changeClip } from './clipEdits';
import { getClipFrames, getClipPeriodSec } from './clips';

/** The range between the trim handles: the clip's first repetition. */
export function getTrimRange(clip: Clip): TimeRange {
  return { startSec: clip.startSec, endSec: clip.startSec + getClipPeriodSec(clip) };
}

/** The whole audio file, aligned with the clip's first repetition. `startSec` can be negative. */
export function getUntrimmedClip(clip: Clip, { durationSec }: AudioFile): Clip {
  const { startFrame, inFrame, outFrame } = getClipFrames(clip);
  const hiddenFrames = clip.reversed ? toFrames(durationSec) - outFrame : inFrame;
  return {
    ...clip,
    startSec: toSeconds(startFrame - hiddenFrames),
    inSec: 0,
    outSec: toSeconds(toFrames(durationSec)),
    loopCount: 1,
    fadeInSec: 0,
    fadeOutSec: 0,
  };
}

export function getTrimLimits(clip: Clip, audioFile: AudioFile): RangeLimits {
  return {
    ...getTrimRange(getUntrimmedClip(clip, audioFile)),
    minDurationSec: MIN_CLIP_DURATION_SEC,
  };
}

/** Moves everything that has a timeline position. */
function shiftIdea(idea: Idea, offsetSec: number): Idea {
  if (offsetSec === 0) return idea;
  const { loopRegion } = idea;
  // A sum of seconds can round to the next frame, which would make adjacent clips overlap.
  const shiftStart = (startSec: number): number =>
    toSeconds(toFrames(startSec) + toFrames(offsetSec));
  return {
    ...idea,
    clips: idea.clips.map((clip) => ({ ...clip, startSec: shiftStart(clip.startSec) })),
    takes: idea.takes.map((take) => ({ ...take, startSec: shiftStart(take.startSec) })),
    loopRegion: loopRegion && { ...loopRegion, ...shiftRange(loopRegion, offsetSec) },
    lyricLines: idea.lyricLines.map((line) =>
      line.stampSec === null ? line : { ...line, stampSec: line.stampSec + offsetSec },
    ),
  };
}

type TrimResult = {
  idea: Idea;
  /** How much later everything has moved, in whole bars, to make room for audio before 0:00. */
  shiftSec: number;
};

/** Moves one trim handle to the timeline position `positionSec`. The audio stays on its beat. */
export function trimClip(idea: Idea, clip: Clip, edge: RangeEdge, positionSec: number): TrimResult {
  const { startFrame, inFrame, outFrame, periodFrames } = getClipFrames(clip);
  const endFrame = startFrame + periodFrames;
  const range = moveEdge(
    { startSec: toSeconds(startFrame), endSec: toSeconds(endFrame) },
    edge,
    toSeconds(toFrames(positionSec)),
    getTrimLimits(clip, getAudioFile(idea, clip.audioFileId)),
  );
  const headFrames = toFrames(range.startSec) - startFrame;
  const tailFrames = endFrame - toFrames(range.endSec);
  if (headFrames === 0 && tailFrames === 0) return { idea, shiftSec: 0 };

  const startSec = toSeconds(startFrame + headFrames);
  const barSec = getBarDurationSec(idea);
  const shiftSec = toSeconds(toFrames(Math.max(0, Math.ceil(-startSec / barSec)) * barSec));
  const changes = {
    startSec: startSec + shiftSec,
    inSec: toSeconds(inFrame + (clip.reversed ? tailFrames : headFrames)),
    outSec: toSeconds(outFrame - (clip.reversed ? headFrames : tailFrames)),
  };
  return { idea: changeClip(shiftIdea(idea, shiftSec), clip, changes), shiftSec };
}
