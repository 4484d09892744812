import { parsePhoneNumberFromString } from 'libphonenumber-js';
import {
  MAX_MESSAGE_LENGTH,
  MAX_SENT_PER_ADVOCATE,
  MIN_MESSAGE_LENGTH,
} from '../../../server/src/modules/requests/limits';
import { requestMessages } from '../../../server/src/modules/requests/messages';
import type { BodyOf } from '../../../src/services/api/types';
import { createId } from '../createId';
import { createFieldError, StandInError } from '../errors';
import { paginate } from '../paginate';
import {
  assertContactOpen,
  getContactState,
  getRequest,
  listRequests,
  markEventsRead,
  recordEvent,
  toContactRequest,
} from '../requestRecords';
import type { ContactRequest, Side, StoredRequest } from '../requestTypes';
import type { StandInState } from '../state';
import type { Account, Handlers } from '../types';
import { findProfile } from './profiles';

const INBOX_FILTERS: Record<string, (request: ContactRequest) => boolean> = {
  unread: ({ unreadCount }) => unreadCount > 0,
  pending: ({ decidedAt }) => decidedAt === null,
  accepted: ({ status }) => status === 'accepted',
};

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

export function createRequest(
  state: StandInState,
  user: Account,
  { phone, ...body }: BodyOf<'POST /requests'>,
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
  const unopenedRequests = ownRequests.filter(
    ({ advocateId, status }) => advocateId === body.advocateId && status === 'sent',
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
      unreadIds: { user: [], advocate: [] },
      messages: [],
    },
  };
  recordEvent(state, request, 'user', request.id);
  return request;
}

export function decideRequest(
  state: StandInState,
  advocate: Account,
  requestId: string,
  status: 'accepted' | 'declined',
  note?: string | null,
): ContactRequest {
  const request = getRequest(state, advocate, requestId, ['advocate']);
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

function countUnreadEvents(state: StandInState, account: Account, side: Side): number {
  return listRequests(state, account, side).flatMap(({ internal }) => internal.unreadIds[side])
    .length;
}

export const requestHandlers: Handlers = {
  'POST /requests': ({ state, account, body }) =>
    toContactRequest(state, account, createRequest(state, account, body)),

  'GET /requests/mine': ({ state, account, query }) =>
    paginate(listResponses(state, account, 'user'), query),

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

  'POST /requests/{id}/withdraw': ({ state, account, params }) => {
    const request = getRequest(state, account, params.id, ['user']);
    if (request.status === 'sent') request.status = 'withdrawn';
    if (request.status !== 'withdrawn')
      throw new StandInError(409, 'already_opened', requestMessages.alreadyOpened.en);
    return toContactRequest(state, account, request);
  },

  'GET /inbox': ({ state, account, query }) => {
    const requests = listResponses(state, account, 'advocate');
    const matchesFilter = query.filter && INBOX_FILTERS[query.filter];
    return paginate(matchesFilter ? requests.filter(matchesFilter) : requests, query);
  },

  'POST /inbox/{id}/read': ({ state, account, params }) => {
    const request = getRequest(state, account, params.id, ['advocate']);
    if (request.status === 'sent') request.status = 'read';
    markEventsRead(request, 'advocate', request.id);
    return toContactRequest(state, account, request);
  },

  'POST /inbox/{id}/accept': ({ state, account, params }) =>
    decideRequest(state, account, params.id, 'accepted'),

  'POST /inbox/{id}/decline': ({ state, account, params, body }) =>
    decideRequest(state, account, params.id, 'declined', body?.note),
};
