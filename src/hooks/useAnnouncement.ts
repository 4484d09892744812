import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { getServices } from '../services/registry';

/** Reads `text` to screen reader users whenever it changes. Live regions work on Android only. */
export function useAnnouncement(text: string | undefined): void {
  // Undefined outside a screen, as in an overlay or the offline banner.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    const isVisible = navigation?.isFocused() ?? true;
    if (text && isVisible) getServices().announceText(text);
  }, [text, navigation]);
}
