import { randomUUID } from 'node:crypto';
import type { LightMyRequestResponse } from 'fastify';
import { expect, test } from 'vitest';
import { updateBlog } from '../../src/modules/blogs/editor-service.js';
import type { Bookmark } from '../../src/modules/bookmarks/schemas.js';
import { createAccount, type TestAccount } from '../support/accounts.js';
import { createAct } from '../support/acts.js';
import { createTestApp } from '../support/app.js';
import { createBlog } from '../support/blogs.js';
import { sendAs } from '../support/send.js';

const app = await createTestApp();
const sections = [{ number: '11', heading: 'Return of deposit', text: 'The deposit is returned.' }];
const act = await createAct(app.db, { title: 'Sample Tenancy Act', year: 2020, sections });
const draftAct = await createAct(app.db, { title: 'Draft Act', published: false, sections });
const blog = await createBlog(app);
const draftBlog = await createBlog(app, { published: false });

function addBookmark(
  { headers }: TestAccount,
  kind: string,
  targetId?: string,
): Promise<LightMyRequestResponse> {
  return app.inject({ method: 'POST', url: '/bookmarks', headers, payload: { kind, targetId } });
}

function removeBlogBookmark({ headers }: TestAccount): Promise<LightMyRequestResponse> {
  return app.inject({
    method: 'DELETE',
    url: '/bookmarks',
    headers,
    query: { kind: 'blog', targetId: blog.id },
  });
}

async function listBookmarks({ headers }: TestAccount): Promise<Bookmark[]> {
  return (await app.inject({ url: '/bookmarks', headers })).json().items;
}

test('a section bookmark carries what is needed to show and open it', async () => {
  const user = await createAccount(app);

  await addBookmark(user, 'section', act.sections[0]?.id);

  expect(await listBookmarks(user)).toMatchObject([
    {
      kind: 'section',
      targetId: act.sections[0]?.id,
      title: 'Return of deposit',
      source: 'Sample Tenancy Act, 2020',
      section: { actId: act.id, number: '11' },
    },
  ]);
});

test('simultaneous additions leave one bookmark', async () => {
  const user = await createAccount(app);

  const responses = await Promise.all([1, 2, 3].map(() => addBookmark(user, 'blog', blog.id)));

  expect(responses.map((response) => response.statusCode)).toEqual([201, 201, 201]);
  expect(await listBookmarks(user)).toMatchObject([
    { title: blog.title, source: blog.authorName, section: null },
  ]);
});

test('removing a bookmark twice succeeds both times', async () => {
  const user = await createAccount(app);
  await addBookmark(user, 'blog', blog.id);

  const responses = [await removeBlogBookmark(user), await removeBlogBookmark(user)];

  expect(responses.map((response) => response.statusCode)).toEqual([204, 204]);
  expect(await listBookmarks(user)).toEqual([]);
});

test("one account neither sees nor removes another's bookmark", async () => {
  const [owner, otherUser] = [await createAccount(app), await createAccount(app)];
  await addBookmark(owner, 'blog', blog.id);

  await removeBlogBookmark(otherUser);

  expect(await listBookmarks(otherUser)).toHaveLength(0);
  expect(await listBookmarks(owner)).toHaveLength(1);
});

test('only its owner removes a bookmark by its id', async () => {
  const [owner, otherUser] = [await createAccount(app), await createAccount(app)];
  const { id } = (await addBookmark(owner, 'blog', blog.id)).json();

  await sendAs(app, otherUser, `DELETE /bookmarks/${id}`);
  const afterOtherUser = await listBookmarks(owner);
  await sendAs(app, owner, `DELETE /bookmarks/${id}`);

  expect([afterOtherUser.length, (await listBookmarks(owner)).length]).toEqual([1, 0]);
});

test.each([
  { name: 'a draft blog', kind: 'blog', targetId: draftBlog.id },
  { name: 'a section of a draft act', kind: 'section', targetId: draftAct.sections[0]?.id },
  { name: 'a target of the other kind', kind: 'section', targetId: blog.id },
  { name: 'an unknown id', kind: 'blog', targetId: randomUUID() },
])('$name cannot be bookmarked', async ({ kind, targetId }) => {
  const response = await addBookmark(await createAccount(app), kind, targetId);

  expect(response.statusCode).toBe(404);
});

test('a bookmark is hidden only while its target is unpublished', async () => {
  const user = await createAccount(app);
  const { id } = await createBlog(app);
  await addBookmark(user, 'blog', id);

  await updateBlog(app.db, null, id, { revision: 1, published: false });
  const whileUnpublished = await listBookmarks(user);
  await updateBlog(app.db, null, id, { revision: 2, published: true });

  expect([whileUnpublished.length, (await listBookmarks(user)).length]).toEqual([0, 1]);
});
