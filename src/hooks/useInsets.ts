import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';
import { useIsOnline } from './useIsOnline';

/** The height that the floating tab bar covers above the safe area: 0 outside the tabs. */
export const TabBarClearanceContext = createContext(0);

/** The offline banner, when shown, already covers the status bar. */
export function useTopInset(): number {
  const { top } = useSafeAreaInsets();
  return useIsOnline() ? top : 0;
}

/** The keyboard, when open, already covers the home indicator. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardOpen() ? 0 : bottom;
}

/** The bottom padding that lets a list's last row scroll clear of the tab bar and home indicator. */
export function useScrollEndPadding(): number {
  return useSafeAreaInsets().bottom + useContext(TabBarClearanceContext) + SPACING.lg;
}
