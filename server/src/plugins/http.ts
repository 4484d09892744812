import { constants } from 'node:zlib';
import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyPlugin from 'fastify-plugin';
import helmet from 'helmet';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;
// Below this size a zlib stream costs more CPU and memory than the compression itself.
const MAX_SYNCHRONOUS_GZIP_BYTES = 65_536;

/** Security headers, CORS and compression. */
export const httpPlugin = fastifyPlugin(async (fastify) => {
  // Built once: @fastify/helmet rebuilds this middleware for every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  fastify.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });

  // Any origin is safe: the API uses Bearer tokens and sets no cookie.
  await fastify.register(fastifyCors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['ETag', 'Content-Disposition', 'Retry-After'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await fastify.register(fastifyCompress, {
    encodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED },
    syncThreshold: MAX_SYNCHRONOUS_GZIP_BYTES,
    globalDecompression: false,
  });
});
