import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { TEST_PASSWORD } from './accounts.js';

export function postRegistration(app: FastifyInstance, overrides: object = {}, headers = {}) {
  const payload = {
    name: 'Asha Verma',
    email: `${randomUUID()}@example.test`,
    password: TEST_PASSWORD,
    role: 'user',
    ...overrides,
  };
  return app.inject({ method: 'POST', url: '/auth/register', payload, headers });
}

export function postLogin(
  app: FastifyInstance,
  email: string,
  password = TEST_PASSWORD,
  remoteAddress = '127.0.0.1',
) {
  return app.inject({
    method: 'POST',
    url: '/auth/login',
    payload: { email, password },
    remoteAddress,
  });
}

export async function isSessionActive(app: FastifyInstance, token: string): Promise<boolean> {
  const response = await app.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } });
  return response.statusCode === 200;
}
