import type { UseMutationResult } from '@tanstack/react-query';

import { callApi, createUploadBody } from '../services/api/client';
import type { ItemOf, ResponseOf } from '../services/api/types';
import type { PickedFile } from '../services/device/types';
import { useLibraryMutation } from './useEditorActs';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type MappingTable = ItemOf<'GET /editor/mappings'>;
export type MappingPreview = ResponseOf<'POST /editor/mappings/preview'>;
export type MappingImport = ResponseOf<'POST /editor/mappings'>;

export function useMappingTables(): PagedQuery<ResponseOf<'GET /editor/mappings'>> {
  return usePagedQuery({
    queryKey: ['editorActs', 'mappings'],
    fetchPage: (cursor, signal) => callApi('GET /editor/mappings', { query: { cursor }, signal }),
  });
}

/** The result is null if the file would replace a table or has warnings, and `confirmImport` declines. */
export function useImportMappings(
  confirmImport: (preview: MappingPreview) => Promise<boolean>,
): UseMutationResult<MappingImport | null, Error, PickedFile> {
  return useLibraryMutation(async (file: PickedFile) => {
    const preview = await callApi('POST /editor/mappings/preview', {
      body: createUploadBody(file),
    });
    const needsConfirmation = preview.replacements.length > 0 || preview.warnings.length > 0;
    if (needsConfirmation && !(await confirmImport(preview))) return null;
    return callApi('POST /editor/mappings', { body: createUploadBody(file) });
  });
}

export function useDeleteMappingTable(id: string): UseMutationResult<void, Error, void> {
  return useLibraryMutation(() => callApi('DELETE /editor/mappings/{id}', { params: { id } }));
}
