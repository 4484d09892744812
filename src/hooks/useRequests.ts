import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { REQUEST_POLL_INTERVAL_MS } from '../constants/requests';
import { callApi } from '../services/api/client';
import { queryClient } from '../services/api/queryClient';
import type { BodyOf, ResponseOf } from '../services/api/types';
import { getMessagesKey, getRequestKey } from '../services/requests/queryKeys';
import { discardRequest } from '../services/requests/requestCopies';
import { showError } from '../stores/feedbackStore';
import { needsAnswer } from '../utils/requestState';
import { useExclusiveMutation } from './useExclusiveMutation';
import type { IdempotentCall } from './useIdempotentCall';
import { useIsOnline } from './useIsOnline';
import { usePolling } from './usePolling';

export type ContactRequest = ResponseOf<'GET /requests/{id}'>;

type ContactHistory = ResponseOf<'GET /advocates/{accountId}/history'>;
type RequestMutation<Variables = void> = UseMutationResult<ContactRequest, Error, Variables>;

const HISTORY_KEY = ['requests', 'history'];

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

/** Deletes everything that the phone holds of a request that the caller sent. */
function deleteLocalRequest(requestId: string): void {
  // The server still answers for the request, so a reset would load these two again.
  queryClient.removeQueries({ queryKey: getRequestKey(requestId) });
  queryClient.removeQueries({ queryKey: getMessagesKey(requestId) });
  void queryClient.resetQueries({ queryKey: HISTORY_KEY });
  discardRequest(requestId);
}

/** Returns another request to answer, if `request` needed an answer when its screen opened. */
export function useNextRequest(request: ContactRequest): ContactRequest | undefined {
  const [neededAnswer] = useState(needsAnswer(request));
  const { data } = useQuery({
    queryKey: ['requests', 'next', request.id],
    queryFn: ({ signal }) =>
      callApi('GET /inbox', { query: { filter: 'pending', limit: 2 }, signal }),
    enabled: neededAnswer,
  });
  return neededAnswer ? data?.items.find(({ id }) => id !== request.id) : undefined;
}

export function useContactHistory(accountId: string): UseQueryResult<ContactHistory> {
  return useQuery({
    queryKey: [...HISTORY_KEY, accountId],
    queryFn: ({ signal }) =>
      callApi('GET /advocates/{accountId}/history', { params: { accountId }, signal }),
  });
}

export function useRequest(id: string): UseQueryResult<ContactRequest> {
  return useQuery({
    queryKey: getRequestKey(id),
    queryFn: ({ signal }) => callApi('GET /requests/{id}', { params: { id }, signal }),
    ...usePolling(REQUEST_POLL_INTERVAL_MS),
  });
}

export function useSendRequest(
  callIdempotently: IdempotentCall,
): RequestMutation<BodyOf<'POST /requests'>> {
  return useExclusiveMutation({
    mutationFn: (body) =>
      callIdempotently((headers) => callApi('POST /requests', { body, headers })),
    onSuccess: (request, { replacedRequestId }) => {
      if (replacedRequestId) deleteLocalRequest(replacedRequestId);
      applyRequestChange(request);
    },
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
      // The usual cause is that the advocate has answered the request since it was loaded.
      void invalidateRequests();
    },
  });
}

/** Archives or restores a received request. */
export function useSetRequestArchived(id: string): RequestMutation<boolean> {
  return useMutation({
    mutationFn: (isArchived) =>
      callApi(isArchived ? 'POST /requests/{id}/archive' : 'DELETE /requests/{id}/archive', {
        params: { id },
      }),
    onSuccess: applyRequestChange,
    onError: (error) => showError(error),
  });
}

/** Archives a sent request. No screen lists the sender's archive. */
export function useRemoveRequest(id: string): RequestMutation {
  return useMutation({
    mutationFn: () => callApi('POST /requests/{id}/archive', { params: { id } }),
    onSuccess: () => {
      deleteLocalRequest(id);
      void invalidateRequests();
    },
    onError: (error) => showError(error),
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
