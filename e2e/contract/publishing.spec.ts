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

test('the blog list and its tags lead with the requested language', async ({ api }) => {
  const hindiBlog = await createBlog(api, { title: 'वसीयत', tags: ['Wills', 'वसीयत'] });
  const englishBlog = await createBlog(api, { title: 'Wills', tags: ['Wills'] });

  const { items, tags } = await api.call('GET /blogs', {
    as: await api.createAccount(),
    query: { tag: 'Wills', language: 'hi' },
  });

  expect(items.map(({ id }) => id)).toEqual([hindiBlog.id, englishBlog.id]);
  expect(tags?.[0]).toBe('वसीयत');
});

test('a form list restricted to ids omits an unpublished form', async ({ api }) => {
  const published = await createForm(api, 'Surety bond');
  const unpublished = await createForm(api, 'Old surety bond', false);
  await createForm(api, 'Indemnity bond');

  const page = await api.call('GET /forms', {
    as: await api.createAccount(),
    query: { ids: `${published.id},${unpublished.id}` },
  });

  expect(page.items).toMatchObject([{ id: published.id }]);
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
