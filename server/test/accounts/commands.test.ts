import { expect, test } from 'vitest';
import { createAccount, createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { isSessionActive } from '../support/auth.js';
import { runCommand } from '../support/cli.js';

const app = await createTestApp();

test('grant-editor opens editor routes to a current session and is audited', async () => {
  const { id, email, headers } = await createAccount(app);

  await runCommand(app, 'grant-editor', email.toUpperCase());

  const response = await app.inject({ url: '/editor/audit', headers });
  expect(response.json().items[0]).toMatchObject({
    action: 'editor.grant',
    editorId: null,
    targetId: id,
  });
});

test('revoke-editor closes editor routes to a current session', async () => {
  const { email, headers } = await createEditor(app);

  await runCommand(app, 'revoke-editor', email);

  expect((await app.inject({ url: '/editor/audit', headers })).statusCode).toBe(403);
});

test('grant-editor fails for an email that is not registered', async () => {
  await expect(runCommand(app, 'grant-editor', 'nobody@example.test')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account has the email "nobody@example.test"'),
  });
});

test('end-sessions signs out only the named account', async () => {
  const [named, other] = [await createAccount(app), await createAccount(app)];

  await runCommand(app, 'end-sessions', named.email);

  expect([
    await isSessionActive(app, named.token),
    await isSessionActive(app, other.token),
  ]).toEqual([false, true]);
});

test('end-sessions --all signs out every account', async () => {
  const { token } = await createAccount(app);

  await runCommand(app, 'end-sessions', '--all');

  expect(await isSessionActive(app, token)).toBe(false);
});

test('request-deletion puts the account in the deletion queue', async () => {
  const { email } = await createAccount(app);
  const { headers } = await createEditor(app);

  await runCommand(app, 'request-deletion', email);

  const response = await app.inject({ url: '/editor/deletions', headers });
  expect(response.json().items).toMatchObject([{ status: 'open', account: { email } }]);
});
