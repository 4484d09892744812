import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { DataExport } from './schemas.js';
import { exportAccountData } from './service.js';

const MAX_EXPORTS_PER_MINUTE = 10;

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/me/export',
    {
      config: { access: 'account', rateLimit: { max: MAX_EXPORTS_PER_MINUTE } },
      schema: { summary: "Export all of the account's data", response: { 200: DataExport } },
    },
    (request) => exportAccountData(fastify.db, request.account),
  );
};

export default routes;
