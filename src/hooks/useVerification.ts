import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { ApiError } from '../services/api/ApiError';
import { callApi } from '../services/api/client';
import type { ItemOf, QueryOf, ResponseOf } from '../services/api/types';
import { useExclusiveMutation } from './useExclusiveMutation';
import type { Profile } from './useOwnProfile';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type QueueStatus = NonNullable<QueryOf<'GET /editor/profiles'>['status']>;
export type QueuedProfile = ItemOf<'GET /editor/profiles'>;
export type ProfileReview = ResponseOf<'GET /editor/profiles/{accountId}'>;
export type Decision =
  | { action: 'approve' }
  | { action: 'reject' | 'revoke'; reason: string }
  | { action: 'reopen'; status: 'verified' | 'rejected' };

export function useVerificationQueue(
  status: QueueStatus,
  searchText: string,
): PagedQuery<ResponseOf<'GET /editor/profiles'>> {
  return usePagedQuery({
    queryKey: ['verification', 'queue', status, searchText],
    fetchPage: (cursor, signal) =>
      callApi('GET /editor/profiles', {
        query: { status, q: searchText || undefined, cursor },
        signal,
      }),
  });
}

/** No automatic refetch: a decision must carry the revision that the editor has read. */
export function useProfileReview(accountId: string): UseQueryResult<ProfileReview> {
  return useQuery({
    queryKey: ['verification', 'review', accountId],
    queryFn: ({ signal }) =>
      callApi('GET /editor/profiles/{accountId}', { params: { accountId }, signal }),
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
  });
}

function sendDecision(
  { accountId, revision }: ProfileReview,
  decision: Decision,
): Promise<Profile> {
  const params = { accountId };
  switch (decision.action) {
    case 'approve':
      return callApi('POST /editor/profiles/{accountId}/approve', { params, body: { revision } });
    case 'reject':
      return callApi('POST /editor/profiles/{accountId}/reject', {
        params,
        body: { revision, reason: decision.reason },
      });
    case 'revoke':
      return callApi('POST /editor/profiles/{accountId}/revoke', {
        params,
        body: { reason: decision.reason },
      });
    case 'reopen':
      return callApi('POST /editor/profiles/{accountId}/reopen', {
        params,
        body: { status: decision.status },
      });
  }
}

function replaceDuplicate(review: ProfileReview, profile: Profile): ProfileReview {
  const duplicates = review.duplicates.map((duplicate) =>
    duplicate.accountId === profile.accountId ? profile : duplicate,
  );
  return { ...review, duplicates };
}

/** The profile, or another with its number, has changed since the review was loaded. */
export function isConflict(error: unknown): boolean {
  return error instanceof ApiError && error.status === 409;
}

export function useDecideProfile(
  review: ProfileReview,
): UseMutationResult<Profile, Error, Decision> {
  const queryClient = useQueryClient();
  function invalidateQuery(...queryKey: string[]): void {
    void queryClient.invalidateQueries({ queryKey });
  }
  return useExclusiveMutation({
    mutationFn: (decision) => sendDecision(review, decision),
    onSuccess: (profile, { action }) => {
      // Another open review may list this profile. A refetch could change that review's revision.
      queryClient.setQueriesData<ProfileReview>(
        { queryKey: ['verification', 'review'] },
        (openReview) => openReview && replaceDuplicate(openReview, profile),
      );
      if (action === 'reopen') invalidateQuery('verification', 'review', review.accountId);
      invalidateQuery('verification', 'queue');
      invalidateQuery('advocates');
    },
    // The mutation stays pending until the screen has the profile's current state.
    onError: async (error) => {
      const queryKey = ['verification', 'review', review.accountId];
      if (isConflict(error)) await queryClient.invalidateQueries({ queryKey });
    },
  });
}
