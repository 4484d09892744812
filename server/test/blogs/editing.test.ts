import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { LightMyRequestResponse } from 'fastify';
import { expect, test } from 'vitest';
import { auditEntries } from '../../src/db/schema/audit.js';
import { createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { BLOG_INPUT, createBlog } from '../support/blogs.js';
import { createForm } from '../support/forms.js';

const app = await createTestApp();
const { headers } = await createEditor(app);

function postBlog(overrides: object = {}): Promise<LightMyRequestResponse> {
  return app.inject({
    method: 'POST',
    url: '/editor/blogs',
    headers,
    payload: { ...BLOG_INPUT, ...overrides },
  });
}

function patchBlog(id: string, payload: object): Promise<LightMyRequestResponse> {
  return app.inject({ method: 'PATCH', url: `/editor/blogs/${id}`, headers, payload });
}

async function getReaderStatus(id: string): Promise<number> {
  return (await app.inject({ url: `/blogs/${id}`, headers })).statusCode;
}

test('a new blog is a draft', async () => {
  expect((await postBlog()).json()).toMatchObject({ published: false, publishedAt: null });
});

test.each([
  { published: true, expectedStatus: 200 },
  { published: false, expectedStatus: 404 },
])(
  'readers get $expectedStatus once published is $published',
  async ({ published, expectedStatus }) => {
    const { id, revision } = await createBlog(app, { published: !published });

    await patchBlog(id, { revision, published });

    expect(await getReaderStatus(id)).toBe(expectedStatus);
  },
);

test('an edit keeps the publication date and the fields that it does not name', async () => {
  const form = await createForm(app);
  const fields = {
    tags: ['Rent'],
    practiceArea: 'civil' as const,
    sectionLinks: [{ actTitle: 'Sample Act', actYear: 2020, sectionNumber: '4' }],
    awaitingReview: true,
    publishedAt: '2024-01-01T00:00:00.000Z',
  };
  const { id, revision } = await createBlog(app, { ...fields, formIds: [form.id] });

  const response = await patchBlog(id, { revision, title: 'New title' });

  expect(response.json()).toMatchObject({
    ...fields,
    title: 'New title',
    published: true,
    forms: [{ id: form.id }],
  });
});

test('only one of several simultaneous edits is saved', async () => {
  const { id, revision } = await createBlog(app);

  const responses = await Promise.all(
    ['A', 'B', 'C'].map((title) => patchBlog(id, { revision, title })),
  );

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409, 409]);
});

test('tags are trimmed, stripped of hash signs and deduplicated', async () => {
  const response = await postBlog({ tags: [' Rent ', '#Deposit', 'rent', ''] });

  expect(response.json().tags).toEqual(['Rent', 'Deposit']);
});

test.each([
  ['title', '   '],
  ['authorName', ' '],
  ['bodyMarkdown', '\n\n'],
  ['practiceArea', 'astrology'],
  ['formIds', [randomUUID()]],
  ['publishedAt', '0000-01-01T00:00:00Z'],
  ['publishedAt', '2999-01-01T00:00:00Z'],
])('an invalid %s is refused by name', async (field, value) => {
  const response = await postBlog({ [field]: value });

  expect([response.statusCode, Object.keys(response.json().fieldErrors)]).toEqual([400, [field]]);
});

test("the editor's list finds a draft by part of its title", async () => {
  const { id } = await createBlog(app, { title: 'A 100% refund', published: false });

  const response = await app.inject({ url: '/editor/blogs', query: { q: '0% REF' }, headers });

  expect(response.json().items).toMatchObject([{ id, published: false }]);
});

test('a deleted blog is not found', async () => {
  const { id } = await createBlog(app);

  await app.inject({ method: 'DELETE', url: `/editor/blogs/${id}`, headers });

  expect(await getReaderStatus(id)).toBe(404);
});

test('each change is recorded in the audit log', async () => {
  const { id } = (await postBlog()).json();
  await patchBlog(id, { revision: 1, title: 'New title' });
  await patchBlog(id, { revision: 2, published: true });
  await patchBlog(id, { revision: 3, published: false });
  await app.inject({ method: 'DELETE', url: `/editor/blogs/${id}`, headers });

  const entries = await app.db.select().from(auditEntries).where(eq(auditEntries.targetId, id));

  expect(entries.map((entry) => entry.action).sort()).toEqual([
    'blog.create',
    'blog.delete',
    'blog.publish',
    'blog.unpublish',
    'blog.update',
  ]);
});

test('a change without a revision applies to the current one', async () => {
  const { id, revision } = await createBlog(app);
  await patchBlog(id, { revision, title: 'New title' });

  const response = await patchBlog(id, { published: false });

  expect(response.json()).toMatchObject({ title: 'New title', published: false, revision: 3 });
});
