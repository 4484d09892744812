import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { REQUEST_POLL_INTERVAL_MS } from '../constants/requests';
import { callApi } from '../services/api/client';
import type { ResponseOf } from '../services/api/types';
import { UNREAD_COUNTS_KEY } from '../services/requests/queryKeys';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/** Returns the badge counts of My requests and the Inbox, which are 0 until they have loaded. */
export function useUnreadCounts(): ResponseOf<'GET /requests/unread'> {
  const isFocused = useIsFocused();
  // Stays enabled under other screens, so that reading a request there updates the stored counts.
  const { data, refetch } = useQuery({
    queryKey: UNREAD_COUNTS_KEY,
    queryFn: ({ signal }) => callApi('GET /requests/unread', { signal }),
    refetchInterval: isFocused && REQUEST_POLL_INTERVAL_MS,
  });
  useRefetchOnFocus(useCallback(() => refetch({ cancelRefetch: false }), [refetch]));
  return data ?? { mine: 0, inbox: 0 };
}
