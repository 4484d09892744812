import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { callApi } from '../services/api/client';
import type { ItemOf, ResponseOf } from '../services/api/types';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type DeletionRequest = ItemOf<'GET /editor/deletions'>;

export function useDeletionQueue(
  status: DeletionRequest['status'],
): PagedQuery<ResponseOf<'GET /editor/deletions'>> {
  return usePagedQuery({
    queryKey: ['deletions', status],
    fetchPage: (cursor, signal) =>
      callApi('GET /editor/deletions', { query: { status, cursor }, signal }),
  });
}

export function useCompleteDeletion(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => callApi('POST /editor/deletions/{id}/complete', { params: { id } }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['deletions'] }),
  });
}
