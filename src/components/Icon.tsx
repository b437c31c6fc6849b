import { SymbolView, type AndroidSymbol, type SFSymbol } from 'expo-symbols';
import type { ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/src/theme/colors';
import { useTheme } from '@/src/theme/useTheme';

/** A pair of system symbols, or an SVG path in a 24 × 24 box. */
export type IconSource =
  { ios: SFSymbol; android: AndroidSymbol } | { path: string; isFilled: boolean };

type Props = { icon: IconSource; size?: number; color?: ColorName };

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ icon, size = 24, color = 'text' }: Props): ReactNode {
  const tintColor = useTheme().colors[color];
  // Android draws a symbol as text, which the system's text scale would push out of its box.
  const symbolSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;

  return (
    <View aria-hidden style={styles.container}>
      {'path' in icon ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={icon.path}
            fill={icon.isFilled ? tintColor : 'none'}
            stroke={tintColor}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <SymbolView
          name={{ ...icon, web: icon.android }}
          size={symbolSize}
          tintColor={tintColor}
          style={[styles.symbol, { width: size, height: size }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  symbol: {
    alignItems: 'center',
    justifyContent: 'center',
    // An SF Symbol fills its box, while a Material symbol has built-in padding.
    transform: [{ scale: Platform.OS === 'ios' ? 0.88 : 1 }],
  },
});
