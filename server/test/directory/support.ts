import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import { expect } from 'vitest';
import type { AdvocatePage } from '../../src/modules/advocates/schemas.js';
import type { Profile } from '../../src/modules/profiles/schemas.js';
import type { TestAccount } from '../support/accounts.js';

export type SearchParameters = Record<string, string>;

/** Sends requests to the app on behalf of one account. */
export function createClient(app: FastifyInstance, { headers }: TestAccount) {
  const createSender =
    (method: 'GET' | 'POST' | 'PUT' | 'DELETE') =>
    (url: string, payload?: object): Promise<LightMyRequestResponse> =>
      app.inject({ method, url, headers, payload });

  async function searchAdvocates(query: SearchParameters = {}): Promise<AdvocatePage> {
    const response = await app.inject({ url: '/advocates', query, headers });
    expect(response.statusCode, response.body).toBe(200);
    return response.json();
  }

  return {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    delete: createSender('DELETE'),
    searchAdvocates,
    searchNames: async (query?: SearchParameters) =>
      (await searchAdvocates(query)).items.map(({ displayName }) => displayName),
    getProfile: async () => (await app.inject({ url: '/me/profile', headers })).json<Profile>(),
  };
}
