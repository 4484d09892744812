import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { createSession } from '../../src/modules/auth/sessions.js';
import { createAccount, createEditor, type TestAccount } from '../support/accounts.js';
import { createTestApp, startSmtpServer } from '../support/app.js';
import { isSessionActive, postRegistration } from '../support/auth.js';
import { createListedAdvocate } from '../support/profiles.js';
import { createOpenReport } from '../support/reports.js';
import { sendAs } from '../support/send.js';

const smtp = await startSmtpServer();
const app = await createTestApp({ LOG_LEVEL: 'silent', SMTP_URL: smtp.url });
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
    openReportCount: 0,
    upheldReportCount: 0,
    verificationRevoked: false,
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

test('the queue counts the open reports about or from the account', async () => {
  const { user } = await createOpenReport(app, 'advocate');
  await createOpenReport(app, 'user', { user });
  const { url } = await createOpenReport(app, 'advocate', { user });
  await sendAs(app, editor, `POST ${url}/resolve`, { status: 'upheld' });
  await createOpenReport(app, 'user');

  const id = await requestDeletion(user);

  expect(await findInQueue('open', id)).toMatchObject({ openReportCount: 2 });
});

test('the queue counts the upheld reports about the account, and not those from it', async () => {
  const reportAbout = await createOpenReport(app, 'advocate');
  const reportFrom = await createOpenReport(app, 'user', { user: reportAbout.user });
  for (const { url } of [reportAbout, reportFrom]) {
    await sendAs(app, editor, `POST ${url}/resolve`, { status: 'upheld' });
  }

  const id = await requestDeletion(reportAbout.user);

  expect(await findInQueue('open', id)).toMatchObject({ upheldReportCount: 1 });
});

test('the queue says that the account is suspended', async () => {
  const { url, user } = await createOpenReport(app, 'advocate');
  await sendAs(app, editor, `POST ${url}/suspend`);

  const id = await requestDeletion(user);

  expect(await findInQueue('open', id)).toMatchObject({ account: { suspended: true } });
});

test.each([
  { laterAction: 'reject', expected: true },
  { laterAction: 'approve', expected: false },
])(
  'verificationRevoked is $expected after a revocation and $laterAction',
  async ({ laterAction, expected }) => {
    const advocate = await createListedAdvocate(app);
    const url = `/editor/profiles/${advocate.id}`;
    const reason = 'Not on the roll.';
    await sendAs(app, editor, `POST ${url}/revoke`, { reason });
    const { revision } = await sendAs(app, advocate, 'POST /me/profile/submit');
    await sendAs(app, editor, `POST ${url}/${laterAction}`, { revision, reason });

    const id = await requestDeletion(advocate);

    expect(await findInQueue('open', id)).toMatchObject({ verificationRevoked: expected });
  },
);

test('a report that is erased undecided is audited', async () => {
  const { id, user } = await createOpenReport(app, 'advocate');

  await completeDeletion(await requestDeletion(user));

  const { items } = await sendAs(app, editor, 'GET /editor/audit?kind=report');
  expect(items[0]).toMatchObject({ action: 'report.erase', targetId: id, reportReason: 'spam' });
});

test("erasure is confirmed by mail in the account's language", async () => {
  const account = await createAccount(app, { language: 'hi' });

  await completeDeletion(await requestDeletion(account));

  await expect
    .poll(() => smtp.listMailTo(account.email), { timeout: 10_000 })
    .toMatchObject([{ subject: 'आपका पैरवी डेटा मिटा दिया गया है' }]);
});

test('no confirmation is sent to an account that turned mail off', async () => {
  const account = await createAccount(app, { mailNotifications: false });
  const sendMail = vi.spyOn(app.mailer, 'send');

  await completeDeletion(await requestDeletion(account));

  expect(sendMail).not.toHaveBeenCalled();
});

test('erasure succeeds when its mail fails', async () => {
  const id = await requestDeletion(await createAccount(app));
  vi.spyOn(app.mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));

  expect((await completeDeletion(id)).json()).toMatchObject({ status: 'done' });
});
