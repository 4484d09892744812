import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, DefaultTheme, PaperProvider, type MD3Theme } from 'react-native-paper';

import { DARK_THEME, FONTS, LIGHT_THEME, type Theme } from '../../constants/theme';
import { ReducedMotionContext, useReducedMotionSetting } from '../../hooks/useReducedMotion';
import { ThemeContext } from '../../hooks/useTheme';
import { usePreferenceStore } from '../../stores/preferenceStore';
import { Icon, type IconName } from '../ui/Icon';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }): ReactElement => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

/** Paper's Babel plugin cannot rewrite an import of MD3DarkTheme, which would bundle all of Paper. */
function createPaperTheme({ isDark, colors }: Theme, isMotionReduced: boolean): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      background: colors.surface,
      surface: colors.surface,
      surfaceVariant: colors.inset,
      surfaceDisabled: colors.divider,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      error: colors.error,
    },
  };
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme();
  const themeMode = usePreferenceStore((preferences) => preferences.themeMode);
  const isMotionReduced = useReducedMotionSetting();
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(
    () => createPaperTheme(theme, isMotionReduced),
    [theme, isMotionReduced],
  );

  // The root view shows behind the keyboard and during screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <ReducedMotionContext value={isMotionReduced}>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </ReducedMotionContext>
    </ThemeContext>
  );
}
