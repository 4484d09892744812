import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { accounts } from '../../src/db/schema/accounts.js';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { countBlockedQueries } from '../support/locks.js';
import { ServerProcess } from '../support/server-process.js';

const app = await createTestApp();
const WAIT_OPTIONS = { timeout: 30_000 };

async function startServer() {
  const { databaseUrl, storageDirectory, smtpUrl } = app.config;
  const server = new ServerProcess({
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
    SMTP_URL: smtpUrl,
  });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  await server.start();
  return server;
}

test('SIGTERM does not wait for a connection that has sent nothing', async () => {
  const server = await startServer();
  const { hostname, port } = new URL(server.url);
  await once(connect(Number(port), hostname), 'connect');
  // The server accepts connections in order, so it has accepted the first once it answers this.
  await server.isHealthy();

  expect(await server.stop('SIGTERM')).toBe(0);
});

test('SIGTERM refuses new requests, finishes the one in progress and exits with 0', async () => {
  const server = await startServer();
  const { headers } = await createAccount(app);

  // The row lock keeps the request in progress until the transaction ends.
  const { response, exitCode } = await app.db.transaction(async (tx) => {
    await tx.select().from(accounts).for('update');
    const response = fetch(`${server.url}/me/deletion`, { method: 'POST', headers });
    await vi.waitUntil(async () => (await countBlockedQueries(app)) > 0, WAIT_OPTIONS);
    const exitCode = server.stop('SIGTERM');
    await vi.waitUntil(async () => !(await server.isHealthy()), WAIT_OPTIONS);
    return { response, exitCode };
  });

  expect([(await response).status, await exitCode]).toEqual([201, 0]);
});
