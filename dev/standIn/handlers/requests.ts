import { parsePhoneNumberFromString } from 'libphonenumber-js';
import {
  MAX_HISTORY_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_SENT_PER_ADVOCATE,
  MIN_MESSAGE_LENGTH,
} from '../../../server/src/modules/requests/limits';
import { requestMessages } from '../../../server/src/modules/requests/messages';
import type { BodyOf } from '../../../src/services/api/types';
import { isInInbox } from '../../../src/services/requests/listRules';
import { createId } from '../createId';
import { createFieldError, StandInError } from '../errors';
import { paginate } from '../paginate';
import {
  assertContactOpen,
  getContactState,
  getRequest,
  getSide,
  listRequests,
  markEventsRead,
  recordEvent,
  toContactRequest,
} from '../requestRecords';
import type { ContactRequest, Side, StoredRequest } from '../requestTypes';
import type { StandInState } from '../state';
import type { Account, Handlers } from '../types';
import { findProfile } from './profiles';

function getRecipientName(state: StandInState, user: Account, advocateId: string): string {
  if (advocateId === user.id)
    throw new StandInError(403, 'self_request', requestMessages.selfRequest.en);
  const advocate = state.accounts.find(({ id }) => id === advocateId);
  const profile = findProfile(state, advocateId);
  if (!advocate || !profile?.visible || getContactState(state, user, advocate) !== 'open') {
    throw new StandInError(403, 'advocate_unavailable', requestMessages.advocateUnavailable.en);
  }
  return profile.displayName;
}

function getReplaceableRequest(
  state: StandInState,
  user: Account,
  requestId: string,
): StoredRequest {
  const request = getRequest(state, user, requestId, ['user']);
  if (request.internal.isArchived.user)
    throw new StandInError(409, 'already_replaced', requestMessages.alreadyReplaced.en);
  if (request.decidedAt)
    throw new StandInError(409, 'already_opened', requestMessages.decidedBeforeReplacement.en);
  return request;
}

function markWithdrawn(request: StoredRequest): void {
  request.internal.withdrawnAfterRead ||= request.status === 'read';
  request.status = 'withdrawn';
}

function markReplaced(original: StoredRequest, replacement: StoredRequest): void {
  const fields = ['advocateId', 'subject', 'message', 'preferredMethod'] as const;
  const isUnchanged =
    fields.every((field) => original[field] === replacement[field]) &&
    original.internal.phone === replacement.internal.phone;
  if (isUnchanged && original.status !== 'withdrawn')
    throw new StandInError(409, 'request_unchanged', requestMessages.unchangedReplacement.en);
  markWithdrawn(original);
  original.internal.isArchived = { user: true, advocate: true };
}

export function createRequest(
  state: StandInState,
  user: Account,
  { phone, replacedRequestId, ...body }: BodyOf<'POST /requests'>,
): StoredRequest {
  const ownRequests = listRequests(state, user, 'user');
  const message = body.message.trim();
  if (message.length < MIN_MESSAGE_LENGTH || message.length > MAX_MESSAGE_LENGTH) {
    throw createFieldError(
      'message',
      `Write ${MIN_MESSAGE_LENGTH} to ${MAX_MESSAGE_LENGTH} characters.`,
    );
  }
  const advocateName = getRecipientName(state, user, body.advocateId);
  const replacedRequest =
    replacedRequestId && getReplaceableRequest(state, user, replacedRequestId);
  const unopenedRequests = ownRequests.filter(
    ({ id, advocateId, status }) =>
      advocateId === body.advocateId && status === 'sent' && id !== replacedRequestId,
  );
  if (unopenedRequests.length >= MAX_SENT_PER_ADVOCATE) {
    throw new StandInError(
      409,
      'request_limit',
      requestMessages.requestLimit(MAX_SENT_PER_ADVOCATE).en,
    );
  }

  const createdAt = new Date().toISOString();
  const request: StoredRequest = {
    practiceArea: null,
    ...body,
    id: createId(),
    userId: user.id,
    message,
    status: 'sent',
    declineNote: null,
    createdAt,
    decidedAt: null,
    lastActivityAt: createdAt,
    internal: {
      advocateName,
      phone: parsePhoneNumberFromString(phone ?? '', 'IN')?.number,
      isArchived: { user: false, advocate: false },
      unreadIds: { user: [], advocate: [] },
      messages: [],
    },
  };
  if (replacedRequest) markReplaced(replacedRequest, request);
  recordEvent(state, request, 'user', request.id);
  return request;
}

