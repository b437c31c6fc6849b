import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SIZES } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { AppPressable, type ButtonProps } from './AppPressable';
import { AppText } from './AppText';

type Props = ButtonProps & {
  /** Also the accessibility label, unless `accessibilityLabel` is given. */
  label: string;
  isSelected?: boolean;
  /** Grows to fill the free space of its row. */
  isStretched?: boolean;
};

/** 32 points high, inside a touch target of 44. */
export function Pill({
  label,
  isSelected = false,
  isStretched = false,
  style,
  ...buttonProps
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <AppPressable
      accessibilityLabel={label}
      style={[styles.target, isStretched && styles.stretchedTarget, style]}
      {...buttonProps}
    >
      <View
        style={[styles.pill, isStretched && styles.stretchedPill, isSelected && styles.selected]}
      >
        <AppText
          variant="label"
          color={isSelected ? 'onFill' : 'text'}
          isCompact
          adjustsFontSizeToFit
          style={[styles.label, isSelected && styles.selectedLabel]}
        >
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', minWidth: SIZES.touchTarget, height: SIZES.touchTarget },
  stretchedTarget: { flexGrow: 1, flexShrink: 1 },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    height: SIZES.pill,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.control,
  },
  stretchedPill: { paddingHorizontal: 4 },
  selected: { backgroundColor: colors.accentFill },
  label: { fontSize: 14, fontWeight: '500' },
  selectedLabel: { fontWeight: '700' },
}));
