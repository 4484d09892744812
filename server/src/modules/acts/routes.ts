import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { Page } from '../../lib/pagination.js';
import { IdParams, NoContent } from '../../lib/schemas.js';
import { BYTES_PER_MEGABYTE } from '../../lib/uploads.js';
import { buildActDocument } from './document.js';
import { loadCatalog } from './load-catalog.js';
import { createActNotFoundError } from './queries.js';
import { ActDocument, ActListQuery, ActSummary } from './schemas.js';
import { listActs } from './service.js';

const compress = promisify(gzip);
const decompress = promisify(gunzip);

async function sendCompressedJson(
  reply: FastifyReply,
  compressedJson: Buffer,
): Promise<FastifyReply> {
  reply.type('application/json; charset=utf-8');
  return /\bgzip\b/.test(reply.request.headers['accept-encoding'] ?? '')
    ? reply.header('content-encoding', 'gzip').send(compressedJson)
    : reply.send(await decompress(compressedJson));
}

const actRoutes: FastifyPluginAsyncTypebox = async (fastify) => {
  // Keyed by content version, which is checked on each request, so an entry is never stale.
  const compressedDocuments = new LRUCache<string, Buffer, () => Promise<Buffer>>({
    maxSize: 16 * BYTES_PER_MEGABYTE,
    sizeCalculation: (document) => document.length,
    ignoreFetchAbort: true,
    fetchMethod: (_contentVersion, _staleDocument, { context: build }) => build(),
  });

  fastify.get(
    '/acts',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List published acts, or search them by title, year or short name',
        querystring: ActListQuery,
        response: { 200: Page(ActSummary) },
      },
    },
    (request) => listActs(fastify.db, request.query),
  );

  fastify.get(
    '/acts/:id/sections',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Get a whole act, with links and counterparts resolved',
        params: IdParams,
        response: { 200: ActDocument, 304: NoContent },
      },
    },
    async (request, reply) => {
      const catalog = await loadCatalog(fastify.db);
      const act = catalog.findById(request.params.id)?.summary;
      if (!act) throw createActNotFoundError();

      const entityTag = `"${act.contentVersion}"`;
      reply.header('etag', `W/${entityTag}`);
      if (request.headers['if-none-match']?.includes(entityTag)) return reply.code(304).send();

      const document = await compressedDocuments.forceFetch(act.contentVersion, {
        context: async () =>
          compress(reply.serialize(await buildActDocument(fastify.db, catalog, act.id))),
      });
      return sendCompressedJson(reply, document);
    },
  );
};

export default actRoutes;
