import { useIsFocused } from '@react-navigation/native';

/**
 * Returns query options that refetch when the screen gains focus, then every `intervalMs` until it
 * loses focus. TanStack Query skips the interval while the app is in the background.
 */
export function usePolling(intervalMs: number): { enabled: boolean; refetchInterval: number } {
  return { enabled: useIsFocused(), refetchInterval: intervalMs };
}
