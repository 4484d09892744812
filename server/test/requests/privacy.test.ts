import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { Page } from '../../src/lib/pagination.js';
import { createEditor, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createListedAdvocate } from '../support/profiles.js';
import { createAcceptedRequest, createSentRequest, postMessage } from '../support/requests.js';
import { createClient } from './client.js';

const app = await createTestApp();
const client = createClient(app);
const editor = await createEditor(app);

const PARTIES = [
  { deletedSide: 'user', remainingSide: 'advocate', listUrl: '/inbox' },
  { deletedSide: 'advocate', remainingSide: 'user', listUrl: '/requests/mine' },
] as const;

async function eraseAccount(account: TestAccount): Promise<void> {
  await client.post(account, '/me/deletion');
  const queue = (await client.get(editor, '/editor/deletions')).json<
    Page<{ id: string; accountId: string }>
  >();
  const deletion = queue.items.find(({ accountId }) => accountId === account.id);
  await client.post(editor, `/editor/deletions/${deletion?.id}/complete`);
}

describe('an account that is not a party, even an editor,', async () => {
  const { id, user } = await createAcceptedRequest(app);
  const messageId: string = (await postMessage(app, user, id)).json().id;
  const outsider = await createListedAdvocate(app, {}, { isEditor: true });

  it.each([
    ['get', '/requests/:id', undefined],
    ['get', '/requests/:id/messages', undefined],
    ['post', '/requests/:id/messages', { id: randomUUID(), text: 'Hello' }],
    ['post', '/requests/:id/messages/read', { messageId }],
    ['post', '/requests/:id/read', undefined],
    ['post', '/requests/:id/withdraw', undefined],
    ['post', '/requests/:id/archive', undefined],
    ['delete', '/requests/:id/archive', undefined],
    ['post', '/requests/:id/block', undefined],
    ['post', '/requests/:id/report', { reason: 'spam' }],
    ['post', '/inbox/:id/read', undefined],
    ['post', '/inbox/:id/accept', undefined],
    ['post', '/inbox/:id/decline', undefined],
  ] as const)('gets 404 from %s %s', async (method, path, body) => {
    const response = await client[method](outsider, path.replace(':id', id), body);

    expect([response.statusCode, response.json().code]).toEqual([404, 'request_not_found']);
  });
});

describe.each(PARTIES)(
  'when the $deletedSide requests deletion',
  ({ deletedSide, remainingSide, listUrl }) => {
    it('keeps the request readable but closed after the deletion request', async () => {
      const request = await createAcceptedRequest(app);

      await client.post(request[deletedSide], '/me/deletion');

      const list = await client.get(request[remainingSide], listUrl);
      expect(list.json().items).toMatchObject([{ id: request.id, contactState: 'unavailable' }]);
      expect(list.body).not.toContain(request[deletedSide].email);
      expect((await postMessage(app, request[remainingSide], request.id)).statusCode).toBe(403);
    });

    it('leaves empty lists and no badge after erasure', async () => {
      const request = await createAcceptedRequest(app);
      const remainingParty = request[remainingSide];
      await postMessage(app, request[deletedSide], request.id);
      await client.post(remainingParty, `/requests/${request.id}/report`, { reason: 'spam' });
      await client.post(remainingParty, `/requests/${request.id}/block`);

      await eraseAccount(request[deletedSide]);

      expect((await client.get(remainingParty, listUrl)).json().items).toEqual([]);
      expect((await client.get(remainingParty, '/blocks')).json().items).toEqual([]);
      expect((await client.get(remainingParty, '/requests/unread')).json()).toEqual({
        mine: 0,
        inbox: 0,
      });
    });
  },
);

describe('the data export', async () => {
  const phone = '+919876543210';
  const { id, user, advocate } = await createSentRequest(app, { preferredMethod: 'phone', phone });
  await client.post(user, `/requests/${id}/report`, { reason: 'other', details: 'Private report' });

  it("holds the user's own phone number and report", async () => {
    const { body } = await client.get(user, '/me/export');

    expect(body).toContain(phone);
    expect(body).toContain('Private report');
  });

  it('gives the advocate the request without them', async () => {
    const { body } = await client.get(advocate, '/me/export');

    expect(body).toContain(id);
    expect(body).not.toMatch(/9876543210|Private report/);
  });
});
