import { REQUEST_POLL_INTERVAL_MS } from '../constants/requests';
import { callApi } from '../services/api/client';
import type { QueryOf, ResponseOf } from '../services/api/types';
import { INBOX_KEY, OWN_REQUESTS_KEY } from '../services/requests/queryKeys';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { usePolling } from './usePolling';

export type RequestPage = ResponseOf<'GET /requests/mine'>;
export type InboxFilter = QueryOf<'GET /inbox'>['filter'];

export function useOwnRequests(): PagedQuery<RequestPage> {
  return usePagedQuery({
    queryKey: OWN_REQUESTS_KEY,
    fetchPage: (cursor, signal) => callApi('GET /requests/mine', { query: { cursor }, signal }),
    ...usePolling(REQUEST_POLL_INTERVAL_MS),
  });
}

export function useInbox(filter: InboxFilter, searchText: string): PagedQuery<RequestPage> {
  const q = searchText || undefined;
  return usePagedQuery({
    queryKey: [...INBOX_KEY, filter, q],
    fetchPage: (cursor, signal) => callApi('GET /inbox', { query: { filter, q, cursor }, signal }),
    keepsPreviousRows: q !== undefined,
    ...usePolling(REQUEST_POLL_INTERVAL_MS),
  });
}
