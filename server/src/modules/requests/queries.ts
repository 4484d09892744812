import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias, type AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/client.js';
import { getOnlyRow } from '../../db/rows.js';
import { accounts, type AccountRow } from '../../db/schema/accounts.js';
import { blocks } from '../../db/schema/blocks.js';
import { advocateProfiles, type ProfileRow } from '../../db/schema/profiles.js';
import {
  contactRequests,
  conversationMessages,
  type ContactRequestRow,
  type RequestSide,
} from '../../db/schema/requests.js';
import { createKeyset } from '../../lib/pagination.js';
import { MAX_UNREAD_TOTAL } from './limits.js';
import { isAccessibleTo, isUnreadBy, SIDES } from './sides.js';

const EXCERPT_LENGTH = 120;

interface Party {
  deletionRequested: boolean;
  hasBlockedCounterpart: boolean;
}

/** A request joined with both parties. It holds private values: respond with `toContactRequest`. */
export interface RequestRecord {
  request: ContactRequestRow;
  user: Party & Pick<AccountRow, 'name' | 'email'>;
  advocate: Party;
  listedProfile: Pick<
    ProfileRow,
    'accountId' | 'displayName' | 'photoId' | 'city' | 'practiceAreas'
  > | null;
  lastMessage: { senderSide: RequestSide; excerpt: string } | null;
}

export const userAccounts = alias(accounts, 'user_accounts');
export const advocateAccounts = alias(accounts, 'advocate_accounts');

export const requestKeyset = createKeyset(contactRequests.lastActivityAt, contactRequests.id);

function hasBlocked(blockerId: AnyPgColumn, blockedId: AnyPgColumn): SQL<boolean> {
  return sql`exists (
    select from ${blocks}
    where ${blocks.blockerId} = ${blockerId} and ${blocks.blockedId} = ${blockedId})`;
}

/** Returns the matching requests, most recently active first, in one query. */
export function selectRequestRecords(
  db: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<RequestRecord[]> {
  return db
    .select({
      request: contactRequests,
      user: {
        name: userAccounts.name,
        email: userAccounts.email,
        deletionRequested: userAccounts.deletionRequested,
        hasBlockedCounterpart: hasBlocked(contactRequests.userId, contactRequests.advocateId),
      },
      advocate: {
        deletionRequested: advocateAccounts.deletionRequested,
        hasBlockedCounterpart: hasBlocked(contactRequests.advocateId, contactRequests.userId),
      },
      listedProfile: {
        accountId: advocateProfiles.accountId,
        displayName: advocateProfiles.displayName,
        photoId: advocateProfiles.photoId,
        city: advocateProfiles.city,
        practiceAreas: advocateProfiles.practiceAreas,
      },
      lastMessage: {
        senderSide: conversationMessages.senderSide,
        excerpt: sql<string>`left(${conversationMessages.text}, ${EXCERPT_LENGTH})`,
      },
    })
    .from(contactRequests)
    .innerJoin(userAccounts, eq(userAccounts.id, contactRequests.userId))
    .innerJoin(advocateAccounts, eq(advocateAccounts.id, contactRequests.advocateId))
    .leftJoin(
      advocateProfiles,
      and(eq(advocateProfiles.accountId, contactRequests.advocateId), advocateProfiles.visible),
    )
    .leftJoin(
      conversationMessages,
      and(
        eq(conversationMessages.requestId, contactRequests.id),
        eq(conversationMessages.sequence, contactRequests.lastSequence),
      ),
    )
    .where(condition)
    .orderBy(...requestKeyset.orderBy)
    .limit(limit);
}

/** Returns the number of unread events, up to MAX_UNREAD_TOTAL. */
export async function countUnreadEvents(
  db: Executor,
  accountId: string,
  side: RequestSide,
): Promise<number> {
  const readSequence = contactRequests[SIDES[side].readSequenceKey];
  const unreadRequests = db
    .select({
      unreadCount: sql`${contactRequests.lastSequence} - ${readSequence}`.as('unread_count'),
    })
    .from(contactRequests)
    .where(and(isAccessibleTo(accountId, side), isUnreadBy(side)))
    .orderBy(...requestKeyset.orderBy)
    .limit(MAX_UNREAD_TOTAL)
    .as('unread_requests');
  const { total } = getOnlyRow(
    await db
      .select({ total: sql`coalesce(sum(${unreadRequests.unreadCount}), 0)`.mapWith(Number) })
      .from(unreadRequests),
  );
  return Math.min(total, MAX_UNREAD_TOTAL);
}
