import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { expect, test } from 'vitest';
import { throttles } from '../../src/db/schema/auth.js';
import { createAccount, TEST_PASSWORD } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { postLogin, postRegistration } from '../support/auth.js';

const app = await createTestApp();
const ATTACKER_ADDRESS = '192.0.2.1';

async function guessPasswords(
  email: string,
  count: number,
  getAddress = (_index: number) => ATTACKER_ADDRESS,
) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => postLogin(app, email, 'wrong', getAddress(index))),
  );
  return { checkedCount: responses.filter(({ statusCode }) => statusCode !== 429).length };
}

function exhaustAccountLimit(email: string) {
  return guessPasswords(email, 15, (index) => `192.0.2.${index}`);
}

async function registerThroughProxy(server: FastifyInstance, clientAddresses: string[]) {
  const statusCodes = [];
  for (const address of clientAddresses) {
    statusCodes.push(
      (await postRegistration(server, {}, { 'x-forwarded-for': address })).statusCode,
    );
  }
  return statusCodes;
}

test('ten of thirty simultaneous guesses from one address are checked', async () => {
  const { email } = await createAccount(app);

  expect(await guessPasswords(email, 30)).toEqual({ checkedCount: 10 });
});

test('an unknown email is throttled like a known one', async () => {
  expect(await guessPasswords('nobody@example.test', 30)).toEqual({ checkedCount: 10 });
});

test.each([
  ['IPv4 address', () => '198.51.100.1'],
  ['IPv6 /48', (index: number) => `2001:db8:0:${index}::1`],
])(
  "after the account's limit, three guesses from one %s are checked",
  async (_name, getAddress) => {
    const { email } = await createAccount(app);
    await exhaustAccountLimit(email);

    expect(await guessPasswords(email, 10, getAddress)).toEqual({ checkedCount: 3 });
  },
);

test('addresses in one IPv6 /64 count as one', async () => {
  const { email } = await createAccount(app);

  expect(await guessPasswords(email, 30, (index) => `2001:db8::${index}`)).toEqual({
    checkedCount: 10,
  });
});

test('another instance on the same database refuses the next guess and says when to retry', async () => {
  const otherInstance = await createTestApp({ DATABASE_URL: app.config.databaseUrl });
  const { email } = await createAccount(app);
  await guessPasswords(email, 10);

  const response = await postLogin(otherInstance, email, TEST_PASSWORD, ATTACKER_ADDRESS);

  expect(response).toMatchObject({
    statusCode: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
});

test('an attacker at one address cannot lock the owner out', async () => {
  const { email } = await createAccount(app);
  await guessPasswords(email, 30);

  expect((await postLogin(app, email)).statusCode).toBe(200);
});

test('an attacker at many addresses cannot lock the owner out of a new address', async () => {
  const { email } = await createAccount(app);
  await exhaustAccountLimit(email);

  expect((await postLogin(app, email)).statusCode).toBe(200);
});

test("a known address keeps its ten attempts after the account's limit", async () => {
  const { email } = await createAccount(app);
  await postLogin(app, email, TEST_PASSWORD, '198.51.100.1');
  await exhaustAccountLimit(email);

  expect(await guessPasswords(email, 12, () => '198.51.100.1')).toEqual({ checkedCount: 10 });
});

test('the counter resets after ten minutes', async () => {
  const { email } = await createAccount(app);
  await guessPasswords(email, 30);
  await app.db
    .update(throttles)
    .set({ expiresAt: sql`${throttles.expiresAt} - interval '10 minutes'` });

  expect((await postLogin(app, email, TEST_PASSWORD, ATTACKER_ADDRESS)).statusCode).toBe(200);
});

test('X-Forwarded-For does not bypass the registration limit by default', async () => {
  const server = await createTestApp({ AUTH_RATE_LIMIT_PER_MINUTE: '1' });

  expect(await registerThroughProxy(server, ['192.0.2.1', '192.0.2.2'])).toEqual([201, 429]);
});

test('behind a trusted proxy each client has its own registration limit', async () => {
  const server = await createTestApp({
    AUTH_RATE_LIMIT_PER_MINUTE: '1',
    TRUSTED_PROXIES: '127.0.0.1',
  });

  expect(await registerThroughProxy(server, ['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([
    201, 201, 429,
  ]);
});
