import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor, Transaction } from '../../db/client.js';
import { prepareOnce, type Statement } from '../../db/prepared.js';
import { accounts, type AccountRow } from '../../db/schema/accounts.js';
import { blocks } from '../../db/schema/blocks.js';
import { advocateProfiles, type ProfileRow } from '../../db/schema/profiles.js';
import { reports } from '../../db/schema/reports.js';
import {
  contactRequests,
  conversationMessages,
  type ContactRequestRow,
  type RequestSide,
} from '../../db/schema/requests.js';
import { createKeyset, ROW_LIMIT_PLACEHOLDER } from '../../lib/pagination.js';
import { EXCERPT_LENGTH } from '../../shared/message-excerpt.js';
import type { ContactRequest } from './schemas.js';
import { isAccessibleTo } from './sides.js';

interface Party {
  deletionRequested: boolean;
  suspended: boolean;
  hasBlockedCounterpart: boolean;
}

/** A request joined with both parties. It holds private values: respond with `toContactRequest`. */
export interface RequestRecord {
  request: ContactRequestRow;
  user: Party & Pick<AccountRow, 'name' | 'email'>;
  advocate: Party;
  listedProfile: Pick<
    ProfileRow,
    'accountId' | 'displayName' | 'photoId' | 'city' | 'practiceAreas' | 'phone' | 'showPhone'
  > | null;
  lastMessage: { senderSide: RequestSide; excerpt: string } | null;
  /** Of the account that the record was selected for. */
  reportStatus: ContactRequest['reportStatus'];
}

export const userAccounts = alias(accounts, 'user_accounts');
export const advocateAccounts = alias(accounts, 'advocate_accounts');

// Blocks are joined: given EXISTS and a large inbox, the planner hashes the whole blocks table.
const userBlocks = alias(blocks, 'user_blocks');
export const advocateBlocks = alias(blocks, 'advocate_blocks');

export const requestKeyset = createKeyset(contactRequests.lastActivityAt, contactRequests.id);
export const ACCOUNT_ID = sql.placeholder('accountId');

/** Selects the matching requests, most recently active first. */
export function prepareRecordQuery(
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
  const callerSide = sql`case when ${contactRequests.userId} = ${ACCOUNT_ID} then 'user' else 'advocate' end::request_side`;
  const latestReport = db
    .select({ status: reports.status })
    .from(reports)
    .where(and(eq(reports.requestId, contactRequests.id), eq(reports.reporterSide, callerSide)))
    .orderBy(desc(reports.createdAt))
    .limit(1);
  return db
    .select({
      request: contactRequests,
      user: {
        name: userAccounts.name,
        email: userAccounts.email,
        deletionRequested: userAccounts.deletionRequested,
        suspended: userAccounts.suspended,
        hasBlockedCounterpart: isNotNull(userBlocks.blockerId).mapWith(Boolean),
      },
      advocate: {
        deletionRequested: advocateAccounts.deletionRequested,
        suspended: advocateAccounts.suspended,
        hasBlockedCounterpart: isNotNull(advocateBlocks.blockerId).mapWith(Boolean),
      },
      listedProfile: {
        accountId: advocateProfiles.accountId,
        displayName: advocateProfiles.displayName,
        photoId: advocateProfiles.photoId,
        city: advocateProfiles.city,
        practiceAreas: advocateProfiles.practiceAreas,
        phone: advocateProfiles.phone,
        showPhone: advocateProfiles.showPhone,
      },
      lastMessage: {
        senderSide: lastMessages.senderSide,
        excerpt: sql<string>`left(${lastMessages.text}, ${EXCERPT_LENGTH})`,
      },
      reportStatus: sql<ContactRequest['reportStatus']>`${latestReport}`,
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

const getStatements = prepareOnce((db) => {
  const isRequested = and(
    eq(contactRequests.id, sql.placeholder('requestId')),
    isAccessibleTo(ACCOUNT_ID),
  );
  return {
    find: prepareRecordQuery(db, 'find_request', isRequested),
    lock: db
      .select({ id: contactRequests.id })
      .from(contactRequests)
      .where(isRequested)
      .for('no key update')
      .prepare('lock_request'),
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
