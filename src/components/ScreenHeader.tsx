import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SIZES } from '@/src/theme/metrics';

import { AppText } from './AppText';

type Props = {
  title: string;
  subtitle?: string;
  /** `leading` and `trailing` each have room for two small round buttons. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function ScreenHeader({ title, subtitle, leading, trailing }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.titles}>
        <AppText accessibilityRole="header" variant="headline" isCompact style={styles.text}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText" isCompact style={styles.text}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    // Aligns the circle of a small round button with the screen margin.
    paddingHorizontal: SCREEN_MARGIN - (SIZES.touchTarget - SIZES.smallButton) / 2,
  },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: 2 * SIZES.touchTarget },
  trailing: { justifyContent: 'flex-end' },
  titles: { flex: 1 },
  text: { textAlign: 'center' },
});
