import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { BLOG_INPUT } from '../support/blogs.js';
import { createPdfBytes } from '../support/forms.js';
import { createMultipartBody } from '../support/uploads.js';

const app = await createTestApp();
const editor = await createEditor(app);

function postWithKey(url: string, key: string, payload: object) {
  const headers = { ...editor.headers, 'idempotency-key': key };
  return app.inject({ method: 'POST', url, headers, payload });
}

function postBlog(key: string, title = 'Bail') {
  return postWithKey('/editor/blogs', key, { ...BLOG_INPUT, title, published: true });
}

function postForm(key: string, title = 'Bail', bytes = createPdfBytes()) {
  return postWithKey(
    '/editor/forms',
    key,
    createMultipartBody(bytes, { title, category: 'Court' }),
  );
}

describe.each([
  ['blog', postBlog],
  ['form', postForm],
])('a new %s', (_name, postResource) => {
  test('is created once by simultaneous attempts with one key', async () => {
    const key = randomUUID();

    const [first, second] = await Promise.all([postResource(key), postResource(key)]);

    expect([second.statusCode, second.json()]).toEqual([201, first.json()]);
  });

  test('is refused if its key was used with another title', async () => {
    const key = randomUUID();
    await postResource(key);

    expect((await postResource(key, 'Parole')).json().code).toBe('idempotency_key_reused');
  });
});

test('a form is refused if its key was used with another file', async () => {
  const key = randomUUID();
  await postForm(key);

  const response = await postForm(key, 'Bail', createPdfBytes('another file'));

  expect(response.json().code).toBe('idempotency_key_reused');
});

test('a retried form stores no second file', async () => {
  const key = randomUUID();
  await postForm(key);
  const pathsBefore = await readdir(app.config.storageDirectory, { recursive: true });

  await postForm(key);

  expect(await readdir(app.config.storageDirectory, { recursive: true })).toEqual(pathsBefore);
});

test('the key of a refused attempt can be used with corrected content', async () => {
  const key = randomUUID();
  await postForm(key, 'Bail', Buffer.from('not a PDF'));

  expect((await postForm(key)).statusCode).toBe(201);
});
