import { eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Database, Transaction } from '../../db/client.js';
import { contactRequests, DECISION_SEQUENCE, REQUEST_SEQUENCE } from '../../db/schema/requests.js';
import { ApiError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { normalizeMultiline } from '../../lib/text.js';
import { advanceReadSequence, recordReply } from './events.js';
import { requestMessages } from './messages.js';
import type { ContactRequest } from './schemas.js';
import { assertContactOpen, getRequest, lockRequest } from './service.js';
import { SIDES } from './sides.js';

// Repeating a transition succeeds and changes nothing, so Retry after a timeout is safe.

interface Decision {
  status: 'accepted' | 'declined';
  declineNote: string | null;
}

type RequestChanges = PgUpdateSetSource<typeof contactRequests>;

async function updateRequest(
  tx: Transaction,
  caller: Caller,
  requestId: string,
  values: RequestChanges,
): Promise<ContactRequest> {
  await tx.update(contactRequests).set(values).where(eq(contactRequests.id, requestId));
  return getRequest(tx, caller, requestId);
}

async function lockReceivedRequest(
  tx: Transaction,
  caller: Caller,
  requestId: string,
): Promise<ContactRequest> {
  const request = await lockRequest(tx, caller, requestId, 'advocate');
  if (request.status === 'withdrawn') {
    throw new ApiError(409, 'already_withdrawn', requestMessages.alreadyWithdrawn);
  }
  return request;
}

export function markRequestRead(
  db: Database,
  caller: Caller,
  requestId: string,
): Promise<ContactRequest> {
  return db.transaction(async (tx) => {
    const request = await lockReceivedRequest(tx, caller, requestId);
    if (request.status !== 'sent') return request;
    return updateRequest(tx, caller, requestId, {
      status: 'read',
      advocateReadSequence: REQUEST_SEQUENCE,
    });
  });
}

function decideRequest(
  db: Database,
  caller: Caller,
  requestId: string,
  decision: Decision,
): Promise<ContactRequest> {
  return db.transaction(async (tx) => {
    const request = await lockReceivedRequest(tx, caller, requestId);
    if (request.status === decision.status && request.declineNote === decision.declineNote) {
      return request;
    }
    if (request.decidedAt)
      throw new ApiError(409, 'already_decided', requestMessages.alreadyDecided);

    // Declining without a note conveys nothing, so it can clear the inbox even after a block.
    if (decision.status === 'accepted' || decision.declineNote) assertContactOpen(request);
    const isDecline = decision.status === 'declined';
    if (request.contactState === 'open') await recordReply(tx, request, { isDecline });
    else await advanceReadSequence(tx, request, REQUEST_SEQUENCE);
    return updateRequest(tx, caller, requestId, { ...decision, decidedAt: sql`now()` });
  });
}

export function acceptRequest(
  db: Database,
  caller: Caller,
  requestId: string,
): Promise<ContactRequest> {
  return decideRequest(db, caller, requestId, { status: 'accepted', declineNote: null });
}

export function declineRequest(
  db: Database,
  caller: Caller,
  requestId: string,
  note?: string | null,
): Promise<ContactRequest> {
  const declineNote = normalizeMultiline(note ?? '') || null;
  return decideRequest(db, caller, requestId, { status: 'declined', declineNote });
}

function buildWithdrawal({ status }: ContactRequest): RequestChanges {
  return {
    status: 'withdrawn',
    advocateReadSequence: REQUEST_SEQUENCE,
    ...(status === 'read' && { withdrawnAfterRead: true }),
  };
}

export function withdrawRequest(
  db: Database,
  caller: Caller,
  requestId: string,
): Promise<ContactRequest> {
  return db.transaction(async (tx) => {
    const request = await lockRequest(tx, caller, requestId, 'user');
    if (request.status === 'withdrawn') return request;
    if (request.decidedAt)
      throw new ApiError(409, 'already_opened', requestMessages.decidedBeforeWithdrawal);
    return updateRequest(tx, caller, requestId, buildWithdrawal(request));
  });
}

/** Withdraws and archives a `request` that `tx` has locked and is replacing. */
export async function withdrawReplacedRequest(
  tx: Transaction,
  caller: Caller,
  request: ContactRequest,
): Promise<void> {
  await updateRequest(tx, caller, request.id, {
    ...buildWithdrawal(request),
    userArchived: true,
    advocateArchived: true,
  });
}

export function setRequestArchived(
  db: Database,
  caller: Caller,
  requestId: string,
  isArchived: boolean,
): Promise<ContactRequest> {
  return db.transaction(async (tx) => {
    const { callerSide } = await lockRequest(tx, caller, requestId);
    return updateRequest(tx, caller, requestId, { [SIDES[callerSide].archivedKey]: isArchived });
  });
}

/** Records that the user has seen the advocate's decision. Later messages stay unread. */
export async function markDecisionRead(
  db: Database,
  caller: Caller,
  requestId: string,
): Promise<ContactRequest> {
  const request = await getRequest(db, caller, requestId, 'user');
  if (request.unreadCount === 0) return request;
  await advanceReadSequence(db, request, DECISION_SEQUENCE);
  return getRequest(db, caller, requestId);
}
