import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRESSED_OPACITY, SCREEN_MARGIN, SIZES } from '@/src/theme/metrics';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

/** A longer title does not fit between the two sides on a narrow phone. */
const MAX_CENTRED_TITLE_LENGTH = 18;

type Props = {
  title: string;
  subtitle?: string;
  /** Makes the title and the subtitle a button. */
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
  const isActionEnabled = titleAction !== undefined && !titleAction.disabled;
  const isTitleLong = title.length > MAX_CENTRED_TITLE_LENGTH;
  const sideStyle = [styles.side, isTitleLong && styles.narrowSide];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>{leading}</View>
      <View style={[styles.titles, isPressed && styles.pressed]}>
        <AppText
          accessibilityRole="header"
          variant={isTitleLong ? 'label' : 'headline'}
          isCompact
          style={styles.text}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color={isActionEnabled ? 'accent' : 'secondaryText'}
            isCompact
            style={styles.text}
          >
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
  text: { textAlign: 'center' },
});
