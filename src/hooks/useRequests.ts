import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { REQUEST_POLL_INTERVAL_MS } from '../constants/requests';
import { callApi } from '../services/api/client';
import { queryClient } from '../services/api/queryClient';
import type { BodyOf, QueryOf, ResponseOf } from '../services/api/types';
import { showError } from '../stores/feedbackStore';
import { useExclusiveMutation } from './useExclusiveMutation';
import { useIdempotentCall } from './useIdempotentCall';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { usePolling } from './usePolling';

export type ContactRequest = ResponseOf<'GET /requests/{id}'>;
export type RequestPage = ResponseOf<'GET /requests/mine'>;
export type InboxFilter = QueryOf<'GET /inbox'>['filter'];

type RequestMutation<Variables = void> = UseMutationResult<ContactRequest, Error, Variables>;

function getRequestKey(requestId: string): string[] {
  return ['requests', 'detail', requestId];
}

/** A list row holds the whole request, so the screen that it opens needs no round trip. */
export function cacheRequest(request: ContactRequest): void {
  queryClient.setQueryData(getRequestKey(request.id), request);
}

export function invalidateRequests(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['requests'] });
}

/** Shows the result of a write. After sign-out the cache has no entry, and none is created. */
export function applyRequestChange(request: ContactRequest): void {
  queryClient.setQueriesData({ queryKey: getRequestKey(request.id) }, request);
  void invalidateRequests();
}

export function useOwnRequests(): PagedQuery<RequestPage> {
  return usePagedQuery({
    queryKey: ['requests', 'mine'],
    fetchPage: (cursor, signal) => callApi('GET /requests/mine', { query: { cursor }, signal }),
    ...usePolling(REQUEST_POLL_INTERVAL_MS),
  });
}

export function useInbox(filter: InboxFilter): PagedQuery<RequestPage> {
  return usePagedQuery({
    queryKey: ['requests', 'inbox', filter],
    fetchPage: (cursor, signal) => callApi('GET /inbox', { query: { filter, cursor }, signal }),
    ...usePolling(REQUEST_POLL_INTERVAL_MS),
  });
}

export function useRequest(id: string): UseQueryResult<ContactRequest> {
  return useQuery({
    queryKey: getRequestKey(id),
    queryFn: ({ signal }) => callApi('GET /requests/{id}', { params: { id }, signal }),
    ...usePolling(REQUEST_POLL_INTERVAL_MS),
  });
}

export function useSendRequest(): RequestMutation<BodyOf<'POST /requests'>> {
  const callIdempotently = useIdempotentCall();
  return useExclusiveMutation({
    mutationFn: (body) =>
      callIdempotently((headers) => callApi('POST /requests', { body, headers })),
  });
}

export function useAcceptRequest(id: string): RequestMutation {
  return useMutation({
    mutationFn: () => callApi('POST /inbox/{id}/accept', { params: { id } }),
    onSuccess: applyRequestChange,
  });
}

export function useDeclineRequest(id: string): RequestMutation<{ note: string }> {
  return useExclusiveMutation({
    mutationFn: (body) => callApi('POST /inbox/{id}/decline', { params: { id }, body }),
    onSuccess: applyRequestChange,
  });
}

export function useWithdrawRequest(id: string): RequestMutation {
  return useMutation({
    mutationFn: () => callApi('POST /requests/{id}/withdraw', { params: { id } }),
    onSuccess: applyRequestChange,
    onError: (error) => {
      showError(error);
      // The usual cause is that the advocate has opened the request since it was loaded.
      void invalidateRequests();
    },
  });
}

/** Marks what the detail screen shows as read: the request for the advocate, the decision for the user. */
export function useMarkRequestRead({ id, callerSide, status, unreadCount }: ContactRequest): void {
  const isOnline = useIsOnline();
  const isAdvocate = callerSide === 'advocate';
  const isUnread = isAdvocate ? status === 'sent' : unreadCount > 0;
  const { mutate: markRead } = useMutation({
    mutationFn: () =>
      callApi(isAdvocate ? 'POST /inbox/{id}/read' : 'POST /requests/{id}/read', {
        params: { id },
      }),
    onSuccess: applyRequestChange,
  });
  useEffect(() => {
    if (isUnread && isOnline) markRead();
  }, [isUnread, isOnline, markRead]);
}
