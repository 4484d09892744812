import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `text` to screen reader users whenever it changes. Live regions work on Android only. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
