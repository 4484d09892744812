import { expect, test } from 'vitest';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { postLogin, postRegistration } from '../support/auth.js';

const app = await createTestApp();
const advocate = await createAccount(app, { role: 'advocate' });

function putProfile(payload: object, language = 'en') {
  const headers = { ...advocate.headers, 'accept-language': language };
  return app.inject({ method: 'PUT', url: '/me/profile', headers, payload });
}

function getAdvocates(query: Record<string, string>) {
  return app.inject({ url: '/advocates', query, headers: advocate.headers });
}

test.each([
  ['en', 'Courts: Use at most 120 characters.'],
  ['hi', 'अदालतें: ज़्यादा से ज़्यादा 120 अक्षर लिखें।'],
])("the message in %s has the field's label and the cause", async (language, expectedMessage) => {
  const response = await putProfile({ courts: ['a'.repeat(121)] }, language);

  expect(response.json().message).toBe(expectedMessage);
});

test('the message has the label of a query parameter', async () => {
  const response = await getAdvocates({ q: 'a'.repeat(1001) });

  expect(response.json().message).toBe('Search: Use at most 1000 characters.');
});

test('only fieldErrors names a parameter that the app sets', async () => {
  const response = await getAdvocates({ limit: '0' });

  expect(response.json()).toMatchObject({
    message: "The app sent something that isn't valid. Refresh or update it, and try again.",
    fieldErrors: { limit: 'Enter 1 or more.' },
  });
});

test('surrounding whitespace does not count towards a length limit', async () => {
  const [bio, court] = ['a'.repeat(1500), 'b'.repeat(120)];

  const response = await putProfile({ bio: `${bio}\n`, courts: [` ${court} `] });

  expect(response.json()).toMatchObject({ bio, courts: [court] });
});

test('a password keeps its surrounding spaces', async () => {
  const password = ' harbour-lantern-7 ';
  const { email } = (await postRegistration(app, { password })).json().account;

  const exact = await postLogin(app, email, password);
  const trimmed = await postLogin(app, email, password.trim());

  expect([exact.statusCode, trimmed.statusCode]).toEqual([200, 401]);
});
