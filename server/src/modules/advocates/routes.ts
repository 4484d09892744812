import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { FastifyRequest } from 'fastify';
import { AccountIdParams } from '../profiles/schemas.js';
import { AdvocateDetail, AdvocatePage, AdvocateQuery } from './schemas.js';
import { searchAdvocates } from './search.js';
import { getAdvocate } from './service.js';

/** `?city=&minYears=` means that those filters are not set. */
async function removeBlankParameters(request: FastifyRequest): Promise<void> {
  const entries = Object.entries(request.query as Record<string, string | string[]>);
  request.query = Object.fromEntries(entries.filter(([, value]) => String(value).trim() !== ''));
}

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db } = fastify;

  fastify.get(
    '/advocates',
    {
      config: { access: 'account' },
      preValidation: removeBlankParameters,
      schema: {
        summary: 'Search verified and visible advocates',
        querystring: AdvocateQuery,
        response: { 200: AdvocatePage },
      },
    },
    (request) => searchAdvocates(db, request.query),
  );

  fastify.get(
    '/advocates/:accountId',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Get a verified and visible advocate',
        params: AccountIdParams,
        response: { 200: AdvocateDetail },
      },
    },
    (request) => getAdvocate(db, request.params.accountId),
  );
};

export default routes;
