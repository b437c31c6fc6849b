import { getBarDurationSec, type Meter } from '@/src/domain/timing/tempo';
import type { TimeRange } from '@/src/domain/timing/timeRanges';
import { toSeconds } from '@/src/domain/units';

const DEFAULT_BAR_COUNT = 2;

/** The shortest region is one beat at the highest tempo. */
export const LOOP_REGION_LIMITS = { startSec: 0, endSec: Infinity, minDurationSec: 0.25 };

/** Returns `DEFAULT_BAR_COUNT` bars, starting with the bar that contains `positionSec`. */
export function getDefaultLoopRange(meter: Meter, positionSec: number): TimeRange {
  const barSec = getBarDurationSec(meter);
  // A position that rounding to frames has left just before a bar line counts as on it.
  const barIndex = Math.max(0, Math.floor((positionSec + toSeconds(1)) / barSec));
  return { startSec: barIndex * barSec, endSec: (barIndex + DEFAULT_BAR_COUNT) * barSec };
}
