import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { contactRequests } from '../../src/db/schema/requests.js';
import type { Page } from '../../src/lib/pagination.js';
import type { ConversationMessage } from '../../src/modules/conversations/schemas.js';
import type { UnreadCounts } from '../../src/modules/requests/schemas.js';
import { createAccount, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { listQueuedMail } from '../support/mail.js';
import { createAcceptedRequest, createSentRequest, postMessage } from '../support/requests.js';
import { createClient } from './client.js';

const app = await createTestApp();
const client = createClient(app);

async function listTexts(account: TestAccount, requestId: string, query = ''): Promise<string[]> {
  const response = await client.get(account, `/requests/${requestId}/messages?${query}`);
  return response.json<Page<ConversationMessage>>().items.map(({ text }) => text);
}

async function getUnreadCounts(account: TestAccount): Promise<UnreadCounts> {
  return (await client.get(account, '/requests/unread')).json();
}

describe('messages', () => {
  it('reach both sides, newest first', async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);

    await postMessage(app, advocate, id, { text: 'When did you move out?' });
    await postMessage(app, user, id, { text: 'अक्टूबर में।' });

    const expected = ['अक्टूबर में।', 'When did you move out?'];
    expect([await listTexts(user, id), await listTexts(advocate, id)]).toEqual([
      expected,
      expected,
    ]);
  });

  it('continue from a cursor', async () => {
    const { id, user } = await createAcceptedRequest(app);
    for (const text of ['one', 'two', 'three']) await postMessage(app, user, id, { text });

    const { nextCursor } = (await client.get(user, `/requests/${id}/messages?limit=1`)).json();

    expect(await listTexts(user, id, `cursor=${nextCursor}`)).toEqual(['two', 'one']);
  });

  it('are refused before the request is accepted', async () => {
    const { id, user } = await createSentRequest(app);

    const response = await postMessage(app, user, id);

    expect([response.statusCode, response.json().code]).toEqual([409, 'request_not_accepted']);
  });

  it('are refused when blank', async () => {
    const { id, user } = await createAcceptedRequest(app);

    const response = await postMessage(app, user, id, { text: ' \n ' });

    expect(response.json().fieldErrors).toHaveProperty('text');
  });

  it('arrive once when attempts with one id overlap', async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);
    const message = { id: randomUUID(), text: 'Thank you.' };

    const responses = await Promise.all([1, 2, 3].map(() => postMessage(app, user, id, message)));

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([201, 201, 201]);
    expect(await listTexts(advocate, id)).toEqual(['Thank you.']);
    expect((await getUnreadCounts(advocate)).inbox).toBe(1);
  });

  it('are refused when the id belongs to a different text', async () => {
    const { id, user } = await createAcceptedRequest(app);
    const earlierMessage = (await postMessage(app, user, id)).json();

    const response = await postMessage(app, user, id, { id: earlierMessage.id, text: 'Different' });

    expect([response.statusCode, response.json().code]).toEqual([409, 'message_id_reused']);
  });

  it('all arrive when both sides send simultaneously', async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);

    await Promise.all(
      [user, advocate, user, advocate].map((sender) => postMessage(app, sender, id)),
    );

    expect(await listTexts(user, id)).toHaveLength(4);
  });
});

describe('unread counts', () => {
  it('count a new request for the advocate only', async () => {
    const { user, advocate } = await createSentRequest(app);

    expect(await getUnreadCounts(advocate)).toEqual({ mine: 0, inbox: 1 });
    expect(await getUnreadCounts(user)).toEqual({ mine: 0, inbox: 0 });
  });

  it('count the decision and each message for the user', async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);

    await postMessage(app, advocate, id);

    expect((await getUnreadCounts(user)).mine).toBe(2);
  });

  it('keep messages unread when the user sees only the decision', async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);
    await postMessage(app, advocate, id);

    const response = await client.post(user, `/requests/${id}/read`);

    expect(response.json().unreadCount).toBe(1);
  });

  it('keep a message unread that arrived after the one marked as read', async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);
    const seenMessage = (await postMessage(app, advocate, id)).json();
    await postMessage(app, advocate, id);

    await client.post(user, `/requests/${id}/messages/read`, { messageId: seenMessage.id });

    expect((await getUnreadCounts(user)).mine).toBe(1);
  });

  it('do not rise when an older message is marked as read', async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);
    const olderMessage = (await postMessage(app, advocate, id)).json();
    const newerMessage = (await postMessage(app, advocate, id)).json();
    await client.post(user, `/requests/${id}/messages/read`, { messageId: newerMessage.id });

    await client.post(user, `/requests/${id}/messages/read`, { messageId: olderMessage.id });

    expect((await getUnreadCounts(user)).mine).toBe(0);
  });

  it('stop at 100', async () => {
    const { id, user } = await createAcceptedRequest(app);

    await app.db
      .update(contactRequests)
      .set({ lastSequence: 500 })
      .where(eq(contactRequests.id, id));

    expect((await getUnreadCounts(user)).mine).toBe(100);
  });
});

describe('reply mail', () => {
  it('is sent once for a run of unread replies, without names or text', async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);

    await postMessage(app, advocate, id);
    await postMessage(app, advocate, id);

    const mail = await listQueuedMail(app, user.id);
    expect(mail).toHaveLength(1);
    expect(JSON.stringify(mail)).not.toMatch(/Deposit|agreement|Asha|Meera/);
  });

  it('is sent again after the recipient has read the conversation', async () => {
    const { id, user, advocate } = await createAcceptedRequest(app);
    const message = (await postMessage(app, advocate, id)).json();
    await client.post(user, `/requests/${id}/messages/read`, { messageId: message.id });

    await postMessage(app, advocate, id);

    expect(await listQueuedMail(app, user.id)).toHaveLength(2);
  });

  it('is not sent to an account that turned mail off', async () => {
    const user = await createAccount(app, { mailNotifications: false });

    await createAcceptedRequest(app, {}, { user });

    expect(await listQueuedMail(app, user.id)).toEqual([]);
  });
});
