import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test } from 'vitest';
import type { AccountRow } from '../../src/db/schema/accounts.js';
import { mailQueue } from '../../src/db/schema/mail.js';
import { deleteUndeliverableMail } from '../../src/modules/mail/delivery.js';
import { enqueueMail, enqueueNotification } from '../../src/modules/mail/queue.js';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { listQueuedMail, runMailDelivery } from '../support/mail.js';
import { REJECTED_DOMAIN, TestSmtpServer } from '../support/smtp-server.js';

const smtp = await new TestSmtpServer().start();
const app = await createTestApp({ SMTP_URL: smtp.url });
const NOTIFICATION = {
  subject: { en: 'New request', hi: 'नया अनुरोध' },
  body: { en: 'Open the app.', hi: 'ऐप खोलें।' },
};

afterAll(() => smtp.stop());
beforeEach(async () => {
  await app.db.delete(mailQueue);
});

async function notifyNewAccount(overrides: Partial<AccountRow> = {}) {
  const account = await createAccount(app, overrides);
  await enqueueNotification(app.db, account.id, NOTIFICATION);
  return account;
}

test("a notification arrives in the account's language", async () => {
  const { email } = await notifyNewAccount({ language: 'hi' });

  await runMailDelivery(app);

  expect(smtp.listMailTo(email)).toMatchObject([
    { subject: 'नया अनुरोध', text: expect.stringContaining('ऐप खोलें।') },
  ]);
});

test("a mail with a recipient goes there instead of to the account's email", async () => {
  const account = await createAccount(app);
  await enqueueMail(app.db, account, NOTIFICATION, 'former@example.test');

  await runMailDelivery(app);

  expect(smtp.listMailTo('former@example.test')).toHaveLength(1);
});

test.each([{ mailNotifications: false }, { deletionRequested: true }])(
  'nothing is queued for an account with %j',
  async (overrides) => {
    const { id } = await notifyNewAccount(overrides);

    expect(await listQueuedMail(app, id)).toEqual([]);
  },
);

test('mail queued while SMTP is down arrives once it is back', async () => {
  const { email } = await notifyNewAccount();
  await smtp.stop();
  await expect(runMailDelivery(app)).rejects.toThrow('ECONNREFUSED');
  await smtp.start();
  await app.db
    .update(mailQueue)
    .set({ nextAttemptAt: sql`${mailQueue.nextAttemptAt} - interval '2 seconds'` });

  await runMailDelivery(app);

  expect(smtp.listMailTo(email)).toHaveLength(1);
});

test('concurrent workers deliver each mail once', async () => {
  const { id, email } = await createAccount(app);
  for (let index = 0; index < 30; index++) await enqueueNotification(app.db, id, NOTIFICATION);

  await Promise.all([runMailDelivery(app), runMailDelivery(app), runMailDelivery(app)]);

  expect(smtp.listMailTo(email)).toHaveLength(30);
});

test('a rejected recipient does not block other mail', async () => {
  await notifyNewAccount({ email: `asha@${REJECTED_DOMAIN}` });
  const { email } = await notifyNewAccount();

  await expect(runMailDelivery(app)).rejects.toThrow('550');

  expect(smtp.listMailTo(email)).toHaveLength(1);
});

test.each([
  [6, 1],
  [8, 0],
])('of one mail that has failed for %i days, cleanup keeps %i', async (ageDays, expectedCount) => {
  const { id } = await notifyNewAccount();
  await app.db
    .update(mailQueue)
    .set({ attemptCount: 100, createdAt: sql`now() - make_interval(days => ${ageDays})` });

  await deleteUndeliverableMail(app.db);

  expect(await listQueuedMail(app, id)).toHaveLength(expectedCount);
});
