import {
  keepPreviousData,
  noop,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { queryClient } from '../services/api/queryClient';
import { useIsOnline } from './useIsOnline';

export interface ListPage {
  items: unknown[];
  nextCursor: string | null;
}

export type PagedQuery<Page extends ListPage> = UseInfiniteQueryResult<InfiniteData<Page>>;

export interface PagedQueryOptions<Page> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page>;
  /** Shows the previous key's rows while a new key loads, as a search should. */
  keepsPreviousRows?: boolean;
  enabled?: boolean;
  refetchInterval?: number | false;
}

function toInfiniteOptions<Page extends ListPage>({
  fetchPage,
  keepsPreviousRows = false,
  ...options
}: PagedQueryOptions<Page>): UseInfiniteQueryOptions<
  Page,
  Error,
  InfiniteData<Page>,
  QueryKey,
  string | undefined
> {
  return {
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepsPreviousRows ? keepPreviousData : undefined,
  };
}

export function usePagedQuery<Page extends ListPage>(
  options: PagedQueryOptions<Page>,
): PagedQuery<Page> {
  // Offline, the new key does not load, so the previous rows would pass for its results.
  const keepsPreviousRows = useIsOnline() && options.keepsPreviousRows;
  return useInfiniteQuery(toInfiniteOptions({ ...options, keepsPreviousRows }));
}

/** Whether a tab lists what is saved on the phone. The loaded results of a search stay offline. */
export function useShowsSavedItems(query: PagedQuery<ListPage>, isSearching: boolean): boolean {
  const hasResults = isSearching && query.data !== undefined;
  return useIsOnline() ? query.isLoadingError : !hasResults;
}

/** Loads the first page, or reloads the cached pages. An error stays in the query's state. */
export function prefetchPages<Page extends ListPage>(options: PagedQueryOptions<Page>): void {
  queryClient.infiniteQuery(toInfiniteOptions(options)).catch(noop);
}

export function listPageItems<Page extends ListPage>(
  data: InfiniteData<Page> | undefined,
): Page['items'][number][] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/**
 * After a failure, the next page waits for Retry or for a refetch. A refetch keeps `query.error`
 * while it runs, and the list does not report its end again when it succeeds.
 */
export function loadNextPage(query: PagedQuery<ListPage>): void {
  const awaitsRetry = query.isError && !query.isFetching;
  if (query.hasNextPage && !query.isFetchingNextPage && !awaitsRetry) void query.fetchNextPage();
}
