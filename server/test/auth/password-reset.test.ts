import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';
import type { AccountRow } from '../../src/db/schema/accounts.js';
import { passwordResets } from '../../src/db/schema/auth.js';
import { deliverQueuedMail } from '../../src/modules/mail/delivery.js';
import type { Mailer } from '../../src/modules/mail/mailer.js';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { isSessionActive, postLogin } from '../support/auth.js';
import { runMailDelivery } from '../support/mail.js';
import { TestSmtpServer } from '../support/smtp-server.js';

const smtp = await new TestSmtpServer().start();
const app = await createTestApp({ SMTP_URL: smtp.url });
const NEW_PASSWORD = 'harbour-lantern-7';

afterAll(() => smtp.stop());

function postForgot(email: string) {
  return app.inject({ method: 'POST', url: '/auth/password/forgot', payload: { email } });
}

function postReset(
  email: string,
  code: string,
  { password = NEW_PASSWORD, remoteAddress = '127.0.0.1' } = {},
) {
  return app.inject({
    method: 'POST',
    url: '/auth/password/reset',
    payload: { email, code, password },
    remoteAddress,
  });
}

async function receiveCode(email: string): Promise<string> {
  await postForgot(email);
  await runMailDelivery(app);
  return smtp.listMailTo(email).at(-1)!.text.match(/\d{8}/)![0];
}

async function createAccountWithCode(overrides: Partial<AccountRow> = {}) {
  const account = await createAccount(app, overrides);
  return { ...account, code: await receiveCode(account.email) };
}

test('the mailed code sets a new password', async () => {
  const { email, code } = await createAccountWithCode();

  await postReset(email, code);

  expect((await postLogin(app, email, NEW_PASSWORD)).statusCode).toBe(200);
});

test('a code pasted with spaces and a direction mark is accepted', async () => {
  const { email, code } = await createAccountWithCode();

  const response = await postReset(email, `\u200E ${code.slice(0, 4)} ${code.slice(4)} `);

  expect(response.statusCode).toBe(204);
});

test('a reset ends all sessions', async () => {
  const { email, code, token } = await createAccountWithCode();

  await postReset(email, code);

  expect(await isSessionActive(app, token)).toBe(false);
});

test('a code works once, even for simultaneous requests', async () => {
  const { email, code } = await createAccountWithCode();

  const responses = await Promise.all([1, 2, 3].map(() => postReset(email, code)));

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([204, 400, 400]);
});

test.each([
  [29, 204],
  [30, 400],
])('a code that is %i minutes old is answered with %i', async (ageMinutes, expectedStatus) => {
  const { id, email, code } = await createAccountWithCode();
  await app.db
    .update(passwordResets)
    .set({ expiresAt: sql`${passwordResets.expiresAt} - make_interval(mins => ${ageMinutes})` })
    .where(eq(passwordResets.accountId, id));

  expect((await postReset(email, code)).statusCode).toBe(expectedStatus);
});

test('a new code replaces the earlier one', async () => {
  const { email, code } = await createAccountWithCode();

  await receiveCode(email);

  expect((await postReset(email, code)).json().code).toBe('invalid_code');
});

test("a code does not reset another account's password", async () => {
  const { code } = await createAccountWithCode();
  const otherAccount = await createAccountWithCode();

  expect((await postReset(otherAccount.email, code)).json().code).toBe('invalid_code');
});

test('twelve wrong guesses from different addresses invalidate the code', async () => {
  const { email, code } = await createAccountWithCode();
  for (let index = 1; index <= 12; index++) {
    await postReset(email, 'wrong', { remoteAddress: `192.0.2.${index}` });
  }

  expect((await postReset(email, code)).json().code).toBe('invalid_code');
});

test('an attacker guessing from one address does not invalidate the code', async () => {
  const { email, code } = await createAccountWithCode();
  for (let index = 0; index < 20; index++) {
    await postReset(email, 'wrong', { remoteAddress: '192.0.2.1' });
  }

  expect((await postReset(email, code)).statusCode).toBe(204);
});

test('a reset lets the owner sign in after their password attempts are exhausted', async () => {
  const { email, code } = await createAccountWithCode();
  for (let index = 1; index <= 10; index++) {
    await postLogin(app, email, 'wrong', `192.0.2.${index}`);
  }
  for (let index = 1; index <= 10; index++) await postLogin(app, email, 'wrong');

  await postReset(email, code);

  expect((await postLogin(app, email, NEW_PASSWORD)).statusCode).toBe(200);
});

test('a refused common password leaves the code usable', async () => {
  const { email, code } = await createAccountWithCode();

  const refused = await postReset(email, code, { password: 'password123' });
  const accepted = await postReset(email, code);

  expect([refused.statusCode, accepted.statusCode]).toEqual([400, 204]);
});

test('the code is not stored in clear text', async () => {
  const { code } = await createAccountWithCode();

  expect(JSON.stringify(await app.db.select().from(passwordResets))).not.toContain(code);
});

test("the code is mailed in the account's language although notifications are off", async () => {
  const { email, code } = await createAccountWithCode({ language: 'hi', mailNotifications: false });

  expect(smtp.listMailTo(email)[0]?.text).toContain(`आपका कोड है ${code}`);
});

test('an unknown email gets the same answers as a known one, up to and past the limit', async () => {
  const { email } = await createAccount(app);
  const statusCodes = { known: [] as number[], unknown: [] as number[] };

  for (let index = 0; index < 6; index++) {
    statusCodes.known.push((await postForgot(email)).statusCode);
    statusCodes.unknown.push((await postForgot('unknown@example.test')).statusCode);
  }

  const expected = [204, 204, 204, 204, 204, 429];
  expect(statusCodes).toEqual({ known: expected, unknown: expected });
});

test('an unknown email gets no mail', async () => {
  await postForgot('nobody@example.test');

  await runMailDelivery(app);

  expect(smtp.listMailTo('nobody@example.test')).toEqual([]);
});

test('a code typed in Devanagari digits is accepted', async () => {
  const { email, code } = await createAccountWithCode();
  const typedCode = code.replace(/\d/g, (digit) => '०१२३४५६७८९'.charAt(Number(digit)));

  expect((await postReset(email, typedCode)).statusCode).toBe(204);
});

test('if a code is requested while another is being sent, the last to arrive works', async () => {
  await runMailDelivery(app);
  const { email } = await createAccount(app);
  const deliveredBodies: string[] = [];
  const send = vi.fn<Mailer['send']>(async ({ body }) => {
    deliveredBodies.push(body);
  });
  const mailer = { send, close: vi.fn() };
  // A second instance runs its delivery before the first mail arrives.
  send.mockImplementationOnce(async ({ body }) => {
    await postForgot(email);
    await deliverQueuedMail(app.db, mailer);
    deliveredBodies.push(body);
  });
  await postForgot(email);

  await deliverQueuedMail(app.db, mailer);

  expect((await postReset(email, deliveredBodies[1]!.match(/\d{8}/)![0])).statusCode).toBe(204);
});
