import type { Clip } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { MAX_LOOP_COUNT, MIN_CLIP_DURATION_SEC } from '@/common/limits';
import { getAudioFile } from '@/src/domain/idea';
import { getBarDurationSec } from '@/src/domain/timing/tempo';
import { toSeconds } from '@/src/domain/units';

import { assignIdAndFades } from './clipRanges';
import { getClipEndSec, getClipFrames, getClipPeriodSec } from './clips';
import { findBeatLane } from './lanes';

const MAX_REPEATED_BEAT_SEC = 30;
/** A loop whose duration is this close to the grid's does not drift audibly. */
const PERIOD_TOLERANCE_SEC = 0.001;
/** A last bar that lacks at most this fraction is completed with a rest, not left out. */
const MAX_REST_BARS = 0.25;

/** `opening` plays once. Then `clip` starts every `periodSec`. */
type BeatLoop = { opening: Clip[]; clip: Clip; periodSec: number };

function isWholeMultiple(durationSec: number, unitSec: number): boolean {
  const roundedSec = Math.round(durationSec / unitSec) * unitSec;
  return Math.abs(durationSec - roundedSec) < PERIOD_TOLERANCE_SEC;
}

/** Finds the clip's whole bars. They are at the audio's own tempo, which the idea may not have. */
function findBeatLoop(idea: Idea, clip: Clip): BeatLoop {
  const wholeClip = { opening: [], clip, periodSec: getClipPeriodSec(clip) };
  const { bpm, firstBeatSec } = getAudioFile(idea, clip.audioFileId);
  if (bpm === null || firstBeatSec === null || clip.reversed || clip.loopCount > 1)
    return wholeClip;

  const barSec = getBarDurationSec({ ...idea, bpm });
  const isWholeBars = [barSec, getBarDurationSec(idea)].some((unitSec) =>
    isWholeMultiple(wholeClip.periodSec, unitSec),
  );
  const skippedBarCount = Math.ceil((clip.inSec - firstBeatSec - MIN_CLIP_DURATION_SEC) / barSec);
  const downbeatSec = firstBeatSec + skippedBarCount * barSec;
  const inSec = downbeatSec - clip.inSec < MIN_CLIP_DURATION_SEC ? clip.inSec : downbeatSec;
  const periodSec = Math.floor((clip.outSec - inSec) / barSec + MAX_REST_BARS) * barSec;
  if (isWholeBars || periodSec <= 0) return wholeClip;

  const startSec = clip.startSec + (inSec - clip.inSec);
  return {
    opening: inSec > clip.inSec ? [{ ...clip, outSec: inSec }] : [],
    clip: { ...clip, startSec, inSec, outSec: Math.min(clip.outSec, inSec + periodSec) },
    periodSec,
  };
}

function createRepetitions({ clip, periodSec }: BeatLoop, endSec: number): Clip[] {
  // A clip loops without a rest and at most MAX_LOOP_COUNT times, so further clips follow it.
  const hasRest = periodSec - getClipPeriodSec(clip) > PERIOD_TOLERANCE_SEC;
  const maxLoopCount = hasRest ? 1 : MAX_LOOP_COUNT;
  const { inFrame, outFrame, periodFrames } = getClipFrames(clip);
  const stepSec = hasRest ? periodSec : toSeconds(periodFrames);
  const repetitionCount = Math.ceil((endSec - clip.startSec) / stepSec);
  return Array.from({ length: Math.ceil(repetitionCount / maxLoopCount) }, (_, index) => ({
    ...clip,
    inSec: toSeconds(inFrame),
    outSec: toSeconds(outFrame),
    startSec: clip.startSec + index * maxLoopCount * stepSec,
    loopCount: Math.min(maxLoopCount, repetitionCount - index * maxLoopCount),
  }));
}

/** Repeats a short beat until `endSec`, if the beat is one clip. */
export function repeatShortBeat(idea: Idea, endSec: number): Idea {
  const beatLane = findBeatLane(idea);
  const [clip, ...otherBeatClips] = idea.clips.filter(({ laneId }) => laneId === beatLane?.id);
  if (!clip || otherBeatClips.length > 0) return idea;
  if (getClipPeriodSec(clip) >= MAX_REPEATED_BEAT_SEC) return idea;

  const loop = findBeatLoop(idea, clip);
  if (endSec <= getClipEndSec(loop.clip)) return idea;

  const parts = [...loop.opening, ...createRepetitions(loop, endSec)];
  const beatClips = assignIdAndFades(clip, parts);
  return { ...idea, clips: [...idea.clips.filter((other) => other !== clip), ...beatClips] };
}
