import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { accounts } from '../../db/schema/accounts.js';
import { mailQueue } from '../../db/schema/mail.js';
import type { LocalizedText } from '../../lib/language.js';

/** Must hold no names or case details: mailboxes are shared and mail is not encrypted. */
export interface Notification {
  subject: LocalizedText;
  body: LocalizedText;
}

/** Queues a mail in the account's language, unless the account has turned notifications off. */
export async function enqueueNotification(
  tx: Executor,
  accountId: string,
  { subject, body }: Notification,
): Promise<void> {
  const [account] = await tx.select().from(accounts).where(eq(accounts.id, accountId));
  if (!account?.mailNotifications || account.deletionRequested) return;
  const { language } = account;
  await tx.insert(mailQueue).values({
    accountId,
    content: { kind: 'notification', subject: subject[language], body: body[language] },
  });
}
