import { and, eq, ne, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { contactRequests, type RequestSide } from '../../db/schema/requests.js';

/** For each side of a request, the keys of its columns in `contactRequests`. */
export const SIDES = {
  user: {
    accountIdKey: 'userId',
    readSequenceKey: 'userReadSequence',
    archivedKey: 'userArchived',
    counterpart: 'advocate',
  },
  advocate: {
    accountIdKey: 'advocateId',
    readSequenceKey: 'advocateReadSequence',
    archivedKey: 'advocateArchived',
    counterpart: 'user',
  },
} as const;

export function getCounterpartId(
  request: { userId: string; advocateId: string },
  side: RequestSide,
): string {
  return request[SIDES[SIDES[side].counterpart].accountIdKey];
}

/**
 * Matches the requests that `accountId` may open as `side`, or as either side when it is omitted.
 * A request that was withdrawn before the advocate opened it no longer exists for them.
 */
export function isAccessibleTo(
  accountId: string | Placeholder,
  side?: RequestSide,
): SQL | undefined {
  const conditions = {
    user: eq(contactRequests.userId, accountId),
    advocate: and(
      eq(contactRequests.advocateId, accountId),
      or(ne(contactRequests.status, 'withdrawn'), contactRequests.withdrawnAfterRead),
    ),
  };
  return side ? conditions[side] : or(conditions.user, conditions.advocate);
}

export function isUnreadBy(side: RequestSide): SQL {
  return sql`${contactRequests[SIDES[side].readSequenceKey]} < ${contactRequests.lastSequence}`;
}

export function isArchivedBy(side: RequestSide): SQL {
  return sql`${contactRequests[SIDES[side].archivedKey]}`;
}
