import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '../services/api/client';
import { queryClient } from '../services/api/queryClient';
import type { ItemOf, ResponseOf } from '../services/api/types';
import { askConfirmation, showError, showSuccess } from '../stores/feedbackStore';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type SuspendedAccount = ItemOf<'GET /editor/suspensions'>;

function refreshSuspensions(): void {
  for (const key of ['suspensions', 'reports', 'verification']) {
    void queryClient.invalidateQueries({ queryKey: [key] });
  }
}

export function useSuspendedAccounts(): PagedQuery<ResponseOf<'GET /editor/suspensions'>> {
  return usePagedQuery({
    queryKey: ['suspensions'],
    fetchPage: (cursor, signal) =>
      callApi('GET /editor/suspensions', { query: { cursor }, signal }),
  });
}

export function useSuspendReportedAccount(
  reportId: string,
): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => callApi('POST /editor/reports/{id}/suspend', { params: { id: reportId } }),
    onSettled: refreshSuspensions,
  });
}

export function useLiftSuspension(
  accountId: string,
  name: string,
): { confirmLift: () => Promise<void>; isPending: boolean } {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: () => callApi('DELETE /editor/suspensions/{accountId}', { params: { accountId } }),
    onSuccess: () => showSuccess(t('moderation.suspensions.lifted')),
    onError: showError,
    onSettled: refreshSuspensions,
  });

  async function confirmLift(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('moderation.suspensions.liftTitle', { name }),
      message: t('moderation.suspensions.liftMessage'),
      confirmLabel: t('moderation.suspensions.liftConfirm'),
    });
    if (isConfirmed) mutate();
  }

  return { confirmLift, isPending };
}
