import Fastify, { type FastifyInstance } from 'fastify';
import type { Config } from './config.js';
import { logSerializers, RedactingLogController, type LogStream } from './lib/logging.js';
import { authenticationPlugin } from './plugins/authentication.js';
import { backgroundJobsPlugin } from './plugins/background-jobs.js';
import { databasePlugin } from './plugins/database.js';
import { errorsPlugin, sendError } from './plugins/errors.js';
import { httpPlugin } from './plugins/http.js';
import { languagePlugin } from './plugins/language.js';
import { loadSheddingPlugin } from './plugins/load-shedding.js';
import { mailerPlugin } from './plugins/mailer.js';
import { openApiPlugin } from './plugins/openapi.js';
import { rateLimitPlugin } from './plugins/rate-limit.js';
import { importRoutePlugins } from './plugins/routes.js';
import { storagePlugin } from './plugins/storage.js';
import { validationPlugin } from './plugins/validation.js';

declare module 'fastify' {
  interface FastifyInstance {
    config: Config;
  }
}

// The time allowed for receiving a request, which may be an upload on a slow connection.
const REQUEST_TIMEOUT_MS = 300_000;

/** Builds the server without listening or connecting to PostgreSQL. */
export async function buildApp(config: Config, logStream?: LogStream): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: config.logLevel, serializers: logSerializers, stream: logStream },
    logController: new RedactingLogController(),
    trustProxy: config.trustedProxies || false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  app.decorate('config', config);

  await app.register(languagePlugin);
  await app.register(errorsPlugin);
  await app.register(validationPlugin);
  await app.register(httpPlugin);
  await app.register(databasePlugin);
  await app.register(loadSheddingPlugin);
  await app.register(storagePlugin);
  await app.register(authenticationPlugin);
  await app.register(rateLimitPlugin);
  await app.register(mailerPlugin);
  await app.register(backgroundJobsPlugin);
  await app.register(openApiPlugin);
  for (const routePlugin of await importRoutePlugins()) await app.register(routePlugin);
  return app;
}
