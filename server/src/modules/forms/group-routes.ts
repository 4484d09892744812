import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { IdParams, NoContent } from '../../lib/schemas.js';
import { deleteFormGroup, getFormGroup, updateFormGroup } from './group-service.js';
import { FormChanges, FormGroup } from './schemas.js';
import { readFormUpload } from './upload.js';

const config = { access: 'editor' } as const;

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/editor/form-groups/:id',
    {
      config,
      schema: {
        summary: "Get the forms that share this form's title and category",
        params: IdParams,
        response: { 200: FormGroup },
      },
    },
    async ({ params }) => ({ forms: await getFormGroup(fastify.db, params.id) }),
  );

  fastify.patch(
    '/editor/form-groups/:id',
    {
      config,
      schema: {
        summary: 'Edit, publish or unpublish every form of a group',
        params: IdParams,
        body: FormChanges,
        response: { 200: FormGroup },
      },
    },
    async ({ account, params, body }) => ({
      forms: await updateFormGroup(fastify, account.id, params.id, body),
    }),
  );

  fastify.put(
    '/editor/form-groups/:id/file',
    {
      config,
      schema: {
        summary: "Replace a group's file of the uploaded type, or add one",
        consumes: ['multipart/form-data'],
        uploadFields: FormChanges,
        params: IdParams,
        response: { 200: FormGroup },
      },
    },
    async (request) => {
      const { account, params } = request;
      const { input, bytes } = await readFormUpload(request, FormChanges);
      return { forms: await updateFormGroup(fastify, account.id, params.id, input, bytes) };
    },
  );

  fastify.delete(
    '/editor/form-groups/:id',
    {
      config,
      schema: {
        summary: 'Delete every form of a group, with the files',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async ({ account, params }, reply) => {
      await deleteFormGroup(fastify, account.id, params.id);
      return reply.code(204).send();
    },
  );
};

export default routes;
