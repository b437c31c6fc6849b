import type { Clip } from '@/common/arrangementSchemas';
import { MAX_CLIP_GAIN_DB, MIN_CLIP_GAIN_DB } from '@/common/limits';
import { createLocalId } from '@/src/domain/ids';
import { clampValue, toFrames } from '@/src/domain/units';

type RequiredClipFields = Pick<Clip, 'laneId' | 'audioFileId' | 'outSec'>;

/** Creates a clip in which every omitted field is neutral. */
export function createClip(fields: RequiredClipFields & Partial<Clip>): Clip {
  return {
    id: createLocalId(),
    startSec: 0,
    inSec: 0,
    reversed: false,
    fadeInSec: 0,
    fadeOutSec: 0,
    loopCount: 1,
    muted: false,
    gainDb: 0,
    ...fields,
  };
}

export function clampClipGain(gainDb: number): number {
  return clampValue(gainDb, MIN_CLIP_GAIN_DB, MAX_CLIP_GAIN_DB);
}

/** Duration of one repetition. */
export function getClipPeriodSec(clip: Clip): number {
  'worklet';
  return clip.outSec - clip.inSec;
}

/** Duration of all repetitions. */
export function getClipDurationSec(clip: Clip): number {
  'worklet';
  return getClipPeriodSec(clip) * clip.loopCount;
}

export function getClipEndSec(clip: Clip): number {
  'worklet';
  return clip.startSec + getClipDurationSec(clip);
}

/** The position in the audio file that plays `offsetSec` after the clip's start. */
export function getClipFileSec(clip: Clip, offsetSec: number): number {
  const phaseSec = offsetSec % getClipPeriodSec(clip);
  return clip.reversed ? clip.outSec - phaseSec : clip.inSec + phaseSec;
}

export type ClipFrames = {
  /** `startFrame` and `endFrame` are on the timeline; `inFrame` and `outFrame` are in the file. */
  startFrame: number;
  endFrame: number;
  inFrame: number;
  outFrame: number;
  periodFrames: number;
};

/** The frames that a clip plays. Edits and the renderer both use this rounding. */
export function getClipFrames(clip: Clip): ClipFrames {
  const startFrame = toFrames(clip.startSec);
  const inFrame = toFrames(clip.inSec);
  const outFrame = toFrames(clip.outSec);
  const periodFrames = outFrame - inFrame;
  const endFrame = startFrame + periodFrames * clip.loopCount;
  return { startFrame, endFrame, inFrame, outFrame, periodFrames };
}
