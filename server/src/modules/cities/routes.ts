import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Page } from '../../lib/pagination.js';
import { City, CityQuery } from './schemas.js';
import { suggestCities } from './service.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/cities',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Suggest cities by the start of a current or old name',
        querystring: CityQuery,
        response: { 200: Page(City) },
      },
    },
    async (request) => ({
      items: await suggestCities(fastify.db, request.query.q, request.language),
      nextCursor: null,
    }),
  );
};

export default routes;
