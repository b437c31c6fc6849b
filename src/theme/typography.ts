import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700' },
  heading: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 25, fontWeight: '600' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  timecode: { fontSize: 36, lineHeight: 44, fontWeight: '300', fontVariant: ['tabular-nums'] },
  countIn: { fontSize: 120, lineHeight: 140, fontWeight: '200', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Limit of the system's text scale for text that can wrap. */
export const MAX_FONT_SCALE = 2;

/** Limit of the system's text scale inside a control whose size is fixed. */
export const MAX_CONTROL_FONT_SCALE = 1.3;
