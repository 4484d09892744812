import { expect, test } from 'vitest';
import { createAccount, createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { postRegistration } from '../support/auth.js';
import { createPngBytes } from '../support/uploads.js';

const app = await createTestApp();
const JSON_HEADERS = { 'content-type': 'application/json' };

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a POST with no body and the type %s is accepted',
  async (contentType) => {
    const { headers } = await createAccount(app);

    const response = await app.inject({
      method: 'POST',
      url: '/auth/logout',
      headers: { ...headers, 'content-type': contentType },
    });

    expect(response.statusCode).toBe(204);
  },
);

test.each([
  ['malformed JSON', '{"email":', 'bad_request'],
  ['a prototype property', '{"__proto__":{"isEditor":true}}', 'bad_request'],
  ['deep nesting', `{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 'validation_failed'],
  ['more than 1 MB', JSON.stringify({ email: 'a'.repeat(1_100_000) }), 'body_too_large'],
])('a body with %s is refused', async (_description, payload, expectedCode) => {
  const response = await app.inject({
    method: 'POST',
    url: '/auth/login',
    headers: JSON_HEADERS,
    payload,
  });

  expect(response.json().code).toBe(expectedCode);
});

test('every invalid field is named, in Hindi when the client asks for it', async () => {
  const response = await postRegistration(
    app,
    { name: undefined, password: 'short' },
    { 'accept-language': 'hi' },
  );

  expect(response.json().fieldErrors).toEqual({
    name: 'यह भरना ज़रूरी है।',
    password: 'कम से कम 8 अक्षर लिखें।',
  });
});

test.each(['0', '101', '1.5', '1e999', 'ten'])('the limit %s is refused', async (limit) => {
  const { headers } = await createEditor(app);

  const response = await app.inject({ url: '/editor/audit', query: { limit }, headers });

  expect(response.json().fieldErrors).toHaveProperty('limit');
});

test.each([
  ['/nowhere', 'not_found'],
  ['/advocates/%E0%A4', 'bad_request'],
])('the URL %s gets the standard error body', async (url, code) => {
  expect((await app.inject({ url })).json()).toEqual({ code, message: expect.any(String) });
});

test('a preflight request needs no session and allows the requested headers', async () => {
  const response = await app.inject({
    method: 'OPTIONS',
    url: '/me',
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'authorization,idempotency-key',
    },
  });

  expect(response).toMatchObject({
    statusCode: 204,
    headers: {
      'access-control-allow-methods': expect.stringContaining('PATCH'),
      'access-control-allow-headers': 'authorization,idempotency-key',
    },
  });
});

test('a response carries security headers and may not be cached', async () => {
  const { headers } = await createAccount(app);

  const response = await app.inject({ url: '/me', headers });

  expect(response.headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  });
});

test('accounts behind one address have separate request limits', async () => {
  const server = await createTestApp({ RATE_LIMIT_PER_MINUTE: '2' });
  const [first, second] = [await createAccount(server), await createAccount(server)];
  const statusCodes = [];

  for (const { headers } of [first, first, first, second]) {
    statusCodes.push((await server.inject({ url: '/me', headers })).statusCode);
  }

  expect(statusCodes).toEqual([200, 200, 429, 200]);
});

test('an uploaded file is accepted under any field name', async () => {
  const { headers } = await createAccount(app, { role: 'advocate' });
  const payload = new FormData();
  payload.append('photo', new Blob([new Uint8Array(await createPngBytes())]), 'photo.png');

  const response = await app.inject({ method: 'POST', url: '/me/photo', headers, payload });

  expect(response.json().photoUrl).toEqual(expect.any(String));
});
