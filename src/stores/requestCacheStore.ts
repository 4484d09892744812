import {
  hydrate,
  replaceEqualDeep,
  type Query,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { queryClient } from '../services/api/queryClient';
import { synchronizeCopies } from '../services/requests/requestCopies';
import {
  dehydrateRequests,
  findStorageRule,
  isExpired,
  STORAGE_RULES,
  truncatePages,
  type StoredQuery,
} from '../services/requests/storedQueries';
import { createAccountStore, saveChanges, waitForHydration } from './persistence';
import { createSessionCheck } from './sessionCheck';

/** The loaded requests and messages. Raise `version` when screens need a new field of them. */
export const useRequestCacheStore = createAccountStore<{ queries: StoredQuery[] }>({
  name: 'requests',
  version: 1,
  initialState: { queries: [] },
});

/** Adds the stored queries to the query cache, where newer data wins. */
export async function restoreRequests(): Promise<void> {
  const isSameSession = createSessionCheck();
  await waitForHydration(useRequestCacheStore);
  if (!isSameSession()) return;
  const storedQueries = useRequestCacheStore.getState().queries;
  const queries = storedQueries.filter((query) => !isExpired(query));
  hydrate(queryClient, { queries });
  if (queries.length < storedQueries.length) saveChanges(useRequestCacheStore, { queries });
}

/** A poll that changes nothing is written once an hour, to postpone the expiry. */
function needsWrite({ queryKey, queryHash }: Query): boolean {
  const { queries } = useRequestCacheStore.getState();
  const storedState = queries.find((query) => query.queryHash === queryHash)?.state;
  const state = queryClient.getQueryState(queryKey);
  if (!storedState || !state) return storedState?.data !== state?.data;
  return (
    replaceEqualDeep(storedState.data, truncatePages(queryKey, state.data)) !== storedState.data ||
    state.dataUpdatedAt - storedState.dataUpdatedAt > millisecondsInHour
  );
}

/** Stored queries are never garbage-collected, so a closed screen releases its older pages. */
function releaseOlderPages({ queryKey, state }: Query): void {
  const data = truncatePages(queryKey, state.data);
  if (data !== state.data) {
    queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
  }
}

async function applyCacheChange(event: QueryCacheNotifyEvent): Promise<void> {
  const isSameSession = createSessionCheck();
  // `restoreRequests` began to wait earlier, so the change also applies to the restored queries.
  await waitForHydration(useRequestCacheStore);
  if (!isSameSession()) return;
  synchronizeCopies(event);
  if (findStorageRule(event.query.queryKey) && needsWrite(event.query)) {
    saveChanges(useRequestCacheStore, { queries: dehydrateRequests() });
  }
}

function handleCacheEvent(event: QueryCacheNotifyEvent): void {
  if (event.type === 'updated' || event.type === 'removed') void applyCacheChange(event);
  if (event.type === 'observerRemoved' && event.query.getObserversCount() === 0) {
    releaseOlderPages(event.query);
  }
}

/** Makes the stored queries follow the query cache during every session. Idempotent. */
export function persistRequests(): void {
  for (const { prefix } of STORAGE_RULES)
    queryClient.setQueryDefaults(prefix, { gcTime: Infinity });
  queryClient.getQueryCache().subscribe(handleCacheEvent);
}
