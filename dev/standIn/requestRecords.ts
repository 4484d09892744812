import { requestMessages } from '../../server/src/modules/requests/messages';
import { EXCERPT_LENGTH } from '../../server/src/shared/message-excerpt';
import { requireFound, StandInError } from './errors';
import { findProfile, getPublicPhone } from './handlers/profiles';
import type { ContactRequest, Side, StoredRequest } from './requestTypes';
import type { StandInState } from './state';
import type { Account } from './types';

export const COUNTERPART_SIDES = { user: 'advocate', advocate: 'user' } as const;

export function getSide(request: StoredRequest, account: Account): Side {
  return request.userId === account.id ? 'user' : 'advocate';
}

export function getParty(state: StandInState, request: StoredRequest, side: Side): Account {
  return requireFound(state.accounts.find(({ id }) => id === request[`${side}Id`]));
}

/** Omits requests whose other party was erased and, for the advocate, those withdrawn unread. */
export function listRequests(state: StandInState, account: Account, side: Side): StoredRequest[] {
  return state.requests.filter(
    (request) =>
      request[`${side}Id`] === account.id &&
      (side === 'user' || request.status !== 'withdrawn' || request.internal.withdrawnAfterRead) &&
      state.accounts.some(({ id }) => id === request[`${COUNTERPART_SIDES[side]}Id`]),
  );
}

export function getRequest(
  state: StandInState,
  account: Account,
  requestId: string,
  sides: Side[] = ['user', 'advocate'],
): StoredRequest {
  const request = sides
    .flatMap((side) => listRequests(state, account, side))
    .find(({ id }) => id === requestId);
  if (!request) throw new StandInError(404, 'request_not_found', requestMessages.notFound.en);
  return request;
}

export function getContactState(
  state: StandInState,
  account: Account,
  counterpart: Account,
): ContactRequest['contactState'] {
  const hasBlocked = (blocker: Account, blocked: Account): boolean =>
    state.blocks.some(
      ({ blockerId, accountId }) => blockerId === blocker.id && accountId === blocked.id,
    );
  if (hasBlocked(account, counterpart)) return 'blocked';
  return hasBlocked(counterpart, account) || counterpart.deletionRequested || counterpart.suspended
    ? 'unavailable'
    : 'open';
}

export function toContactRequest(
  state: StandInState,
  account: Account,
  request: StoredRequest,
): ContactRequest {
  const { internal, ...fields } = request;
  const callerSide = getSide(request, account);
  const contactState = getContactState(
    state,
    account,
    getParty(state, request, COUNTERPART_SIDES[callerSide]),
  );
  const { name, email } = getParty(state, request, 'user');
  const isRevealed =
    callerSide === 'user' || (request.status === 'accepted' && contactState === 'open');
  const profile = requireFound(findProfile(state, request.advocateId));
  const { visible, thumbnailUrl, city, practiceAreas } = profile;
  const [message] = internal.messages;
  const report = state.reports.findLast(
    ({ requestId, reporter }) => requestId === request.id && reporter.side === callerSide,
  );
  return {
    ...fields,
    callerSide,
    contactState,
    isArchived: internal.isArchived[callerSide],
    reportStatus: report?.status ?? null,
    unreadCount: internal.unreadIds[callerSide].length,
    lastMessage: message
      ? {
          senderSide: message.senderSide,
          excerpt: [...message.text].slice(0, EXCERPT_LENGTH).join(''),
        }
      : null,
    requester: isRevealed ? { name, email, phone: internal.phone } : { name },
    advocate: {
      displayName: internal.advocateName,
      listing: visible
        ? { thumbnailUrl, city, practiceAreas, phone: getPublicPhone(profile) }
        : null,
    },
  };
}

export function assertContactOpen(
  state: StandInState,
  account: Account,
  request: StoredRequest,
): void {
  if (toContactRequest(state, account, request).contactState !== 'open') {
    throw new StandInError(
      403,
      'counterpart_unavailable',
      requestMessages.counterpartUnavailable.en,
    );
  }
}

/** Makes `eventId` unread for the sender's counterpart and moves the request to the top of both lists. */
export function recordEvent(
  state: StandInState,
  request: StoredRequest,
  senderSide: Side,
  eventId: string,
): void {
  request.internal.unreadIds[senderSide] = [];
  request.internal.unreadIds[COUNTERPART_SIDES[senderSide]].push(eventId);
  request.internal.isArchived.advocate = false;
  if (request.status !== 'declined') request.internal.isArchived.user = false;
  request.lastActivityAt = new Date().toISOString();
  state.requests = [request, ...state.requests.filter((other) => other !== request)];
}

export function markEventsRead(
  { internal: { unreadIds } }: StoredRequest,
  side: Side,
  lastEventId: string,
): void {
  unreadIds[side] = unreadIds[side].slice(unreadIds[side].indexOf(lastEventId) + 1);
}
