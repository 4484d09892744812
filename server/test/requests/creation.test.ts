import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { contactRequests } from '../../src/db/schema/requests.js';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { listQueuedMail } from '../support/mail.js';
import { createAdvocate, createListedAdvocate } from '../support/profiles.js';
import { createSentRequest, postRequest, type TestRequest } from '../support/requests.js';
import { createClient } from './client.js';

const DAILY_LIMIT = 5;
const app = await createTestApp({ DAILY_REQUEST_LIMIT: String(DAILY_LIMIT) });
const client = createClient(app);
const advocate = await createListedAdvocate(app);
const advocateId = advocate.id;

async function createThreeSentRequests(): Promise<TestRequest> {
  const request = await createSentRequest(app, {}, { advocate });
  await createSentRequest(app, {}, request);
  return createSentRequest(app, {}, request);
}

describe('sending a request', () => {
  it('stores trimmed text with status sent', async () => {
    const user = await createAccount(app);

    const response = await postRequest(app, user, { advocateId, subject: '  Unpaid  salary ' });

    expect(response.statusCode).toBe(201);
    expect(response.json()).toMatchObject({
      userId: user.id,
      advocateId,
      subject: 'Unpaid salary',
      status: 'sent',
    });
  });

  it.each([
    ['मेरे पति मुझे रोज़ मारते हैं, मदद करो', undefined, 'domestic-violence'],
    ['Please call me tomorrow morning.', undefined, null],
    ['My landlord has kept the deposit.', 'tax', 'tax'],
  ] as const)('for "%s" with the area %s, stores %s', async (message, practiceArea, expected) => {
    const fields = { advocateId, subject: 'मदद चाहिए', message, practiceArea };

    const response = await postRequest(app, await createAccount(app), fields);

    expect(response.json().practiceArea).toBe(expected);
  });

  it.each([20, 1000])('accepts a message of %i characters', async (length) => {
    const response = await postRequest(app, await createAccount(app), {
      advocateId,
      message: 'क'.repeat(length),
    });

    expect(response.statusCode).toBe(201);
  });

  it.each([
    ['message', 'too short', { message: 'a'.repeat(19) }],
    ['message', 'too long', { message: 'a'.repeat(1001) }],
    ['message', 'padded with spaces', { message: 'Help'.padEnd(30) }],
    ['subject', 'blank', { subject: '   ' }],
    ['phone', 'invalid', { preferredMethod: 'phone', phone: '12345' }],
  ] as const)('names the field when the %s is %s', async (field, _problem, fields) => {
    const response = await postRequest(app, await createAccount(app), { advocateId, ...fields });

    expect(response.statusCode).toBe(400);
    expect(response.json().fieldErrors).toHaveProperty(field);
  });

  it.each(['098765 43210', '९८७६५ ४३२१०'])('stores the phone %s in E.164', async (phone) => {
    const fields = { advocateId, preferredMethod: 'phone', phone } as const;

    const response = await postRequest(app, await createAccount(app), fields);

    expect(response.json().requester.phone).toBe('+919876543210');
  });

  it('does not require a number for the phone method', async () => {
    const response = await postRequest(app, await createAccount(app), {
      advocateId,
      preferredMethod: 'phone',
    });

    expect(response.statusCode).toBe(201);
  });

  it('stores no phone number for another method', async () => {
    const fields = { advocateId, preferredMethod: 'email', phone: '9876543210' } as const;

    const response = await postRequest(app, await createAccount(app), fields);

    expect(response.json().requester).not.toHaveProperty('phone');
  });

  it('refuses a request to oneself', async () => {
    const response = await postRequest(app, advocate, { advocateId });

    expect([response.statusCode, response.json().code]).toEqual([403, 'self_request']);
  });

  it('gives the same refusal for hidden, pending and unknown advocates', async () => {
    const user = await createAccount(app);
    const hidden = await createListedAdvocate(app, { visible: false });
    const pending = await createAdvocate(app, { status: 'pending' });

    const responses = await Promise.all(
      [hidden.id, pending.id, randomUUID()].map((id) => postRequest(app, user, { advocateId: id })),
    );

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([403, 403, 403]);
    expect(new Set(responses.map(({ body }) => body)).size).toBe(1);
  });

  it('mails the advocate without names or case details', async () => {
    const request = await createSentRequest(app, { subject: 'Dowry complaint' });

    const mail = await listQueuedMail(app, request.advocate.id);

    expect(mail).toHaveLength(1);
    expect(JSON.stringify(mail)).not.toMatch(/Dowry|landlord|Asha|Meera/);
  });
});

