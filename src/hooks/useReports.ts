import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '../services/api/client';
import { queryClient } from '../services/api/queryClient';
import type { BodyOf, ItemOf, ResponseOf } from '../services/api/types';
import { showError, showSuccess } from '../stores/feedbackStore';
import { useExclusiveMutation } from './useExclusiveMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { invalidateRequests } from './useRequests';

export type QueuedReport = ItemOf<'GET /editor/reports'>;
export type ReportDetail = ResponseOf<'GET /editor/reports/{id}'>;
export type ReportOutcome = BodyOf<'POST /editor/reports/{id}/resolve'>['status'];

export function useReportCounterpart(
  requestId: string,
): UseMutationResult<unknown, Error, BodyOf<'POST /requests/{id}/report'>> {
  return useExclusiveMutation({
    mutationFn: (body) =>
      callApi('POST /requests/{id}/report', { params: { id: requestId }, body }),
    onSuccess: invalidateRequests,
  });
}

export function useReportQueue(
  status: QueuedReport['status'],
  accountId?: string,
): PagedQuery<ResponseOf<'GET /editor/reports'>> {
  return usePagedQuery({
    queryKey: ['reports', 'queue', status, accountId],
    fetchPage: (cursor, signal) =>
      callApi('GET /editor/reports', { query: { status, accountId, cursor }, signal }),
  });
}

export function useReport(id: string): UseQueryResult<ReportDetail> {
  return useQuery({
    queryKey: ['reports', 'detail', id],
    queryFn: ({ signal }) => callApi('GET /editor/reports/{id}', { params: { id }, signal }),
  });
}

function refreshReports(): void {
  void queryClient.invalidateQueries({ queryKey: ['reports'] });
}

export function useResolveReport(id: string): UseMutationResult<unknown, Error, ReportOutcome> {
  return useMutation({
    mutationFn: (status) =>
      callApi('POST /editor/reports/{id}/resolve', { params: { id }, body: { status } }),
    // A refusal means that another editor decided first, which changes the queue too.
    onSettled: refreshReports,
  });
}

/** Gives its own feedback, because a snackbar runs it after the report's screen has closed. */
export function useReopenReport(id: string): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () => callApi('POST /editor/reports/{id}/reopen', { params: { id } }),
    onSuccess: () => showSuccess(t('moderation.reportQueue.results.open')),
    onError: (error) => showError(error),
    onSettled: refreshReports,
  });
}
