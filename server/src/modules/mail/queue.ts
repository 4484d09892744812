import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { accounts, type AccountRow } from '../../db/schema/accounts.js';
import { mailQueue, type MailContent } from '../../db/schema/mail.js';
import type { LocalizedText } from '../../lib/language.js';

/** Must hold no names or case details: mailboxes are shared and mail is not encrypted. */
export interface Notification {
  subject: LocalizedText;
  body: LocalizedText;
}

/**
 * Queues a mail in the account's language, whatever its notification setting. Without `recipient`,
 * it goes to the email that the account has at delivery.
 */
export async function enqueueMail(
  tx: Executor,
  { id, language }: AccountRow,
  { subject, body }: Notification,
  recipient?: string,
): Promise<void> {
  await tx.insert(mailQueue).values({
    accountId: id,
    content: { kind: 'notification', subject: subject[language], body: body[language], recipient },
  });
}

/** Queues a mail unless the account has turned notifications off or asked for deletion. */
export async function enqueueNotification(
  tx: Executor,
  accountId: string,
  notification: Notification,
): Promise<void> {
  const [account] = await tx.select().from(accounts).where(eq(accounts.id, accountId));
  if (account?.mailNotifications && !account.deletionRequested) {
    await enqueueMail(tx, account, notification);
  }
}

/** Runs the same single statement whether or not `email` has an account. */
export async function enqueueResetMail(tx: Executor, email: string): Promise<void> {
  const content: MailContent = { kind: 'password_reset' };
  await tx.execute(sql`
    insert into ${mailQueue} (account_id, content)
    select ${accounts.id}, ${JSON.stringify(content)} from ${accounts}
    where ${accounts.email} = ${email} and not ${accounts.deletionRequested}`);
}

export async function cancelQueuedMail(tx: Executor, accountId: string): Promise<void> {
  await tx.delete(mailQueue).where(eq(mailQueue.accountId, accountId));
}
