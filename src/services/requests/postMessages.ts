import { MutationObserver, type InfiniteData, type MutationState } from '@tanstack/react-query';

import { showError } from '../../stores/feedbackStore';
import { removeFromOutbox, useOutboxStore, type OutboxMessage } from '../../stores/outboxStore';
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

/**
 * Sends one conversation's `messages` in order and stops at the first failure, so that none
 * overtakes an earlier one. Resolves to the error, or to null if all were sent.
 */
export async function postMessages(
  requestId: string,
  messages: OutboxMessage[],
): Promise<Error | null> {
  const isSameSession = createSessionCheck();
  const observer = new MutationObserver(queryClient, {
    mutationKey: getMessagesKey(requestId),
    // Mutations of one scope run in sequence.
    scope: { id: requestId },
    async mutationFn(batch: OutboxMessage[]): Promise<void> {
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

/** `attempts` are the states of the mutations under MESSAGES_KEY. A restart leaves none. */
export function findLastAttempt(
  attempts: MutationState[],
  messageId: string,
): MutationState | undefined {
  return attempts.findLast(({ variables = [] }) =>
    containsMessage(variables as OutboxMessage[], messageId),
  );
}

/** Lists the outbox messages that are not being sent, oldest first. */
export function listFailedMessages(): OutboxMessage[] {
  const attempts = queryClient
    .getMutationCache()
    .findAll({ mutationKey: MESSAGES_KEY, status: 'pending' })
    .map(({ state }) => state);
  return useOutboxStore.getState().messages.filter(({ id }) => !findLastAttempt(attempts, id));
}

export function postFailedMessages(requestId: string): Promise<Error | null> {
  const messages = listFailedMessages().filter((message) => message.requestId === requestId);
  return postMessages(requestId, messages);
}
