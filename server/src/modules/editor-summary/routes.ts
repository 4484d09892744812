import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { EditorSummary } from './schemas.js';
import { getEditorSummary } from './service.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/editor/summary',
    {
      config: { access: 'editor' },
      schema: {
        summary: "Count the items in the editors' queues",
        response: { 200: EditorSummary },
      },
    },
    (request) => getEditorSummary(fastify.db, request.account),
  );
};

export default routes;
