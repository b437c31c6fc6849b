import { clampValue } from '@/src/domain/units';
import type { Bounds, DrawList, DrawOperation } from '@/src/services/MediaEncoder';

import { getLevelAt, LEVELS_PER_SECOND } from './mixLevels';
import type { VideoScene } from './videoScene';

/** A bar's width as a fraction of the distance between bars. */
const BAR_FILL = 0.56;
const SCROLLING_BAR_COUNT = 40;
const UPCOMING_OPACITY = 0.3;
const EDGE_FADE_BAR_COUNT = 3;
const MIRRORED_BAR_COUNT = 27;
/** Each bar shows the level this much earlier than its inner neighbour. */
const MIRRORED_DELAY_SEC = 0.05;

/** `offset` counts bars from the centre of the area. `level` is from 0 to 1. */
type Bar = { offset: number; level: number; opacity: number };

function drawBar(area: Bounds, barCount: number, { offset, level, opacity }: Bar): DrawOperation {
  const pitch = area.width / barCount;
  const width = BAR_FILL * pitch;
  const height = width + level * (area.height - width);
  const x = area.x + (area.width - width) / 2 + offset * pitch;
  const y = area.y + (area.height - height) / 2;
  return { kind: 'rectangle', x, y, width, height, cornerRadius: width / 2, opacity };
}

/** The waveform around `timeSec`. It moves left, and brightens as it passes the centre. */
export function drawScrollingBars({ bars, levels }: VideoScene, timeSec: number): DrawList {
  const position = timeSec * LEVELS_PER_SECOND;
  const firstIndex = Math.ceil(position) - SCROLLING_BAR_COUNT / 2;
  return Array.from({ length: SCROLLING_BAR_COUNT }, (_, barIndex) => {
    const offset = firstIndex + barIndex - position;
    const edgeDistance = SCROLLING_BAR_COUNT / 2 - Math.abs(offset);
    const edgeOpacity = clampValue(edgeDistance / EDGE_FADE_BAR_COUNT, 0, 1);
    return drawBar(bars, SCROLLING_BAR_COUNT, {
      offset,
      level: levels[firstIndex + barIndex] ?? 0,
      opacity: edgeOpacity * (offset > 0 ? UPCOMING_OPACITY : 1),
    });
  });
}

/** The current level in the centre, with earlier levels moving outwards on both sides. */
export function drawMirroredBars(
  { bars, levels }: VideoScene,
  timeSec: number,
  pulse: number,
): DrawList {
  return Array.from({ length: MIRRORED_BAR_COUNT }, (_, barIndex) => {
    const offset = barIndex - (MIRRORED_BAR_COUNT - 1) / 2;
    const taper = Math.cos((Math.PI * offset) / (MIRRORED_BAR_COUNT + 1));
    const level = getLevelAt(levels, timeSec - Math.abs(offset) * MIRRORED_DELAY_SEC);
    return drawBar(bars, MIRRORED_BAR_COUNT, {
      offset,
      level: taper * Math.sqrt(level) * (0.75 + 0.25 * pulse),
      opacity: 0.35 + 0.65 * taper,
    });
  });
}
