import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from '../services/api/client';
import { queryClient } from '../services/api/queryClient';
import type { ResponseOf } from '../services/api/types';

export type LibraryResults = ResponseOf<'GET /search'>;
export type SectionHit = LibraryResults['sections'][number];
export type ScheduleHit = LibraryResults['schedules'][number];

function getSearchOptions(
  searchText: string,
  sectionLimit?: number,
): UseQueryOptions<LibraryResults> {
  return {
    queryKey: ['librarySearch', searchText, sectionLimit],
    queryFn: ({ signal }) =>
      callApi('GET /search', { query: { q: searchText, limit: sectionLimit }, signal }),
  };
}

/** Stays idle for an empty `searchText`. */
export function useLibrarySearch(
  searchText: string,
  sectionLimit?: number,
): UseQueryResult<LibraryResults> {
  return useQuery({
    ...getSearchOptions(searchText, sectionLimit),
    placeholderData: keepPreviousData,
    enabled: searchText !== '',
  });
}

/** Returns the one provision that `searchText` cites, if any. `useLibrarySearch` shows a failure. */
export async function findCitedHit(
  searchText: string,
): Promise<SectionHit | ScheduleHit | undefined> {
  const results = await queryClient
    .ensureQueryData(getSearchOptions(searchText))
    .catch(() => undefined);
  return (
    results &&
    [...results.schedules, ...results.sections].find(({ isUnambiguous }) => isUnambiguous)
  );
}
