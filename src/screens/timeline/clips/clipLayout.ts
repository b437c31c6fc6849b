import { CLIP_MARGIN, LANE_HEADER_HEIGHT } from '../canvas/canvasMetrics';
import type { LaneLayout } from '../lanes/laneLayout';

/** Between a clip's edge and its highest bar, in points. */
export const WAVEFORM_PADDING = 3;

/** The part of a lane that a clip fills, below the lane's name. */
export function getClipLayout({ top, height }: LaneLayout): LaneLayout {
  return { top: top + LANE_HEADER_HEIGHT, height: height - LANE_HEADER_HEIGHT - CLIP_MARGIN };
}
