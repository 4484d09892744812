import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Page } from '../../lib/pagination.js';
import { IdParams } from '../../lib/schemas.js';
import { ContactRequest, DeclineBody, InboxQuery } from './schemas.js';
import { listInbox } from './service.js';
import { acceptRequest, declineRequest, markRequestRead } from './transitions.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/inbox',
    {
      config: { access: 'advocate' },
      schema: {
        summary: 'List the requests that the caller received, most recently active first',
        querystring: InboxQuery,
        response: { 200: Page(ContactRequest) },
      },
    },
    (request) => listInbox(fastify.db, request.account, request.query),
  );

  fastify.post(
    '/inbox/:id/read',
    {
      config: { access: 'advocate' },
      schema: {
        summary: 'Mark a received request as read',
        params: IdParams,
        response: { 200: ContactRequest },
      },
    },
    (request) => markRequestRead(fastify.db, request.account, request.params.id),
  );

  fastify.post(
    '/inbox/:id/accept',
    {
      config: { access: 'advocate' },
      schema: {
        summary: "Accept a request, which reveals the requester's contact details",
        params: IdParams,
        response: { 200: ContactRequest },
      },
    },
    (request) => acceptRequest(fastify.db, request.account, request.params.id),
  );

  fastify.post(
    '/inbox/:id/decline',
    {
      config: { access: 'advocate' },
      schema: {
        summary: 'Decline a request, with an optional note',
        params: IdParams,
        body: DeclineBody,
        response: { 200: ContactRequest },
      },
    },
    (request) => declineRequest(fastify.db, request.account, request.params.id, request.body?.note),
  );
};

export default routes;
