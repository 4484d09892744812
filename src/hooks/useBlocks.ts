import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { callApi } from '../services/api/client';
import type { ItemOf, ResponseOf } from '../services/api/types';
import { showError, showSuccess } from '../stores/feedbackStore';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { applyRequestChange, invalidateRequests, type ContactRequest } from './useRequests';

export type Block = ItemOf<'GET /blocks'>;

export function useBlocks(): PagedQuery<ResponseOf<'GET /blocks'>> {
  return usePagedQuery({
    queryKey: ['requests', 'blocks'],
    fetchPage: (cursor, signal) => callApi('GET /blocks', { query: { cursor }, signal }),
  });
}

export function useBlockCounterpart(
  requestId: string,
): UseMutationResult<ContactRequest, Error, void> {
  return useMutation({
    mutationFn: () => callApi('POST /requests/{id}/block', { params: { id: requestId } }),
    onSuccess: applyRequestChange,
    onError: (error) => showError(error),
  });
}

export function useUnblock({
  accountId,
  name,
}: Pick<Block, 'accountId' | 'name'>): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => callApi('DELETE /blocks/{accountId}', { params: { accountId } }),
    onSuccess: async () => {
      await invalidateRequests();
      showSuccess(t('requests.block.unblocked', { name }));
    },
    onError: (error) => showError(error),
  });
}
