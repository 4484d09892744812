import { EXCERPT_LENGTH } from '../../../server/src/shared/message-excerpt';
import type { ResponseOf } from '../api/types';
import type { ConversationMessage } from './postMessages';

export interface DisplayedMessage extends Pick<
  ConversationMessage,
  'senderSide' | 'text' | 'createdAt'
> {
  isTruncated?: boolean;
}

/**
 * Returns the last message as `request` describes it, unless `messages` has it or a newer one.
 * A request's `lastActivityAt` is the `createdAt` of its last message.
 */
export function findUnloadedMessage(
  { lastMessage, lastActivityAt }: ResponseOf<'GET /requests/{id}'>,
  messages: ConversationMessage[],
): DisplayedMessage | undefined {
  if (!lastMessage || messages.some(({ createdAt }) => createdAt >= lastActivityAt))
    return undefined;
  const { senderSide, excerpt } = lastMessage;
  const isTruncated = [...excerpt].length >= EXCERPT_LENGTH;
  return { senderSide, text: excerpt, createdAt: lastActivityAt, isTruncated };
}
