import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Page } from '../../lib/pagination.js';
import { IdParams } from '../../lib/schemas.js';
import { DeletionQueueItem, DeletionQueueQuery, DeletionRequest } from './schemas.js';
import { completeDeletion, listDeletionRequests, requestDeletion } from './service.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db, storage, mailer } = fastify;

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
    (request) => listDeletionRequests(db, request.account, request.query),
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
    async ({ account, params, log }) => {
      const { deletionRequest, confirmationMail } = await completeDeletion(
        db,
        storage,
        account,
        params.id,
      );
      // One attempt, not awaited. The queue would store the erased address for its retries.
      if (confirmationMail) {
        mailer
          .send(confirmationMail)
          .catch((error: unknown) => log.warn({ err: error }, 'Erasure mail failed'));
      }
      return deletionRequest;
    },
  );
};

export default routes;
