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

/** Returns the requester's number once accepted, or the one on the advocate's public profile. */
export function getCounterpartPhone(request: ContactRequest): string | undefined {
  if (request.contactState !== 'open') return undefined;
  return request.callerSide === 'user' ? request.advocate.listing?.phone : request.requester.phone;
}
