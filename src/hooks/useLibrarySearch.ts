import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../services/api/client';
import type { ResponseOf } from '../services/api/types';

export type LibraryResults = ResponseOf<'GET /search'>;

/** Stays idle for an empty `searchText`. */
export function useLibrarySearch(
  searchText: string,
  sectionLimit?: number,
): UseQueryResult<LibraryResults> {
  return useQuery({
    queryKey: ['librarySearch', searchText, sectionLimit],
    queryFn: ({ signal }) =>
      callApi('GET /search', { query: { q: searchText, limit: sectionLimit }, signal }),
    placeholderData: keepPreviousData,
    enabled: searchText !== '',
  });
}
