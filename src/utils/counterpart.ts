import type { ContactRequest } from '../hooks/useRequests';

interface Counterpart {
  accountId: string;
  name: string;
  /** Set only for an advocate who is verified and visible. */
  listing: ContactRequest['advocate']['listing'];
}

/** Returns the other party to a request. */
export function getCounterpart(request: ContactRequest): Counterpart {
  const { advocate, requester } = request;
  return request.callerSide === 'user'
    ? { accountId: request.advocateId, name: advocate.displayName, listing: advocate.listing }
    : { accountId: request.userId, name: requester.name, listing: null };
}
