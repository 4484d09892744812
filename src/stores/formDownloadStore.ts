import { create } from 'zustand';

import { FORM_PAGE_SIZE } from '../constants/publishing';
import { callApi, getRequestHeaders, resolveApiUrl } from '../services/api/client';
import type { ItemOf } from '../services/api/types';
import { getServices } from '../services/registry';
import { createFileName } from '../utils/fileNames';
import { ACCOUNT_DIRECTORY, createAccountStore, waitForHydration } from './persistence';
import { createSessionCheck } from './sessionCheck';
import { useSessionStore } from './sessionStore';

export type LegalForm = ItemOf<'GET /forms'>;

export interface Download {
  formId: string;
  localPath: string;
  downloadedAt: string;
  /** The form as it was when downloaded, for listing it offline and noticing a newer file. */
  form: LegalForm;
  /** The time of the last check, if it found that an editor has unpublished or deleted the form. */
  withdrawalCheckedAt?: string;
}

export type Transfer =
  { status: 'downloading'; fraction: number; controller: AbortController } | { status: 'failed' };

/** Completed downloads, newest first. */
export const useFormDownloadStore = createAccountStore<{ downloads: Download[] }>({
  name: 'formDownloads',
  version: 1,
  initialState: { downloads: [] },
});

/** Running and failed downloads by form id. Not persisted, so progress causes no disk write. */
export const useTransferStore = create<Record<string, Transfer | undefined>>(() => ({}));

useSessionStore.subscribe((session, previousSession) => {
  if (session.token !== previousSession.token)
    Object.keys(useTransferStore.getState()).forEach(cancelDownload);
});

function setTransfer(formId: string, transfer: Transfer | undefined): void {
  useTransferStore.setState({ [formId]: transfer });
}

function findDownload(formId: string): Download | undefined {
  return useFormDownloadStore.getState().downloads.find((download) => download.formId === formId);
}

/** Each file has its own directory, so that its name can be the form's title in the share sheet. */
function getDirectory(form: LegalForm): string {
  return `${ACCOUNT_DIRECTORY}/forms/${form.fileId}`;
}

async function replaceDownload(formId: string, download: Download | null): Promise<void> {
  const earlierDownload = findDownload(formId);
  await useFormDownloadStore.setState(({ downloads }) => {
    const others = downloads.filter((other) => other !== earlierDownload);
    return { downloads: download ? [download, ...others] : others };
  });
  if (earlierDownload && earlierDownload.form.fileId !== download?.form.fileId) {
    await getServices().files.deletePath(getDirectory(earlierDownload.form));
  }
}

async function transferFile(form: LegalForm, controller: AbortController): Promise<void> {
  const { files } = getServices();
  const { signal } = controller;
  const isSameSession = createSessionCheck();
  const localPath = `${getDirectory(form)}/${createFileName(form.title, form.fileType)}`;

  function reportProgress(fraction: number): void {
    if (!signal.aborted) setTransfer(form.id, { status: 'downloading', fraction, controller });
  }

  reportProgress(0);
  await waitForHydration(useFormDownloadStore);
  await files.downloadFile(resolveApiUrl(form.fileUrl), localPath, {
    headers: getRequestHeaders(),
    signal,
    onProgress: reportProgress,
  });
  if (isSameSession()) {
    await replaceDownload(form.id, {
      formId: form.id,
      localPath,
      downloadedAt: new Date().toISOString(),
      form,
    });
  } else {
    await files.deletePath(getDirectory(form));
  }
}

/** An earlier copy of the form is replaced only once the new file is complete. */
export async function downloadForm(form: LegalForm): Promise<'saved' | 'cancelled' | 'failed'> {
  cancelDownload(form.id);
  const controller = new AbortController();
  const [{ status }] = await Promise.allSettled([transferFile(form, controller)]);
  if (controller.signal.aborted) return 'cancelled';

  const hasFailed = status === 'rejected';
  setTransfer(form.id, hasFailed ? { status: 'failed' } : undefined);
  return hasFailed ? 'failed' : 'saved';
}

export function cancelDownload(formId: string): void {
  const transfer = useTransferStore.getState()[formId];
  if (transfer?.status === 'downloading') transfer.controller.abort();
  setTransfer(formId, undefined);
}

export function removeDownload(formId: string): Promise<void> {
  return replaceDownload(formId, null);
}

/** Returns the form's download if its file still exists, and removes the record if it does not. */
export async function verifyDownload(formId: string): Promise<Download | undefined> {
  await waitForHydration(useFormDownloadStore);
  const download = findDownload(formId);
  if (!download || (await getServices().files.hasFile(download.localPath))) return download;
  await removeDownload(formId);
  return undefined;
}

/** Asks the server which of the downloaded forms are still published, and marks the others. */
export async function markWithdrawnDownloads(): Promise<void> {
  await waitForHydration(useFormDownloadStore);
  const uncheckedIds = useFormDownloadStore.getState().downloads.map(({ formId }) => formId);
  while (uncheckedIds.length > 0) {
    const ids = uncheckedIds.splice(0, FORM_PAGE_SIZE);
    const { items } = await callApi('GET /forms', {
      query: { ids: ids.join(','), limit: ids.length },
    });
    await useFormDownloadStore.setState(({ downloads }) => ({
      downloads: downloads.map((download) => {
        if (!ids.includes(download.formId)) return download;
        const isPublished = items.some(({ id }) => id === download.formId);
        const withdrawalCheckedAt = isPublished ? undefined : new Date().toISOString();
        return { ...download, withdrawalCheckedAt };
      }),
    }));
  }
}
