import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Account } from './schemas.js';
import { getAccount } from './service.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/me',
    {
      config: { access: 'account' },
      schema: { summary: 'Get the signed-in account', response: { 200: Account } },
    },
    (request) => getAccount(fastify.db, request.account),
  );
};

export default routes;
