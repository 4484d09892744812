import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { StringEnum } from '../../lib/schemas.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/health',
    {
      config: { access: 'public' },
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
