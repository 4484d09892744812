import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor, Transaction } from '../../db/client.js';
import { prepareOnce, type Statement } from '../../db/prepared.js';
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
import {
  createKeyset,
  ROW_LIMIT_PLACEHOLDER,
  type Page,
  type PageQuery,
} from '../../lib/pagination.js';
import { MAX_UNREAD_TOTAL } from './limits.js';
import type { InboxFilter } from './schemas.js';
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

export type RequestList = RequestSide | InboxFilter;

const requestKeyset = createKeyset(contactRequests.lastActivityAt, contactRequests.id);
const ACCOUNT_ID = sql.placeholder('accountId');

/** Selects the matching requests, most recently active first. */
function prepareRecordQuery(
  db: Executor,
  name: string,
  condition: SQL | undefined,
): Statement<RequestRecord> {
  // Given a plain join, the planner may read a whole conversation to find its last message.
  const lastMessages = db
    .select({ senderSide: conversationMessages.senderSide, text: conversationMessages.text })
    .from(conversationMessages)
    .where(
      and(
        eq(conversationMessages.requestId, contactRequests.id),
        eq(conversationMessages.sequence, contactRequests.lastSequence),
      ),
    )
    .limit(1)
    .as('last_messages');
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
        senderSide: lastMessages.senderSide,
        excerpt: sql<string>`left(${lastMessages.text}, ${EXCERPT_LENGTH})`,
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
    .leftJoinLateral(lastMessages, sql`true`)
    .where(condition)
    .orderBy(...requestKeyset.orderBy)
    .limit(ROW_LIMIT_PLACEHOLDER)
    .prepare(name);
}

function prepareUnreadCount(db: Executor, side: RequestSide): Statement<{ total: number }> {
  const readSequence = contactRequests[SIDES[side].readSequenceKey];
  const unreadRequests = db
    .select({
      unreadCount: sql`${contactRequests.lastSequence} - ${readSequence}`.as('unread_count'),
    })
    .from(contactRequests)
    .where(and(isAccessibleTo(ACCOUNT_ID, side), isUnreadBy(side)))
    .orderBy(...requestKeyset.orderBy)
    .limit(MAX_UNREAD_TOTAL)
    .as('unread_requests');
  return db
    .select({ total: sql`coalesce(sum(${unreadRequests.unreadCount}), 0)`.mapWith(Number) })
    .from(unreadRequests)
    .prepare(`count_${side}_unread_events`);
}

const getStatements = prepareOnce((db) => {
  const isRequested = and(
    eq(contactRequests.id, sql.placeholder('requestId')),
    isAccessibleTo(ACCOUNT_ID),
  );
  const prepareList = (
    list: RequestList,
    side: RequestSide,
    filter?: SQL,
  ): Statement<RequestRecord> =>
    prepareRecordQuery(
      db,
      `list_${list}_requests`,
      and(isAccessibleTo(ACCOUNT_ID, side), filter, requestKeyset.afterPlaceholder),
    );
  return {
    find: prepareRecordQuery(db, 'find_request', isRequested),
    lock: db
      .select({ id: contactRequests.id })
      .from(contactRequests)
      .where(isRequested)
      .for('no key update')
      .prepare('lock_request'),
    lists: {
      user: prepareList('user', 'user'),
      advocate: prepareList('advocate', 'advocate'),
      // Each filter is the literal predicate of a partial index.
      unread: prepareList('unread', 'advocate', isUnreadBy('advocate')),
      pending: prepareList(
        'pending',
        'advocate',
        sql`${contactRequests.status} in ('sent', 'read')`,
      ),
      accepted: prepareList('accepted', 'advocate', sql`${contactRequests.status} = 'accepted'`),
    },
    unreadCounts: {
      user: prepareUnreadCount(db, 'user'),
      advocate: prepareUnreadCount(db, 'advocate'),
    },
  };
});

/** Finds a request that `accountId` may open as either side. */
export async function findRequestRecord(
  db: Executor,
  accountId: string,
  requestId: string,
): Promise<RequestRecord | undefined> {
  const [record] = await getStatements(db).find.execute({ accountId, requestId, rowLimit: 1 });
  return record;
}

export async function lockRequestRow(
  tx: Transaction,
  accountId: string,
  requestId: string,
): Promise<void> {
  await getStatements(tx).lock.execute({ accountId, requestId });
}

export async function selectRequestPage(
  db: Executor,
  accountId: string,
  list: RequestList,
  query: PageQuery,
): Promise<Page<RequestRecord>> {
  const values = { accountId, ...requestKeyset.toPlaceholderValues(query) };
  const records = await getStatements(db).lists[list].execute(values);
  return requestKeyset.toPage(records, query.limit, ({ request }) => [
    request.lastActivityAt,
    request.id,
  ]);
}

/** Returns the number of unread events, up to MAX_UNREAD_TOTAL. */
export async function countUnreadEvents(
  db: Executor,
  accountId: string,
  side: RequestSide,
): Promise<number> {
  const { total } = getOnlyRow(await getStatements(db).unreadCounts[side].execute({ accountId }));
  return Math.min(total, MAX_UNREAD_TOTAL);
}
