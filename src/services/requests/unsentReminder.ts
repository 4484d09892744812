import { focusManager, onlineManager, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import { t } from 'i18next';

import { showError, showSnackbar, showSuccess } from '../../stores/feedbackStore';
import { useOutboxStore } from '../../stores/outboxStore';
import { waitForHydration } from '../../stores/persistence';
import { createSessionCheck } from '../../stores/sessionCheck';
import { queryClient } from '../api/queryClient';
import { listFailedMessages, postFailedMessages } from './postMessages';
import { isListKey } from './queryKeys';

let isReminderDue = false;

export async function postAllFailedMessages(): Promise<void> {
  const isSameSession = createSessionCheck();
  const messages = listFailedMessages();
  if (messages.length === 0) return;
  const requestIds = [...new Set(messages.map(({ requestId }) => requestId))];
  const error = (await Promise.all(requestIds.map(postFailedMessages))).find(Boolean);
  if (!isSameSession()) return;

  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => isListKey(queryKey) });
  if (error) showError(error);
  else showSuccess(t('conversation.sentCount', { count: messages.length }));
}

async function showReminder(): Promise<void> {
  const isSameSession = createSessionCheck();
  await waitForHydration(useOutboxStore);
  const count = listFailedMessages().length;
  if (count === 0 || !isSameSession()) return;
  showSnackbar({
    kind: 'error',
    text: t('conversation.unsentCount', { count }),
    action: { label: t('conversation.sendUnsent'), onPress: () => void postAllFailedMessages() },
  });
}

/** The app starts as online before any probe, so only a response proves a connection. */
function isServerResponse(event: QueryCacheNotifyEvent): boolean {
  if (event.type !== 'updated' || event.action.type !== 'success') return false;
  const mayReadFromPhone = event.query.options.networkMode === 'always';
  return !event.action.manual && !mayReadFromPhone;
}

function handleCacheEvent(event: QueryCacheNotifyEvent): void {
  // In the background, the snackbar would time out unseen.
  if (!isReminderDue || !focusManager.isFocused() || !isServerResponse(event)) return;
  isReminderDue = false;
  void showReminder();
}

/** Offers once, at the server's next response, to send the failed messages. */
export function scheduleUnsentReminder(): void {
  isReminderDue = true;
}

function handleConnectionChange(isOnline: boolean): void {
  isReminderDue = isOnline;
}

/** Schedules the reminder at each reconnection. Idempotent. */
export function enableUnsentReminder(): void {
  onlineManager.subscribe(handleConnectionChange);
  queryClient.getQueryCache().subscribe(handleCacheEvent);
}
