import { expect, test } from 'vitest';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';

const app = await createTestApp();

test('signing out ends the session', async () => {
  const { headers } = await createAccount(app);

  await app.inject({
    method: 'POST',
    url: '/auth/logout',
    headers: { ...headers, 'content-type': 'application/json' },
  });

  expect((await app.inject({ url: '/me', headers })).statusCode).toBe(401);
});
