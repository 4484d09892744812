import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { subscribeToCache } from '../services/api/queryClient';
import { listCachedRequests } from '../services/requests/requestCopies';
import type { ContactRequest } from './useRequests';

/** Lists every request that the phone has loaded, in a list or alone, most recently active first. */
export function useCachedRequests(): ContactRequest[] {
  return useSyncExternalStore(
    subscribeToCache,
    useShallow<void, ContactRequest[]>(listCachedRequests),
  );
}
