import type { UseMutationResult } from '@tanstack/react-query';

import { callApi, createUploadBody } from '../services/api/client';
import type { ItemOf, ResponseOf } from '../services/api/types';
import type { PickedFile } from '../services/device/types';
import { useLibraryMutation } from './useEditorActs';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type MappingTable = ItemOf<'GET /editor/mappings'>;

export function useMappingTables(): PagedQuery<ResponseOf<'GET /editor/mappings'>> {
  return usePagedQuery({
    queryKey: ['editorActs', 'mappings'],
    fetchPage: (cursor, signal) => callApi('GET /editor/mappings', { query: { cursor }, signal }),
  });
}

export function useImportMappings(): UseMutationResult<
  ResponseOf<'POST /editor/mappings'>,
  Error,
  PickedFile
> {
  return useLibraryMutation((file: PickedFile) =>
    callApi('POST /editor/mappings', { body: createUploadBody(file) }),
  );
}

export function useDeleteMappingTable(id: string): UseMutationResult<void, Error, void> {
  return useLibraryMutation(() => callApi('DELETE /editor/mappings/{id}', { params: { id } }));
}
