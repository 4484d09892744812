import { addEventListener, getInitialURL } from 'expo-linking';
import { useCallback, useEffect, useState } from 'react';

import { openDeepLink } from './actions';

/** Holds the latest link that the app has received. The returned function opens it once. */
export function usePendingLink(): () => void {
  const [pendingUrl, setPendingUrl] = useState<string | null>(null);

  useEffect(() => {
    void getInitialURL().then((url) => url && setPendingUrl(url));
    const subscription = addEventListener('url', ({ url }) => setPendingUrl(url));
    return (): void => subscription.remove();
  }, []);

  return useCallback(() => {
    if (!pendingUrl) return;
    setPendingUrl(null);
    openDeepLink(pendingUrl);
  }, [pendingUrl]);
}
