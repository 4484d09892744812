import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '../services/api/client';
import type { ItemOf, QueryOf, ResponseOf } from '../services/api/types';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type AdvocatePage = ResponseOf<'GET /advocates'>;
export type AdvocateSummary = ItemOf<'GET /advocates'>;
export type Advocate = ResponseOf<'GET /advocates/{accountId}'>;

export interface AdvocateFilters extends Pick<
  QueryOf<'GET /advocates'>,
  'q' | 'literal' | 'city' | 'state' | 'lang' | 'minYears'
> {
  areas?: string[];
}

export function useAdvocateSearch(
  filters: AdvocateFilters,
  enabled: boolean,
): PagedQuery<AdvocatePage> {
  const query = { ...filters, areas: filters.areas?.join(',') || undefined };
  return usePagedQuery({
    queryKey: ['advocates', 'search', query],
    fetchPage: (cursor, signal) =>
      callApi('GET /advocates', { query: { ...query, cursor }, signal }),
    keepsPreviousRows: true,
    enabled,
  });
}

export function useAdvocate(accountId: string): UseQueryResult<Advocate> {
  return useQuery({
    queryKey: ['advocates', 'detail', accountId],
    queryFn: ({ signal }) =>
      callApi('GET /advocates/{accountId}', { params: { accountId }, signal }),
  });
}

export function useCitySuggestions(
  searchText: string,
  enabled = true,
): UseQueryResult<ResponseOf<'GET /cities'>> {
  return useQuery({
    queryKey: ['cities', searchText],
    queryFn: ({ signal }) => callApi('GET /cities', { query: { q: searchText }, signal }),
    placeholderData: keepPreviousData,
    enabled,
  });
}

/** Returns a city's name in the app's language, or `name` if the server has no label for it. */
export function useCityLabel(name: string | undefined): string | undefined {
  const needsLabel = useTranslation().i18n.language !== 'en' && name !== undefined;
  const cities = useCitySuggestions(name ?? '', needsLabel).data?.items;
  return (needsLabel && cities?.find((city) => city.name === name)?.label) || name;
}
