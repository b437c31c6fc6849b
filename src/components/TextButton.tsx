import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { SIZES } from '@/src/theme/metrics';

import { AppPressable, type ButtonProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

type Props = ButtonProps & {
  /** Also the accessibility label, unless `accessibilityLabel` is given. */
  label: string;
  icon?: IconSource;
  color?: ColorName;
};

export function TextButton({
  label,
  icon,
  color = 'accent',
  style,
  ...buttonProps
}: Props): ReactNode {
  return (
    <AppPressable accessibilityLabel={label} style={[styles.button, style]} {...buttonProps}>
      {icon && <Icon icon={icon} size={18} color={color} />}
      <AppText variant="label" color={color} isCompact>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
  },
});
