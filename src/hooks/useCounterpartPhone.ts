import { isNotFoundError } from '../services/api/ApiError';
import { useAdvocate } from './useAdvocates';
import type { ContactRequest } from './useRequests';

/** Returns the requester's number once accepted, or the one on the advocate's public profile. */
export function useCounterpartPhone(request: ContactRequest): string | undefined {
  const needsProfile = request.callerSide === 'user' && request.advocate.listing !== null;
  const { data: profile, error } = useAdvocate(request.advocateId, needsProfile);
  if (request.contactState !== 'open') return undefined;
  if (request.callerSide === 'advocate') return request.requester.phone;
  return needsProfile && !isNotFoundError(error) ? profile?.phone : undefined;
}
