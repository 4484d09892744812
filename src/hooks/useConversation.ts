import { useMutation, useMutationState } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { MESSAGE_POLL_INTERVAL_MS } from '../constants/requests';
import { callApi } from '../services/api/client';
import { getMessageDraftKey } from '../services/requests/draftKeys';
import {
  containsMessage,
  findLastAttempt,
  postMessages,
  type ConversationMessage,
  type MessagePage,
} from '../services/requests/postMessages';
import { getMessagesKey } from '../services/requests/queryKeys';
import { readDraft, saveDraft } from '../stores/draftStore';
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

/** Lists a request's messages, newest first. */
export function useMessages(id: string): MessageQuery {
  return usePagedQuery({
    queryKey: getMessagesKey(id),
    fetchPage: (cursor, signal) =>
      callApi('GET /requests/{id}/messages', { params: { id }, query: { cursor }, signal }),
    ...usePolling(MESSAGE_POLL_INTERVAL_MS),
  });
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
    const message = { id: randomUUID(), requestId, text: draft.trim() };
    addToOutbox(message).catch(showError);
    void postMessages(requestId, [message]);
    changeDraft('');
  }

  return { draft, changeDraft, sendDraft };
}

/** Lists the messages that are being sent or have failed, oldest first. */
export function useUnsentMessages(
  requestId: string,
  sentMessages: ConversationMessage[],
): UnsentMessage[] {
  const outbox = useOutboxStore((state) => state.messages);
  const attempts = useMutationState({ filters: { mutationKey: getMessagesKey(requestId) } });

  // An attempt that timed out may still have reached the server.
  useEffect(() => {
    removeFromOutbox(({ id }) => containsMessage(sentMessages, id)).catch(showError);
  }, [sentMessages]);

  return outbox
    .filter(
      (message) => message.requestId === requestId && !containsMessage(sentMessages, message.id),
    )
    .map((message) => {
      const attempt = findLastAttempt(attempts, message.id);
      const isSending = attempt !== undefined && attempt.status !== 'error';
      return { ...message, isSending, error: attempt?.error ?? null };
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
