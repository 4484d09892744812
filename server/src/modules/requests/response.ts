import type { RequestSide } from '../../db/schema/requests.js';
import { getPhotoUrls, getPublicPhone } from '../profiles/responses.js';
import type { RequestRecord } from './queries.js';
import type { ContactRequest, ContactState } from './schemas.js';
import { SIDES } from './sides.js';

// Being blocked, a deletion request and a suspension share one state, so that nobody learns of a block.
function getContactState(record: RequestRecord, callerSide: RequestSide): ContactState {
  if (record[callerSide].hasBlockedCounterpart) return 'blocked';
  const counterpart = record[SIDES[callerSide].counterpart];
  return counterpart.hasBlockedCounterpart || counterpart.deletionRequested || counterpart.suspended
    ? 'unavailable'
    : 'open';
}

function toAdvocate({ request, listedProfile }: RequestRecord): ContactRequest['advocate'] {
  if (!listedProfile) return { displayName: request.advocateName, listing: null };
  const { displayName, city, practiceAreas } = listedProfile;
  const { thumbnailUrl } = getPhotoUrls(listedProfile);
  const phone = getPublicPhone(listedProfile);
  return { displayName, listing: { thumbnailUrl, city, practiceAreas, phone } };
}

/** Returns the part of `record` that the party with `callerId` may see. */
export function toContactRequest(record: RequestRecord, callerId: string): ContactRequest {
  const { request, user } = record;
  const callerSide = request.userId === callerId ? 'user' : 'advocate';
  const contactState = getContactState(record, callerSide);
  const revealsContactDetails =
    callerSide === 'user' ||
    (request.status === 'accepted' && contactState === 'open' && !record.advocate.suspended);
  return {
    id: request.id,
    userId: request.userId,
    advocateId: request.advocateId,
    subject: request.subject,
    message: request.message,
    preferredMethod: request.preferredMethod,
    practiceArea: request.practiceArea,
    status: request.status,
    declineNote: request.declineNote,
    createdAt: request.createdAt,
    decidedAt: request.decidedAt,
    lastActivityAt: request.lastActivityAt,
    callerSide,
    contactState,
    isArchived: request[SIDES[callerSide].archivedKey],
    reportStatus: record.reportStatus,
    unreadCount: request.lastSequence - request[SIDES[callerSide].readSequenceKey],
    lastMessage: record.lastMessage,
    requester: {
      name: user.name,
      ...(revealsContactDetails && { email: user.email, phone: request.phone ?? undefined }),
    },
    advocate: toAdvocate(record),
  };
}
