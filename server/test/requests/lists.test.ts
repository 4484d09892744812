import { describe, expect, it, vi } from 'vitest';
import type { Page } from '../../src/lib/pagination.js';
import type { ContactRequest } from '../../src/modules/requests/schemas.js';
import type { TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createListedAdvocate } from '../support/profiles.js';
import { createAcceptedRequest, createSentRequest, postMessage } from '../support/requests.js';
import { createClient } from './client.js';

const app = await createTestApp();
const client = createClient(app);

async function listSubjects(account: TestAccount, url: string): Promise<string[]> {
  const response = await client.get(account, url);
  return response.json<Page<ContactRequest>>().items.map(({ subject }) => subject);
}

async function countQueries(account: TestAccount, url: string): Promise<number> {
  const query = vi.spyOn(app.db.$client, 'query');
  await client.get(account, url);
  const queryCount = query.mock.calls.length;
  query.mockRestore();
  return queryCount;
}

describe('the inbox', async () => {
  const advocate = await createListedAdvocate(app);
  await createAcceptedRequest(app, { subject: 'Accepted' }, { advocate });
  const readRequest = await createSentRequest(app, { subject: 'Read' }, { advocate });
  await client.post(advocate, `/inbox/${readRequest.id}/read`);
  await createSentRequest(app, { subject: 'Sent' }, { advocate });

  it.each([
    ['/inbox', ['Sent', 'Read', 'Accepted']],
    ['/inbox?filter=unread', ['Sent']],
    ['/inbox?filter=pending', ['Sent', 'Read']],
    ['/inbox?filter=accepted', ['Accepted']],
  ])('%s lists %j', async (url, expected) => {
    expect(await listSubjects(advocate, url)).toEqual(expected);
  });

  it('continues from a cursor', async () => {
    const { nextCursor } = (await client.get(advocate, '/inbox?limit=2')).json();

    expect(await listSubjects(advocate, `/inbox?limit=2&cursor=${nextCursor}`)).toEqual([
      'Accepted',
    ]);
  });

  it('takes one query after the session lookup, whatever the page size', async () => {
    expect(await countQueries(advocate, '/inbox?limit=1')).toBe(2);
    expect(await countQueries(advocate, '/inbox?limit=100')).toBe(2);
  });
});

describe('the requests to answer', () => {
  it('omit those of a person whom the advocate blocked', async () => {
    const { id, advocate } = await createSentRequest(app);

    await client.post(advocate, `/requests/${id}/block`);

    expect(await listSubjects(advocate, '/inbox?filter=pending')).toEqual([]);
  });
});

describe('the list of sent requests', () => {
  it('moves a request with a new message to the top, with an excerpt', async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);
    await createSentRequest(app, {}, { user });

    await postMessage(app, advocate, id, { text: 'Come at four.' });

    const [first] = (await client.get(user, '/requests/mine')).json().items;
    expect(first).toMatchObject({
      id,
      lastMessage: { excerpt: 'Come at four.', senderSide: 'advocate' },
    });
  });

  it("dates a request's activity exactly as its last message", async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);

    const { createdAt } = (await postMessage(app, advocate, id)).json();

    const [request] = (await client.get(user, '/requests/mine')).json().items;
    expect(request.lastActivityAt).toBe(createdAt);
  });

  it.each([
    [true, '+919812345678'],
    [false, undefined],
  ])("with showPhone %s, gives the advocate's phone as %s", async (showPhone, expected) => {
    const { user, advocate } = await createSentRequest(app);

    await client.put(advocate, '/me/profile', { phone: '+919812345678', showPhone });

    const [request] = (await client.get(user, '/requests/mine')).json().items;
    expect(request.advocate.listing.phone).toBe(expected);
  });

  it('shows only the verified name of an advocate who has since edited it', async () => {
    const { user, advocate } = await createSentRequest(app);

    await client.put(advocate, '/me/profile', { displayName: 'Unchecked Name' });

    const [request] = (await client.get(user, '/requests/mine')).json().items;
    expect(request.advocate).toEqual({ displayName: advocate.profile.displayName, listing: null });
  });
});
