const REQUEST_KEY_PREFIX = 'request/';

/** Returns the draftStore key of the message that is being typed in a conversation. */
export function getMessageDraftKey(requestId: string): string {
  return `message/${requestId}`;
}

/** `id` is that of the replaced request or, for a new request, of the advocate. */
export function getRequestDraftKey(id: string): string {
  return REQUEST_KEY_PREFIX + id;
}

export function isRequestDraftKey(key: string): boolean {
  return key.startsWith(REQUEST_KEY_PREFIX);
}
