import { createContext, useContext } from 'react';
import type { StyleSheet } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '../constants/theme';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Without this prop, the iOS keyboard follows the phone's theme instead of the app's. */
export function useKeyboardAppearance(): 'light' | 'dark' {
  return useTheme().isDark ? 'dark' : 'light';
}

/** Returns a hook that gives the styles for the current theme, each built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = buildStyles(LIGHT_THEME);
  const darkStyles = buildStyles(DARK_THEME);
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
