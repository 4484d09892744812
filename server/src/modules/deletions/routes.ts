import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Page } from '../../lib/pagination.js';
import { IdParams } from '../../lib/schemas.js';
import { DeletionQueueItem, DeletionQueueQuery, DeletionRequest } from './schemas.js';
import { completeDeletion, listDeletionRequests, requestDeletion } from './service.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db, storage } = fastify;

  fastify.post(
    '/me/deletion',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Request data deletion and sign out on all devices',
        response: { 201: DeletionRequest },
      },
    },
    async (request, reply) => reply.code(201).send(await requestDeletion(db, request.account)),
  );

  fastify.get(
    '/editor/deletions',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'List deletion requests',
        querystring: DeletionQueueQuery,
        response: { 200: Page(DeletionQueueItem) },
      },
    },
    (request) => listDeletionRequests(db, request.query),
  );

  fastify.post(
    '/editor/deletions/:id/complete',
    {
      config: { access: 'editor' },
      schema: {
        summary: "Erase an account's rows and files",
        params: IdParams,
        response: { 200: DeletionRequest },
      },
    },
    (request) => completeDeletion(db, storage, request.account, request.params.id),
  );
};

export default routes;
