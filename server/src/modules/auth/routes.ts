import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { NoContent } from '../../lib/schemas.js';
import { LoginBody, RegisterBody, Session } from './schemas.js';
import { logIn, registerAccount } from './service.js';
import { endSession } from './sessions.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db } = fastify;

  fastify.post(
    '/auth/register',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Create an account and sign in',
        body: RegisterBody,
        response: { 201: Session },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await registerAccount(db, request.body, request.language)),
  );

  fastify.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: { summary: 'Sign in', body: LoginBody, response: { 200: Session } },
    },
    (request) => logIn(db, request.body),
  );

  fastify.post(
    '/auth/logout',
    {
      config: { access: 'account' },
      schema: { summary: 'End the current session', response: { 204: NoContent } },
    },
    async (request, reply) => {
      await endSession(db, request.sessionTokenHash);
      return reply.code(204).send();
    },
  );
};

export default routes;
