import { clampValue } from '@/src/domain/units';

export type TimeRange = { startSec: number; endSec: number };
export const RANGE_EDGES = ['start', 'end'] as const;
export type RangeEdge = (typeof RANGE_EDGES)[number];
export type RangeLimits = TimeRange & { minDurationSec: number };

export function getEdgeSec(range: TimeRange, edge: RangeEdge): number {
  'worklet';
  return edge === 'start' ? range.startSec : range.endSec;
}

/** Moves one edge, within `limits` and no nearer to the other edge than `minDurationSec`. */
export function moveEdge(
  range: TimeRange,
  edge: RangeEdge,
  positionSec: number,
  limits: RangeLimits,
): TimeRange {
  'worklet';
  const { startSec, endSec } = range;
  if (edge === 'start') {
    const latestSec = Math.max(limits.startSec, endSec - limits.minDurationSec);
    return { startSec: clampValue(positionSec, limits.startSec, latestSec), endSec };
  }
  const earliestSec = startSec + limits.minDurationSec;
  return { startSec, endSec: clampValue(positionSec, earliestSec, limits.endSec) };
}

/** Returns the edge nearest to `positionSec`, if it is within `toleranceSec`. */
export function findEdge(
  range: TimeRange,
  positionSec: number,
  toleranceSec: number,
): RangeEdge | null {
  'worklet';
  const edge = positionSec < (range.startSec + range.endSec) / 2 ? 'start' : 'end';
  return Math.abs(positionSec - getEdgeSec(range, edge)) <= toleranceSec ? edge : null;
}

export function containsPosition(range: TimeRange, positionSec: number): boolean {
  'worklet';
  return positionSec >= range.startSec && positionSec < range.endSec;
}

export function shiftRange(range: TimeRange, offsetSec: number): TimeRange {
  'worklet';
  return { startSec: range.startSec + offsetSec, endSec: range.endSec + offsetSec };
}

export function isSameRange(first: TimeRange, second: TimeRange): boolean {
  'worklet';
  return first.startSec === second.startSec && first.endSec === second.endSec;
}