describe('the limit per advocate', () => {
  it('refuses a fourth unopened request', async () => {
    const { user } = await createThreeSentRequests();

    const response = await postRequest(app, user, { advocateId });

    expect([response.statusCode, response.json().code]).toEqual([409, 'request_limit']);
  });

  it('explains the refusal in Hindi on request', async () => {
    const { user } = await createThreeSentRequests();
    const headers = { ...user.headers, 'accept-language': 'hi' };

    const response = await postRequest(app, { ...user, headers }, { advocateId });

    expect(response.json().message).toContain('3 अनुरोध');
  });

  it('leaves exactly three of eight simultaneous requests', async () => {
    const user = await createAccount(app);

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => postRequest(app, user, { advocateId })),
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
      201, 201, 201, 409, 409, 409, 409, 409,
    ]);
    expect((await client.get(user, '/requests/mine')).json().items).toHaveLength(3);
  });

  it('admits another request once the advocate has opened one', async () => {
    const { id, user } = await createThreeSentRequests();
    await client.post(advocate, `/inbox/${id}/read`);

    const response = await postRequest(app, user, { advocateId });

    expect(response.statusCode).toBe(201);
  });
});

describe('the daily limit', () => {
  async function createUserAtDailyLimit(): ReturnType<typeof createAccount> {
    const user = await createAccount(app);
    for (let count = 0; count < DAILY_LIMIT; count += 1) {
      const { id } = await createSentRequest(app, {}, { user, advocate });
      await client.post(user, `/requests/${id}/withdraw`);
    }
    return user;
  }

  it('counts withdrawn requests', async () => {
    const user = await createUserAtDailyLimit();

    const response = await postRequest(app, user, { advocateId });

    expect([response.statusCode, response.json().code]).toEqual([429, 'daily_request_limit']);
  });

  it('ignores requests older than 24 hours', async () => {
    const user = await createUserAtDailyLimit();
    await app.db
      .update(contactRequests)
      .set({ createdAt: sql`now() - interval '25 hours'` })
      .where(eq(contactRequests.userId, user.id));

    const response = await postRequest(app, user, { advocateId });

    expect(response.statusCode).toBe(201);
  });
});

describe('Idempotency-Key', () => {
  it('creates one request and one mail for simultaneous attempts', async () => {
    const user = await createAccount(app);
    const recipient = await createListedAdvocate(app);

    const responses = await Promise.all(
      Array.from({ length: 4 }, () => postRequest(app, user, { advocateId: recipient.id }, 'key')),
    );

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([201, 201, 201, 201]);
    expect((await client.get(recipient, '/inbox')).json().items).toHaveLength(1);
    expect(await listQueuedMail(app, recipient.id)).toHaveLength(1);
  });

  it('confirms a retry although the advocate has since become hidden', async () => {
    const user = await createAccount(app);
    const recipient = await createListedAdvocate(app);
    const firstAttempt = await postRequest(app, user, { advocateId: recipient.id }, 'key');
    await client.put(recipient, '/me/profile/visibility', { visible: false });

    const retry = await postRequest(app, user, { advocateId: recipient.id }, 'key');

    expect([retry.statusCode, retry.json().id]).toEqual([201, firstAttempt.json().id]);
  });

  it('refuses the same key with different text', async () => {
    const user = await createAccount(app);
    await postRequest(app, user, { advocateId }, 'key');

    const response = await postRequest(app, user, { advocateId, subject: 'Another matter' }, 'key');

    expect([response.statusCode, response.json().code]).toEqual([409, 'idempotency_key_reused']);
  });

  it("names the first attempt's request when it refuses different text", async () => {
    const user = await createAccount(app);
    const { id } = (await postRequest(app, user, { advocateId }, 'key')).json();

    const response = await postRequest(app, user, { advocateId, subject: 'Another matter' }, 'key');

    expect(response.json().resourceId).toBe(id);
  });

  it('is scoped to the account', async () => {
    await postRequest(app, await createAccount(app), { advocateId }, 'key');
    const otherUser = await createAccount(app);

    const response = await postRequest(app, otherUser, { advocateId }, 'key');

    expect(response.json().userId).toBe(otherUser.id);
  });
});
