import { and, eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { blocks } from '../../db/schema/blocks.js';
import type { RequestSide } from '../../db/schema/requests.js';
import { ApiError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import type { Page, PageQuery } from '../../lib/pagination.js';
import {
  countUnreadEvents,
  selectInboxPage,
  selectRequestHistory,
  selectSentPage,
} from './list-queries.js';
import { requestMessages } from './messages.js';
import { findRequestRecord, lockRequestRow, type RequestRecord } from './queries.js';
import { toContactRequest } from './response.js';
import type { ContactHistory, ContactRequest, InboxQuery, UnreadCounts } from './schemas.js';

/** Throws 404 unless the caller is a party to the request, on `side` if that is given. */
export async function getRequest(
  db: Executor,
  caller: Caller,
  requestId: string,
  side?: RequestSide,
): Promise<ContactRequest> {
  const record = await findRequestRecord(db, caller.id, requestId);
  const request = record && toContactRequest(record, caller.id);
  if (!request || (side && request.callerSide !== side)) {
    throw new ApiError(404, 'request_not_found', requestMessages.notFound);
  }
  return request;
}

/** Like `getRequest`, and other writers of the request wait until the transaction ends. */
export async function lockRequest(
  tx: Transaction,
  caller: Caller,
  requestId: string,
  side?: RequestSide,
): Promise<ContactRequest> {
  await lockRequestRow(tx, caller.id, requestId);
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

function toRequestPage(page: Page<RequestRecord>, caller: Caller): Page<ContactRequest> {
  return { ...page, items: page.items.map((record) => toContactRequest(record, caller.id)) };
}

export async function listOwnRequests(
  db: Executor,
  caller: Caller,
  query: PageQuery,
): Promise<Page<ContactRequest>> {
  return toRequestPage(await selectSentPage(db, caller.id, query), caller);
}

export async function listInbox(
  db: Executor,
  caller: Caller,
  query: InboxQuery,
): Promise<Page<ContactRequest>> {
  return toRequestPage(await selectInboxPage(db, caller.id, query), caller);
}

/** Holds only the caller's own data, so an unknown or hidden `advocateId` is not an error. */
export async function getContactHistory(
  db: Executor,
  caller: Caller,
  advocateId: string,
): Promise<ContactHistory> {
  const records = await selectRequestHistory(db, caller.id, advocateId);
  const blockCount = await db.$count(
    blocks,
    and(eq(blocks.blockerId, caller.id), eq(blocks.blockedId, advocateId)),
  );
  return {
    isBlocked: blockCount > 0,
    requests: records.map((record) => toContactRequest(record, caller.id)),
  };
}

export async function getUnreadCounts(db: Executor, caller: Caller): Promise<UnreadCounts> {
  return {
    mine: await countUnreadEvents(db, caller.id, 'user'),
    inbox: caller.role === 'advocate' ? await countUnreadEvents(db, caller.id, 'advocate') : 0,
  };
}
