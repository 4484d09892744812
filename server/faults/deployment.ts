import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase, type Database } from '../src/db/client.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { ServerProcess } from '../test/support/server-process.js';
import { TestSmtpServer } from '../test/support/smtp-server.js';
import { createCluster, type Cluster } from './cluster.js';

export interface Deployment {
  cluster: Cluster;
  db: Database;
  smtp: TestSmtpServer;
  servers: [ServerProcess, ServerProcess];
}

// Below the default, so that a burst that overloads a server fits the open-file limit.
export const MAX_QUEUED_QUERIES = 100;

/** Runs `callback` against two servers, PostgreSQL and SMTP on loopback, then removes them. */
export async function withDeployment(
  callback: (deployment: Deployment) => Promise<void>,
): Promise<void> {
  const cluster = await createCluster();
  const smtp = await new TestSmtpServer().start();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'pairvi-faults-storage-'));
  const settings = {
    DATABASE_URL: cluster.url,
    SMTP_URL: smtp.url,
    STORAGE_DIRECTORY: storageDirectory,
    RATE_LIMIT_PER_MINUTE: '1000000',
    DAILY_REQUEST_LIMIT: '1000000',
    MAX_QUEUED_QUERIES: String(MAX_QUEUED_QUERIES),
  };
  const servers: Deployment['servers'] = [new ServerProcess(settings), new ServerProcess(settings)];
  // The run stops PostgreSQL on purpose, so lost connections are expected.
  const db = openDatabase(cluster.url, { onConnectionError: () => undefined });
  try {
    await cluster.start();
    await migrateDatabase(cluster.url);
    await Promise.all(servers.map((server) => server.start()));
    await callback({ cluster, db, smtp, servers });
  } finally {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await db.$client.end();
    await smtp.stop();
    await cluster.remove();
    await rm(storageDirectory, { recursive: true });
  }
}
