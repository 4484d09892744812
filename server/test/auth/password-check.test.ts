import { expect, test } from 'vitest';
import { createAccount, TEST_PASSWORD, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';

const app = await createTestApp();
const MAX_ATTEMPTS = 10;

async function postCheck({ headers }: TestAccount, currentPassword: string) {
  const payload = { currentPassword };
  return (await app.inject({ method: 'POST', url: '/me/password/check', headers, payload }))
    .statusCode;
}

test('the right password passes', async () => {
  expect(await postCheck(await createAccount(app), TEST_PASSWORD)).toBe(204);
});

test('a wrong password gets 403', async () => {
  expect(await postCheck(await createAccount(app), 'wrong-password')).toBe(403);
});

test('guesses are throttled', async () => {
  const account = await createAccount(app);
  for (let count = 0; count < MAX_ATTEMPTS; count++) await postCheck(account, 'wrong-password');

  expect(await postCheck(account, TEST_PASSWORD)).toBe(429);
});

test('checks of the right password do not count as guesses', async () => {
  const account = await createAccount(app);
  for (let count = 0; count < MAX_ATTEMPTS; count++) await postCheck(account, TEST_PASSWORD);

  expect(await postCheck(account, TEST_PASSWORD)).toBe(204);
});
