import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { StringEnum } from '../../lib/schemas.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/health',
    {
      // Phones probe this route for connectivity, and would read a 429 as being offline.
      config: { access: 'public', rateLimit: false },
      logLevel: 'warn',
      schema: {
        summary: 'Check that the server and its database answer',
        response: { 200: Type.Object({ status: StringEnum(['ok']) }) },
      },
    },
    async () => {
      await fastify.db.$client.query('select 1');
      return { status: 'ok' as const };
    },
  );
};

export default routes;
