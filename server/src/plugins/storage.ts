import { mkdir } from 'node:fs/promises';
import fastifyMultipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import fastifyPlugin from 'fastify-plugin';
import { Storage } from '../lib/storage.js';

declare module 'fastify' {
  interface FastifyInstance {
    storage: Storage;
  }
}

export const storagePlugin = fastifyPlugin(async (fastify) => {
  const { storageDirectory } = fastify.config;
  await mkdir(storageDirectory, { recursive: true, mode: 0o700 });
  await fastify.register(fastifyMultipart);
  await fastify.register(fastifyStatic, { root: storageDirectory, serve: false });
  fastify.decorate('storage', new Storage(storageDirectory));
});
