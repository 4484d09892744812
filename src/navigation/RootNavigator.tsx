import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { AppShell } from '../components/shell/AppShell';
import type { Theme } from '../constants/theme';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme } from '../hooks/useTheme';
import { useSessionStore } from '../stores/sessionStore';
import { navigationRef } from './actions';
import { HomeTabs } from './HomeTabs';
import { ACCOUNT_SCREENS, PUBLIC_SCREENS } from './routes/account';
import { AUTH_SCREENS } from './routes/auth';
import { DIRECTORY_SCREENS } from './routes/directory';
import { EDITOR_ACT_SCREENS } from './routes/editorActs';
import { PUBLISHING_SCREENS } from './routes/publishing';
import { READER_SCREENS } from './routes/reader';
import { REQUEST_SCREENS } from './routes/requests';

const Stack = createNativeStackNavigator();

// The first entry of each set is its initial screen.
const SIGNED_OUT_SCREENS = { ...AUTH_SCREENS, ...PUBLIC_SCREENS };
const SIGNED_IN_SCREENS = {
  Home: (): ComponentType => HomeTabs,
  ...DIRECTORY_SCREENS,
  ...REQUEST_SCREENS,
  ...PUBLISHING_SCREENS,
  ...READER_SCREENS,
  ...EDITOR_ACT_SCREENS,
  ...ACCOUNT_SCREENS,
  ...PUBLIC_SCREENS,
};

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.accent,
    },
  };
}

interface RootNavigatorProps {
  initialState?: InitialState;
  openPendingLink: () => void;
}

export function RootNavigator({ initialState, openPendingLink }: RootNavigatorProps): ReactElement {
  const theme = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const isSignedIn = useSessionStore((session) => session.token !== null);
  const [isHomeMounted, setIsHomeMounted] = useState(false);

  useEffect(() => {
    if (isHomeMounted) openPendingLink();
  }, [isHomeMounted, openPendingLink]);

  function handleStateChange(): void {
    setIsHomeMounted(navigationRef.getRootState()?.routes[0]?.name === 'Home');
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={createNavigationTheme(theme)}
      initialState={initialState}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    >
      <AppShell>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          {Object.entries(isSignedIn ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS).map(
            ([name, loadScreen]) => (
              <Stack.Screen
                key={name}
                name={name}
                navigationKey={isSignedIn ? 'signedIn' : 'signedOut'}
                getComponent={loadScreen as () => ComponentType}
              />
            ),
          )}
        </Stack.Navigator>
      </AppShell>
    </NavigationContainer>
  );
}
