import { describe, expect, it } from 'vitest';
import { createTestApp } from '../support/app.js';
import { listQueuedMail } from '../support/mail.js';
import { createListedAdvocate } from '../support/profiles.js';
import {
  createAcceptedRequest,
  createSentRequest,
  postMessage,
  postRequest,
} from '../support/requests.js';
import { createClient } from './client.js';

const app = await createTestApp();
const client = createClient(app);

describe('a block', () => {
  it.each(['user', 'advocate'] as const)('by the %s stops messages both ways', async (side) => {
    const request = await createAcceptedRequest(app);

    await client.post(request[side], `/requests/${request.id}/block`);

    expect((await postMessage(app, request.user, request.id)).statusCode).toBe(403);
    expect((await postMessage(app, request.advocate, request.id)).statusCode).toBe(403);
  });

  it('refuses a new request as if the advocate were hidden', async () => {
    const { id, user, advocate } = await createSentRequest(app);
    await client.post(advocate, `/requests/${id}/block`);

    const response = await postRequest(app, user, { advocateId: advocate.id });

    expect([response.statusCode, response.json().code]).toEqual([403, 'advocate_unavailable']);
  });

  it('is named only to the blocker', async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);

    const response = await client.post(user, `/requests/${id}/block`);

    expect(response.json().contactState).toBe('blocked');
    expect((await client.get(advocate, `/requests/${id}`)).json().contactState).toBe('unavailable');
  });

  it("hides the user's contact details from the advocate again", async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);

    await client.post(user, `/requests/${id}/block`);

    expect((await client.get(advocate, `/requests/${id}`)).json().requester).toEqual({
      name: user.name,
    });
  });

  it.each([
    ['accept', undefined],
    ['decline', { note: 'One more thing' }],
  ])('refuses %s with body %j', async (action, body) => {
    const { id, user, advocate } = await createSentRequest(app);
    await client.post(user, `/requests/${id}/block`);

    const response = await client.post(advocate, `/inbox/${id}/${action}`, body);

    expect([response.statusCode, response.json().code]).toEqual([403, 'counterpart_unavailable']);
  });

  it('lets the advocate decline without a note, and notifies nobody', async () => {
    const { id, user, advocate } = await createSentRequest(app);
    await client.post(user, `/requests/${id}/block`);

    const response = await client.post(advocate, `/inbox/${id}/decline`);

    expect(response.json()).toMatchObject({ status: 'declined', unreadCount: 0 });
    expect(await listQueuedMail(app, user.id)).toEqual([]);
  });

  it("is listed once, under the advocate's public name", async () => {
    const advocate = await createListedAdvocate(
      app,
      { displayName: 'Imran Shaikh' },
      { name: 'Private Name' },
    );
    const { id, user } = await createSentRequest(app, {}, { advocate });

    await client.post(user, `/requests/${id}/block`);
    await client.post(user, `/requests/${id}/block`);

    expect((await client.get(user, '/blocks')).json().items).toMatchObject([
      { accountId: advocate.id, name: 'Imran Shaikh' },
    ]);
  });

  it('ends when the blocker unblocks', async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);
    await client.post(user, `/requests/${id}/block`);

    await client.delete(user, `/blocks/${advocate.id}`);

    expect((await postMessage(app, advocate, id)).statusCode).toBe(201);
  });

  it('cannot be removed by the blocked party', async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);
    await client.post(user, `/requests/${id}/block`);

    await client.delete(advocate, `/blocks/${user.id}`);
    await client.delete(advocate, `/blocks/${advocate.id}`);

    expect((await postMessage(app, advocate, id)).statusCode).toBe(403);
  });
});
