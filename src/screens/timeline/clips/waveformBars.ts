import type { Clip } from '@/common/arrangementSchemas';
import { buildWaveformPath } from '@/src/components/waveformPath';
import { getClipEndSec } from '@/src/domain/arrangement/clips';
import { getClipPeak } from '@/src/domain/waveforms/clipWaveform';
import { BAR_PITCH, SIZES } from '@/src/theme/metrics';

import { TILE_WIDTH } from '../canvas/tiles';

/** Under 1, so that quiet syllables stay visible beside loud ones. */
const HEIGHT_EXPONENT = 0.75;

/**
 * The left edge, in points from 0:00, of a clip's first bar within a tile. Bars are aligned to
 * 0:00, so that a trim or a split does not move them, and belong to the clip at their centre.
 */
export function getFirstBarX(startSec: number, tileIndex: number, pointsPerSecond: number): number {
  const barIndex = Math.ceil((startSec * pointsPerSecond) / BAR_PITCH - 0.5);
  return Math.max(barIndex * BAR_PITCH, tileIndex * TILE_WIDTH);
}

/** The heights, from 0 to 1, of a clip's bars within a tile. */
export function getBarHeights(
  clip: Clip,
  peaks: Uint8Array,
  tileIndex: number,
  pointsPerSecond: number,
): number[] {
  const barSec = BAR_PITCH / pointsPerSecond;
  const firstX = getFirstBarX(clip.startSec, tileIndex, pointsPerSecond);
  const heights: number[] = [];
  for (let x = firstX; x < (tileIndex + 1) * TILE_WIDTH; x += BAR_PITCH) {
    const positionSec = (x + BAR_PITCH / 2) / pointsPerSecond;
    if (positionSec >= getClipEndSec(clip)) break;
    heights.push(getClipPeak(clip, peaks, positionSec, barSec) ** HEIGHT_EXPONENT);
  }
  return heights;
}

/** An SVG path for a stroke of `SIZES.waveformBar`, with the first bar at its left edge. */
export function buildBarsPath(barHeights: readonly number[], height: number): string {
  const barCount = barHeights.length;
  const layout = { width: barCount * BAR_PITCH, height, barWidth: SIZES.waveformBar, barCount };
  return buildWaveformPath(barHeights, layout);
}
