import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { accounts } from '../../src/db/schema/accounts.js';
import { PRIVACY_NOTICE_VERSION } from '../../src/modules/accounts/service.js';
import { createTestApp } from '../support/app.js';
import { isSessionActive, postRegistration } from '../support/auth.js';

const app = await createTestApp();

async function registerAndReadRow() {
  const { account } = (await postRegistration(app)).json();
  const [row] = await app.db.select().from(accounts).where(eq(accounts.id, account.id));
  return row;
}

test('registration returns the account without its password hash', async () => {
  const response = await postRegistration(app, { email: 'meera@example.test', role: 'advocate' });

  expect(response.json().account).toEqual({
    id: expect.any(String),
    email: 'meera@example.test',
    name: 'Asha Verma',
    role: 'advocate',
    isEditor: false,
    deletionRequested: false,
    suspended: false,
    language: 'en',
    mailNotifications: true,
    createdAt: expect.any(String),
  });
});

test('registration signs the account in', async () => {
  const { token } = (await postRegistration(app)).json();

  expect(await isSessionActive(app, token)).toBe(true);
});

test('the typed name and email are normalised', async () => {
  const response = await postRegistration(app, {
    name: ' Maria  D’Souza ',
    email: ' Maria@Example.Test ',
  });

  expect(response.json().account).toMatchObject({
    name: "Maria D'Souza",
    email: 'maria@example.test',
  });
});

test('invisible characters in a pasted name and email are removed', async () => {
  const response = await postRegistration(app, {
    name: '\u202ARavi Rao\u202C',
    email: '\u200Eravi@example.test\u200B',
  });

  expect(response.json().account).toMatchObject({ name: 'Ravi Rao', email: 'ravi@example.test' });
});

test('a zero-width joiner in a name is kept', async () => {
  const name = 'दर्\u200Dया पाटील';

  expect((await postRegistration(app, { name })).json().account.name).toBe(name);
});

test('the password is stored as an Argon2id hash', async () => {
  expect((await registerAndReadRow())?.passwordHash).toMatch(
    /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/,
  );
});

test('consent to the current privacy notice is recorded', async () => {
  expect((await registerAndReadRow())?.consentVersion).toBe(PRIVACY_NOTICE_VERSION);
});

test("the account takes the request's language", async () => {
  const response = await postRegistration(app, {}, { 'accept-language': 'hi-IN' });

  expect(response.json().account.language).toBe('hi');
});

test('the body cannot set the editor flag', async () => {
  const response = await postRegistration(app, { isEditor: true });

  expect(response.json().account.isEditor).toBe(false);
});

test('simultaneous registrations of one email in any case create one account', async () => {
  const emails = ['same@example.test', 'Same@example.test', 'SAME@EXAMPLE.TEST'];

  const responses = await Promise.all(emails.map((email) => postRegistration(app, { email })));

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409, 409]);
});

test.each([
  ['name', '   '],
  ['name', 'Asha\0'],
  ['email', 'asha'],
  ['email', 'asha@gmail'],
  ['email', 'asha@example.test, ravi@example.test'],
  ['email', 'asha@example.test\r\nBcc: ravi@example.test'],
  ['password', 'seven77'],
  ['password', 'Password123'],
  ['password', 'aaaaaaaa'],
  ['password', 'Pairvi@2027'],
  ['role', 'editor'],
])('the %s %j is refused with a field error', async (field, value) => {
  const response = await postRegistration(app, { [field]: value });

  expect(response.json().fieldErrors).toEqual({ [field]: expect.any(String) });
});
