import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { accounts } from '../../db/schema/accounts.js';
import { blocks } from '../../db/schema/blocks.js';
import { advocateProfiles } from '../../db/schema/profiles.js';
import { contactRequests, type ContactRequestRow } from '../../db/schema/requests.js';
import { ApiError, createFieldError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { parsePhone } from '../../lib/contact-details.js';
import { reserveResourceId } from '../../lib/idempotency.js';
import { normalizeLine, normalizeMultiline } from '../../lib/text.js';
import { enqueueNotification } from '../mail/queue.js';
import { WEIGHTS } from '../problem-search/scoring.js';
import { classifyProblem } from '../problem-search/service.js';
import { MAX_SENT_PER_ADVOCATE, MIN_MESSAGE_LENGTH } from './limits.js';
import { newRequestMail, requestMessages } from './messages.js';
import type { ContactRequest, NewRequest } from './schemas.js';
import { getRequest, lockRequest } from './service.js';
import { withdrawReplacedRequest } from './transitions.js';

type RequestContent = Pick<ContactRequestRow, Exclude<keyof NewRequest, 'replacedRequestId'>>;

export interface CreationOptions {
  /** The most requests that one account may send in 24 hours. */
  dailyLimit: number;
  idempotencyKey?: string;
}

function normalizeContent(input: NewRequest): RequestContent {
  const subject = normalizeLine(input.subject);
  if (!subject) throw createFieldError('subject', requestMessages.subjectRequired);
  const message = normalizeMultiline(input.message);
  if ([...message].length < MIN_MESSAGE_LENGTH) {
    throw createFieldError('message', requestMessages.messageTooShort(MIN_MESSAGE_LENGTH));
  }
  const phone = input.preferredMethod === 'phone' ? input.phone?.trim() : undefined;
  return {
    advocateId: input.advocateId,
    subject,
    message,
    preferredMethod: input.preferredMethod,
    phone: phone ? parsePhone(phone, 'phone') : null,
    practiceArea: input.practiceArea ?? null,
  };
}

/** Almost any message has a weak term, such as "call" or "office", so those do not suffice. */
function inferPracticeArea({ subject, message }: RequestContent): RequestContent['practiceArea'] {
  return classifyProblem(`${subject}\n${message}`, WEIGHTS.strong).practiceAreas[0] ?? null;
}

/** Returns the display name of an advocate who is listed and may be contacted by `userId`. */
async function getRecipientName(
  tx: Transaction,
  userId: string,
  advocateId: string,
): Promise<string> {
  const partyIds = [userId, advocateId];
  const partyBlocks = await tx
    .select({ blockerId: blocks.blockerId })
    .from(blocks)
    .where(and(inArray(blocks.blockerId, partyIds), inArray(blocks.blockedId, partyIds)));
  if (partyBlocks.some(({ blockerId }) => blockerId === userId)) {
    throw new ApiError(403, 'counterpart_blocked', requestMessages.counterpartBlocked);
  }
  const [profile] = await tx
    .select({ displayName: advocateProfiles.displayName })
    .from(advocateProfiles)
    .where(and(eq(advocateProfiles.accountId, advocateId), advocateProfiles.visible))
    .for('share');
  // One refusal covers unknown, unverified, hidden and blocking advocates, and reveals none of these.
  if (!profile || partyBlocks.length > 0) {
    throw new ApiError(403, 'advocate_unavailable', requestMessages.advocateUnavailable);
  }
  return profile.displayName;
}

function hasContent(request: ContactRequest, content: RequestContent): boolean {
  return (
    request.advocateId === content.advocateId &&
    request.subject === content.subject &&
    request.message === content.message &&
    request.preferredMethod === content.preferredMethod &&
    (request.requester.phone ?? null) === content.phone
  );
}

function assertReplaceable(original: ContactRequest, content: RequestContent): void {
  if (original.isArchived) {
    throw new ApiError(409, 'already_replaced', requestMessages.alreadyReplaced);
  }
  if (original.decidedAt) {
    throw new ApiError(409, 'already_opened', requestMessages.decidedBeforeReplacement);
  }
  if (original.status !== 'withdrawn' && hasContent(original, content)) {
    throw new ApiError(409, 'request_unchanged', requestMessages.unchangedReplacement);
  }
}

async function assertWithinLimits(
  tx: Transaction,
  userId: string,
  advocateId: string,
  dailyLimit: number,
): Promise<void> {
  const isFromUser = eq(contactRequests.userId, userId);
  const unopenedCount = await tx.$count(
    contactRequests,
    and(isFromUser, eq(contactRequests.advocateId, advocateId), eq(contactRequests.status, 'sent')),
  );
  if (unopenedCount >= MAX_SENT_PER_ADVOCATE) {
    throw new ApiError(409, 'request_limit', requestMessages.requestLimit(MAX_SENT_PER_ADVOCATE));
  }
  // Withdrawn requests count, or a loop of send and withdraw could flood an advocate with mail.
  const dailyCount = await tx.$count(
    contactRequests,
    and(isFromUser, sql`${contactRequests.createdAt} > now() - interval '24 hours'`),
  );
  if (dailyCount >= dailyLimit) {
    throw new ApiError(429, 'daily_request_limit', requestMessages.dailyLimit);
  }
}

export async function createRequest(
  db: Database,
  caller: Caller,
  input: NewRequest,
  { dailyLimit, idempotencyKey }: CreationOptions,
): Promise<ContactRequest> {
  const content = normalizeContent(input);
  const { advocateId, replacedRequestId } = input;
  const userId = caller.id;
  if (advocateId === userId) throw new ApiError(403, 'self_request', requestMessages.selfRequest);
  const practiceArea = content.practiceArea ?? inferPracticeArea(content);

  return db.transaction(async (tx) => {
    // Serializes one sender's requests, so that simultaneous ones cannot all pass the limits.
    await tx
      .select({ id: accounts.id })
      .from(accounts)
      .where(eq(accounts.id, userId))
      .for('no key update');

    const { id, isRetry } = await reserveResourceId(tx, {
      accountId: userId,
      idempotencyKey,
      content: { ...content, replacedRequestId },
      conflictMessage: requestMessages.idempotencyKeyReused,
    });
    if (isRetry) return getRequest(tx, caller, id);

    const advocateName = await getRecipientName(tx, userId, advocateId);
    if (replacedRequestId) {
      const original = await lockRequest(tx, caller, replacedRequestId, 'user');
      assertReplaceable(original, content);
      await withdrawReplacedRequest(tx, caller, original);
    }
    await assertWithinLimits(tx, userId, advocateId, dailyLimit);
    await tx.insert(contactRequests).values({ ...content, id, userId, advocateName, practiceArea });
    await enqueueNotification(tx, advocateId, newRequestMail);
    return getRequest(tx, caller, id);
  });
}
