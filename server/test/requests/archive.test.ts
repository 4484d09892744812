import { describe, expect, it } from 'vitest';
import { createTestApp } from '../support/app.js';
import { listQueuedMail } from '../support/mail.js';
import {
  createAcceptedRequest,
  createSentRequest,
  postMessage,
  type TestRequest,
} from '../support/requests.js';
import { createClient } from './client.js';

const app = await createTestApp();
const client = createClient(app);

describe.each([
  { side: 'user', listUrl: '/requests/mine', otherSide: 'advocate', otherListUrl: '/inbox' },
  { side: 'advocate', listUrl: '/inbox', otherSide: 'user', otherListUrl: '/requests/mine' },
] as const)('a request that the $side archived', ({ side, listUrl, otherSide, otherListUrl }) => {
  async function createArchivedRequest(): Promise<TestRequest> {
    const request = await createAcceptedRequest(app);
    await postMessage(app, request[otherSide], request.id);
    await client.post(request[side], `/requests/${request.id}/archive`);
    return request;
  }

  it('leaves their list', async () => {
    const request = await createArchivedRequest();

    expect((await client.get(request[side], listUrl)).json().items).toEqual([]);
  });

  it('leaves their badge', async () => {
    const request = await createArchivedRequest();

    expect((await client.get(request[side], '/requests/unread')).json()).toEqual({
      mine: 0,
      inbox: 0,
    });
  });

  it("stays in the other party's list", async () => {
    const request = await createArchivedRequest();

    expect((await client.get(request[otherSide], otherListUrl)).json().items).toMatchObject([
      { isArchived: false },
    ]);
  });

  it('stays in their data export', async () => {
    const request = await createArchivedRequest();

    expect((await client.get(request[side], '/me/export')).json().requests).toMatchObject([
      { isArchived: true },
    ]);
  });

  it('returns with a new message', async () => {
    const request = await createArchivedRequest();

    await postMessage(app, request[otherSide], request.id);

    expect((await client.get(request[side], listUrl)).json().items).toHaveLength(1);
  });

  it('returns when they restore it', async () => {
    const request = await createArchivedRequest();

    await client.delete(request[side], `/requests/${request.id}/archive`);

    expect((await client.get(request[side], listUrl)).json().items).toHaveLength(1);
  });
});

describe('an unanswered request that the user archived', () => {
  it.each([
    ['returns when it is accepted', 'accept', 1],
    ['does not return when it is declined', 'decline', 0],
  ])('%s', async (_title, action, expectedCount) => {
    const { id, user, advocate } = await createSentRequest(app);
    await client.post(user, `/requests/${id}/archive`);

    await client.post(advocate, `/inbox/${id}/${action}`);

    expect((await client.get(user, '/requests/mine')).json().items).toHaveLength(expectedCount);
  });

  it('causes no mail when it is declined', async () => {
    const { id, user, advocate } = await createSentRequest(app);
    await client.post(user, `/requests/${id}/archive`);

    await client.post(advocate, `/inbox/${id}/decline`);

    expect(await listQueuedMail(app, user.id)).toEqual([]);
  });

  it('does not return when a blocked advocate declines it', async () => {
    const { id, user, advocate } = await createSentRequest(app);
    await client.post(user, `/requests/${id}/block`);
    await client.post(user, `/requests/${id}/archive`);

    await client.post(advocate, `/inbox/${id}/decline`);

    expect((await client.get(user, '/requests/mine')).json().items).toEqual([]);
  });
});

describe("the advocate's archived requests", async () => {
  const { id: sentId, advocate } = await createSentRequest(app);
  const { id: acceptedId } = await createAcceptedRequest(app, {}, { advocate });
  await client.post(advocate, `/requests/${sentId}/archive`);
  await client.post(advocate, `/requests/${acceptedId}/archive`);

  it.each(['filter=archived', 'q=deposit'])('are found with %s', async (query) => {
    expect((await client.get(advocate, `/inbox?${query}`)).json().items).toHaveLength(2);
  });

  it.each(['unread', 'pending', 'accepted'])('are omitted by the %s filter', async (filter) => {
    expect((await client.get(advocate, `/inbox?filter=${filter}`)).json().items).toEqual([]);
  });
});
