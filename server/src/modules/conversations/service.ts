import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { Type } from 'typebox';
import type { Database, Executor } from '../../db/client.js';
import { MAX_INTEGER } from '../../db/columns.js';
import { prepareOnce } from '../../db/prepared.js';
import { getOnlyRow } from '../../db/rows.js';
import { conversationMessages } from '../../db/schema/requests.js';
import { ApiError, createFieldError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { commonMessages } from '../../lib/messages.js';
import {
  buildPage,
  decodeCursor,
  ROW_LIMIT_PLACEHOLDER,
  type Page,
  type PageQuery,
} from '../../lib/pagination.js';
import { normalizeMultiline } from '../../lib/text.js';
import { advanceReadSequence, recordReply } from '../requests/events.js';
import { assertContactOpen, getRequest, lockRequest } from '../requests/service.js';
import { conversationErrorMessages } from './messages.js';
import type { ConversationMessage, NewMessage } from './schemas.js';

type MessageRow = typeof conversationMessages.$inferSelect;

const SequenceCursor = Type.Integer({ minimum: 0, maximum: MAX_INTEGER });

const getStatements = prepareOnce((db) => {
  const isInConversation = eq(conversationMessages.requestId, sql.placeholder('requestId'));
  return {
    find: db
      .select()
      .from(conversationMessages)
      .where(and(isInConversation, eq(conversationMessages.id, sql.placeholder('messageId'))))
      .prepare('find_message'),
    list: db
      .select()
      .from(conversationMessages)
      .where(
        and(isInConversation, lte(conversationMessages.sequence, sql.placeholder('maxSequence'))),
      )
      .orderBy(desc(conversationMessages.sequence))
      .limit(ROW_LIMIT_PLACEHOLDER)
      .prepare('list_messages'),
  };
});

async function findMessage(
  db: Executor,
  requestId: string,
  messageId: string,
): Promise<MessageRow | undefined> {
  const [message] = await getStatements(db).find.execute({ requestId, messageId });
  return message;
}

/** Returns the messages up to `maxSequence`, newest first. The caller checks access. */
export async function selectMessagePage(
  db: Executor,
  requestId: string,
  { cursor, limit }: PageQuery,
  maxSequence = MAX_INTEGER,
): Promise<Page<ConversationMessage>> {
  const cursorSequence = cursor ? decodeCursor(SequenceCursor, cursor) : MAX_INTEGER;
  const rows = await getStatements(db).list.execute({
    requestId,
    maxSequence: Math.min(cursorSequence, maxSequence),
    rowLimit: limit + 1,
  });
  return buildPage(rows, limit, ({ sequence }) => sequence - 1);
}

export async function listMessages(
  db: Database,
  caller: Caller,
  requestId: string,
  query: PageQuery,
): Promise<Page<ConversationMessage>> {
  const request = await getRequest(db, caller, requestId);
  return selectMessagePage(db, request.id, query);
}

export async function sendMessage(
  db: Database,
  caller: Caller,
  requestId: string,
  input: NewMessage,
): Promise<ConversationMessage> {
  const text = normalizeMultiline(input.text);
  if (!text) throw createFieldError('text', conversationErrorMessages.textRequired);

  return db.transaction(async (tx) => {
    const request = await lockRequest(tx, caller, requestId);
    const senderSide = request.callerSide;
    const earlierAttempt = await findMessage(tx, requestId, input.id);
    if (earlierAttempt?.senderSide === senderSide && earlierAttempt.text === text)
      return earlierAttempt;
    if (earlierAttempt)
      throw new ApiError(409, 'message_id_reused', conversationErrorMessages.idReused);
    if (request.status !== 'accepted') {
      throw new ApiError(409, 'request_not_accepted', conversationErrorMessages.notAccepted);
    }
    assertContactOpen(request);

    const sequence = await recordReply(tx, request);
    return getOnlyRow(
      await tx
        .insert(conversationMessages)
        .values({ id: input.id, requestId, sequence, senderSide, text })
        .returning(),
    );
  });
}

/** Takes the last message that the caller saw, so one that arrived since stays unread. */
export async function markMessagesRead(
  db: Database,
  caller: Caller,
  requestId: string,
  messageId: string,
): Promise<void> {
  const request = await getRequest(db, caller, requestId);
  const message = await findMessage(db, requestId, messageId);
  if (!message) throw new ApiError(404, 'message_not_found', commonMessages.notFound);
  await advanceReadSequence(db, request, message.sequence);
}
