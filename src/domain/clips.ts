import type { Clip } from '@/common/arrangementSchemas';

import { createLocalId } from './ids';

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
