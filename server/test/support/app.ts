import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { inject } from 'vitest';
import { buildApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { createDatabase, dropDatabase } from '../../src/db/provision.js';
import type { LogStream } from '../../src/lib/logging.js';
import { onFileFinished } from './cleanup.js';
import { TestSmtpServer } from './smtp-server.js';

/** Returns the URL of a new database, without a schema unless it has a template. */
export async function createTestDatabase(templateName?: string): Promise<string> {
  const name = `${inject('templateDatabaseName')}_${randomBytes(4).toString('hex')}`;
  onFileFinished(() => dropDatabase(name));
  return createDatabase(name, templateName);
}

/** Starts an SMTP server that stops after the test file. */
export async function startSmtpServer(): Promise<TestSmtpServer> {
  const smtp = await new TestSmtpServer().start();
  onFileFinished(() => smtp.stop());
  return smtp;
}

/**
 * Builds the app on an empty database and storage directory, both removed after the test file.
 * `settings` overrides environment variables.
 */
export async function createTestApp(
  settings: NodeJS.ProcessEnv = {},
  logStream?: LogStream,
): Promise<FastifyInstance> {
  const databaseUrl =
    settings.DATABASE_URL ?? (await createTestDatabase(inject('templateDatabaseName')));
  const storageDirectory = await mkdtemp(join(tmpdir(), 'pairvi-test-'));
  onFileFinished(() => rm(storageDirectory, { recursive: true, force: true }));

  const config = loadConfig({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'http://localhost',
    STORAGE_DIRECTORY: storageDirectory,
    SMTP_URL: settings.SMTP_URL ?? (await startSmtpServer()).url,
    MAIL_FROM: 'Pairvi <no-reply@pairvi.test>',
    LOG_LEVEL: 'error',
    RATE_LIMIT_PER_MINUTE: '1000000',
    AUTH_RATE_LIMIT_PER_MINUTE: '1000000',
    ...settings,
  });
  const app = await buildApp(config, logStream);
  onFileFinished(() => app.close());
  await app.ready();
  return app;
}
