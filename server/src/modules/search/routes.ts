import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { SearchQuery, SearchResults } from './schemas.js';
import { searchLibrary } from './service.js';

const searchRoutes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/search',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Search acts, sections, forms and blogs by citation, words or a problem',
        querystring: SearchQuery,
        response: { 200: SearchResults },
      },
    },
    (request) => searchLibrary(fastify.db, request.query, request.language),
  );
};

export default searchRoutes;
