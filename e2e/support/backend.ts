import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { createApiServer, type ApiServer } from '../../dev/scripts/apiServer';
import { startMailCatcher, type CaughtMail } from '../../dev/scripts/mailCatcher';
import { createDatabase, dropDatabase } from '../../server/src/db/provision';
import { TestApi } from '../../dev/testApi';

export interface Backend extends ApiServer {
  api: TestApi;
  /** The mail that the server has delivered over SMTP, newest first. */
  mail: CaughtMail[];
}

/** Data to copy into a new backend. PostgreSQL copies only a database with no connections. */
interface BackendTemplate {
  databaseName: string;
  storageDirectory: string;
}

/** Runs `callback` with the real server on a free port, with its own database and storage. */
export async function withBackend(
  callback: (backend: Backend) => Promise<void>,
  template?: BackendTemplate,
): Promise<void> {
  const databaseName = `pairvi_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await createDatabase(databaseName, template?.databaseName);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'pairvi-e2e-'));
  const mailCatcher = await startMailCatcher();
  const server = createApiServer({
    databaseUrl,
    storageDirectory,
    smtpUrl: mailCatcher.smtpUrl,
    host: '127.0.0.1',
    port: await getPort(),
  });
  const api = new TestApi({
    apiUrl: server.apiUrl,
    grantEditor: (email) => server.runCli(['grant-editor', email]),
  });
  try {
    if (template) await cp(template.storageDirectory, storageDirectory, { recursive: true });
    await server.runCli(['migrate']);
    await server.start();
    await callback({ ...server, api, mail: mailCatcher.messages });
  } finally {
    await server.stop();
    await mailCatcher.stop();
    await dropDatabase(databaseName);
    await rm(storageDirectory, { recursive: true });
  }
}
