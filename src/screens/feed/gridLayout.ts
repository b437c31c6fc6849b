import { StyleSheet } from 'react-native';

import { addAlpha, DARK_COLORS } from '@/src/theme/colors';
import { RADII, SCREEN_MARGIN } from '@/src/theme/metrics';

const COLUMN_GAP = 12;
const TABLET_WIDTH = 768;
const TABLET_COLUMN_WIDTH = 190;

/** Behind a control on a cover, which is the same in both themes. */
export const COVER_CONTROL_COLOR = addAlpha(DARK_COLORS.background, 0.45);

export function getColumnCount(windowWidth: number): number {
  return windowWidth < TABLET_WIDTH ? 2 : Math.floor(windowWidth / TABLET_COLUMN_WIDTH);
}

// FlashList has no column gap, so each cell pads half of it and the grid pads the rest of the margin.
export const gridStyles = StyleSheet.create({
  grid: { paddingHorizontal: SCREEN_MARGIN - COLUMN_GAP / 2 },
  fullWidth: { marginHorizontal: COLUMN_GAP / 2 - SCREEN_MARGIN },
  cell: { paddingHorizontal: COLUMN_GAP / 2, paddingBottom: 16 },
  cover: { aspectRatio: 1.15, marginBottom: 8, borderRadius: RADII.card },
});
