import fastifyPlugin from 'fastify-plugin';
import { openDatabase, type Database } from '../db/client.js';

declare module 'fastify' {
  interface FastifyInstance {
    db: Database;
  }
}

export const databasePlugin = fastifyPlugin(async (fastify) => {
  const db = openDatabase(fastify.config.databaseUrl, {
    poolSize: fastify.config.databasePoolSize,
    onConnectionError: (error) => fastify.log.warn({ err: error }, 'Database connection lost'),
  });
  fastify.decorate('db', db);
  fastify.addHook('onClose', () => db.$client.end());
});
