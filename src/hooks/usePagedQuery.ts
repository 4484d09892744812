import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface ListPage {
  items: unknown[];
  nextCursor: string | null;
}

export type PagedQuery<Page extends ListPage> = UseInfiniteQueryResult<InfiniteData<Page>>;

interface PagedQueryOptions<Page> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page>;
  /** Shows the previous key's rows while a new key loads, as a search should. */
  keepsPreviousRows?: boolean;
  enabled?: boolean;
  refetchInterval?: number | false;
}

export function usePagedQuery<Page extends ListPage>({
  fetchPage,
  keepsPreviousRows = false,
  ...options
}: PagedQueryOptions<Page>): PagedQuery<Page> {
  return useInfiniteQuery<Page, Error, InfiniteData<Page>, QueryKey, string | undefined>({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepsPreviousRows ? keepPreviousData : undefined,
  });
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
