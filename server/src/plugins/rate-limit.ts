import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';

declare module 'fastify' {
  interface FastifyRequest {
    /** The client's IPv4 address or IPv6 /64 prefix: one subscriber controls a whole prefix. */
    readonly clientAddress: string;
  }
}

/**
 * Limits all requests per account, or per address before sign-in, in each instance's memory.
 * Guesses at passwords and codes are counted in PostgreSQL, in modules/auth/throttles.ts.
 */
export const rateLimitPlugin = fastifyPlugin(async (fastify) => {
  fastify.decorateRequest('clientAddress', {
    getter() {
      // `ip` is undefined once the client has disconnected.
      return normalizeIP(this.ip ?? '');
    },
  });

  await fastify.register(fastifyRateLimit, {
    max: fastify.config.rateLimitPerMinute,
    timeWindow: '1 minute',
    keyGenerator: (request) =>
      request.sessionTokenHash ? request.account.id : request.clientAddress,
  });
});
