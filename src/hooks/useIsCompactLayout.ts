import { useHasLargeText } from './useHasLargeText';
import { useIsNarrowScreen } from './useIsNarrowScreen';

/** Whether few lines fit the screen, because the phone is small or its text is large. */
export function useIsCompactLayout(): boolean {
  const hasLargeText = useHasLargeText();
  return useIsNarrowScreen() || hasLargeText;
}
