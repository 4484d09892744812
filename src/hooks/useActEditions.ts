import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi, createUploadBody } from '../services/api/client';
import type { ResponseOf } from '../services/api/types';
import type { PickedFile } from '../services/device/types';
import { useLibraryMutation } from './useEditorActs';

export type EditionPreview = ResponseOf<'GET /editor/acts/{id}/edition'>;

export interface ActImport {
  /** A file or pasted text. */
  source: PickedFile | string;
  /** Empty to take it from the source. */
  title: string;
  year: string;
}

function importAct(
  { source, title, year }: ActImport,
  onUploadProgress: (fraction: number) => void,
): Promise<EditionPreview> {
  if (typeof source === 'string') {
    const body = { text: source, title: title || undefined, year: Number(year) || undefined };
    return callApi('POST /editor/acts/import-text', { body, onUploadProgress });
  }
  const body = createUploadBody(source, { ...(title && { title }), ...(year && { year }) });
  return callApi('POST /editor/acts/import', { body, onUploadProgress });
}

export function useImportAct(
  onUploadProgress: (fraction: number) => void,
): UseMutationResult<EditionPreview, Error, ActImport> {
  return useLibraryMutation((actImport: ActImport) => importAct(actImport, onUploadProgress));
}

export function useEditionPreview(id: string): UseQueryResult<EditionPreview> {
  return useQuery({
    queryKey: ['editorActs', 'edition', id],
    queryFn: ({ signal }) => callApi('GET /editor/acts/{id}/edition', { params: { id }, signal }),
    gcTime: 0,
  });
}

export function usePublishEdition({
  actId,
  revision,
}: EditionPreview): UseMutationResult<unknown, Error, void> {
  return useLibraryMutation(() =>
    callApi('POST /editor/acts/{id}/edition/publish', {
      params: { id: actId },
      body: { revision },
    }),
  );
}

export function useDiscardEdition(id: string): UseMutationResult<void, Error, void> {
  return useLibraryMutation(() => callApi('DELETE /editor/acts/{id}/edition', { params: { id } }));
}
