import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { contactRequests, type RequestSide } from '../../db/schema/requests.js';
import { ApiError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import type { Page, PageQuery } from '../../lib/pagination.js';
import { requestMessages } from './messages.js';
import { countUnreadEvents, requestKeyset, selectRequestRecords } from './queries.js';
import { toContactRequest } from './response.js';
import type { ContactRequest, InboxFilter, InboxQuery, UnreadCounts } from './schemas.js';
import { isAccessibleTo, isUnreadBy } from './sides.js';

// Each condition is the literal predicate of a partial index.
const INBOX_CONDITIONS: Record<InboxFilter, SQL> = {
  unread: isUnreadBy('advocate'),
  pending: sql`${contactRequests.status} in ('sent', 'read')`,
  accepted: sql`${contactRequests.status} = 'accepted'`,
};

/** Throws 404 unless the caller is a party to the request, on `side` if that is given. */
export async function getRequest(
  db: Executor,
  caller: Caller,
  requestId: string,
  side?: RequestSide,
): Promise<ContactRequest> {
  const condition = and(eq(contactRequests.id, requestId), isAccessibleTo(caller.id, side));
  const [record] = await selectRequestRecords(db, condition, 1);
  if (!record) throw new ApiError(404, 'request_not_found', requestMessages.notFound);
  return toContactRequest(record, caller.id);
}

/** Like `getRequest`, and other writers of the request wait until the transaction ends. */
export async function lockRequest(
  tx: Transaction,
  caller: Caller,
  requestId: string,
  side?: RequestSide,
): Promise<ContactRequest> {
  await tx
    .select({ id: contactRequests.id })
    .from(contactRequests)
    .where(and(eq(contactRequests.id, requestId), isAccessibleTo(caller.id, side)))
    .for('no key update');
  return getRequest(tx, caller, requestId, side);
}

export function assertContactOpen({ contactState }: ContactRequest): void {
  if (contactState === 'blocked') {
    throw new ApiError(403, 'counterpart_blocked', requestMessages.counterpartBlocked);
  }
  if (contactState === 'unavailable') {
    throw new ApiError(403, 'counterpart_unavailable', requestMessages.counterpartUnavailable);
  }
}

async function listRequests(
  db: Executor,
  caller: Caller,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<ContactRequest>> {
  const pageCondition = and(condition, requestKeyset.after(cursor));
  const records = await selectRequestRecords(db, pageCondition, limit + 1);
  const page = requestKeyset.toPage(records, limit, ({ request }) => [
    request.lastActivityAt,
    request.id,
  ]);
  return { ...page, items: page.items.map((record) => toContactRequest(record, caller.id)) };
}

export function listOwnRequests(
  db: Executor,
  caller: Caller,
  query: PageQuery,
): Promise<Page<ContactRequest>> {
  return listRequests(db, caller, isAccessibleTo(caller.id, 'user'), query);
}

export function listInbox(
  db: Executor,
  caller: Caller,
  query: InboxQuery,
): Promise<Page<ContactRequest>> {
  const filterCondition = query.filter && INBOX_CONDITIONS[query.filter];
  return listRequests(
    db,
    caller,
    and(isAccessibleTo(caller.id, 'advocate'), filterCondition),
    query,
  );
}

export async function getUnreadCounts(db: Executor, caller: Caller): Promise<UnreadCounts> {
  return {
    mine: await countUnreadEvents(db, caller.id, 'user'),
    inbox: caller.role === 'advocate' ? await countUnreadEvents(db, caller.id, 'advocate') : 0,
  };
}
