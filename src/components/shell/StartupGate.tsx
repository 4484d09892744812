import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import type { Services } from '../../services/device/types';
import { startApp } from '../../services/startApp';

interface StartupGateProps {
  services: Services;
  children: ReactNode;
}

/** Keeps the splash screen until the app has started. A failure goes to the ErrorBoundary. */
export function StartupGate({ services, children }: StartupGateProps): ReactNode {
  const [startup, setStartup] = useState<{ isReady: boolean; error?: Error }>({ isReady: false });

  useEffect(() => {
    startApp(services)
      .then(() => setStartup({ isReady: true }))
      .catch((cause: unknown) => {
        setStartup({ isReady: false, error: new Error('startApp failed.', { cause }) });
        hideSplashScreen();
      });
  }, [services]);

  // Hiding it before the first screen has rendered would show an empty window.
  useEffect(() => {
    if (startup.isReady) hideSplashScreen();
  }, [startup.isReady]);

  if (startup.error) throw startup.error;
  return startup.isReady ? children : null;
}
