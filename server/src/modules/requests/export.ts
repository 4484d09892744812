import { and, eq, getTableColumns, or } from 'drizzle-orm';
import { Type, type Static } from 'typebox';
import type { Executor } from '../../db/client.js';
import { blocks } from '../../db/schema/blocks.js';
import { reports } from '../../db/schema/reports.js';
import { contactRequests, conversationMessages, requestSide } from '../../db/schema/requests.js';
import { Nullable } from '../../lib/schemas.js';
import { Block } from '../blocks/schemas.js';
import { blockColumns } from '../blocks/service.js';
import { ConversationMessage } from '../conversations/schemas.js';
import { Report } from '../reports/schemas.js';
import { ContactRequest } from './schemas.js';
import { isAccessibleTo, SIDES } from './sides.js';

const ExportedRequest = Type.Object({
  ...Type.Pick(ContactRequest, [
    'id',
    'userId',
    'advocateId',
    'subject',
    'message',
    'preferredMethod',
    'practiceArea',
    'status',
    'declineNote',
    'createdAt',
    'decidedAt',
    'isArchived',
  ]).properties,
  advocateName: Type.String(),
  phone: Nullable(Type.String()),
});

export const RequestDataExport = Type.Object({
  requests: Type.Array(ExportedRequest),
  messages: Type.Array(ConversationMessage),
  blocks: Type.Array(Block),
  reports: Type.Array(Report),
});
export type RequestDataExport = Static<typeof RequestDataExport>;

/** Returns an account's requests and conversations, and the blocks and reports that it made. */
export async function exportRequestData(
  db: Executor,
  accountId: string,
): Promise<RequestDataExport> {
  const requestRows = await db
    .select()
    .from(contactRequests)
    .where(isAccessibleTo(accountId))
    .orderBy(contactRequests.createdAt);
  const reporterConditions = requestSide.enumValues.map((side) =>
    and(eq(reports.reporterSide, side), eq(contactRequests[SIDES[side].accountIdKey], accountId)),
  );
  return {
    // The phone number is the requester's data, not the advocate's.
    requests: requestRows.map((row) =>
      row.userId === accountId
        ? { ...row, isArchived: row.userArchived }
        : { ...row, isArchived: row.advocateArchived, phone: null },
    ),
    messages: await db
      .select(getTableColumns(conversationMessages))
      .from(conversationMessages)
      .innerJoin(contactRequests, eq(contactRequests.id, conversationMessages.requestId))
      .where(isAccessibleTo(accountId))
      .orderBy(conversationMessages.requestId, conversationMessages.sequence),
    blocks: await db.select(blockColumns).from(blocks).where(eq(blocks.blockerId, accountId)),
    reports: await db
      .select(getTableColumns(reports))
      .from(reports)
      .innerJoin(contactRequests, eq(contactRequests.id, reports.requestId))
      .where(and(isAccessibleTo(accountId), or(...reporterConditions))),
  };
}
