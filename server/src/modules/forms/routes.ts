import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Page } from '../../lib/pagination.js';
import { FileContent, IdParams } from '../../lib/schemas.js';
import { FormFileQuery, FormListQuery, LegalForm } from './schemas.js';
import { listForms, locateFormFile } from './service.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/forms',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List or search published forms, ordered by category and title',
        querystring: FormListQuery,
        response: { 200: Page(LegalForm) },
      },
    },
    (request) => listForms(fastify.db, request.query),
  );

  fastify.get(
    '/forms/:id/file',
    {
      config: { access: 'account' },
      schema: {
        summary: "Download a form's file. Only editors can download a draft",
        params: IdParams,
        querystring: FormFileQuery,
        response: { 200: FileContent },
      },
    },
    async (request, reply) => {
      const { key, fileName } = await locateFormFile(
        fastify.db,
        request.account,
        request.params.id,
        request.query.fileId,
      );
      return fastify.storage.send(reply, key, { fileName });
    },
  );
};

export default routes;
