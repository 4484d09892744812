import { describe, expect, test } from 'vitest';
import { setProfileVisibility } from '../../src/modules/profiles/service.js';
import { createClient } from '../requests/client.js';
import { createAccount, createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { listQueuedMail } from '../support/mail.js';
import { createListedAdvocate } from '../support/profiles.js';
import { createOpenReport } from '../support/reports.js';
import {
  createAcceptedRequest,
  createSentRequest,
  postMessage,
  postRequest,
} from '../support/requests.js';
import { sendAs } from '../support/send.js';

const GRIEVANCE_CONTACT = 'grievance@pairvi.test';
const app = await createTestApp({ GRIEVANCE_CONTACT });
const client = createClient(app);
const editor = await createEditor(app);

async function listAccountActions(accountId: string): Promise<string[]> {
  const { items }: { items: { action: string; targetId: string }[] } = await sendAs(
    app,
    editor,
    'GET /editor/audit?limit=100',
  );
  return items.filter(({ targetId }) => targetId === accountId).map(({ action }) => action);
}

async function listSuspendedIds(): Promise<string[]> {
  const { items } = await sendAs(app, editor, 'GET /editor/suspensions');
  return items.map(({ id }: { id: string }) => id);
}

describe('a suspended advocate', async () => {
  const { url, requestId, user, advocate } = await createOpenReport(app, 'user');
  const sentRequest = await createSentRequest(app, {}, { advocate });
  const emailRequest = await createAcceptedRequest(app, { preferredMethod: 'email' }, { advocate });
  const otherAdvocate = await createListedAdvocate(app);
  const report = await sendAs(app, editor, `POST ${url}/suspend`);

  test('has the report upheld', () => {
    expect(report).toMatchObject({ status: 'upheld', history: { suspended: true } });
  });

  test.each([
    ['send a request', () => postRequest(app, advocate, { advocateId: otherAdvocate.id })],
    ['send a message', () => postMessage(app, advocate, requestId)],
    ['accept', () => client.post(advocate, `/inbox/${sentRequest.id}/accept`)],
    ['decline', () => client.post(advocate, `/inbox/${sentRequest.id}/decline`, { note: 'No.' })],
    ['become visible', () => client.put(advocate, '/me/profile/visibility', { visible: true })],
  ])('cannot %s, and is told whom to contact', async (_description, sendRequest) => {
    const response = await sendRequest();

    expect([response.statusCode, response.json()]).toEqual([
      403,
      { code: 'account_suspended', message: expect.stringContaining(GRIEVANCE_CONTACT) },
    ]);
  });

  test('is no longer listed', async () => {
    expect((await client.get(user, `/advocates/${advocate.id}`)).statusCode).toBe(404);
  });

  test('is not listed by a write that was authenticated before the suspension', async () => {
    expect(await setProfileVisibility(app.db, advocate, true)).toMatchObject({ visible: false });
  });

  test('is unavailable to the counterpart', async () => {
    expect((await sendAs(app, user, `GET /requests/${requestId}`)).contactState).toBe(
      'unavailable',
    );
  });

  test("no longer sees a requester's email", async () => {
    const { requester } = await sendAs(app, advocate, `GET /requests/${emailRequest.id}`);

    expect(requester).toEqual({ name: emailRequest.user.name });
  });

  test('can read the library', async () => {
    expect((await client.get(advocate, '/acts')).statusCode).toBe(200);
  });

  test('finds the suspension in the account', async () => {
    expect((await sendAs(app, advocate, 'GET /me')).suspended).toBe(true);
  });

  test('finds the suspension in the data export', async () => {
    expect((await sendAs(app, advocate, 'GET /me/export')).account.suspended).toBe(true);
  });

  test('gets a mail with the contact and no mention of the report', async () => {
    const mail = (await listQueuedMail(app, advocate.id)).at(-1);

    expect(mail?.body).toContain(GRIEVANCE_CONTACT);
    expect(mail?.body).not.toMatch(/report|spam|deposit|Asha/i);
  });

  test('is in the list of suspended accounts', async () => {
    expect(await listSuspendedIds()).toContain(advocate.id);
  });

  test('is audited once, however often the editor retries', async () => {
    await sendAs(app, editor, `POST ${url}/suspend`);

    expect(await listAccountActions(advocate.id)).toEqual(['account.suspend']);
  });
});

describe('after a suspension is lifted', async () => {
  const { url, requestId, user, advocate } = await createOpenReport(app, 'user');
  await sendAs(app, editor, `POST ${url}/suspend`);
  await sendAs(app, editor, `DELETE /editor/suspensions/${advocate.id}`);

  test('the account can send messages', async () => {
    expect((await postMessage(app, advocate, requestId)).statusCode).toBe(201);
  });

  test('the profile stays hidden', async () => {
    expect((await client.get(user, `/advocates/${advocate.id}`)).statusCode).toBe(404);
  });

  test('the account leaves the list', async () => {
    expect(await listSuspendedIds()).not.toContain(advocate.id);
  });

  test('the person gets a mail', async () => {
    expect((await listQueuedMail(app, advocate.id)).at(-1)?.subject).toMatch(/lifted/);
  });

  test('a retry adds no audit entry', async () => {
    await sendAs(app, editor, `DELETE /editor/suspensions/${advocate.id}`);

    expect(await listAccountActions(advocate.id)).toEqual(['account.reinstate', 'account.suspend']);
  });
});

test('a suspended account can ask for deletion', async () => {
  const account = await createAccount(app, { suspended: true });

  expect((await client.post(account, '/me/deletion')).statusCode).toBe(201);
});

test.each([
  ['upheld', 200],
  ['dismissed', 409],
])('suspending from a report that is already %s answers %i', async (status, expectedStatusCode) => {
  const { url } = await createOpenReport(app, 'advocate');
  await sendAs(app, editor, `POST ${url}/resolve`, { status });

  expect((await client.post(editor, `${url}/suspend`)).statusCode).toBe(expectedStatusCode);
});

test('an editor cannot suspend themselves', async () => {
  const { url } = await createOpenReport(app, 'advocate', { user: editor });

  expect((await client.post(editor, `${url}/suspend`)).statusCode).toBe(404);
});

test('an editor cannot lift their own suspension', async () => {
  const suspendedEditor = await createAccount(app, { isEditor: true, suspended: true });

  const response = await client.delete(
    suspendedEditor,
    `/editor/suspensions/${suspendedEditor.id}`,
  );

  expect([response.statusCode, response.json().code]).toEqual([403, 'own_suspension']);
});
