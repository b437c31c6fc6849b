import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

import { AppPressable, type ButtonProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

const VARIANT_COLORS = {
  filled: { background: 'accentFill', content: 'onFill' },
  secondary: { background: 'control', content: 'accentOnTint' },
  destructive: { background: 'destructiveFill', content: 'onFill' },
} as const;

type Props = ButtonProps & {
  /** Also the accessibility label, unless `accessibilityLabel` is given. */
  label: string;
  icon?: IconSource;
  variant?: keyof typeof VARIANT_COLORS;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

export function PrimaryButton({
  label,
  icon,
  variant = 'filled',
  isBusy = false,
  onPress,
  style,
  ...buttonProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <AppPressable
      accessibilityLabel={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...buttonProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon icon={icon} size={20} color={content} />}
      <AppText variant="headline" color={content} style={styles.label}>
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
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
