import { createBlog, createForm } from '../support/publishing';
import { expect, test } from './fixtures';

test('the blog list holds the published blogs of a tag', async ({ api }) => {
  const { id } = await createBlog(api, { tags: ['Summons'] });
  await createBlog(api, { tags: ['Summons'], published: false });
  await createBlog(api, { tags: ['Other'] });

  const page = await api.call('GET /blogs', {
    as: await api.createAccount(),
    query: { tag: 'summons' },
  });

  expect(page).toMatchObject({
    items: [{ id }],
    tags: expect.arrayContaining(['Summons', 'Other']),
    nextCursor: null,
  });
});

test('an edit of an earlier revision is refused', async ({ api }) => {
  const { id, revision } = await createBlog(api, {});
  const options = {
    as: await api.getEditor(),
    params: { id },
    body: { revision, title: 'Edited' },
  };
  await api.call('PATCH /editor/blogs/{id}', options);

  await expect(api.call('PATCH /editor/blogs/{id}', options)).rejects.toMatchObject({
    status: 409,
    code: 'stale_revision',
  });
});

test('a form search finds published forms only', async ({ api }) => {
  const { id } = await createForm(api, 'Caveat petition');
  await createForm(api, 'Caveat draft', false);

  const page = await api.call('GET /forms', {
    as: await api.createAccount(),
    query: { q: 'caveat' },
  });

  expect(page.items).toMatchObject([{ id, category: 'Court', fileType: 'pdf' }]);
});

test('a repeated bookmark is stored once, and a removed one is gone', async ({ api }) => {
  const user = await api.createAccount();
  const kept = { kind: 'blog', targetId: (await createBlog(api, { title: 'Kept' })).id } as const;
  const removed = { kind: 'blog', targetId: (await createBlog(api, {})).id } as const;

  for (const body of [kept, kept, removed]) await api.call('POST /bookmarks', { as: user, body });
  await api.call('DELETE /bookmarks', { as: user, query: removed });

  expect((await api.call('GET /bookmarks', { as: user })).items).toMatchObject([
    { ...kept, title: 'Kept' },
  ]);
});

test('a draft cannot be bookmarked', async ({ api }) => {
  const { id } = await createBlog(api, { published: false });

  const response = api.call('POST /bookmarks', {
    as: await api.createAccount(),
    body: { kind: 'blog', targetId: id },
  });

  await expect(response).rejects.toMatchObject({ status: 404, code: 'not_found' });
});
