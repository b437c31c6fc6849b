export const DARK_COLORS = {
  background: '#000000',
  /** Behind cards and grouped rows. */
  groupedBackground: '#000000',
  /** Cards, sheets, dialogs and the editor. */
  surface: '#1C1C1E',
  /** A recessed area inside a surface. */
  inset: '#141416',
  control: '#2C2C2E',
  /** Translucent, so it is visible on every background. */
  fill: '#7676803D',
  separator: '#38383A',
  /** The unfilled part of a slider or a progress bar. */
  track: '#48484A',
  scrim: '#000000A6',
  text: '#FFFFFF',
  secondaryText: '#98989F',
  accent: '#0A84FF',
  /** The accent under `onFill` text. */
  accentFill: '#0A6FE0',
  accentTint: '#0A84FF2E',
  /** Accent text on `accentTint`, `fill` or `control`, where `accent` is under 4.5:1. */
  accentOnTint: '#52A8FF',
  /** Text and icons on `accentFill`, `record` and covers. */
  onFill: '#FFFFFF',
  record: '#FF453A',
  /** The record colour under `onFill` text. */
  recordFill: '#E3291F',
  destructive: '#FF453A',
  destructiveFill: '#D70015',
  warning: '#FF9F0A',
  success: '#30D158',
  /** Loop region, trim handles, solo and the Pro badge. */
  highlight: '#FFD60A',
  onHighlight: '#000000',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  background: '#FFFFFF',
  groupedBackground: '#F2F2F7',
  surface: '#FFFFFF',
  inset: '#F5F5F8',
  control: '#E5E5EA',
  fill: '#7676801A',
  separator: '#C6C6C8',
  track: '#C7C7CC',
  scrim: '#00000059',
  text: '#000000',
  secondaryText: '#6C6C70',
  accent: '#0066DD',
  accentFill: '#0066DD',
  accentTint: '#0066DD1F',
  accentOnTint: '#0059C2',
  onFill: '#FFFFFF',
  record: '#FF3B30',
  recordFill: '#E3291F',
  destructive: '#D70015',
  destructiveFill: '#D70015',
  warning: '#B25000',
  success: '#34C759',
  highlight: '#FFCC00',
  onHighlight: '#000000',
};

/** Start and end colours of generated covers. Reordering them changes the cover of every idea. */
export const COVER_GRADIENTS = [
  ['#FF2D55', '#5856D6'],
  ['#00C7BE', '#0A3D91'],
  ['#FF9500', '#C9134B'],
  ['#5E5CE6', '#1B1A3D'],
  ['#34C759', '#06566B'],
  ['#BF5AF2', '#33188C'],
  ['#32ADE6', '#4A2BC2'],
  ['#FF6B4A', '#7A1265'],
] as const;

/** `hexColor` is `#RRGGBB`, and `opacity` is from 0 to 1. */
export function addAlpha(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
