import type { LightMyRequestResponse } from 'fastify';
import { describe, expect, it } from 'vitest';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import {
  createAcceptedRequest,
  createReadRequest,
  createSentRequest,
  postRequest,
  type TestRequest,
} from '../support/requests.js';
import { createClient } from './client.js';

const app = await createTestApp();
const client = createClient(app);

function replaceRequest(
  { id, user, advocate }: TestRequest,
  idempotencyKey?: string,
): Promise<LightMyRequestResponse> {
  const fields = { advocateId: advocate.id, subject: 'Corrected', replacedRequestId: id };
  return postRequest(app, user, fields, idempotencyKey);
}

describe('a replacement', () => {
  it.each([
    ['user', '/requests/mine'],
    ['advocate', '/inbox'],
  ] as const)("is the only request in the %s's list", async (side, listUrl) => {
    const request = await createSentRequest(app);

    await replaceRequest(request);

    expect((await client.get(request[side], listUrl)).json().items).toMatchObject([
      { subject: 'Corrected', status: 'sent' },
    ]);
  });

  it('succeeds for a withdrawn request', async () => {
    const request = await createSentRequest(app);
    await client.post(request.user, `/requests/${request.id}/withdraw`);

    expect((await replaceRequest(request)).statusCode).toBe(201);
  });

  it('succeeds at the limit of three sent requests', async () => {
    const request = await createSentRequest(app);
    await createSentRequest(app, {}, request);
    await createSentRequest(app, {}, request);

    expect((await replaceRequest(request)).statusCode).toBe(201);
  });

  it('keeps the original when the daily limit refuses it', async () => {
    const request = await createSentRequest(app);
    for (let count = 1; count < app.config.dailyRequestLimit; count += 1)
      await createAcceptedRequest(app, {}, request);

    const response = await replaceRequest(request);

    expect(response.json().code).toBe('daily_request_limit');
    expect((await client.get(request.user, `/requests/${request.id}`)).json()).toMatchObject({
      status: 'sent',
      isArchived: false,
    });
  });

  it("moves a read original to the advocate's archive", async () => {
    const request = await createReadRequest(app);

    await replaceRequest(request);

    const { items } = (await client.get(request.advocate, '/inbox?filter=archived')).json();
    expect(items).toMatchObject([{ id: request.id, status: 'withdrawn' }]);
  });

  it('is refused once the advocate has answered the original', async () => {
    const request = await createAcceptedRequest(app);

    expect((await replaceRequest(request)).json().code).toBe('already_opened');
  });

  it.each([
    ['is refused if nothing changed', {}, { code: 'request_unchanged' }],
    [
      'is refused if only spaces changed',
      { subject: ' Late  rent ' },
      { code: 'request_unchanged' },
    ],
    [
      'is refused for the same number respelled',
      { phone: '+91 98765 43210' },
      { code: 'request_unchanged' },
    ],
    ['succeeds if only the number changed', { phone: '9876543211' }, { status: 'sent' }],
    ['succeeds if only the method changed', { preferredMethod: 'email' }, { status: 'sent' }],
  ] as const)('%s', async (_title, changes, expected) => {
    const fields = { subject: 'Late rent', preferredMethod: 'phone', phone: '9876543210' } as const;
    const { id, user, advocate } = await createSentRequest(app, fields);

    const response = await postRequest(app, user, {
      ...fields,
      ...changes,
      advocateId: advocate.id,
      replacedRequestId: id,
    });

    expect(response.json()).toMatchObject(expected);
  });

  it('returns the same request to a retry', async () => {
    const request = await createSentRequest(app);
    const { id } = (await replaceRequest(request, 'key')).json();

    const response = await replaceRequest(request, 'key');

    expect([response.statusCode, response.json().id]).toEqual([201, id]);
  });

  it('succeeds for only one of two simultaneous attempts', async () => {
    const request = await createSentRequest(app);

    const responses = await Promise.all([replaceRequest(request), replaceRequest(request)]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409]);
  });

  it("is refused for another account's request", async () => {
    const request = await createSentRequest(app);

    const response = await replaceRequest({ ...request, user: await createAccount(app) });

    expect(response.statusCode).toBe(404);
  });
});
