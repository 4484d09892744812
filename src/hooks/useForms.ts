import { useFocusEffect } from '@react-navigation/native';
import { focusManager, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useCallback } from 'react';

import { FORM_MIME_TYPES, FORM_PAGE_SIZE } from '../constants/publishing';
import { callApi } from '../services/api/client';
import { queryClient } from '../services/api/queryClient';
import type { ResponseOf } from '../services/api/types';
import { getServices } from '../services/registry';
import { showError, showSnackbar, showSuccess } from '../stores/feedbackStore';
import {
  downloadForm,
  markWithdrawnDownloads,
  useFormDownloadStore,
  useTransferStore,
  verifyDownload,
  type Download,
  type LegalForm,
  type Transfer,
} from '../stores/formDownloadStore';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useFormList(searchText: string): PagedQuery<ResponseOf<'GET /forms'>> {
  return usePagedQuery({
    queryKey: ['forms', 'list', searchText],
    fetchPage: (cursor, signal) =>
      callApi('GET /forms', { query: { q: searchText, cursor, limit: FORM_PAGE_SIZE }, signal }),
    keepsPreviousRows: true,
  });
}

/** Blogs and search results carry forms too. */
export function invalidateForms(): void {
  void queryClient.invalidateQueries({ queryKey: ['forms'] });
  void queryClient.invalidateQueries({ queryKey: ['blogs', 'detail'] });
  void queryClient.invalidateQueries({ queryKey: ['librarySearch'] });
}

export function useDownloads(): Download[] {
  return useFormDownloadStore((state) => state.downloads);
}

/** Checks the downloads on mount, on reconnection and on return to the foreground. */
export function useWithdrawnFormCheck(): void {
  useQuery({
    queryKey: ['forms', 'withdrawn'],
    queryFn: () => markWithdrawnDownloads().then(() => null),
  });
}

/** Checks that the file still exists whenever the screen or the app comes into view. */
export function useDownload(formId: string): Download | undefined {
  useFocusEffect(
    useCallback(() => {
      const checkFile = (): void => void verifyDownload(formId).catch(showError);
      checkFile();
      return focusManager.subscribe(checkFile);
    }, [formId]),
  );
  return useFormDownloadStore(({ downloads }) =>
    downloads.find((download) => download.formId === formId),
  );
}

export function useTransfer(formId: string): Transfer | undefined {
  return useTransferStore((transfers) => transfers[formId]);
}

async function shareDownload(formId: string): Promise<void> {
  const download = await verifyDownload(formId);
  if (!download) return showSnackbar({ kind: 'error', text: t('forms.fileMissing') });
  const { title, fileType } = download.form;
  return getServices().sharing.shareFile(download.localPath, {
    title,
    mimeType: FORM_MIME_TYPES[fileType],
  });
}

export function openDownload(formId: string): void {
  shareDownload(formId).catch(showError);
}

export async function startDownload(form: LegalForm): Promise<void> {
  const result = await downloadForm(form);
  if (result === 'saved') {
    showSuccess(t('forms.saved'), {
      label: t('forms.openOrShare'),
      onPress: () => openDownload(form.id),
    });
  }
  // A download reports no HTTP status. Refetching reveals an ended session or a replaced file.
  if (result === 'failed') invalidateForms();
}
