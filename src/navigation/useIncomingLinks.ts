import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect, useRef, useState } from 'react';

import { openDeepLink } from './actions';

/** Opens each link that the phone hands to the app, once, as soon as `canOpen` is true. */
export function useIncomingLinks(canOpen: boolean): void {
  const [latestLink, setLatestLink] = useState<{ url: string } | null>(null);
  const openedLink = useRef(latestLink);

  useEffect(() => {
    void getInitialURL().then((url) => url && setLatestLink({ url }));
    const subscription = addEventListener('url', setLatestLink);
    return (): void => subscription.remove();
  }, []);

  useEffect(() => {
    if (!canOpen || !latestLink || latestLink === openedLink.current) return;
    openedLink.current = latestLink;
    openDeepLink(latestLink.url);
  }, [canOpen, latestLink]);
}
