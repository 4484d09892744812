import fastifyPlugin from 'fastify-plugin';
import { createUnavailableError } from '../lib/api-error.js';

/** Nearly every request needs a connection, so the pool's queue measures CPU and database load. */
export const loadSheddingPlugin = fastifyPlugin(async (fastify) => {
  const pool = fastify.db.$client;
  fastify.addHook('onRequest', (_request, _reply, done) => {
    const isOverloaded = pool.waitingCount >= fastify.config.maxQueuedQueries;
    done(isOverloaded ? createUnavailableError() : undefined);
  });
});
