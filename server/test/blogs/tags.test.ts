import { expect, test } from 'vitest';
import { deleteBlog, updateBlog } from '../../src/modules/blogs/editor-service.js';
import type { BlogPage } from '../../src/modules/blogs/schemas.js';
import { createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createBlog } from '../support/blogs.js';

const app = await createTestApp();
const editor = await createEditor(app);

async function listTags(prefix: string): Promise<string[] | undefined> {
  const response = await app.inject({ url: '/blogs', headers: editor.headers });
  return response.json<BlogPage>().tags?.filter((tag) => tag.startsWith(prefix));
}

test('publishing a draft lists its tags', async () => {
  const { id, revision } = await createBlog(app, { tags: ['Bail'], published: false });

  await updateBlog(app.db, editor.id, id, { revision, published: true });

  expect(await listTags('Bail')).toEqual(['Bail']);
});

test('unpublishing a blog removes its tags', async () => {
  const { id, revision } = await createBlog(app, { tags: ['Wages'] });

  await updateBlog(app.db, editor.id, id, { revision, published: false });

  expect(await listTags('Wages')).toEqual([]);
});

test('an edit replaces the tags that changed', async () => {
  const { id, revision } = await createBlog(app, { tags: ['Rent', 'Rent control'] });

  await updateBlog(app.db, editor.id, id, { revision, tags: ['Rent', 'Rent deposit'] });

  expect(await listTags('Rent')).toEqual(['Rent', 'Rent deposit']);
});

test('deleting a blog keeps only the tags that another blog has', async () => {
  await createBlog(app, { tags: ['Tax'] });
  const { id } = await createBlog(app, { tags: ['Tax', 'Tax refund'] });

  await deleteBlog(app.db, editor.id, id);

  expect(await listTags('Tax')).toEqual(['Tax']);
});
