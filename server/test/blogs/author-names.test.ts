import { expect, test } from 'vitest';
import { createAccount, createEditor, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { BLOG_INPUT } from '../support/blogs.js';
import { sendAs } from '../support/send.js';

const app = await createTestApp();
const otherEditor = await createEditor(app);

function createNamedEditor(name: string): Promise<TestAccount> {
  return createAccount(app, { name, isEditor: true });
}

function postBlog(editor: TestAccount, authorName: string) {
  return sendAs(app, editor, 'POST /editor/blogs', { ...BLOG_INPUT, authorName });
}

function getBlog(id: string) {
  return sendAs(app, otherEditor, `GET /editor/blogs/${id}`);
}

async function eraseAccount(account: TestAccount): Promise<void> {
  const { id } = await sendAs(app, account, 'POST /me/deletion');
  await sendAs(app, otherEditor, `POST /editor/deletions/${id}/complete`);
}

test.each([
  ['Asha Verma', 'Asha Verma', 'Former editor'],
  ['Asha Verma', 'Meera Rao and ASHA VERMA, Pune', 'Meera Rao and Former editor, Pune'],
  ['A. Verma (Delhi)', 'A. Verma (Delhi)', 'Former editor'],
  ['Ram', 'Ramesh Kumar', 'Ramesh Kumar'],
  ['राम', 'रामू यादव', 'रामू यादव'],
])('erasing %s turns the author %s into %s', async (name, authorName, expectedAuthorName) => {
  const editor = await createNamedEditor(name);
  const { id } = await postBlog(editor, authorName);

  await eraseAccount(editor);

  expect((await getBlog(id)).authorName).toBe(expectedAuthorName);
});

test('erasure replaces a name that the editor has since changed', async () => {
  const editor = await createNamedEditor('Asha Verma');
  const { id } = await postBlog(editor, 'Asha Verma');
  await sendAs(app, editor, 'PATCH /me', { name: 'Asha Joshi' });

  await eraseAccount(editor);

  expect((await getBlog(id)).authorName).toBe('Former editor');
});

test('erasure makes a new revision of a blog that the author only edited', async () => {
  const editor = await createNamedEditor('Asha Verma');
  const { id } = await postBlog(otherEditor, 'Asha Verma');
  await sendAs(app, editor, `PATCH /editor/blogs/${id}`, { published: true });

  await eraseAccount(editor);

  expect(await getBlog(id)).toMatchObject({ authorName: 'Former editor', revision: 3 });
});

test('erasure keeps the name of another author with the same name', async () => {
  const { id } = await postBlog(await createNamedEditor('Asha Verma'), 'Asha Verma');

  await eraseAccount(await createNamedEditor('Asha Verma'));

  expect((await getBlog(id)).authorName).toBe('Asha Verma');
});
