import type { FastifyInstance, InjectOptions } from 'fastify';
import { expect } from 'vitest';
import type { TestAccount } from './accounts.js';

/** Sends `route`, such as `POST /bookmarks`, and fails the test unless it succeeds. */
export async function sendAs(
  app: FastifyInstance,
  { headers }: TestAccount,
  route: string,
  payload?: object,
) {
  const [method, url] = route.split(' ') as [InjectOptions['method'], string];
  const response = await app.inject({ method, url, headers, payload });
  expect(response.statusCode, `${route}: ${response.body}`).toBeLessThan(300);
  return response.body && response.json();
}
