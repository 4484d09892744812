import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { IdempotencyHeaders } from '../../lib/idempotency.js';
import { Page } from '../../lib/pagination.js';
import { IdParams, NoContent } from '../../lib/schemas.js';
import {
  createForm,
  deleteForm,
  getEditorForm,
  listAllForms,
  listCategories,
  updateForm,
} from './editor-service.js';
import { EditorForm, FormChanges, FormInput, FormListQuery } from './schemas.js';
import { readFormUpload } from './upload.js';

const config = { access: 'editor' } as const;

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/editor/forms',
    {
      config,
      schema: {
        summary: 'List or search all forms, drafts included',
        querystring: FormListQuery,
        response: { 200: Page(EditorForm) },
      },
    },
    (request) => listAllForms(fastify.db, request.query),
  );

  fastify.get(
    '/editor/form-categories',
    {
      config,
      schema: {
        summary: 'List the categories that forms use',
        response: { 200: Page(Type.String()) },
      },
    },
    async () => ({ items: await listCategories(fastify.db), nextCursor: null }),
  );

  fastify.post(
    '/editor/forms',
    {
      config,
      schema: {
        summary: 'Create a form from a PDF or DOCX file',
        description: '`published` defaults to true.',
        consumes: ['multipart/form-data'],
        uploadFields: FormInput,
        headers: IdempotencyHeaders,
        response: { 201: EditorForm },
      },
    },
    async (request, reply) => {
      const { input, bytes } = await readFormUpload(request, FormInput);
      const idempotencyKey = request.headers['idempotency-key'];
      const form = await createForm(fastify, request.account.id, input, bytes, idempotencyKey);
      return reply.code(201).send(form);
    },
  );

  fastify.get(
    '/editor/forms/:id',
    {
      config,
      schema: {
        summary: 'Get a form for editing',
        params: IdParams,
        response: { 200: EditorForm },
      },
    },
    (request) => getEditorForm(fastify.db, request.params.id),
  );

  fastify.patch(
    '/editor/forms/:id',
    {
      config,
      schema: {
        summary: 'Edit, publish or unpublish a form',
        params: IdParams,
        body: FormChanges,
        response: { 200: EditorForm },
      },
    },
    (request) => updateForm(fastify, request.account.id, request.params.id, request.body),
  );

  fastify.put(
    '/editor/forms/:id/file',
    {
      config,
      schema: {
        summary: "Replace a form's file",
        consumes: ['multipart/form-data'],
        uploadFields: FormChanges,
        params: IdParams,
        response: { 200: EditorForm },
      },
    },
    async (request) => {
      const { input, bytes } = await readFormUpload(request, FormChanges);
      return updateForm(fastify, request.account.id, request.params.id, input, bytes);
    },
  );

  fastify.delete(
    '/editor/forms/:id',
    {
      config,
      schema: {
        summary: 'Delete a form and its file',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await deleteForm(fastify, request.account.id, request.params.id);
      return reply.code(204).send();
    },
  );
};

export default routes;
