import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Account, PrivacyNotice, UpdateAccountBody } from './schemas.js';
import { getAccount, PRIVACY_NOTICE_VERSION, updateAccount } from './service.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db, config } = fastify;

  fastify.get(
    '/me',
    {
      config: { access: 'account' },
      schema: { summary: 'Get the signed-in account', response: { 200: Account } },
    },
    (request) => getAccount(db, request.account),
  );

  fastify.patch(
    '/me',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Change the name, mail language or mail notification setting',
        body: UpdateAccountBody,
        response: { 200: Account },
      },
    },
    (request) => updateAccount(db, request.account, request.body),
  );

  fastify.get(
    '/privacy',
    {
      config: { access: 'public' },
      schema: {
        summary: "Get the privacy notice's version and the operator's grievance contact",
        response: { 200: PrivacyNotice },
      },
    },
    async () => ({ version: PRIVACY_NOTICE_VERSION, grievanceContact: config.grievanceContact }),
  );
};

export default routes;
