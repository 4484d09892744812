import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { ReferenceData } from './schemas.js';
import { getReferenceData } from './service.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/reference-data',
    {
      config: { access: 'public' },
      schema: {
        summary: 'List practice areas, languages, states and bar councils',
        response: { 200: ReferenceData },
      },
    },
    async (request) => getReferenceData(request.language),
  );
};

export default routes;
