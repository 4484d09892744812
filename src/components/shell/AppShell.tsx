import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';
import { useHasOverlay } from '../../stores/feedbackStore';
import { Column } from '../ui/Stack';
import { ConfirmationHost } from './ConfirmationHost';
import { DoubleTapGuard } from './DoubleTapGuard';
import { OfflineBanner } from './OfflineBanner';
import { SnackbarHost } from './SnackbarHost';

/**
 * What surrounds every screen. Neither iOS nor edge-to-edge Android resizes the window for the
 * keyboard, so the shell shrinks itself, and with it every screen, footer and sheet.
 */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const hasOverlay = useHasOverlay();
  // In landscape, the camera cutout and Android's navigation bar are at the sides.
  const { left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <Column fill style={{ marginLeft: left, marginRight: right }}>
        <Portal.Host>
          <Column fill aria-hidden={hasOverlay} collapsable={false}>
            <OfflineBanner />
            {children}
          </Column>
          <ConfirmationHost />
        </Portal.Host>
        <SnackbarHost />
      </Column>
      <DoubleTapGuard />
    </KeyboardAvoidingView>
  );
}
