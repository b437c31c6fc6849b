import type { ReactNode } from 'react';

import { AppPressable, type ButtonProps } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { Icon, type IconSource } from '@/src/components/Icon';
import { RADII, SIZES } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

type Props = Omit<ButtonProps, 'style'> & {
  label: string;
  icon?: IconSource;
  /** `outlined` is for a toggle that is on. */
  variant: 'filled' | 'secondary' | 'outlined';
};

/** A button of one line that shares the free width of its row. */
export function ToolbarButton({ label, icon, variant, ...buttonProps }: Props): ReactNode {
  const styles = useStyles();
  const color = variant === 'filled' ? 'onFill' : 'accentOnTint';
  return (
    <AppPressable
      accessibilityLabel={label}
      style={[styles.button, styles[variant]]}
      {...buttonProps}
    >
      {icon && <Icon icon={icon} size={18} color={color} />}
      <AppText variant="label" color={color} isCompact adjustsFontSizeToFit style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    height: SIZES.touchTarget,
    paddingHorizontal: 8,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  filled: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  secondary: { borderColor: colors.control, backgroundColor: colors.control },
  outlined: { borderColor: colors.accent, backgroundColor: colors.control },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
