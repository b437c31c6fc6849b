import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import {
  MAX_CONTROL_FONT_SCALE,
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type TextVariant,
} from '@/src/theme/typography';
import { useTheme } from '@/src/theme/useTheme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** For text in a control of fixed size: one line, and a lower limit on the system's text scale. */
  isCompact?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCompact = false,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_CONTROL_FONT_SCALE : MAX_FONT_SCALE}
      numberOfLines={isCompact ? 1 : undefined}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
