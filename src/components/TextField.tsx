import type { ComponentPropsWithRef, ReactNode } from 'react';
import { TextInput } from 'react-native';

import { RADII, SIZES } from '@/src/theme/metrics';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/src/theme/typography';
import { createThemedStyles, useTheme } from '@/src/theme/useTheme';

type Props = ComponentPropsWithRef<typeof TextInput> & { accessibilityLabel: string };

export function TextField({ style, ...inputProps }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
}));
