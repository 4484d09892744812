import { useQuery } from '@tanstack/react-query';

import { REQUEST_POLL_INTERVAL_MS } from '../constants/requests';
import { callApi } from '../services/api/client';
import type { ResponseOf } from '../services/api/types';
import { usePolling } from './usePolling';

/** Returns the badge counts of My requests and the Inbox, which are 0 until they have loaded. */
export function useUnreadCounts(): ResponseOf<'GET /requests/unread'> {
  const { data } = useQuery({
    queryKey: ['requests', 'unread'],
    queryFn: ({ signal }) => callApi('GET /requests/unread', { signal }),
    ...usePolling(REQUEST_POLL_INTERVAL_MS),
  });
  return data ?? { mine: 0, inbox: 0 };
}
