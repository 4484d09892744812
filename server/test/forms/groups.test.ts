import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createForm as storeForm } from '../../src/modules/forms/editor-service.js';
import type { EditorForm } from '../../src/modules/forms/schemas.js';
import { createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createBlog } from '../support/blogs.js';
import { createDocxBytes, createForm } from '../support/forms.js';
import { sendAs } from '../support/send.js';
import { createMultipartBody } from '../support/uploads.js';

const app = await createTestApp();
const editor = await createEditor(app);
const { headers } = editor;
const docxBytes = await createDocxBytes();

async function createGroup(category = 'Court') {
  const input = { title: `Form ${randomUUID()}`, category };
  const pdf = await createForm(app, input);
  const docx = await storeForm(app, null, input, docxBytes);
  return { pdf, docx, url: `/editor/form-groups/${pdf.id}` };
}

async function uploadDocx(formId: string): Promise<EditorForm[]> {
  const url = `/editor/form-groups/${formId}/file`;
  const payload = createMultipartBody(docxBytes, {});
  return (await app.inject({ method: 'PUT', url, headers, payload })).json().forms;
}

function listStoredFiles(): Promise<string[]> {
  return readdir(join(app.config.storageDirectory, 'forms'));
}

test('a group has the forms with one title in one category', async () => {
  const { pdf, docx } = await createGroup();
  await createForm(app, { title: pdf.title, category: 'Property' });

  const { forms } = await sendAs(app, editor, `GET /editor/form-groups/${docx.id}`);

  expect(forms).toMatchObject([{ id: pdf.id }, { id: docx.id }]);
});

test.each([{ title: 'Memo of parties' }, { published: false }])(
  'the change %j applies to both forms',
  async (changes) => {
    const { url } = await createGroup();

    const { forms } = await sendAs(app, editor, `PATCH ${url}`, changes);

    expect(forms).toMatchObject([changes, changes]);
  },
);

test('the only group of a category can change its letter case', async () => {
  const { url } = await createGroup('deeds');

  const { forms } = await sendAs(app, editor, `PATCH ${url}`, { category: 'Deeds' });

  expect(forms).toMatchObject([{ category: 'Deeds' }, { category: 'Deeds' }]);
});

test('one of two simultaneous renames is refused as stale', async () => {
  const { pdf, url } = await createGroup();

  const responses = await Promise.all(
    ['First title', 'Second title'].map((title) =>
      app.inject({ method: 'PATCH', url, headers, payload: { title, revision: pdf.revision } }),
    ),
  );

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
});

test('a rename is refused if another group has the title and the same file type', async () => {
  const { pdf } = await createGroup();
  const { url } = await createGroup();

  const payload = { title: pdf.title.toUpperCase() };
  const response = await app.inject({ method: 'PATCH', url, headers, payload });

  expect(response.json().fieldErrors).toEqual({
    title: 'Another form in this category has this title.',
  });
});

test('a rename joins a PDF and a DOCX in one group', async () => {
  const pdf = await createForm(app, { title: 'Last will', category: 'Court' });
  const docx = await storeForm(app, null, { title: 'Will', category: 'Court' }, docxBytes);

  const { forms } = await sendAs(app, editor, `PATCH /editor/form-groups/${pdf.id}`, {
    title: 'Will',
  });

  expect(forms).toMatchObject([{ id: pdf.id }, { id: docx.id }]);
});

test('an upload replaces only the file of its type', async () => {
  const { pdf, docx } = await createGroup();

  const forms = await uploadDocx(pdf.id);

  expect(forms).toMatchObject([{ fileId: pdf.fileId }, { id: docx.id }]);
  expect(await listStoredFiles()).toContain(`${forms[1]?.fileId}.docx`);
  expect(await listStoredFiles()).not.toContain(`${docx.fileId}.docx`);
});

test("an upload of a new type is added with the group's details", async () => {
  const details = { title: 'Gift deed', description: 'For a gift.', published: false };
  const { id } = await createForm(app, details);

  expect(await uploadDocx(id)).toMatchObject([{ id }, { ...details, fileType: 'docx' }]);
});

test('an added file is linked from the articles that link its group', async () => {
  const { id } = await createForm(app, { title: 'Lease deed' });
  const blog = await createBlog(app, { formIds: [id] });

  await uploadDocx(id);

  const { forms } = await sendAs(app, editor, `GET /blogs/${blog.id}`);
  expect(forms).toMatchObject([{ fileType: 'pdf' }, { fileType: 'docx' }]);
});

test('a deleted group leaves no form or file', async () => {
  const { docx, url } = await createGroup();

  await sendAs(app, editor, `DELETE ${url}`);

  expect((await app.inject({ url: `/editor/forms/${docx.id}`, headers })).statusCode).toBe(404);
  expect(await listStoredFiles()).not.toContain(`${docx.fileId}.docx`);
});

test('PATCH /editor/forms/:id changes one form of a group', async () => {
  const { pdf, url } = await createGroup();

  await sendAs(app, editor, `PATCH /editor/forms/${pdf.id}`, { published: false });

  const { forms } = await sendAs(app, editor, `GET ${url}`);
  expect(forms).toMatchObject([{ published: false }, { published: true }]);
});
