import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { withDatabase } from '../../src/db/client.js';
import { createTaskQueue } from '../../src/lib/task-queue.js';
import { createAccount } from '../support/accounts.js';
import { createTestApp, startSmtpServer } from '../support/app.js';

const UNREACHABLE_DATABASE_URL = 'postgresql://pairvi:secret@127.0.0.1:1/pairvi';

test('the server is healthy while SMTP is down', async () => {
  const smtp = await startSmtpServer();
  await smtp.stop();
  const app = await createTestApp({ SMTP_URL: smtp.url });

  expect((await app.inject({ url: '/health' })).json()).toEqual({ status: 'ok' });
});

test('a session gets 503, not 401, while PostgreSQL is down', async () => {
  const app = await createTestApp({ DATABASE_URL: UNREACHABLE_DATABASE_URL, LOG_LEVEL: 'silent' });

  const response = await app.inject({ url: '/me', headers: { authorization: 'Bearer token' } });

  expect(response.statusCode).toBe(503);
});

test('a command names the unreachable address and the set-up step, but not the password', async () => {
  const result = withDatabase(async () => 'connected', UNREACHABLE_DATABASE_URL);

  await expect(result).rejects.toThrow(/^(?!.*secret).*127\.0\.0\.1:1 as role "pairvi".*README/s);
});

test('a request is refused with 503 while the query queue is full', async () => {
  const app = await createTestApp({ DATABASE_POOL_SIZE: '4', MAX_QUEUED_QUERIES: '1' });
  const { headers } = await createAccount(app);
  const pool = app.db.$client;
  const busyClients = await Promise.all([1, 2, 3, 4].map(() => pool.connect()));
  const queuedStatus = app.inject({ url: '/me', headers }).then(({ statusCode }) => statusCode);
  await vi.waitUntil(() => pool.waitingCount === 1, { timeout: 10_000 });

  const refused = await app.inject({ url: '/me', headers });
  for (const client of busyClients) client.release();

  expect([refused.statusCode, await queuedStatus]).toEqual([503, 200]);
});

test('a task is refused with 503 while its queue is full', async () => {
  const runTask = createTaskQueue({ concurrency: 1, maxPendingCount: 1 });
  void runTask(() => new Promise(vi.fn()));
  await setImmediate();
  void runTask(async () => 'pending');

  await expect(runTask(async () => 'refused')).rejects.toMatchObject({ status: 503 });
});

test('a connection that fails at BEGIN does not keep its slot in the pool', async () => {
  const { db } = await createTestApp();
  db.$client.once('acquire', (client) => client.end());

  await expect(db.transaction((tx) => tx.execute(sql`select 1`))).rejects.toThrow('begin');

  expect(db.$client.totalCount).toBe(0);
});
