import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/shell/ErrorBoundary';
import { StartupGate } from './src/components/shell/StartupGate';
import { ThemeProvider } from './src/components/shell/ThemeProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { usePendingLink } from './src/navigation/usePendingLink';
import { queryClient } from './src/services/api/queryClient';
import type { Services } from './src/services/device/types';

void preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** The navigation state to start from, instead of the first screen. */
  initialState?: InitialState;
}

export default function App({ services, initialState }: AppProps): ReactElement {
  // Above the ErrorBoundary, so that a restart does not reopen the link that caused the crash.
  const openPendingLink = usePendingLink();

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <ErrorBoundary>
            <StartupGate services={services}>
              <RootNavigator initialState={initialState} openPendingLink={openPendingLink} />
            </StartupGate>
          </ErrorBoundary>
        </ThemeProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
