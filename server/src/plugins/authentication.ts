import fastifyPlugin from 'fastify-plugin';
import { ApiError } from '../lib/api-error.js';
import type { Caller } from '../lib/caller.js';
import { commonMessages } from '../lib/messages.js';
import { hashToken, prepareSessionLookup } from '../modules/auth/sessions.js';
import { assertAllowedWhileSuspended } from '../modules/suspensions/restrictions.js';

export type Access = 'public' | 'account' | 'advocate' | 'editor';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Not set on routes with `access: 'public'`. */
    account: Caller;
    sessionTokenHash: string;
  }
}

function assertAccess(account: Caller, access: Access | undefined): void {
  if (access === 'advocate' && account.role !== 'advocate') {
    throw new ApiError(403, 'forbidden', commonMessages.advocatesOnly);
  }
  if (access === 'editor' && !account.isEditor) {
    throw new ApiError(403, 'forbidden', commonMessages.editorsOnly);
  }
}

export const authenticationPlugin = fastifyPlugin(async (fastify) => {
  const findSessionAccount = prepareSessionLookup(fastify.db);
  fastify.decorateRequest('account');
  fastify.decorateRequest('sessionTokenHash', '');

  fastify.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`Route ${String(method)} ${url} has no config.access`);
  });

  // onRequest runs before the body is read or validated.
  fastify.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const tokenHash = token && hashToken(token);
    const account = tokenHash && (await findSessionAccount(tokenHash));
    if (!account) throw new ApiError(401, 'unauthenticated', commonMessages.sessionEnded);

    assertAccess(account, access);
    if (account.suspended) {
      const route = `${request.method} ${request.routeOptions.url}`;
      assertAllowedWhileSuspended(route, fastify.config.grievanceContact);
    }
    request.account = account;
    request.sessionTokenHash = tokenHash;
  });
});
