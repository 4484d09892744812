import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { Page, PageQuery } from '../../lib/pagination.js';
import { AuditEntry } from './schemas.js';
import { listAuditEntries } from './service.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/editor/audit',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'List editor actions, newest first',
        querystring: Type.Object(PageQuery),
        response: { 200: Page(AuditEntry) },
      },
    },
    (request) => listAuditEntries(fastify.db, request.query),
  );
};

export default routes;
