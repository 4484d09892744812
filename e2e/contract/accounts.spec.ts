import { SAMPLE_REQUEST } from '../../dev/standIn/requestFactories';
import { TEST_PASSWORD } from '../../dev/testInputs';
import { expect, test } from './fixtures';

const NEW_PASSWORD = 'harvest-lantern-9052';

test('registration returns a session for an account that is not an editor', async ({ api }) => {
  const session = await api.createAccount({ name: 'Kabir Sethi', role: 'advocate' });

  expect(session.account).toMatchObject({ name: 'Kabir Sethi', role: 'advocate', isEditor: false });
  expect(await api.call('GET /me', { as: session })).toEqual(session.account);
});

test('registration refuses an email that is taken', async ({ api }) => {
  const { account } = await api.createAccount();

  await expect(api.createAccount({ email: account.email })).rejects.toMatchObject({
    status: 409,
    code: 'email_taken',
  });
});

test('registration refuses a password under 8 characters', async ({ api }) => {
  await expect(api.createAccount({ password: 'x7!kq2z' })).rejects.toMatchObject({
    status: 400,
    fieldErrors: { password: expect.any(String) },
  });
});

test("sign-in ignores the email's case and surrounding spaces", async ({ api }) => {
  const { account } = await api.createAccount();

  const session = await api.signIn({
    email: ` ${account.email.toUpperCase()} `,
    password: TEST_PASSWORD,
  });

  expect(session.account.id).toBe(account.id);
});

test('sign-in with a wrong password answers bad_credentials', async ({ api }) => {
  const { account } = await api.createAccount();

  await expect(api.signIn({ email: account.email, password: NEW_PASSWORD })).rejects.toMatchObject({
    status: 401,
    code: 'bad_credentials',
  });
});

test('sign-out ends the session', async ({ api }) => {
  const session = await api.createAccount();

  await api.call('POST /auth/logout', { as: session });

  await expect(api.call('GET /me', { as: session })).rejects.toMatchObject({
    status: 401,
    code: 'unauthenticated',
  });
});

test('a reset request for an unknown email succeeds', async ({ api }) => {
  const response = api.call('POST /auth/password/forgot', {
    body: { email: 'nobody@example.com' },
  });

  await expect(response).resolves.toBeFalsy();
});

test('a reset with a wrong code is refused', async ({ api }) => {
  const { email } = (await api.createAccount()).account;
  await api.call('POST /auth/password/forgot', { body: { email } });

  const response = api.call('POST /auth/password/reset', {
    body: { email, code: '0', password: NEW_PASSWORD },
  });

  await expect(response).rejects.toMatchObject({ status: 400, code: 'invalid_code' });
});

test('a wrong current password answers 403', async ({ api }) => {
  const response = api.call('PUT /me/password', {
    as: await api.createAccount(),
    body: { currentPassword: NEW_PASSWORD, newPassword: NEW_PASSWORD },
  });

  await expect(response).rejects.toMatchObject({ status: 403, code: 'wrong_password' });
});

test('a check of a wrong password answers 403', async ({ api }) => {
  const response = api.call('POST /me/password/check', {
    as: await api.createAccount(),
    body: { currentPassword: NEW_PASSWORD },
  });

  await expect(response).rejects.toMatchObject({ status: 403, code: 'wrong_password' });
});

test('a changed email signs in', async ({ api }) => {
  const session = await api.createAccount();
  const email = `new-${session.account.email}`;

  await api.call('PUT /me/email', { as: session, body: { email, currentPassword: TEST_PASSWORD } });

  expect((await api.signIn({ email, password: TEST_PASSWORD })).account.id).toBe(
    session.account.id,
  );
});

test('a password change ends the other sessions only', async ({ api }) => {
  const session = await api.createAccount();
  const otherSession = await api.signIn({ email: session.account.email, password: TEST_PASSWORD });

  await api.call('PUT /me/password', {
    as: session,
    body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD },
  });

  await expect(api.call('GET /me', { as: otherSession })).rejects.toMatchObject({ status: 401 });
  await expect(api.call('GET /me', { as: session })).resolves.toEqual(session.account);
});

test('a deletion request ends the session and refuses sign-in', async ({ api }) => {
  const session = await api.createAccount();

  await api.call('POST /me/deletion', { as: session });

  await expect(api.call('GET /me', { as: session })).rejects.toMatchObject({ status: 401 });
  await expect(
    api.signIn({ email: session.account.email, password: TEST_PASSWORD }),
  ).rejects.toMatchObject({ status: 401 });
});

test('a completed deletion is marked done and names no account', async ({ api }) => {
  const { id } = await api.call('POST /me/deletion', { as: await api.createAccount() });
  const editor = await api.getEditor();

  await api.call('POST /editor/deletions/{id}/complete', { as: editor, params: { id } });

  const { items } = await api.call('GET /editor/deletions', { as: editor });
  expect(items).toContainEqual(
    expect.objectContaining({ id, status: 'done', accountId: null, account: null }),
  );
});

test("the export holds the caller's account and requests only", async ({ api }) => {
  const user = await api.createAccount();
  const body = { ...SAMPLE_REQUEST, advocateId: (await api.createListedAdvocate()).account.id };
  const { id } = await api.call('POST /requests', { as: user, body });
  await api.call('POST /requests', { as: await api.createAccount(), body });

  expect(await api.call('GET /me/export', { as: user })).toMatchObject({
    account: { email: user.account.email },
    profile: null,
    requests: [{ id, subject: body.subject }],
  });
});
