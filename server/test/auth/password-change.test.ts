import { expect, test } from 'vitest';
import { createSession } from '../../src/modules/auth/sessions.js';
import { createAccount, TEST_PASSWORD, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { isSessionActive, postLogin } from '../support/auth.js';
import { listQueuedMail } from '../support/mail.js';

const app = await createTestApp();
const NEW_PASSWORD = 'harbour-lantern-7';

function putPassword({ headers }: TestAccount, overrides = {}) {
  const payload = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD, ...overrides };
  return app.inject({ method: 'PUT', url: '/me/password', headers, payload });
}

test('after a change only the new password signs in', async () => {
  const account = await createAccount(app);

  await putPassword(account);

  const withOld = await postLogin(app, account.email, TEST_PASSWORD);
  const withNew = await postLogin(app, account.email, NEW_PASSWORD);
  expect([withOld.statusCode, withNew.statusCode]).toEqual([401, 200]);
});

test('a change ends the other sessions and keeps the current one', async () => {
  const account = await createAccount(app);
  const otherToken = await createSession(app.db, account.id);

  await putPassword(account);

  expect([
    await isSessionActive(app, account.token),
    await isSessionActive(app, otherToken),
  ]).toEqual([true, false]);
});

test('a change is announced by mail although notifications are off', async () => {
  const account = await createAccount(app, { mailNotifications: false });

  await putPassword(account);

  expect(await listQueuedMail(app, account.id)).toMatchObject([
    { subject: 'Your Pairvi password was changed' },
  ]);
});

test('a wrong current password is 403, so that the app stays signed in', async () => {
  const response = await putPassword(await createAccount(app), { currentPassword: 'wrong' });

  expect([response.statusCode, Object.keys(response.json().fieldErrors)]).toEqual([
    403,
    ['currentPassword'],
  ]);
});

test('a common new password is refused', async () => {
  const response = await putPassword(await createAccount(app), { newPassword: 'iloveyou' });

  expect(response.json().fieldErrors).toHaveProperty('newPassword');
});

test('guesses at the current password are throttled', async () => {
  const account = await createAccount(app);
  for (let index = 0; index < 10; index++) await putPassword(account, { currentPassword: 'wrong' });

  expect((await putPassword(account)).statusCode).toBe(429);
});

test('only one of two simultaneous changes succeeds', async () => {
  const account = await createAccount(app);

  const responses = await Promise.all([
    putPassword(account),
    putPassword(account, { newPassword: 'orchard-compass-9' }),
  ]);

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([204, 403]);
});
