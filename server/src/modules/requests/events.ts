import { and, eq, lt, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { getOnlyRow } from '../../db/rows.js';
import { contactRequests } from '../../db/schema/requests.js';
import { enqueueNotification } from '../mail/queue.js';
import { newReplyMail } from './messages.js';
import type { ContactRequest } from './schemas.js';
import { SIDES } from './sides.js';

/**
 * Records a decision or message from the caller's side and returns its sequence number.
 * The request leaves both archives, except that a decline does not undo the user's removal of it.
 * The counterpart gets mail only for their first unread event on a request in their list.
 */
export async function recordReply(
  tx: Transaction,
  request: ContactRequest,
  { isDecline = false } = {},
): Promise<number> {
  const sender = SIDES[request.callerSide];
  const recipient = SIDES[sender.counterpart];
  const nextSequence = sql`${contactRequests.lastSequence} + 1`;
  const row = getOnlyRow(
    await tx
      .update(contactRequests)
      .set({
        lastSequence: nextSequence,
        [sender.readSequenceKey]: nextSequence,
        ...(!isDecline && { userArchived: false }),
        advocateArchived: false,
        lastActivityAt: sql`now()`,
      })
      .where(eq(contactRequests.id, request.id))
      .returning(),
  );
  if (row.lastSequence - row[recipient.readSequenceKey] === 1 && !row[recipient.archivedKey]) {
    await enqueueNotification(tx, row[recipient.accountIdKey], newReplyMail);
  }
  return row.lastSequence;
}

/** Marks the events up to `sequence` as read by the caller's side. Never moves backwards. */
export async function advanceReadSequence(
  db: Executor,
  request: ContactRequest,
  sequence: number,
): Promise<void> {
  const { readSequenceKey } = SIDES[request.callerSide];
  await db
    .update(contactRequests)
    .set({ [readSequenceKey]: sequence })
    .where(and(eq(contactRequests.id, request.id), lt(contactRequests[readSequenceKey], sequence)));
}
