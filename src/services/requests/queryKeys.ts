import type { QueryKey } from '@tanstack/react-query';

export const OWN_REQUESTS_KEY = ['requests', 'mine'];
export const INBOX_KEY = ['requests', 'inbox'];
export const DETAILS_KEY = ['requests', 'detail'];
export const UNREAD_COUNTS_KEY = ['requests', 'unread'];
export const MESSAGES_KEY = ['messages'];

export function getRequestKey(requestId: string): string[] {
  return [...DETAILS_KEY, requestId];
}

export function getMessagesKey(requestId: string): string[] {
  return [...MESSAGES_KEY, requestId];
}

export function hasKeyPrefix(queryKey: QueryKey, prefix: string[]): boolean {
  return prefix.every((element, index) => queryKey[index] === element);
}

export function isListKey(queryKey: QueryKey): boolean {
  return hasKeyPrefix(queryKey, OWN_REQUESTS_KEY) || hasKeyPrefix(queryKey, INBOX_KEY);
}

/** Returns null if `queryKey` is not a key of the Inbox. */
export function parseInboxKey(queryKey: QueryKey): { filter: unknown; searchText: unknown } | null {
  if (!hasKeyPrefix(queryKey, INBOX_KEY)) return null;
  const [filter, searchText] = queryKey.slice(INBOX_KEY.length);
  return { filter, searchText };
}
