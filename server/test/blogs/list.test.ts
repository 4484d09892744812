import { expect, test } from 'vitest';
import type { BlogPage } from '../../src/modules/blogs/schemas.js';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createBlog } from '../support/blogs.js';

const app = await createTestApp();
const { headers } = await createAccount(app);
await createBlog(app, {
  title: 'Deposit',
  tags: ['Rent', 'Money'],
  publishedAt: '2024-01-01T00:00:00Z',
});
await createBlog(app, { title: 'Eviction', tags: ['rent'], publishedAt: '2024-03-01T00:00:00Z' });
await createBlog(app, { title: 'Lease', tags: ['Rent'], publishedAt: '2024-02-01T00:00:00Z' });
await createBlog(app, { title: 'Bail', tags: ['Police'], publishedAt: '2024-04-01T00:00:00Z' });
await createBlog(app, { title: 'Draft', tags: ['Unreleased'], published: false });

async function listBlogs(query: Record<string, string> = {}): Promise<BlogPage> {
  return (await app.inject({ url: '/blogs', query, headers })).json();
}

function getTitles(page: BlogPage): string[] {
  return page.items.map((blog) => blog.title);
}

test('lists published blogs, newest first', async () => {
  expect(getTitles(await listBlogs())).toEqual(['Bail', 'Eviction', 'Lease', 'Deposit']);
});

test('filters by a tag in any letter case', async () => {
  expect(getTitles(await listBlogs({ tag: ' RENT ' }))).toEqual(['Eviction', 'Lease', 'Deposit']);
});

test('a filtered first page lists the tags of all published blogs, commonest first', async () => {
  expect((await listBlogs({ tag: 'Police' })).tags).toEqual(['Rent', 'Money', 'Police']);
});

test('the cursor continues after the previous page', async () => {
  const firstPage = await listBlogs({ limit: '3' });

  const lastPage = await listBlogs({ limit: '3', cursor: String(firstPage.nextCursor) });

  expect(lastPage).toEqual({
    items: [expect.objectContaining({ title: 'Deposit' })],
    nextCursor: null,
  });
});
