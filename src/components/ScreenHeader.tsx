import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRESSED_OPACITY, SCREEN_MARGIN, SIZES } from '@/src/theme/metrics';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ICONS } from './icons';

/** A longer title does not fit between the two sides on a narrow phone. */
const MAX_CENTRED_TITLE_LENGTH = 17;

type Props = {
  title: string;
  subtitle?: string;
  /** Makes the title and the subtitle a button, and marks the title as editable. */
  titleAction?: { accessibilityLabel: string; disabled?: boolean; onPress: () => void };
  /** `leading` and `trailing` each have room for two small round buttons. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  titleAction,
  leading,
  trailing,
}: Props): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isTitleLong = title.length > MAX_CENTRED_TITLE_LENGTH;
  const sideStyle = [styles.side, isTitleLong && styles.narrowSide];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>{leading}</View>
      <View style={[styles.titles, isPressed && styles.pressed]}>
        <View style={styles.titleRow}>
          <AppText
            accessibilityRole="header"
            variant={isTitleLong ? 'label' : 'headline'}
            isCompact
            style={styles.title}
          >
            {title}
          </AppText>
          {titleAction && <Icon icon={ICONS.rename} size={14} color="secondaryText" />}
        </View>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText" isCompact style={styles.subtitle}>
            {subtitle}
          </AppText>
        )}
        {titleAction && (
          <AppPressable
            {...titleAction}
            onPressIn={() => setIsPressed(true)}
            onPressOut={() => setIsPressed(false)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={[sideStyle, styles.trailing]}>{trailing}</View>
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
  narrowSide: { minWidth: SIZES.touchTarget },
  trailing: { justifyContent: 'flex-end' },
  titles: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
  pressed: { opacity: PRESSED_OPACITY },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 2,
  },
  title: { flexShrink: 1 },
  subtitle: { textAlign: 'center' },
});
