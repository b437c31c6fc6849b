import { clampValue } from '@/src/domain/units';

// All lengths are in points.
const MIN_LANE_HEIGHT = 80;
const MAX_LANE_HEIGHT = 132;
const MAX_RECORDING_LANE_HEIGHT = 200;
/** The window's height less the room for lanes. A constant, so that lanes keep their height. */
const CHROME_HEIGHT = 444;

export type LaneLayout = { top: number; height: number };

/** Few lanes grow to use the window, and the lane being recorded grows further. */
export function getLaneLayouts(
  laneCount: number,
  windowHeight: number,
  recordingLaneIndex: number | undefined,
): LaneLayout[] {
  const sharedHeight = Math.floor((windowHeight - CHROME_HEIGHT) / laneCount);
  const laneHeight = clampValue(sharedHeight, MIN_LANE_HEIGHT, MAX_LANE_HEIGHT);
  const quarterHeight = Math.floor(windowHeight / 4);
  const recordingHeight = clampValue(quarterHeight, laneHeight, MAX_RECORDING_LANE_HEIGHT);
  const layouts: LaneLayout[] = [];
  let top = 0;
  for (let index = 0; index < laneCount; index++) {
    const height = index === recordingLaneIndex ? recordingHeight : laneHeight;
    layouts.push({ top, height });
    top += height;
  }
  return layouts;
}

/** Returns the index of the lane at `y`, or of the nearest lane. */
export function findLaneIndex(layouts: readonly LaneLayout[], y: number): number {
  'worklet';
  const index = layouts.findIndex((layout) => y < layout.top + layout.height);
  return index === -1 ? layouts.length - 1 : index;
}
