import {
  replaceEqualDeep,
  type InfiniteData,
  type QueryCacheNotifyEvent,
  type QueryKey,
} from '@tanstack/react-query';
import { compareDesc } from 'date-fns/compareDesc';

import { listPageItems } from '../../hooks/usePagedQuery';
import { saveDraft } from '../../stores/draftStore';
import { showError } from '../../stores/feedbackStore';
import { removeFromOutbox } from '../../stores/outboxStore';
import { hasErrorCode } from '../api/ApiError';
import { queryClient } from '../api/queryClient';
import type { ItemOf, ResponseOf } from '../api/types';
import { getMessageDraftKey, getRequestDraftKey } from './draftKeys';
import {
  DETAILS_KEY,
  getMessagesKey,
  getRequestKey,
  hasKeyPrefix,
  isListKey,
  MESSAGES_KEY,
  OWN_REQUESTS_KEY,
  parseInboxKey,
} from './queryKeys';

type ContactRequest = ResponseOf<'GET /requests/{id}'>;
type MessageList = InfiniteData<ResponseOf<'GET /requests/{id}/messages'>>;
type RequestList = InfiniteData<ResponseOf<'GET /inbox'>>;

function getCachedLists(): [QueryKey, RequestList | undefined][] {
  return queryClient.getQueriesData({ predicate: ({ queryKey }) => isListKey(queryKey) });
}

function listCachedCopies(): ContactRequest[] {
  const details = queryClient.getQueriesData<ContactRequest>({ queryKey: DETAILS_KEY });
  return [
    ...details.flatMap(([, request]) => request ?? []),
    ...getCachedLists().flatMap(([, list]) => listPageItems(list)),
  ];
}

/** Lists each cached request once, most recently active first. */
export function listCachedRequests(): ContactRequest[] {
  const requestsById = new Map(listCachedCopies().map((request) => [request.id, request]));
  return [...requestsById.values()].sort((first, second) =>
    compareDesc(first.lastActivityAt, second.lastActivityAt),
  );
}

export function listCachedMessages(requestId: string): ItemOf<'GET /requests/{id}/messages'>[] {
  const data = queryClient.getQueryData<MessageList>(getMessagesKey(requestId));
  return listPageItems(data);
}

function updateLists(updateRows: (rows: ContactRequest[]) => ContactRequest[]): void {
  for (const [queryKey, list] of getCachedLists()) {
    if (!list) continue;
    const pages = list.pages.map((page) => ({ ...page, items: updateRows(page.items) }));
    if (replaceEqualDeep(list.pages, pages) === list.pages) continue;
    // The list's other rows are no newer than before.
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    queryClient.setQueryData(queryKey, { ...list, pages }, { updatedAt });
  }
}

function replaceRows(requests: ContactRequest[]): void {
  const requestsById = new Map(requests.map((request) => [request.id, request]));
  updateLists((rows) => rows.map((row) => requestsById.get(row.id) ?? row));
}

function replaceDetails(requests: ContactRequest[]): void {
  // The detail on screen polls for itself, and may be newer than a list that was slow to load.
  const filters = { queryKey: DETAILS_KEY, type: 'inactive' } as const;
  for (const [queryKey, detail] of queryClient.getQueriesData<ContactRequest>(filters)) {
    const request = requests.find(({ id }) => id === detail?.id);
    if (request && replaceEqualDeep(detail, request) !== detail) {
      queryClient.setQueryData(queryKey, request);
    }
  }
}

function removeCopies(requestId: string): void {
  updateLists((rows) => rows.filter(({ id }) => id !== requestId));
  for (const queryKey of [getRequestKey(requestId), getMessagesKey(requestId)]) {
    // A reset refetches the query on screen, so resetting one without data would loop on a 404.
    if (queryClient.getQueryData(queryKey)) void queryClient.resetQueries({ queryKey });
  }
}

/** Removes a request that no longer exists for this account, with the text written for it. */
export function discardRequest(requestId: string): void {
  removeCopies(requestId);
  removeFromOutbox((message) => message.requestId === requestId).catch(showError);
  void saveDraft(getMessageDraftKey(requestId), undefined);
  void saveDraft(getRequestDraftKey(requestId), undefined);
}

/** True if `request` can leave the list only by being deleted, archived or unarchived. */
function belongsToList(request: ContactRequest, queryKey: QueryKey): boolean {
  if (request.callerSide === 'user') return hasKeyPrefix(queryKey, OWN_REQUESTS_KEY);
  const inbox = parseInboxKey(queryKey);
  if (!inbox || inbox.searchText) return false;
  if (request.isArchived) return inbox.filter === 'archived';
  return !inbox.filter || (inbox.filter === 'accepted' && request.status === 'accepted');
}

/**
 * A withdrawn or erased request leaves its list and is never fetched again, so it gets no 404.
 * `list` is ordered by activity, so it is complete for the time after its last loaded row.
 */
function removeUnlistedCopies(queryKey: QueryKey, list: RequestList): void {
  const rows = listPageItems(list);
  const listedIds = new Set(rows.map(({ id }) => id));
  const boundary = list.pages.at(-1)?.nextCursor ? rows.at(-1)?.lastActivityAt : undefined;
  for (const request of listCachedCopies()) {
    const isInLoadedRange = !boundary || request.lastActivityAt > boundary;
    if (isInLoadedRange && belongsToList(request, queryKey) && !listedIds.has(request.id)) {
      removeCopies(request.id);
    }
  }
}

/**
 * A request is cached in its detail and in each list that has shown it. This applies one query's
 * result to the others, so that none keeps what the server has since hidden or deleted.
 */
export function synchronizeCopies(event: QueryCacheNotifyEvent): void {
  if (event.type !== 'updated') return;
  const { action, query } = event;
  const queryKey: QueryKey = query.queryKey;
  const isDetail = hasKeyPrefix(queryKey, DETAILS_KEY);

  if (action.type === 'error' && hasErrorCode(action.error, 'request_not_found')) {
    if (isDetail || hasKeyPrefix(queryKey, MESSAGES_KEY)) discardRequest(String(queryKey.at(-1)));
  } else if (action.type === 'success' && isDetail) {
    replaceRows([action.data as ContactRequest]);
  } else if (action.type === 'success' && !action.manual && isListKey(queryKey)) {
    const list = action.data as RequestList;
    replaceRows(listPageItems(list));
    replaceDetails(listPageItems(list));
    // Loading a further page does not reload the earlier ones.
    if (!query.state.fetchMeta?.fetchMore) removeUnlistedCopies(queryKey, list);
  }
}
