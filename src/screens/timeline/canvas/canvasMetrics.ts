// All lengths are in points.

export const LOOP_STRIP_HEIGHT = 16;
export const RULER_HEIGHT = 24;
/** The row at the top of a lane that holds its name and the selected clip's title. */
export const LANE_HEADER_HEIGHT = 20;
/** Between a clip and the bottom of its lane. */
export const CLIP_MARGIN = 3;
export const CLIP_RADIUS = 5;
