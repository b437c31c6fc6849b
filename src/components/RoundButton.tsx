import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { SIZES } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { AppPressable, type ButtonProps } from './AppPressable';
import { Icon, type IconSource } from './Icon';

type Props = ButtonProps & {
  accessibilityLabel: string;
  icon: IconSource;
  /** The visible circle. The touch target is 44 points for both. */
  size?: 'regular' | 'small';
  /** `plain` has no circle. `outlined` adds an accent ring, for a toggle that is on. */
  variant?: 'filled' | 'plain' | 'outlined';
  color?: ColorName;
  iconSize?: number;
};

export function RoundButton({
  icon,
  size = 'regular',
  variant = 'filled',
  color = 'accent',
  iconSize = size === 'small' ? 20 : 24,
  style,
  ...buttonProps
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <AppPressable style={[styles.circle, styles.regular, style]} {...buttonProps}>
      <View style={[styles.circle, styles[size], styles[variant]]}>
        <Icon icon={icon} size={iconSize} color={color} />
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: SIZES.touchTarget / 2 },
  regular: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  small: { width: SIZES.smallButton, height: SIZES.smallButton },
  filled: { backgroundColor: colors.control },
  plain: { backgroundColor: 'transparent' },
  outlined: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.accent },
}));
