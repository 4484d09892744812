import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { mailQueue } from '../../src/db/schema/mail.js';
import { issueResetCode, verifyResetCode } from '../../src/modules/auth/reset-codes.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { createAccount, TEST_PASSWORD, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { isSessionActive, postLogin } from '../support/auth.js';

const app = await createTestApp();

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

  const queuedMail = await app.db
    .select()
    .from(mailQueue)
    .where(eq(mailQueue.accountId, account.id));
  expect(queuedMail).toMatchObject([{ content: { recipient: account.email } }]);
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
