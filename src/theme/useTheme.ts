import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import type { Settings } from '@/src/domain/settings';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

type Theme = { isDark: boolean; colors: Colors };

const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };
const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };

export const AppearanceContext = createContext<Settings['appearance']>('system');

export function useTheme(): Theme {
  const appearance = useContext(AppearanceContext);
  const systemScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  return colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds a StyleSheet once for each theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
