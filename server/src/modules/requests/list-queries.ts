import { and, eq, isNull, ne, not, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { buildWordPatterns } from '../../db/like.js';
import { prepareOnce, type Statement } from '../../db/prepared.js';
import { getOnlyRow } from '../../db/rows.js';
import { contactRequests, type RequestSide } from '../../db/schema/requests.js';
import type { Page, PageQuery } from '../../lib/pagination.js';
import { buildNumberPattern } from '../../shared/number-pattern.js';
import { MAX_HISTORY_LENGTH, MAX_UNREAD_TOTAL } from './limits.js';
import {
  ACCOUNT_ID,
  advocateBlocks,
  prepareRecordQuery,
  requestKeyset,
  type RequestRecord,
} from './queries.js';
import type { InboxQuery } from './schemas.js';
import { MATCHES_SEARCH } from './search.js';
import { isAccessibleTo, isArchivedBy, isUnreadBy, SIDES } from './sides.js';

function prepareList(
  db: Executor,
  name: string,
  side: RequestSide,
  filter: SQL | undefined,
): Statement<RequestRecord> {
  return prepareRecordQuery(
    db,
    name,
    and(isAccessibleTo(ACCOUNT_ID, side), filter, requestKeyset.afterPlaceholder),
  );
}

function prepareInboxFilter(
  db: Executor,
  name: string,
  filter: SQL | undefined,
): Record<'list' | 'search', Statement<RequestRecord>> {
  return {
    list: prepareList(db, `list_${name}_requests`, 'advocate', filter),
    search: prepareList(db, `search_${name}_requests`, 'advocate', and(filter, MATCHES_SEARCH)),
  };
}

function prepareUnreadCount(db: Executor, side: RequestSide): Statement<{ total: number }> {
  const readSequence = contactRequests[SIDES[side].readSequenceKey];
  const unreadRequests = db
    .select({
      unreadCount: sql`${contactRequests.lastSequence} - ${readSequence}`.as('unread_count'),
    })
    .from(contactRequests)
    .where(and(isAccessibleTo(ACCOUNT_ID, side), isUnreadBy(side), not(isArchivedBy(side))))
    .orderBy(...requestKeyset.orderBy)
    .limit(MAX_UNREAD_TOTAL)
    .as('unread_requests');
  return db
    .select({ total: sql`coalesce(sum(${unreadRequests.unreadCount}), 0)`.mapWith(Number) })
    .from(unreadRequests)
    .prepare(`count_${side}_unread_events`);
}

const getStatements = prepareOnce((db) => {
  const isInInbox = not(isArchivedBy('advocate'));
  return {
    sent: prepareList(db, 'list_user_requests', 'user', not(isArchivedBy('user'))),
    inbox: {
      all: {
        list: prepareList(db, 'list_advocate_requests', 'advocate', isInInbox),
        search: prepareList(db, 'search_advocate_requests', 'advocate', MATCHES_SEARCH),
      },
      // Each filter starts with the literal predicate of a partial index.
      unread: prepareInboxFilter(db, 'unread', and(isUnreadBy('advocate'), isInInbox)),
      pending: prepareInboxFilter(
        db,
        'pending',
        and(
          sql`${contactRequests.status} in ('sent', 'read')`,
          isInInbox,
          isNull(advocateBlocks.blockerId),
        ),
      ),
      accepted: prepareInboxFilter(
        db,
        'accepted',
        and(sql`${contactRequests.status} = 'accepted'`, isInInbox),
      ),
      archived: prepareInboxFilter(db, 'archived', isArchivedBy('advocate')),
    },
    history: prepareRecordQuery(
      db,
      'list_request_history',
      and(
        isAccessibleTo(ACCOUNT_ID, 'user'),
        eq(contactRequests.advocateId, sql.placeholder('advocateId')),
        ne(contactRequests.status, 'withdrawn'),
        not(isArchivedBy('user')),
      ),
    ),
    unreadCounts: {
      user: prepareUnreadCount(db, 'user'),
      advocate: prepareUnreadCount(db, 'advocate'),
    },
  };
});

async function selectPage(
  statement: Statement<RequestRecord>,
  values: Record<string, unknown>,
  query: PageQuery,
): Promise<Page<RequestRecord>> {
  const records = await statement.execute({
    ...values,
    ...requestKeyset.toPlaceholderValues(query),
  });
  return requestKeyset.toPage(records, query.limit, ({ request }) => [
    request.lastActivityAt,
    request.id,
  ]);
}

export function selectSentPage(
  db: Executor,
  accountId: string,
  query: PageQuery,
): Promise<Page<RequestRecord>> {
  return selectPage(getStatements(db).sent, { accountId }, query);
}

export function selectInboxPage(
  db: Executor,
  accountId: string,
  query: InboxQuery,
): Promise<Page<RequestRecord>> {
  const { list, search } = getStatements(db).inbox[query.filter ?? 'all'];
  const patterns = buildWordPatterns(query.q ?? '');
  const numberPattern = buildNumberPattern(query.q ?? '');
  return selectPage(
    patterns.length > 0 ? search : list,
    { accountId, patterns, numberPattern },
    query,
  );
}

export function selectRequestHistory(
  db: Executor,
  accountId: string,
  advocateId: string,
): Promise<RequestRecord[]> {
  return getStatements(db).history.execute({ accountId, advocateId, rowLimit: MAX_HISTORY_LENGTH });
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
