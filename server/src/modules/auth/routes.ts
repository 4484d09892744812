import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { FastifyRequest } from 'fastify';
import { NoContent } from '../../lib/schemas.js';
import {
  changePassword,
  checkPassword,
  requestPasswordReset,
  resetPassword,
} from './password-service.js';
import {
  ChangePasswordBody,
  CheckPasswordBody,
  ForgotPasswordBody,
  LoginBody,
  RegisterBody,
  ResetPasswordBody,
  Session,
} from './schemas.js';
import { logIn, registerAccount } from './service.js';
import { endOtherSessions, endSession } from './sessions.js';
import { throttleAddress } from './throttles.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db, config } = fastify;

  async function throttleClient(request: FastifyRequest): Promise<void> {
    await throttleAddress(db, request.clientAddress, config.authRateLimitPerMinute);
  }

  fastify.post(
    '/auth/register',
    {
      config: { access: 'public' },
      preHandler: throttleClient,
      schema: {
        summary: 'Create an account and sign in',
        body: RegisterBody,
        response: { 201: Session },
      },
    },
    async (request, reply) => {
      const client = { address: request.clientAddress, language: request.language };
      return reply.code(201).send(await registerAccount(db, request.body, client));
    },
  );

  fastify.post(
    '/auth/login',
    {
      config: { access: 'public' },
      preHandler: throttleClient,
      schema: { summary: 'Sign in', body: LoginBody, response: { 200: Session } },
    },
    (request) => logIn(db, request.body, request.clientAddress),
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

  fastify.delete(
    '/me/sessions/others',
    {
      config: { access: 'account' },
      schema: { summary: 'Sign out on all other devices', response: { 204: NoContent } },
    },
    async (request, reply) => {
      await endOtherSessions(db, request.account.id, request.sessionTokenHash);
      return reply.code(204).send();
    },
  );

  fastify.post(
    '/auth/password/forgot',
    {
      config: { access: 'public' },
      preHandler: throttleClient,
      schema: {
        summary: 'Mail an 8-digit reset code, if the email has an account',
        body: ForgotPasswordBody,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await requestPasswordReset(db, request.body.email, request.clientAddress);
      return reply.code(204).send();
    },
  );

  fastify.post(
    '/auth/password/reset',
    {
      config: { access: 'public' },
      preHandler: throttleClient,
      schema: {
        summary: 'Set a new password with a reset code and end all sessions',
        body: ResetPasswordBody,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await resetPassword(db, request.body, request.clientAddress);
      return reply.code(204).send();
    },
  );

  fastify.post(
    '/me/password/check',
    {
      config: { access: 'account' },
      preHandler: throttleClient,
      schema: {
        summary: "Check that the session's user knows the password",
        body: CheckPasswordBody,
        response: { 204: NoContent },
      },
    },
    async ({ account, body, clientAddress }, reply) => {
      await checkPassword(db, account, body.currentPassword, clientAddress);
      return reply.code(204).send();
    },
  );

  fastify.put(
    '/me/password',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Change the password and end the other sessions',
        body: ChangePasswordBody,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      const device = { address: request.clientAddress, sessionTokenHash: request.sessionTokenHash };
      await changePassword(db, request.account, request.body, device);
      return reply.code(204).send();
    },
  );
};

export default routes;
