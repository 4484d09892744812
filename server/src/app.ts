import { fileURLToPath } from 'node:url';
import fastifyAutoload from '@fastify/autoload';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Config } from './config.js';
import { authenticationPlugin } from './plugins/authentication.js';
import { databasePlugin } from './plugins/database.js';
import { errorsPlugin } from './plugins/errors.js';
import { httpPlugin } from './plugins/http.js';
import { languagePlugin } from './plugins/language.js';
import { openApiPlugin } from './plugins/openapi.js';
import { storagePlugin } from './plugins/storage.js';
import { validationPlugin } from './plugins/validation.js';

declare module 'fastify' {
  interface FastifyInstance {
    config: Config;
  }
}

/** Builds the server without listening or connecting to PostgreSQL. */
export async function buildApp(config: Config): Promise<FastifyInstance> {
  const app = Fastify({ logger: { level: config.logLevel } });
  app.decorate('config', config);

  await app.register(languagePlugin);
  await app.register(errorsPlugin);
  await app.register(validationPlugin);
  await app.register(httpPlugin);
  await app.register(databasePlugin);
  await app.register(storagePlugin);
  await app.register(authenticationPlugin);
  await app.register(openApiPlugin);
  await app.register(fastifyAutoload, {
    dir: fileURLToPath(new URL('modules', import.meta.url)),
    matchFilter: /routes\.[jt]s$/,
    dirNameRoutePrefix: false,
  });
  return app;
}
