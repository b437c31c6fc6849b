import { createContext, useContext } from 'react';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';

import type { TimeRange } from '@/src/domain/timing/timeRanges';
import { clampValue } from '@/src/domain/units';

export const DEFAULT_POINTS_PER_SECOND = 48;
export const MIN_POINTS_PER_SECOND = 8;
export const MAX_POINTS_PER_SECOND = 384;

/** Far enough outside the screen to hide a corner or a handle. */
const OFFSCREEN_MARGIN = 24;

/** The visible part of the timeline. Worklets capture it, so it holds no functions. */
export type Viewport = {
  width: number;
  /** The zoom at which React has drawn the content. */
  pointsPerSecond: number;
  /** The zoom on screen. It runs ahead of `pointsPerSecond` during a pinch. */
  livePointsPerSecond: SharedValue<number>;
  /** The position at the centre of the screen: `heldCentreSec`, or else the playhead. */
  centreSec: DerivedValue<number>;
  /** Set during a drag, so that playback does not move the content under the finger. */
  heldCentreSec: SharedValue<number | null>;
  /** Null while snap is off. */
  snapStepSec: number | null;
};

export const ViewportContext = createContext<Viewport | null>(null);

export function useViewport(): Viewport {
  const viewport = useContext(ViewportContext);
  if (!viewport) throw new Error('useViewport was called outside ViewportContext');
  return viewport;
}

export function toScreenX(viewport: Viewport, positionSec: number): number {
  'worklet';
  const offsetSec = positionSec - viewport.centreSec.get();
  return viewport.width / 2 + offsetSec * viewport.livePointsPerSecond.get();
}

export function toPositionSec(viewport: Viewport, screenX: number): number {
  'worklet';
  const offsetX = screenX - viewport.width / 2;
  return viewport.centreSec.get() + offsetX / viewport.livePointsPerSecond.get();
}

/** The part of `range` that is on screen, so that no view is much wider than the screen. */
export function getScreenBounds(
  viewport: Viewport,
  range: TimeRange,
): { left: number; width: number } {
  'worklet';
  const maxX = viewport.width + OFFSCREEN_MARGIN;
  const left = clampValue(toScreenX(viewport, range.startSec), -OFFSCREEN_MARGIN, maxX);
  const right = clampValue(toScreenX(viewport, range.endSec), left, maxX);
  return { left, width: right - left };
}
