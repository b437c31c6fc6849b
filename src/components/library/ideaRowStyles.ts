import { StyleSheet } from 'react-native';

import { RADII, SCREEN_MARGIN, SIZES } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

export const THUMBNAIL_BAR_COUNT = 12;

/** The layout of a list row with a cover, texts and small round buttons. */
export const useIdeaRowStyles = createThemedStyles((colors) => ({
  container: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SCREEN_MARGIN - (SIZES.touchTarget - SIZES.smallButton) / 2,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZES.listRow,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
    paddingVertical: 10,
  },
  thumbnail: { width: 52, height: 52, borderRadius: RADII.pill },
  texts: { flex: 1, gap: 2 },
  name: { flexShrink: 1, fontWeight: '600' },
}));
