import { afterAll, expect, test } from 'vitest';
import { enqueueResetMail } from '../../src/modules/mail/queue.js';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { runMailDelivery } from '../support/mail.js';
import { TestSmtpServer } from '../support/smtp-server.js';

const smtp = await new TestSmtpServer({ offersStartTls: true }).start();

afterAll(() => smtp.stop());

async function deliverOneMail(smtpUrl: string) {
  const app = await createTestApp({ SMTP_URL: smtpUrl });
  const { email } = await createAccount(app);
  await enqueueResetMail(app.db, email);
  await runMailDelivery(app);
  return smtp.listMailTo(email);
}

test('a loopback relay with a self-signed certificate receives mail', async () => {
  expect(await deliverOneMail(smtp.url)).toHaveLength(1);
});

test('with requireTLS, a self-signed certificate is refused', async () => {
  await expect(deliverOneMail(`${smtp.url}?requireTLS=true`)).rejects.toThrow('certificate');
});
