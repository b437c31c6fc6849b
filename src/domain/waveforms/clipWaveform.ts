import type { Clip } from '@/common/arrangementSchemas';
import { getClipDurationSec, getClipFileSec } from '@/src/domain/arrangement/clips';
import { toLinearGain } from '@/src/domain/units';

import { getRangePeak, PEAKS_PER_SECOND } from './peaks';

function getFadeGain(clip: Clip, offsetSec: number): number {
  const remainingSec = getClipDurationSec(clip) - offsetSec;
  if (offsetSec < clip.fadeInSec) return offsetSec / clip.fadeInSec;
  return remainingSec < clip.fadeOutSec ? remainingSec / clip.fadeOutSec : 1;
}

/**
 * Returns the linear peak that `clip` plays in the `spanSec` around a timeline position, after
 * trim, reverse, loop, fades and gain. It is 0 outside the clip.
 */
export function getClipPeak(
  clip: Clip,
  peaks: Uint8Array,
  positionSec: number,
  spanSec: number,
): number {
  const offsetSec = positionSec - clip.startSec;
  if (offsetSec < 0 || offsetSec >= getClipDurationSec(clip)) return 0;

  const fileSec = getClipFileSec(clip, offsetSec);
  const filePeak = getRangePeak(
    peaks,
    Math.floor(Math.max(clip.inSec, fileSec - spanSec / 2) * PEAKS_PER_SECOND),
    Math.ceil(Math.min(clip.outSec, fileSec + spanSec / 2) * PEAKS_PER_SECOND),
  );
  return Math.min(1, filePeak * toLinearGain(clip.gainDb) * getFadeGain(clip, offsetSec));
}
