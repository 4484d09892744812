import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { getOnlyRow } from '../../src/db/rows.js';
import { knownAddresses } from '../../src/db/schema/auth.js';
import { issueResetCode, verifyResetCode } from '../../src/modules/auth/reset-codes.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { MAX_CREDENTIAL_CHANGES } from '../../src/modules/auth/throttles.js';
import { deliverQueuedMail } from '../../src/modules/mail/delivery.js';
import { createAccount, TEST_PASSWORD, type TestAccount } from '../support/accounts.js';
import { createTestApp, startSmtpServer } from '../support/app.js';
import { isSessionActive, postLogin } from '../support/auth.js';
import { sendAs } from '../support/send.js';

const smtp = await startSmtpServer();
const app = await createTestApp({ SMTP_URL: smtp.url });

function getNewEmail({ email }: TestAccount) {
  return `new-${email}`;
}

function putEmail(account: TestAccount, overrides = {}) {
  const payload = { email: getNewEmail(account), currentPassword: TEST_PASSWORD, ...overrides };
  return app.inject({ method: 'PUT', url: '/me/email', headers: account.headers, payload });
}

test('after a change only the new email signs in', async () => {
  const account = await createAccount(app);

  await putEmail(account, { email: ` ${getNewEmail(account).toUpperCase()} ` });

  const withOld = await postLogin(app, account.email, TEST_PASSWORD);
  const withNew = await postLogin(app, getNewEmail(account), TEST_PASSWORD);
  expect([withOld.statusCode, withNew.statusCode]).toEqual([401, 200]);
});

test('a wrong password is refused beside its field', async () => {
  const response = await putEmail(await createAccount(app), { currentPassword: 'wrong' });

  expect(response.statusCode).toBe(403);
  expect(response.json().fieldErrors).toHaveProperty('currentPassword');
});

test("another account's email is refused", async () => {
  const { email } = await createAccount(app);

  const response = await putEmail(await createAccount(app), { email });

  expect([response.statusCode, response.json().code]).toEqual([409, 'email_taken']);
});

test('the old address is told although notifications are off', async () => {
  const account = await createAccount(app, { mailNotifications: false });

  await putEmail(account);
  await deliverQueuedMail(app.db, app.mailer);

  expect(smtp.listMailTo(account.email)).toMatchObject([
    { subject: 'Your Pairvi email was changed' },
  ]);
});

test('a change ends the other sessions', async () => {
  const account = await createAccount(app);
  const otherToken = await createSession(app.db, account.id);

  await putEmail(account);

  expect(await isSessionActive(app, otherToken)).toBe(false);
});

test('a reset code that was sent to the old address stops working', async () => {
  const account = await createAccount(app);
  const code = await issueResetCode(app.db, account.id);

  await putEmail(account);

  expect(await verifyResetCode(app.db, getNewEmail(account), code)).toBeUndefined();
});

test("a change deletes the old email's known addresses", async () => {
  const account = await createAccount(app);
  await postLogin(app, account.email, TEST_PASSWORD);
  const { keyHash } = getOnlyRow(
    await app.db.select().from(knownAddresses).where(eq(knownAddresses.accountId, account.id)),
  );

  await putEmail(account);

  expect(await app.db.$count(knownAddresses, eq(knownAddresses.keyHash, keyHash))).toBe(0);
});

describe('after MAX_CREDENTIAL_CHANGES', async () => {
  const account = await createAccount(app);
  for (let index = 0; index < MAX_CREDENTIAL_CHANGES; index += 1) {
    const payload = { email: `${index}-${account.email}`, currentPassword: TEST_PASSWORD };
    await sendAs(app, account, 'PUT /me/email', payload);
  }

  test('a change of email is throttled', async () => {
    expect((await putEmail(account)).statusCode).toBe(429);
  });

  test('a change of password is throttled', async () => {
    const response = await app.inject({
      method: 'PUT',
      url: '/me/password',
      headers: account.headers,
      payload: { currentPassword: TEST_PASSWORD, newPassword: `new-${TEST_PASSWORD}` },
    });

    expect(response.statusCode).toBe(429);
  });
});
