/** Sample rate of all stored, played and exported audio. */
export const SAMPLE_RATE = 44_100;

export const MIN_BPM = 40;
export const MAX_BPM = 240;

export const MAX_LANE_COUNT = 16;
export const MIN_FADER_DB = -60;
export const MAX_FADER_DB = 6;

export const MIN_CLIP_DURATION_SEC = 0.05;
export const MAX_LOOP_COUNT = 16;
export const MIN_CLIP_GAIN_DB = -24;
export const MAX_CLIP_GAIN_DB = 24;

/** Tolerance for comparing times: above floating-point error and below one frame. */
export const TIME_EPSILON_SEC = 1e-6;
