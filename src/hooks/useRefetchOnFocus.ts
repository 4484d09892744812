import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Calls `refetch` when the person returns to the screen. Mounting has already fetched. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) refetch();
      hasBeenFocused.current = true;
    }, [refetch]),
  );
}