export function withdrawRequest(
  state: StandInState,
  user: Account,
  requestId: string,
): ContactRequest {
  const request = getRequest(state, user, requestId, ['user']);
  if (request.decidedAt)
    throw new StandInError(409, 'already_opened', requestMessages.decidedBeforeWithdrawal.en);
  markWithdrawn(request);
  return toContactRequest(state, user, request);
}

function getReceivedRequest(
  state: StandInState,
  advocate: Account,
  requestId: string,
): StoredRequest {
  const request = getRequest(state, advocate, requestId, ['advocate']);
  if (request.status === 'withdrawn')
    throw new StandInError(409, 'already_withdrawn', requestMessages.alreadyWithdrawn.en);
  return request;
}

export function markRequestRead(
  state: StandInState,
  advocate: Account,
  requestId: string,
): ContactRequest {
  const request = getReceivedRequest(state, advocate, requestId);
  if (request.status === 'sent') request.status = 'read';
  markEventsRead(request, 'advocate', request.id);
  return toContactRequest(state, advocate, request);
}

export function decideRequest(
  state: StandInState,
  advocate: Account,
  requestId: string,
  status: 'accepted' | 'declined',
  note?: string | null,
): ContactRequest {
  const request = getReceivedRequest(state, advocate, requestId);
  if (request.status !== status) {
    if (request.decidedAt)
      throw new StandInError(409, 'already_decided', requestMessages.alreadyDecided.en);
    if (status === 'accepted' || note) assertContactOpen(state, advocate, request);
    Object.assign(request, {
      status,
      declineNote: note || null,
      decidedAt: new Date().toISOString(),
    });
    recordEvent(state, request, 'advocate', request.id);
  }
  return toContactRequest(state, advocate, request);
}

function listResponses(state: StandInState, account: Account, side: Side): ContactRequest[] {
  return listRequests(state, account, side).map((request) =>
    toContactRequest(state, account, request),
  );
}

function listUnarchived(state: StandInState, account: Account, side: Side): ContactRequest[] {
  return listResponses(state, account, side).filter(({ isArchived }) => !isArchived);
}

function countUnreadEvents(state: StandInState, account: Account, side: Side): number {
  return listUnarchived(state, account, side).reduce(
    (sum, { unreadCount }) => sum + unreadCount,
    0,
  );
}

export function setRequestArchived(
  state: StandInState,
  account: Account,
  requestId: string,
  isArchived: boolean,
): ContactRequest {
  const request = getRequest(state, account, requestId);
  request.internal.isArchived[getSide(request, account)] = isArchived;
  return toContactRequest(state, account, request);
}

export const requestHandlers: Handlers = {
  'POST /requests': ({ state, account, body }) =>
    toContactRequest(state, account, createRequest(state, account, body)),

  'GET /requests/mine': ({ state, account, query }) =>
    paginate(listUnarchived(state, account, 'user'), query),

  'GET /requests/unread': ({ state, account }) => ({
    mine: countUnreadEvents(state, account, 'user'),
    inbox: countUnreadEvents(state, account, 'advocate'),
  }),

  'GET /requests/{id}': ({ state, account, params }) =>
    toContactRequest(state, account, getRequest(state, account, params.id)),

  'POST /requests/{id}/read': ({ state, account, params }) => {
    const request = getRequest(state, account, params.id, ['user']);
    markEventsRead(request, 'user', request.id);
    return toContactRequest(state, account, request);
  },

  'POST /requests/{id}/withdraw': ({ state, account, params }) =>
    withdrawRequest(state, account, params.id),

  'POST /requests/{id}/archive': ({ state, account, params }) =>
    setRequestArchived(state, account, params.id, true),

  'DELETE /requests/{id}/archive': ({ state, account, params }) =>
    setRequestArchived(state, account, params.id, false),

  'GET /advocates/{accountId}/history': ({ state, account, params }) => ({
    isBlocked: state.blocks.some(
      ({ blockerId, accountId }) => blockerId === account.id && accountId === params.accountId,
    ),
    requests: listUnarchived(state, account, 'user')
      .filter(({ advocateId, status }) => advocateId === params.accountId && status !== 'withdrawn')
      .slice(0, MAX_HISTORY_LENGTH),
  }),

  'GET /inbox': ({ state, account, query }) => {
    const requests = listResponses(state, account, 'advocate').filter((request) =>
      isInInbox(request, getRequest(state, account, request.id).internal.messages, query),
    );
    return paginate(requests, query);
  },

  'POST /inbox/{id}/read': ({ state, account, params }) =>
    markRequestRead(state, account, params.id),

  'POST /inbox/{id}/accept': ({ state, account, params }) =>
    decideRequest(state, account, params.id, 'accepted'),

  'POST /inbox/{id}/decline': ({ state, account, params, body }) =>
    decideRequest(state, account, params.id, 'declined', body?.note),
};
