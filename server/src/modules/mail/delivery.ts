import { randomUUID } from 'node:crypto';
import { and, eq, gt, lt, lte, notExists, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/client.js';
import { accounts } from '../../db/schema/accounts.js';
import { mailQueue, type MailContent } from '../../db/schema/mail.js';
import type { Language } from '../../lib/language.js';
import { createResetMail } from '../auth/messages.js';
import { issueResetCode } from '../auth/reset-codes.js';
import { SMTP_CONNECTION_COUNT, type Mail, type Mailer } from './mailer.js';

interface ClaimedMail {
  id: string;
  accountId: string;
  content: MailContent;
  attemptCount: number;
  recipient: string;
  language: Language;
}

// Longer than the SMTP timeouts. After it, another instance takes over a crashed instance's mail.
const LEASE_DURATION = sql`interval '60 seconds'`;
const MAX_AGE = sql`interval '7 days'`;
const MAX_RETRY_DELAY_SECONDS = 30;
const REJECTED_RETRY_DELAY_SECONDS = 3600;

/** Each reset mail replaces the account's code, so they must arrive in the order of their codes. */
function excludeLaterResetMail(db: Database): SQL {
  const earlierMail = alias(mailQueue, 'earlier_mail');
  return notExists(
    db
      .select({ id: earlierMail.id })
      .from(earlierMail)
      .where(
        and(
          eq(earlierMail.accountId, mailQueue.accountId),
          eq(earlierMail.content, { kind: 'password_reset' }),
          eq(earlierMail.content, mailQueue.content),
          lt(earlierMail.createdAt, mailQueue.createdAt),
        ),
      ),
  );
}

async function claimDueMail(db: Database): Promise<ClaimedMail[]> {
  const due = db.$with('due').as(
    db
      .select({ id: mailQueue.id, accountId: mailQueue.accountId })
      .from(mailQueue)
      .where(and(lte(mailQueue.nextAttemptAt, sql`now()`), excludeLaterResetMail(db)))
      .orderBy(mailQueue.nextAttemptAt)
      .limit(SMTP_CONNECTION_COUNT)
      .for('update', { skipLocked: true }),
  );
  const { id, accountId, content, attemptCount } = mailQueue;
  return db
    .with(due)
    .update(mailQueue)
    .set({ nextAttemptAt: sql`now() + ${LEASE_DURATION}`, attemptCount: sql`${attemptCount} + 1` })
    .from(due)
    .innerJoin(accounts, eq(accounts.id, due.accountId))
    .where(eq(id, due.id))
    .returning({
      id,
      accountId,
      content,
      attemptCount,
      recipient: accounts.email,
      language: accounts.language,
    });
}

async function composeMail(db: Database, claimed: ClaimedMail): Promise<Mail> {
  const { id, accountId, content, recipient, language } = claimed;
  if (content.kind === 'notification')
    return { ...content, id, recipient: content.recipient ?? recipient };
  const { subject, body } = createResetMail(await issueResetCode(db, accountId));
  // Each attempt has a new code, so a mailbox must not discard it as a repeat.
  return { id: randomUUID(), recipient, subject: subject[language], body: body[language] };
}

/** A 5xx reply is retried too, slowly: its cause may be a relay setting that the operator can fix. */
function getRetryDelaySeconds(error: unknown, attemptCount: number): number {
  const { responseCode = 0 } = error as { responseCode?: number };
  if (responseCode >= 500) return REJECTED_RETRY_DELAY_SECONDS;
  return Math.min(2 ** attemptCount, MAX_RETRY_DELAY_SECONDS);
}

async function deliverMail(db: Database, mailer: Mailer, claimed: ClaimedMail): Promise<void> {
  try {
    await mailer.send(await composeMail(db, claimed));
  } catch (error) {
    const delaySeconds = getRetryDelaySeconds(error, claimed.attemptCount);
    await db
      .update(mailQueue)
      .set({ nextAttemptAt: sql`now() + make_interval(secs => ${delaySeconds})` })
      .where(eq(mailQueue.id, claimed.id));
    throw error;
  }
  await db.delete(mailQueue).where(eq(mailQueue.id, claimed.id));
}

/** Delivers due mail, each at least once, until none is left. Rejects with the first failure. */
export async function deliverQueuedMail(
  db: Database,
  mailer: Mailer,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const batch = await claimDueMail(db);
    if (batch.length === 0) return;
    const results = await Promise.allSettled(batch.map((mail) => deliverMail(db, mailer, mail)));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }
}

export async function deleteUndeliverableMail(db: Database): Promise<void> {
  await db
    .delete(mailQueue)
    .where(and(gt(mailQueue.attemptCount, 1), lt(mailQueue.createdAt, sql`now() - ${MAX_AGE}`)));
}
