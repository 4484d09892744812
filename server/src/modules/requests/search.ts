import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import { matchWordPatterns } from '../../db/like.js';
import { accounts } from '../../db/schema/accounts.js';
import { blocks } from '../../db/schema/blocks.js';
import { contactRequests, conversationMessages } from '../../db/schema/requests.js';
import { ACCOUNT_ID } from './queries.js';

/** Bounds the cost of a search with no match, which reads every searched message. */
export const MAX_SEARCHED_CONVERSATION_COUNT = 500;

const { userId, advocateId } = contactRequests;
const NUMBER_PATTERN = sql`${sql.placeholder('numberPattern')}::text`;

const conversations = alias(contactRequests, 'conversations');
const searchedConversationIds = new QueryBuilder()
  .select({ id: conversations.id })
  .from(conversations)
  .where(and(eq(conversations.advocateId, ACCOUNT_ID), sql`${conversations.status} = 'accepted'`))
  .orderBy(desc(conversations.lastActivityAt), desc(conversations.id))
  .limit(MAX_SEARCHED_CONVERSATION_COUNT);

const MESSAGE_TEXTS = sql`case when ${inArray(contactRequests.id, searchedConversationIds)} then (
  select string_agg(${conversationMessages.text}, chr(10)) from ${conversationMessages}
  where ${conversationMessages.requestId} = ${contactRequests.id}) end`;

const SEARCHED_TEXT = sql`concat_ws(
  chr(10), ${accounts.name}, ${contactRequests.subject}, ${contactRequests.message}, ${MESSAGE_TEXTS})`;

// Must agree with `toContactRequest`: matching a hidden number would disclose it digit by digit.
const REVEALS_PHONE = sql`${contactRequests.status} = 'accepted'
  and not exists (
    select from ${blocks}
    where (${blocks.blockerId}, ${blocks.blockedId}) in ((${userId}, ${advocateId}), (${advocateId}, ${userId})))
  and not exists (
    select from ${accounts}
    where ${accounts.id} in (${userId}, ${advocateId}) and (${accounts.deletionRequested} or ${accounts.suspended}))`;

// Given a join condition, the planner expects few matches, and joins and sorts all of them. Given
// a subquery, it reads the inbox in list order and stops when the page is full.
/** Takes `patterns` from `buildWordPatterns` and `numberPattern` from `buildNumberPattern`. */
export const MATCHES_SEARCH = sql`(
  select ${matchWordPatterns(SEARCHED_TEXT, sql.placeholder('patterns'))}
    or (${NUMBER_PATTERN} is not null and ${SEARCHED_TEXT} ~ ${NUMBER_PATTERN})
    or ((${contactRequests.phone} ~ ${NUMBER_PATTERN}) is true and ${REVEALS_PHONE})
  from ${accounts} where ${accounts.id} = ${userId})`;
