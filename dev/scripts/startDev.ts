import { parseArgs } from 'node:util';
import { TEST_LOGINS } from '../seed/logins';
import { createApiServer } from './apiServer';
import {
  DEV_STORAGE_DIRECTORY,
  getDevDatabaseName,
  prepareDevDatabase,
  seedIfEmpty,
} from './devDatabase';
import { startExpoServer } from './expoServer';
import { startMailCatcher } from './mailCatcher';
import { serveMailPage } from './mailPage';
import { requireFreePort } from './ports';
import { runCommand } from './processes';

runCommand(async () => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean', default: false } } });
  const apiPort = await requireFreePort('PORT');
  const mailPort = await requireFreePort('MAIL_PORT');
  const expoPort = await requireFreePort('EXPO_PORT');

  const databaseUrl = await prepareDevDatabase(values.reset);
  const mailCatcher = await startMailCatcher();
  serveMailPage(mailCatcher.messages, mailPort);

  const server = createApiServer({
    databaseUrl,
    storageDirectory: DEV_STORAGE_DIRECTORY,
    smtpUrl: mailCatcher.smtpUrl,
    // Every interface by default, so that a phone on the same network can connect.
    host: process.env.HOST ?? '0.0.0.0',
    port: apiPort,
  });
  await server.runCli(['migrate']);
  await server.start();
  await seedIfEmpty(server);

  console.table(TEST_LOGINS, ['email', 'password', 'description']);
  console.log(`Database         ${getDevDatabaseName()}`);
  console.log(`API              ${server.apiUrl}`);
  console.log(`Mail             http://127.0.0.1:${mailPort}`);
  startExpoServer(expoPort, { EXPO_PUBLIC_DEV_API_PORT: String(apiPort) });
});
