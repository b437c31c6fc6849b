/** Exported videos look the same in light and dark mode. */
export const VIDEO_COLORS = {
  background: '#0A0A1A',
  foreground: '#FFFFFF',
  secondaryText: '#FFFFFFCC',
} as const;
