import { randomUUID } from 'node:crypto';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import { expect } from 'vitest';
import type { ContactRequest, NewRequest } from '../../src/modules/requests/schemas.js';
import { createAccount, type TestAccount } from './accounts.js';
import { createListedAdvocate, type TestAdvocate } from './profiles.js';

export interface TestRequest {
  id: string;
  user: TestAccount;
  advocate: TestAdvocate;
}

export function postRequest(
  app: FastifyInstance,
  user: TestAccount,
  fields: Partial<NewRequest> & { advocateId: string },
  idempotencyKey?: string,
): Promise<LightMyRequestResponse> {
  return app.inject({
    method: 'POST',
    url: '/requests',
    headers: { ...user.headers, ...(idempotencyKey && { 'idempotency-key': idempotencyKey }) },
    payload: {
      subject: 'Deposit not returned',
      message: 'My landlord has kept the deposit for three months.',
      preferredMethod: 'in_app',
      ...fields,
    },
  });
}

export function postMessage(
  app: FastifyInstance,
  sender: TestAccount,
  requestId: string,
  fields: { id?: string; text?: string } = {},
): Promise<LightMyRequestResponse> {
  return app.inject({
    method: 'POST',
    url: `/requests/${requestId}/messages`,
    headers: sender.headers,
    payload: { id: randomUUID(), text: 'Please bring the rent agreement.', ...fields },
  });
}

/** Creates a request with status `sent`, between new accounts unless `parties` names them. */
export async function createSentRequest(
  app: FastifyInstance,
  fields: Partial<NewRequest> = {},
  parties: Partial<Omit<TestRequest, 'id'>> = {},
): Promise<TestRequest> {
  const user = parties.user ?? (await createAccount(app));
  const advocate = parties.advocate ?? (await createListedAdvocate(app));
  const response = await postRequest(app, user, { advocateId: advocate.id, ...fields });
  expect(response.statusCode).toBe(201);
  return { id: response.json<ContactRequest>().id, user, advocate };
}

export async function createReadRequest(app: FastifyInstance): Promise<TestRequest> {
  const request = await createSentRequest(app);
  const response = await app.inject({
    method: 'POST',
    url: `/inbox/${request.id}/read`,
    headers: request.advocate.headers,
  });
  expect(response.statusCode).toBe(200);
  return request;
}

export async function createAcceptedRequest(
  app: FastifyInstance,
  fields: Partial<NewRequest> = {},
  parties: Partial<Omit<TestRequest, 'id'>> = {},
): Promise<TestRequest> {
  const request = await createSentRequest(app, fields, parties);
  const response = await app.inject({
    method: 'POST',
    url: `/inbox/${request.id}/accept`,
    headers: request.advocate.headers,
  });
  expect(response.statusCode).toBe(200);
  return request;
}
