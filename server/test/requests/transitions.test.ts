import { describe, expect, it } from 'vitest';
import { createTestApp } from '../support/app.js';
import { listQueuedMail } from '../support/mail.js';
import { createListedAdvocate } from '../support/profiles.js';
import {
  createAcceptedRequest,
  createReadRequest,
  createSentRequest,
} from '../support/requests.js';
import { createClient } from './client.js';

const app = await createTestApp();
const client = createClient(app);
const PHONE_FIELDS = { preferredMethod: 'phone', phone: '+919876543210' } as const;

describe('reading', () => {
  it('shows the user that the request was read', async () => {
    const { id, user, advocate } = await createSentRequest(app);

    await client.post(advocate, `/inbox/${id}/read`);

    expect((await client.get(user, `/requests/${id}`)).json().status).toBe('read');
  });

  it('leaves an accepted request accepted', async () => {
    const { id, advocate } = await createAcceptedRequest(app);

    const response = await client.post(advocate, `/inbox/${id}/read`);

    expect(response.json().status).toBe('accepted');
  });
});

describe('deciding', () => {
  it.each(['read', 'decline'])('reveals no contact details after %s', async (action) => {
    const { id, user, advocate } = await createSentRequest(app, PHONE_FIELDS);

    await client.post(advocate, `/inbox/${id}/${action}`);

    expect((await client.get(advocate, '/inbox')).json().items[0].requester).toEqual({
      name: user.name,
    });
  });

  it('reveals the email and phone after accept', async () => {
    const { user, advocate } = await createAcceptedRequest(app, PHONE_FIELDS);

    const [request] = (await client.get(advocate, '/inbox')).json().items;

    expect(request.requester).toEqual({
      name: user.name,
      email: user.email,
      phone: PHONE_FIELDS.phone,
    });
  });

  it('declines without a body', async () => {
    const { id, advocate } = await createSentRequest(app);

    const response = await client.post(advocate, `/inbox/${id}/decline`);

    expect(response.json()).toMatchObject({ status: 'declined', declineNote: null });
  });

  it('shows the user the decline note', async () => {
    const { id, user, advocate } = await createSentRequest(app);

    await client.post(advocate, `/inbox/${id}/decline`, { note: ' I am away until March. ' });

    expect((await client.get(user, `/requests/${id}`)).json().declineNote).toBe(
      'I am away until March.',
    );
  });

  it('confirms a repeated accept without a second mail', async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);
    await client.post(user, `/requests/${id}/read`);

    const response = await client.post(advocate, `/inbox/${id}/accept`);

    expect(response.statusCode).toBe(200);
    expect(await listQueuedMail(app, user.id)).toHaveLength(1);
  });

  it('applies only one of a simultaneous accept and decline', async () => {
    const { id, advocate } = await createSentRequest(app);

    const responses = await Promise.all([
      client.post(advocate, `/inbox/${id}/accept`),
      client.post(advocate, `/inbox/${id}/decline`),
    ]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  it('does not let an advocate accept a request that they sent', async () => {
    const sender = await createListedAdvocate(app);
    const { id } = await createSentRequest(app, {}, { user: sender });

    const response = await client.post(sender, `/inbox/${id}/accept`);

    expect(response.statusCode).toBe(404);
  });

  it('lets a hidden advocate accept an existing request', async () => {
    const { id, advocate } = await createSentRequest(app);
    await client.put(advocate, '/me/profile/visibility', { visible: false });

    const response = await client.post(advocate, `/inbox/${id}/accept`);

    expect(response.json().status).toBe('accepted');
  });
});

describe('withdrawing', () => {
  it("removes the request from the advocate's inbox and badge", async () => {
    const { id, user, advocate } = await createSentRequest(app);

    const response = await client.post(user, `/requests/${id}/withdraw`);

    expect(response.json().status).toBe('withdrawn');
    expect((await client.get(advocate, '/inbox')).json().items).toEqual([]);
    expect((await client.get(advocate, '/requests/unread')).json().inbox).toBe(0);
    expect((await client.get(advocate, `/requests/${id}`)).statusCode).toBe(404);
  });

  it("keeps a read request in the advocate's inbox, without contact details", async () => {
    const { id, user, advocate } = await createReadRequest(app);

    await client.post(user, `/requests/${id}/withdraw`);

    const { items } = (await client.get(advocate, '/inbox')).json();
    expect(items).toMatchObject([{ id, status: 'withdrawn' }]);
    expect(Object.keys(items[0].requester)).toEqual(['name']);
  });

  it("removes a read request from the advocate's pending filter", async () => {
    const { id, user, advocate } = await createReadRequest(app);

    await client.post(user, `/requests/${id}/withdraw`);

    expect((await client.get(advocate, '/inbox?filter=pending')).json().items).toEqual([]);
  });

  it('does not stop the advocate from reporting a read request', async () => {
    const { id, user, advocate } = await createReadRequest(app);
    await client.post(user, `/requests/${id}/withdraw`);

    const response = await client.post(advocate, `/requests/${id}/report`, {
      reason: 'harassment',
    });

    expect(response.statusCode).toBe(201);
  });

  it.each(['accept', 'decline'])('makes a later %s of a read request fail', async (action) => {
    const { id, user, advocate } = await createReadRequest(app);
    await client.post(user, `/requests/${id}/withdraw`);

    const response = await client.post(advocate, `/inbox/${id}/${action}`);

    expect([response.statusCode, response.json().code]).toEqual([409, 'already_withdrawn']);
  });

  it.each(['accept', 'decline'])('is refused after %s', async (action) => {
    const { id, user, advocate } = await createSentRequest(app);
    await client.post(advocate, `/inbox/${id}/${action}`);

    const response = await client.post(user, `/requests/${id}/withdraw`);

    expect([response.statusCode, response.json().code]).toEqual([409, 'already_opened']);
  });

  it('excludes a simultaneous accept', async () => {
    const { id, user, advocate } = await createSentRequest(app);

    const responses = await Promise.all([
      client.post(user, `/requests/${id}/withdraw`),
      client.post(advocate, `/inbox/${id}/accept`),
    ]);

    expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(1);
  });
});
