import { conversationErrorMessages } from '../../../server/src/modules/conversations/messages';
import { StandInError } from '../errors';
import { paginate } from '../paginate';
import {
  assertContactOpen,
  getRequest,
  getSide,
  markEventsRead,
  recordEvent,
} from '../requestRecords';
import type { Message } from '../requestTypes';
import type { StandInState } from '../state';
import type { Account, Handlers } from '../types';

export function sendMessage(
  state: StandInState,
  sender: Account,
  requestId: string,
  { id, text }: Pick<Message, 'id' | 'text'>,
): Message {
  const request = getRequest(state, sender, requestId);
  const earlierAttempt = request.internal.messages.find((message) => message.id === id);
  if (earlierAttempt) return earlierAttempt;
  if (request.status !== 'accepted')
    throw new StandInError(409, 'request_not_accepted', conversationErrorMessages.notAccepted.en);
  assertContactOpen(state, sender, request);

  const senderSide = getSide(request, sender);
  recordEvent(state, request, senderSide, id);
  const message = { id, requestId, senderSide, text, createdAt: request.lastActivityAt };
  request.internal.messages.unshift(message);
  return message;
}

export const conversationHandlers: Handlers = {
  'GET /requests/{id}/messages': ({ state, account, params, query }) =>
    paginate(getRequest(state, account, params.id).internal.messages, query),

  'POST /requests/{id}/messages': ({ state, account, params, body }) =>
    sendMessage(state, account, params.id, body),

  'POST /requests/{id}/messages/read': ({ state, account, params, body }) => {
    const request = getRequest(state, account, params.id);
    markEventsRead(request, getSide(request, account), body.messageId);
  },
};
