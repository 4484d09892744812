import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import type { TestAccount } from '../support/accounts.js';

type Send = (
  account: TestAccount,
  url: string,
  payload?: object,
) => Promise<LightMyRequestResponse>;

/** Returns one function per HTTP method. Each injects a request as the given account. */
export function createClient(
  app: FastifyInstance,
): Record<'get' | 'post' | 'put' | 'delete', Send> {
  const bindMethod =
    (method: 'GET' | 'POST' | 'PUT' | 'DELETE'): Send =>
    ({ headers }, url, payload) =>
      app.inject({ method, url, headers, payload });
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    delete: bindMethod('DELETE'),
  };
}
