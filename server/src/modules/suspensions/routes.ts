import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { Page, PageQuery } from '../../lib/pagination.js';
import { NoContent, Uuid } from '../../lib/schemas.js';
import { SuspendedAccount } from './schemas.js';
import { liftSuspension, listSuspendedAccounts } from './service.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/editor/suspensions',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'List suspended accounts, most recently registered first',
        querystring: Type.Object(PageQuery),
        response: { 200: Page(SuspendedAccount) },
      },
    },
    (request) => listSuspendedAccounts(fastify.db, request.query),
  );

  fastify.delete(
    '/editor/suspensions/:accountId',
    {
      config: { access: 'editor' },
      schema: {
        summary: "Lift an account's suspension",
        params: Type.Object({ accountId: Uuid }),
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await liftSuspension(fastify.db, request.account, request.params.accountId);
      return reply.code(204).send();
    },
  );
};

export default routes;
