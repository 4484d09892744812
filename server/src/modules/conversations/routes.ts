import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { Page, PageQuery } from '../../lib/pagination.js';
import { IdParams, NoContent } from '../../lib/schemas.js';
import { ConversationMessage, NewMessage, ReadPosition } from './schemas.js';
import { listMessages, markMessagesRead, sendMessage } from './service.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/requests/:id/messages',
    {
      config: { access: 'account' },
      schema: {
        summary: "List a request's messages, newest first",
        params: IdParams,
        querystring: Type.Object(PageQuery),
        response: { 200: Page(ConversationMessage) },
      },
    },
    (request) => listMessages(fastify.db, request.account, request.params.id, request.query),
  );

  fastify.post(
    '/requests/:id/messages',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Send a message on an accepted request',
        params: IdParams,
        body: NewMessage,
        response: { 201: ConversationMessage },
      },
    },
    async ({ account, params, body }, reply) => {
      const message = await sendMessage(fastify.db, account, params.id, body);
      return reply.code(201).send(message);
    },
  );

  fastify.post(
    '/requests/:id/messages/read',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Mark a message and everything before it as read',
        params: IdParams,
        body: ReadPosition,
        response: { 204: NoContent },
      },
    },
    async ({ account, params, body }, reply) => {
      await markMessagesRead(fastify.db, account, params.id, body.messageId);
      return reply.code(204).send();
    },
  );
};

export default routes;
