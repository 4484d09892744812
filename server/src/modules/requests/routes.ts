import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { IdempotencyHeaders } from '../../lib/idempotency.js';
import { Page, PageQuery } from '../../lib/pagination.js';
import { IdParams } from '../../lib/schemas.js';
import { AccountIdParams } from '../profiles/schemas.js';
import { createRequest } from './creation.js';
import { ContactHistory, ContactRequest, NewRequest, UnreadCounts } from './schemas.js';
import { getContactHistory, getRequest, getUnreadCounts, listOwnRequests } from './service.js';
import { markDecisionRead, setRequestArchived, withdrawRequest } from './transitions.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.post(
    '/requests',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Send a contact request to an advocate',
        headers: IdempotencyHeaders,
        body: NewRequest,
        response: { 201: ContactRequest },
      },
    },
    async (request, reply) => {
      const contactRequest = await createRequest(fastify.db, request.account, request.body, {
        dailyLimit: fastify.config.dailyRequestLimit,
        idempotencyKey: request.headers['idempotency-key'],
      });
      return reply.code(201).send(contactRequest);
    },
  );

  fastify.get(
    '/requests/mine',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List the requests that the caller sent, most recently active first',
        querystring: Type.Object(PageQuery),
        response: { 200: Page(ContactRequest) },
      },
    },
    (request) => listOwnRequests(fastify.db, request.account, request.query),
  );

  fastify.get(
    '/requests/unread',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Count unread requests, decisions and messages',
        response: { 200: UnreadCounts },
      },
    },
    (request) => getUnreadCounts(fastify.db, request.account),
  );

  fastify.get(
    '/requests/:id',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Get a request that the caller sent or received',
        params: IdParams,
        response: { 200: ContactRequest },
      },
    },
    (request) => getRequest(fastify.db, request.account, request.params.id),
  );

  fastify.post(
    '/requests/:id/read',
    {
      config: { access: 'account' },
      schema: {
        summary: "Mark the advocate's decision on the caller's request as read",
        params: IdParams,
        response: { 200: ContactRequest },
      },
    },
    (request) => markDecisionRead(fastify.db, request.account, request.params.id),
  );

  fastify.post(
    '/requests/:id/withdraw',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Withdraw a request that the advocate has not answered',
        params: IdParams,
        response: { 200: ContactRequest },
      },
    },
    (request) => withdrawRequest(fastify.db, request.account, request.params.id),
  );

  fastify.post(
    '/requests/:id/archive',
    {
      config: { access: 'account' },
      schema: {
        summary: "Take a request off the caller's list until it is accepted or gets a message",
        params: IdParams,
        response: { 200: ContactRequest },
      },
    },
    (request) => setRequestArchived(fastify.db, request.account, request.params.id, true),
  );

  fastify.delete(
    '/requests/:id/archive',
    {
      config: { access: 'account' },
      schema: {
        summary: "Return an archived request to the caller's list",
        params: IdParams,
        response: { 200: ContactRequest },
      },
    },
    (request) => setRequestArchived(fastify.db, request.account, request.params.id, false),
  );

  fastify.get(
    '/advocates/:accountId/history',
    {
      config: { access: 'account' },
      schema: {
        summary:
          "Get the caller's latest requests to an advocate, and whether the caller blocked them",
        params: AccountIdParams,
        response: { 200: ContactHistory },
      },
    },
    (request) => getContactHistory(fastify.db, request.account, request.params.accountId),
  );
};

export default routes;
