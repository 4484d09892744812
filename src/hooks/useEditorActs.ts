import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from '../services/api/client';
import type { BodyOf, ItemOf, ResponseOf } from '../services/api/types';
import { useExclusiveMutation } from './useExclusiveMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type EditorActSummary = ItemOf<'GET /editor/acts'>;
export type EditorAct = ResponseOf<'GET /editor/acts/{id}'>;
export type ActDetails = BodyOf<'POST /editor/acts'>;

/** A write to the statute library. It refreshes the editor's and the reader's views of it. */
export function useLibraryMutation<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn,
    // A refusal can mean that another editor changed the act, so it refreshes too.
    onSettled: () => {
      for (const name of ['editorActs', 'acts', 'librarySearch'])
        void queryClient.invalidateQueries({ queryKey: [name] });
    },
  });
}

export function useEditorActList(searchText: string): PagedQuery<ResponseOf<'GET /editor/acts'>> {
  return usePagedQuery({
    queryKey: ['editorActs', 'list', searchText],
    fetchPage: (cursor, signal) =>
      callApi('GET /editor/acts', { query: { q: searchText || undefined, cursor }, signal }),
    keepsPreviousRows: true,
  });
}

/** Stays idle without an `id`. A form starts from this data, so no copy outlives its screen. */
export function useEditorAct(id: string | undefined): UseQueryResult<EditorAct> {
  return useQuery({
    queryKey: ['editorActs', 'act', id],
    queryFn: id
      ? ({ signal }): Promise<EditorAct> =>
          callApi('GET /editor/acts/{id}', { params: { id }, signal })
      : skipToken,
    gcTime: 0,
  });
}

export function useSetActPublished(
  id: string,
): UseMutationResult<EditorActSummary, Error, boolean> {
  return useLibraryMutation((isPublished: boolean) =>
    callApi(`POST /editor/acts/{id}/${isPublished ? 'publish' : 'unpublish'}`, { params: { id } }),
  );
}

export function useDeleteAct(id: string): UseMutationResult<void, Error, void> {
  return useLibraryMutation(() => callApi('DELETE /editor/acts/{id}', { params: { id } }));
}
