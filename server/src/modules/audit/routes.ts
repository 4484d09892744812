import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Page } from '../../lib/pagination.js';
import { listAuditEntries } from './queries.js';
import { AuditEntry, AuditQuery } from './schemas.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/editor/audit',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'List editor actions, newest first',
        querystring: AuditQuery,
        response: { 200: Page(AuditEntry) },
      },
    },
    (request) => listAuditEntries(fastify.db, request.account, request.query),
  );
};

export default routes;
