import { useMutation, useMutationState, type InfiniteData } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { MESSAGE_POLL_INTERVAL_MS } from '../constants/requests';
import { callApi } from '../services/api/client';
import { queryClient } from '../services/api/queryClient';
import type { ItemOf, ResponseOf } from '../services/api/types';
import { showError } from '../stores/feedbackStore';
import {
  addToOutbox,
  removeFromOutbox,
  useOutboxStore,
  type OutboxMessage,
} from '../stores/outboxStore';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { usePolling } from './usePolling';
import { invalidateRequests } from './useRequests';

export type ConversationMessage = ItemOf<'GET /requests/{id}/messages'>;
export type MessageQuery = PagedQuery<MessagePage>;
type MessagePage = ResponseOf<'GET /requests/{id}/messages'>;

export interface UnsentMessage extends OutboxMessage {
  isSending: boolean;
  /** Why the last attempt failed. Null after a restart. */
  error: Error | null;
}

interface OutboxActions {
  sendMessage: (text: string) => void;
  retryMessage: (message: OutboxMessage) => void;
  deleteMessage: (messageId: string) => void;
}

function getMessagesKey(requestId: string): string[] {
  return ['messages', requestId];
}

function containsMessage(messages: ConversationMessage[], messageId: string): boolean {
  return messages.some(({ id }) => id === messageId);
}

function deleteMessage(messageId: string): void {
  removeFromOutbox(({ id }) => id === messageId).catch(showError);
}

function showSentMessage(message: ConversationMessage): void {
  const queryKey = getMessagesKey(message.requestId);
  queryClient.setQueryData<InfiniteData<MessagePage>>(queryKey, (data) => {
    const [newestPage, ...olderPages] = data?.pages ?? [];
    if (!data || !newestPage || containsMessage(newestPage.items, message.id)) return data;
    return {
      ...data,
      pages: [{ ...newestPage, items: [message, ...newestPage.items] }, ...olderPages],
    };
  });
  // This also cancels a poll that started before the message was stored.
  void queryClient.invalidateQueries({ queryKey });
  deleteMessage(message.id);
}

/** Lists a request's messages, newest first. */
export function useMessages(id: string): MessageQuery {
  return usePagedQuery({
    queryKey: getMessagesKey(id),
    fetchPage: (cursor, signal) =>
      callApi('GET /requests/{id}/messages', { params: { id }, query: { cursor }, signal }),
    ...usePolling(MESSAGE_POLL_INTERVAL_MS),
  });
}

export function useOutboxActions(requestId: string): OutboxActions {
  const { mutate: postMessage } = useMutation({
    mutationKey: getMessagesKey(requestId),
    // Mutations of one scope run in sequence, so messages arrive in the order in which they were sent.
    scope: { id: requestId },
    mutationFn: ({ id, text }: OutboxMessage) =>
      callApi('POST /requests/{id}/messages', { params: { id: requestId }, body: { id, text } }),
    onSuccess: showSentMessage,
  });

  function sendMessage(text: string): void {
    const message = { id: randomUUID(), requestId, text };
    addToOutbox(message).catch(showError);
    postMessage(message);
  }
  return { sendMessage, retryMessage: postMessage, deleteMessage };
}

/** Lists the messages that are being sent or have failed, oldest first. */
export function useUnsentMessages(
  requestId: string,
  sentMessages: ConversationMessage[],
): UnsentMessage[] {
  const outbox = useOutboxStore((state) => state.messages);
  const attempts = useMutationState({
    filters: { mutationKey: getMessagesKey(requestId) },
    select: ({ state }) => ({
      id: (state.variables as OutboxMessage | undefined)?.id,
      isSending: state.status !== 'error',
      error: state.error,
    }),
  });

  // An attempt that timed out may still have reached the server.
  useEffect(() => {
    removeFromOutbox(({ id }) => containsMessage(sentMessages, id)).catch(showError);
  }, [sentMessages]);

  return outbox
    .filter(
      (message) => message.requestId === requestId && !containsMessage(sentMessages, message.id),
    )
    .map((message) => {
      const attempt = attempts.findLast(({ id }) => id === message.id);
      return { ...message, isSending: attempt?.isSending ?? false, error: attempt?.error ?? null };
    });
}

/** Marks the conversation as read up to `receivedMessageId`. */
export function useMarkMessagesRead(id: string, receivedMessageId: string | undefined): void {
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMutation({
    mutationFn: (messageId: string) =>
      callApi('POST /requests/{id}/messages/read', { params: { id }, body: { messageId } }),
    onSuccess: invalidateRequests,
  });
  useEffect(() => {
    if (receivedMessageId && isOnline) markRead(receivedMessageId);
  }, [receivedMessageId, isOnline, markRead]);
}
