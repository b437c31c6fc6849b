import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/src/theme/metrics';

/** The props that every button accepts. */
export type ButtonProps = Omit<PressableProps, 'children' | 'style'> & {
  style?: StyleProp<ViewStyle>;
};

type Props = ButtonProps & { accessibilityLabel: string; children?: ReactNode };

/** The base of every button: it has a role and a label, and dims when pressed or disabled. */
export function AppPressable({ style, ...pressableProps }: Props): ReactNode {
  return (
    <Pressable
      accessibilityRole="button"
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
