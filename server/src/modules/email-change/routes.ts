import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Account } from '../accounts/schemas.js';
import { ChangeEmailBody } from './schemas.js';
import { changeEmail } from './service.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.put(
    '/me/email',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Change the email and end the other sessions',
        body: ChangeEmailBody,
        response: { 200: Account },
      },
    },
    ({ account, body, clientAddress: address, sessionTokenHash }) =>
      changeEmail(fastify.db, account, body, { address, sessionTokenHash }),
  );
};

export default routes;
