import { useIsFocused } from '@react-navigation/native';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { MESSAGE_POLL_INTERVAL_MS } from '../constants/requests';
import { callApi } from '../services/api/client';
import { getMessageDraftKey } from '../services/requests/draftKeys';
import { findUnloadedMessage } from '../services/requests/lastMessage';
import {
  containsMessage,
  findLastAttempt,
  postNewMessage,
  type ConversationMessage,
  type MessagePage,
} from '../services/requests/postMessages';
import { getMessagesKey, MESSAGES_KEY } from '../services/requests/queryKeys';
import { listCachedMessages } from '../services/requests/requestCopies';
import { readDraft, saveDraft } from '../stores/draftStore';
import { showError } from '../stores/feedbackStore';
import { removeFromOutbox, useOutboxStore, type OutboxMessage } from '../stores/outboxStore';
import { useIsOnline } from './useIsOnline';
import {
  prefetchPages,
  usePagedQuery,
  type PagedQuery,
  type PagedQueryOptions,
} from './usePagedQuery';
import { usePolling } from './usePolling';
import { invalidateRequests, type ContactRequest } from './useRequests';

const MAX_PREFETCH_COUNT = 10;

export type MessageQuery = PagedQuery<MessagePage>;

export interface UnsentMessage extends OutboxMessage {
  isSending: boolean;
  /** Why the last attempt failed. Null after a restart. */
  error: Error | null;
}

interface MessageDraft {
  draft: string;
  changeDraft: (text: string) => void;
  sendDraft: () => void;
}

function getMessageQueryOptions(id: string): PagedQueryOptions<MessagePage> {
  return {
    queryKey: getMessagesKey(id),
    fetchPage: (cursor, signal) =>
      callApi('GET /requests/{id}/messages', { params: { id }, query: { cursor }, signal }),
  };
}

/** Lists a request's messages, newest first. */
export function useMessages(id: string): MessageQuery {
  return usePagedQuery({ ...getMessageQueryOptions(id), ...usePolling(MESSAGE_POLL_INTERVAL_MS) });
}

/** Loads the unread messages of a list's first rows for offline reading. They stay unread. */
export function usePrefetchUnreadMessages(requests: ContactRequest[]): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    const unreadRequests = requests.filter(
      ({ unreadCount, lastMessage }) => unreadCount > 0 && lastMessage,
    );
    for (const request of unreadRequests.slice(0, MAX_PREFETCH_COUNT)) {
      if (findUnloadedMessage(request, listCachedMessages(request.id))) {
        prefetchPages(getMessageQueryOptions(request.id));
      }
    }
  }, [requests, isOnline]);
}

/** The message that is being typed. The phone keeps it until it is sent or erased. */
export function useMessageDraft(requestId: string): MessageDraft {
  const key = getMessageDraftKey(requestId);
  const [draft, setDraft] = useState('');

  useEffect(() => {
    void readDraft<string>(key).then((storedText = '') =>
      setDraft((typedText) => typedText || storedText),
    );
  }, [key]);

  function changeDraft(text: string): void {
    setDraft(text);
    void saveDraft(key, text.trim() === '' ? undefined : text);
  }

  function sendDraft(): void {
    postNewMessage({ id: randomUUID(), requestId, text: draft.trim() });
    changeDraft('');
  }

  return { draft, changeDraft, sendDraft };
}

/** Lists every conversation's messages that are being sent or have failed, oldest first. */
export function useOutboxMessages(): UnsentMessage[] {
  const outbox = useOutboxStore((state) => state.messages);
  const attempts = useMutationState({ filters: { mutationKey: MESSAGES_KEY } });
  return outbox.map((message) => {
    const attempt = findLastAttempt(attempts, message.id);
    const isSending = attempt !== undefined && attempt.status !== 'error';
    return { ...message, isSending, error: attempt?.error ?? null };
  });
}

/** Counts the failed messages that can be sent now, which offline is none. */
export function useRetryableCount(): number {
  const failedMessages = useOutboxMessages().filter(({ isSending }) => !isSending);
  return useIsOnline() ? failedMessages.length : 0;
}

/** Lists one conversation's outbox messages, except those among `sentMessages`. */
export function useUnsentMessages(
  requestId: string,
  sentMessages: ConversationMessage[],
): UnsentMessage[] {
  const outbox = useOutboxMessages();

  // An attempt that timed out may still have reached the server.
  useEffect(() => {
    removeFromOutbox(({ id }) => containsMessage(sentMessages, id)).catch(showError);
  }, [sentMessages]);

  return outbox.filter(
    (message) => message.requestId === requestId && !containsMessage(sentMessages, message.id),
  );
}

/** Marks the conversation as read up to `receivedMessageId`. */
export function useMarkMessagesRead(id: string, receivedMessageId: string | undefined): void {
  const isOnline = useIsOnline();
  // A list further up the stack may prefetch messages into a conversation that it covers.
  const isFocused = useIsFocused();
  const { mutate: markRead } = useMutation({
    mutationFn: (messageId: string) =>
      callApi('POST /requests/{id}/messages/read', { params: { id }, body: { messageId } }),
    onSuccess: invalidateRequests,
  });
  useEffect(() => {
    if (receivedMessageId && isOnline && isFocused) markRead(receivedMessageId);
  }, [receivedMessageId, isOnline, isFocused, markRead]);
}

/** Returns the oldest of the messages that were unread when the screen opened, once it is loaded. */
export function useFirstUnreadMessage(
  request: ContactRequest,
  messages: ConversationMessage[],
  hasEarlierMessages: boolean,
): ConversationMessage | undefined {
  const [openedRequest] = useState(request);
  if (findUnloadedMessage(openedRequest, messages)) return undefined;
  const { unreadCount, lastActivityAt } = openedRequest;
  const unreadMessages = messages
    .filter(({ createdAt }) => createdAt <= lastActivityAt)
    .slice(0, unreadCount);
  // `unreadCount` includes an unread decision, so it can exceed the number of messages.
  return unreadMessages.length < unreadCount && hasEarlierMessages
    ? undefined
    : unreadMessages.at(-1);
}
