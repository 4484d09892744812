import {
  dehydrate,
  type DehydratedState,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { queryClient } from '../api/queryClient';
import {
  DETAILS_KEY,
  hasKeyPrefix,
  INBOX_KEY,
  MESSAGES_KEY,
  OWN_REQUESTS_KEY,
  parseInboxKey,
  UNREAD_COUNTS_KEY,
} from './queryKeys';

export type StoredQuery = DehydratedState['queries'][number];

interface StorageRule {
  prefix: string[];
  /** Also bounds the data usage, because each poll reloads every cached page. */
  maxPageCount?: number;
}

export const STORAGE_RULES: StorageRule[] = [
  { prefix: OWN_REQUESTS_KEY, maxPageCount: 3 },
  { prefix: INBOX_KEY, maxPageCount: 3 },
  { prefix: DETAILS_KEY },
  { prefix: UNREAD_COUNTS_KEY },
  { prefix: MESSAGES_KEY, maxPageCount: 2 },
];

/** At up to 3 bytes a character, this stays well under Android's 2 MB for an AsyncStorage row. */
const MAX_JSON_LENGTH = 350_000;
const MAX_AGE_MS = 30 * millisecondsInDay;

/** Returns undefined for a query that is not stored. */
export function findStorageRule(queryKey: QueryKey): StorageRule | undefined {
  if (parseInboxKey(queryKey)?.searchText) return undefined;
  return STORAGE_RULES.find(({ prefix }) => hasKeyPrefix(queryKey, prefix));
}

export function isExpired({ state }: StoredQuery): boolean {
  return Date.now() - state.dataUpdatedAt > MAX_AGE_MS;
}

/** Returns `data` itself unless it has more pages than are stored for `queryKey`. */
export function truncatePages(queryKey: QueryKey, data: unknown): unknown {
  const maxPageCount = findStorageRule(queryKey)?.maxPageCount;
  if (!maxPageCount || !data) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  if (pages.length <= maxPageCount) return data;
  return { pages: pages.slice(0, maxPageCount), pageParams: pageParams.slice(0, maxPageCount) };
}

/** A failed refetch keeps its data. Its error describes a past connection and is not stored. */
function toStoredQuery(query: StoredQuery): StoredQuery {
  const data = truncatePages(query.queryKey, query.state.data);
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Returns the most recently loaded queries that together fit in MAX_JSON_LENGTH. */
export function dehydrateRequests(): StoredQuery[] {
  const queries = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ queryKey, state }) =>
      state.data !== undefined && findStorageRule(queryKey) !== undefined,
  })
    .queries.filter((query) => !isExpired(query))
    .map(toStoredQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  let jsonLength = 0;
  for (const [index, query] of queries.entries()) {
    jsonLength += JSON.stringify(query).length;
    if (jsonLength > MAX_JSON_LENGTH) return queries.slice(0, index);
  }
  return queries;
}
