import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Page } from '../../lib/pagination.js';
import { IdParams, NoContent } from '../../lib/schemas.js';
import { getEditorActDetail, listEditorActs } from './editor-queries.js';
import {
  ActChanges,
  EditorAct,
  EditorActDetail,
  EditorActQuery,
  EditorActSummary,
  NewActWithSections,
} from './editor-schemas.js';
import { createAct, setActPublished, updateAct } from './editor-service.js';
import { deleteAct } from './library-write.js';

const editorActRoutes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db } = fastify;

  fastify.get(
    '/editor/acts',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'List acts, drafts included',
        querystring: EditorActQuery,
        response: { 200: Page(EditorActSummary) },
      },
    },
    ({ query }) => listEditorActs(db, query),
  );

  fastify.post(
    '/editor/acts',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Create an act, as a draft unless it is marked published',
        body: NewActWithSections,
        response: { 201: EditorAct },
      },
    },
    async ({ account, body }, reply) => reply.code(201).send(await createAct(db, account, body)),
  );

  fastify.get(
    '/editor/acts/:id',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Get an act with the lists of its sections, schedules and warnings',
        params: IdParams,
        response: { 200: EditorActDetail },
      },
    },
    ({ params, language }) => getEditorActDetail(db, params.id, language),
  );

  fastify.patch(
    '/editor/acts/:id',
    {
      config: { access: 'editor' },
      schema: {
        summary: "Change an act's details",
        params: IdParams,
        body: ActChanges,
        response: { 200: EditorAct },
      },
    },
    ({ account, params, body }) => updateAct(db, account, params.id, body),
  );

  fastify.post(
    '/editor/acts/:id/publish',
    {
      config: { access: 'editor' },
      schema: {
        summary: "Publish an act's current sections",
        params: IdParams,
        response: { 200: EditorAct },
      },
    },
    ({ account, params }) => setActPublished(db, account, params.id, true),
  );

  fastify.post(
    '/editor/acts/:id/unpublish',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Return an act to draft',
        params: IdParams,
        response: { 200: EditorAct },
      },
    },
    ({ account, params }) => setActPublished(db, account, params.id, false),
  );

  fastify.delete(
    '/editor/acts/:id',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Delete an act with its sections and pending edition',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async ({ account, params }, reply) => {
      await deleteAct(db, account, params.id);
      return reply.code(204).send();
    },
  );
};

export default editorActRoutes;
