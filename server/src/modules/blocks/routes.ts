import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { Page, PageQuery } from '../../lib/pagination.js';
import { IdParams, NoContent } from '../../lib/schemas.js';
import { AccountIdParams } from '../profiles/schemas.js';
import { ContactRequest } from '../requests/schemas.js';
import { Block } from './schemas.js';
import { blockCounterpart, listBlocks, unblockAccount } from './service.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.post(
    '/requests/:id/block',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Block the other party to a request',
        params: IdParams,
        response: { 200: ContactRequest },
      },
    },
    (request) => blockCounterpart(fastify.db, request.account, request.params.id),
  );

  fastify.get(
    '/blocks',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List the accounts that the caller blocked',
        querystring: Type.Object(PageQuery),
        response: { 200: Page(Block) },
      },
    },
    (request) => listBlocks(fastify.db, request.account, request.query),
  );

  fastify.delete(
    '/blocks/:accountId',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Unblock an account',
        params: AccountIdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await unblockAccount(fastify.db, request.account, request.params.accountId);
      return reply.code(204).send();
    },
  );
};

export default routes;
