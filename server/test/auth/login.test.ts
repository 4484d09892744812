import { expect, test } from 'vitest';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { isSessionActive, postLogin, postRegistration } from '../support/auth.js';

const app = await createTestApp();
const BAD_CREDENTIALS = [
  401,
  { code: 'bad_credentials', message: 'Email or password is incorrect.' },
];

test('an email typed with capitals and spaces signs in', async () => {
  const { email } = await createAccount(app);

  const { token } = (await postLogin(app, ` ${email.toUpperCase()} `)).json();

  expect(await isSessionActive(app, token)).toBe(true);
});

test('a Devanagari password matches in either Unicode form', async () => {
  const { account } = (await postRegistration(app, { password: 'मेरा \u0958ानून 2026' })).json();

  const response = await postLogin(app, account.email, 'मेरा \u0915\u093Cानून 2026');

  expect(response.statusCode).toBe(200);
});

test('a wrong password is refused as bad credentials', async () => {
  const { email } = await createAccount(app);

  const response = await postLogin(app, email, 'another-password');

  expect([response.statusCode, response.json()]).toEqual(BAD_CREDENTIALS);
});

test('an unknown email gets the same answer as a wrong password', async () => {
  const response = await postLogin(app, 'nobody@example.test');

  expect([response.statusCode, response.json()]).toEqual(BAD_CREDENTIALS);
});

test('the right password of an account that awaits erasure is refused with the reason', async () => {
  const { email } = await createAccount(app, { deletionRequested: true });

  const response = await postLogin(app, email);

  expect([response.statusCode, response.json()]).toEqual([
    401,
    { code: 'bad_credentials', message: expect.stringMatching(/^You asked us to delete/) },
  ]);
});

test('a wrong password does not reveal a deletion request', async () => {
  const { email } = await createAccount(app, { deletionRequested: true });

  const response = await postLogin(app, email, 'wrong-password');

  expect([response.statusCode, response.json()]).toEqual(BAD_CREDENTIALS);
});
