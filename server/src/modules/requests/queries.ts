import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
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

// Blocks are joined: given EXISTS and a large inbox, the planner hashes the whole blocks table.
const userBlocks = alias(blocks, 'user_blocks');
const advocateBlocks = alias(blocks, 'advocate_blocks');

export const requestKeyset = createKeyset(contactRequests.lastActivityAt, contactRequests.id);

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
        hasBlockedCounterpart: isNotNull(userBlocks.blockerId).mapWith(Boolean),
      },
      advocate: {
        deletionRequested: advocateAccounts.deletionRequested,
        hasBlockedCounterpart: isNotNull(advocateBlocks.blockerId).mapWith(Boolean),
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
      userBlocks,
      and(
        eq(userBlocks.blockerId, contactRequests.userId),
        eq(userBlocks.blockedId, contactRequests.advocateId),
      ),
    )
    .leftJoin(
      advocateBlocks,
      and(
        eq(advocateBlocks.blockerId, contactRequests.advocateId),
        eq(advocateBlocks.blockedId, contactRequests.userId),
      ),
    )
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
