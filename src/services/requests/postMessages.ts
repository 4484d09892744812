import { MutationObserver, type InfiniteData, type MutationState } from '@tanstack/react-query';

import { dismissSnackbar, showError } from '../../stores/feedbackStore';
import {
  addToOutbox,
  removeFromOutbox,
  useOutboxStore,
  type OutboxMessage,
} from '../../stores/outboxStore';
import { createSessionCheck } from '../../stores/sessionCheck';
import { hasErrorCode } from '../api/ApiError';
import { callApi } from '../api/client';
import { queryClient } from '../api/queryClient';
import type { ItemOf, ResponseOf } from '../api/types';
import { getMessagesKey, MESSAGES_KEY } from './queryKeys';
import { discardRequest } from './requestCopies';

export type ConversationMessage = ItemOf<'GET /requests/{id}/messages'>;
export type MessagePage = ResponseOf<'GET /requests/{id}/messages'>;

export function containsMessage(messages: { id: string }[], messageId: string): boolean {
  return messages.some(({ id }) => id === messageId);
}

export function deleteUnsentMessage(messageId: string): void {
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
  deleteUnsentMessage(message.id);
}

/** `attempts` are the states of the mutations under MESSAGES_KEY. A restart leaves none. */
export function findLastAttempt(
  attempts: MutationState[],
  messageId: string,
): MutationState | undefined {
  return attempts.findLast(({ variables = [] }) =>
    containsMessage(variables as OutboxMessage[], messageId),
  );
}

function listAttempts(): MutationState[] {
  return queryClient
    .getMutationCache()
    .findAll({ mutationKey: MESSAGES_KEY })
    .map(({ state }) => state);
}

/** Lists the outbox messages that are not being sent, oldest first, of one conversation or of all. */
export function listFailedMessages(requestId?: string): OutboxMessage[] {
  const attempts = listAttempts().filter(({ status }) => status === 'pending');
  return useOutboxStore
    .getState()
    .messages.filter((message) => !requestId || message.requestId === requestId)
    .filter(({ id }) => !findLastAttempt(attempts, id));
}

/** Returns the error of a message that failed while later ones were queued behind it. */
function findEarlierError(requestId: string): Error | null | undefined {
  const [failedMessage] = listFailedMessages(requestId);
  return failedMessage && findLastAttempt(listAttempts(), failedMessage.id)?.error;
}

/**
 * Sends one conversation's `messages` in order and stops at the first failure, so that none
 * overtakes an earlier one. Resolves to the error, or to null if all were sent.
 */
async function postMessages(requestId: string, messages: OutboxMessage[]): Promise<Error | null> {
  const isSameSession = createSessionCheck();
  const observer = new MutationObserver(queryClient, {
    mutationKey: getMessagesKey(requestId),
    // Mutations of one scope run in sequence.
    scope: { id: requestId },
    async mutationFn(batch: OutboxMessage[]): Promise<void> {
      const earlierError = findEarlierError(requestId);
      if (earlierError) throw earlierError;
      for (const { id, text } of batch) {
        if (!isSameSession()) return;
        const options = { params: { id: requestId }, body: { id, text } };
        showSentMessage(await callApi('POST /requests/{id}/messages', options));
      }
    },
  });
  await Promise.allSettled([observer.mutate(messages)]);
  const { error } = observer.getCurrentResult();
  // An observed mutation is never garbage-collected.
  observer.reset();
  if (hasErrorCode(error, 'request_not_found')) discardRequest(requestId);
  return error;
}

export function postFailedMessages(requestId: string): Promise<Error | null> {
  return postMessages(requestId, listFailedMessages(requestId));
}

/** Sends `message` after the failed messages of its conversation. */
export function postNewMessage(message: OutboxMessage): void {
  const failedMessages = listFailedMessages(message.requestId);
  // The reminder, if it is on screen, counts these messages as not sent.
  if (failedMessages.length > 0) dismissSnackbar();
  addToOutbox(message).catch(showError);
  void postMessages(message.requestId, [...failedMessages, message]);
}
