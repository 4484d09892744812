import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { createSession } from '../../src/modules/auth/sessions.js';
import { createAccount, createEditor, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { isSessionActive, postRegistration } from '../support/auth.js';

const app = await createTestApp({ LOG_LEVEL: 'silent' });
const editor = await createEditor(app);

async function requestDeletion({ headers }: TestAccount): Promise<string> {
  return (await app.inject({ method: 'POST', url: '/me/deletion', headers })).json().id;
}

function completeDeletion(id: string) {
  return app.inject({
    method: 'POST',
    url: `/editor/deletions/${id}/complete`,
    headers: editor.headers,
  });
}

async function findInQueue(status: string, id: string) {
  const response = await app.inject({
    url: `/editor/deletions?status=${status}`,
    headers: editor.headers,
  });
  return response.json().items.find((item: { id: string }) => item.id === id);
}

test('a deletion request signs the account out on all devices', async () => {
  const account = await createAccount(app);
  const otherToken = await createSession(app.db, account.id);

  await requestDeletion(account);

  expect([
    await isSessionActive(app, account.token),
    await isSessionActive(app, otherToken),
  ]).toEqual([false, false]);
});

test('the open queue says whose request it is', async () => {
  const account = await createAccount(app);

  const id = await requestDeletion(account);

  expect(await findInQueue('open', id)).toMatchObject({
    accountId: account.id,
    account: { name: account.name, email: account.email, role: 'user' },
  });
});

test('a completed request stays, marked done, with no personal data', async () => {
  const id = await requestDeletion(await createAccount(app));

  await completeDeletion(id);

  expect(await findInQueue('done', id)).toEqual({
    id,
    status: 'done',
    accountId: null,
    account: null,
    createdAt: expect.any(String),
    completedAt: expect.any(String),
  });
});

test('completing a request twice gives the same result', async () => {
  const id = await requestDeletion(await createAccount(app));

  const [first, second] = await Promise.all([completeDeletion(id), completeDeletion(id)]);

  expect([second.statusCode, second.json()]).toEqual([200, first.json()]);
});

test('the email can register again after erasure', async () => {
  const account = await createAccount(app);
  await completeDeletion(await requestDeletion(account));

  expect((await postRegistration(app, { email: account.email })).statusCode).toBe(201);
});

test('the request stays open when the files cannot be removed', async () => {
  const account = await createAccount(app);
  const id = await requestDeletion(account);
  vi.spyOn(app.storage, 'remove').mockRejectedValueOnce(new Error('EIO'));

  await completeDeletion(id);

  expect(await findInQueue('open', id)).toMatchObject({ accountId: account.id });
});

test('an unknown request is 404', async () => {
  expect((await completeDeletion(randomUUID())).statusCode).toBe(404);
});
