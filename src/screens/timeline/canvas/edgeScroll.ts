import { clampValue } from '@/src/domain/units';

const EDGE_ZONE_SIZE = 44;
/** A smaller movement along an axis is a side effect of dragging along the other. */
const MIN_OFFSET = 16;
const MAX_VELOCITY = 480;

/**
 * Returns how fast a view of `viewSize` scrolls, in points a second, under a finger at `position`.
 * It scrolls only towards the side that the finger has moved to, which is the sign of `offset`.
 */
export function getEdgeScrollVelocity(position: number, offset: number, viewSize: number): number {
  'worklet';
  if (Math.abs(offset) < MIN_OFFSET) return 0;
  const edgeDistance = offset < 0 ? position : viewSize - position;
  const depth = clampValue(1 - edgeDistance / EDGE_ZONE_SIZE, 0, 1);
  return Math.sign(offset) * depth * MAX_VELOCITY;
}
