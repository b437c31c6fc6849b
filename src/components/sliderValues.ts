import { clampValue } from '@/src/domain/units';

/** A drag that is this many points or fewer from the detent snaps to it. */
const DETENT_RADIUS = 6;

export type SliderRange = { min: number; max: number; step: number; detentValue?: number };

/** The position of `value` on the track, from 0 to 1. */
export function getTrackFraction({ min, max }: SliderRange, value: number): number {
  'worklet';
  return max > min ? clampValue((value - min) / (max - min), 0, 1) : 0;
}

/** Rounds `value` to a multiple of `step` and clamps it to the range. */
export function quantizeValue({ min, max, step }: SliderRange, value: number): number {
  'worklet';
  return clampValue(Number((Math.round(value / step) * step).toFixed(6)), min, max);
}

/** The value after a drag of `distance` points from `startValue`, on a track of `trackWidth`. */
export function getDraggedValue(
  range: SliderRange,
  startValue: number,
  distance: number,
  trackWidth: number,
): number {
  'worklet';
  const { min, max, detentValue } = range;
  const valuePerPoint = (max - min) / trackWidth;
  const value = startValue + distance * valuePerPoint;
  if (detentValue !== undefined && Math.abs(value - detentValue) <= DETENT_RADIUS * valuePerPoint) {
    return detentValue;
  }
  return quantizeValue(range, value);
}
