// All lengths are in points.

export const SCREEN_MARGIN = 16;

/** Forms and sheets are no wider than this on a tablet. */
export const READABLE_WIDTH = 560;

export const RADII = { chip: 6, pill: 10, card: 12, dialog: 20 } as const;

export const SIZES = {
  touchTarget: 44,
  smallButton: 32,
  recordDisc: 72,
  listRow: 68,
  groupedRow: 50,
  pill: 32,
  sliderThumb: 28,
  waveformBar: 2,
  waveformGap: 1,
} as const;

/** From one waveform bar to the next. */
export const BAR_PITCH = SIZES.waveformBar + SIZES.waveformGap;

export const MOTION_DURATION_MS = 200;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.35;

export const SHADOWS = {
  control: '0 1px 4px rgba(0, 0, 0, 0.28)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.2)',
} as const;
