import type { ContactRequest } from '../hooks/useRequests';

export function isUnanswered({ status }: ContactRequest): boolean {
  return status === 'sent' || status === 'read';
}

/** True for a received request that the Inbox's `pending` filter lists. */
export function needsAnswer(request: ContactRequest): boolean {
  const { callerSide, contactState, isArchived } = request;
  return (
    callerSide === 'advocate' && isUnanswered(request) && contactState !== 'blocked' && !isArchived
  );
}

/** True while the request can still get an answer or a message. */
export function isActive(request: ContactRequest): boolean {
  return (
    request.contactState === 'open' && (isUnanswered(request) || request.status === 'accepted')
  );
}
