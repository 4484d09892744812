import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../hooks/useTheme';

/** Sets status bar icons that contrast with the focused screen's header, or the offline banner. */
export function ScreenStatusBar({
  hasDarkHeader = false,
}: {
  hasDarkHeader?: boolean;
}): ReactElement | null {
  const { isDark } = useTheme();
  const isOnline = useIsOnline();
  if (!useIsFocused()) return null;
  return <StatusBar style={isDark || (hasDarkHeader && isOnline) ? 'light' : 'dark'} />;
}
