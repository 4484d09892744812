import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { mailQueue } from '../../src/db/schema/mail.js';
import { deliverQueuedMail } from '../../src/modules/mail/delivery.js';
import { createMailer } from '../../src/modules/mail/mailer.js';

/** Returns the notifications queued for an account, oldest first. */
export async function listQueuedMail(
  app: FastifyInstance,
  accountId: string,
): Promise<{ subject: string; body: string }[]> {
  const rows = await app.db
    .select()
    .from(mailQueue)
    .where(eq(mailQueue.accountId, accountId))
    .orderBy(mailQueue.createdAt);
  return rows.flatMap(({ content }) =>
    content.kind === 'notification' ? { subject: content.subject, body: content.body } : [],
  );
}

/** Runs the delivery job once. Only a listening server runs it by itself. */
export async function runMailDelivery(app: FastifyInstance): Promise<void> {
  const mailer = createMailer(app.config);
  try {
    await deliverQueuedMail(app.db, mailer);
  } finally {
    mailer.close();
  }
}
