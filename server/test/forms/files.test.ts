import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import type { LightMyRequestResponse } from 'fastify';
import { expect, test } from 'vitest';
import { auditEntries } from '../../src/db/schema/audit.js';
import { commonMessages } from '../../src/lib/messages.js';
import { MAX_FORM_BYTES } from '../../src/modules/forms/files.js';
import { formMessages } from '../../src/modules/forms/messages.js';
import { createAccount, createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createDocxBytes, createForm, createPdfBytes } from '../support/forms.js';
import { sendAs } from '../support/send.js';
import { createMultipartBody } from '../support/uploads.js';

const app = await createTestApp();
const user = await createAccount(app);
const editor = await createEditor(app);
const pdfBytes = createPdfBytes();
const docxBytes = await createDocxBytes();

function uploadForm(
  bytes: Buffer,
  fields: Record<string, string> = {},
): Promise<LightMyRequestResponse> {
  const payload = createMultipartBody(bytes, { title: 'Affidavit', category: 'Court', ...fields });
  return app.inject({ method: 'POST', url: '/editor/forms', headers: editor.headers, payload });
}

function replaceFile(id: string, bytes: Buffer, revision: number): Promise<LightMyRequestResponse> {
  const payload = createMultipartBody(bytes, { revision: String(revision) });
  return app.inject({
    method: 'PUT',
    url: `/editor/forms/${id}/file`,
    headers: editor.headers,
    payload,
  });
}

function downloadFile(url: string, { headers } = user): Promise<LightMyRequestResponse> {
  return app.inject({ url, headers });
}

function listStoredFiles(): Promise<string[]> {
  return readdir(join(app.config.storageDirectory, 'forms'));
}

test.each([
  { fileType: 'pdf', bytes: pdfBytes, contentType: /pdf/ },
  { fileType: 'docx', bytes: docxBytes, contentType: /wordprocessingml/ },
])(
  'a $fileType is recognised by content and downloads byte for byte',
  async ({ fileType, bytes, contentType }) => {
    const form = (await uploadForm(bytes)).json();

    const response = await downloadFile(form.fileUrl);

    expect(form).toMatchObject({ fileType, sizeBytes: bytes.length });
    expect(response.headers['content-type']).toMatch(contentType);
    expect(response.rawPayload).toEqual(bytes);
  },
);

test('a title with Hindi, quotes and a slash is encoded in the file name', async () => {
  const { fileUrl } = await createForm(app, { title: 'शपथ "पत्र" u/s 5' });

  const disposition = String((await downloadFile(fileUrl)).headers['content-disposition']);

  expect(decodeURIComponent(disposition)).toContain(`filename*=UTF-8''शपथ "पत्र" u-s 5.pdf`);
});

test('multipart fields are parsed, and a category takes its existing spelling', async () => {
  await createForm(app, { category: 'Legal aid' });

  const response = await uploadForm(pdfBytes, {
    category: ' legal  AID ',
    practiceAreas: 'civil, family',
    awaitingReview: 'true',
    published: 'false',
  });

  expect(response.json()).toMatchObject({
    category: 'Legal aid',
    practiceAreas: ['civil', 'family'],
    awaitingReview: true,
    published: false,
  });
});

test('practice areas sent as repeated fields are all kept', async () => {
  const payload = createMultipartBody(pdfBytes, { title: 'Affidavit', category: 'Court' });
  payload.append('practiceAreas', 'civil');
  payload.append('practiceAreas', 'family');

  const form = await sendAs(app, editor, 'POST /editor/forms', payload);

  expect(form.practiceAreas).toEqual(['civil', 'family']);
});

test.each([
  {
    name: 'an HTML page',
    bytes: Buffer.from('<html>Not found</html>'),
    expected: formMessages.unsupportedFile,
  },
  {
    name: 'a .doc file',
    bytes: Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
    expected: formMessages.legacyWordFile,
  },
  {
    name: 'a truncated PDF',
    bytes: pdfBytes.subarray(0, -4),
    expected: commonMessages.fileIncomplete,
  },
  {
    name: 'a truncated DOCX',
    bytes: docxBytes.subarray(0, -100),
    expected: commonMessages.fileIncomplete,
  },
])('$name is refused with the cause', async ({ bytes, expected }) => {
  const response = await uploadForm(bytes);

  expect([response.statusCode, response.json().fieldErrors]).toEqual([400, { file: expected.en }]);
});

test('a file over the size limit is refused', async () => {
  const response = await uploadForm(createPdfBytes('x'.repeat(MAX_FORM_BYTES)));

  expect(response.statusCode).toBe(413);
});

test('only an editor can download an unpublished form', async () => {
  const { id, revision, fileUrl } = await createForm(app);
  await app.inject({
    method: 'PATCH',
    url: `/editor/forms/${id}`,
    headers: editor.headers,
    payload: { revision, published: false },
  });

  const responses = [await downloadFile(fileUrl, user), await downloadFile(fileUrl, editor)];

  expect(responses.map((response) => response.statusCode)).toEqual([404, 200]);
});

test('replacing a file serves the new bytes and removes the old file', async () => {
  const form = await createForm(app);

  const { fileUrl } = (await replaceFile(form.id, docxBytes, form.revision)).json();

  expect((await downloadFile(fileUrl)).rawPayload).toEqual(docxBytes);
  expect((await downloadFile(form.fileUrl)).statusCode).toBe(404);
  expect(await listStoredFiles()).not.toContain(`${form.fileId}.pdf`);
});

test.each([
  { name: 'a stale revision', bytes: docxBytes, revision: 2, expectedStatus: 409 },
  { name: 'an invalid file', bytes: Buffer.from('text'), revision: 1, expectedStatus: 400 },
])('a replacement with $name keeps the old file', async ({ bytes, revision, expectedStatus }) => {
  const form = await createForm(app);

  const response = await replaceFile(form.id, bytes, revision);

  expect(response.statusCode).toBe(expectedStatus);
  expect((await downloadFile(form.fileUrl)).rawPayload).toEqual(pdfBytes);
});

test('deleting a form removes its file and is recorded in the audit log', async () => {
  const form = await createForm(app);

  await app.inject({ method: 'DELETE', url: `/editor/forms/${form.id}`, headers: editor.headers });

  const entries = await app.db
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.targetId, form.id));
  expect(await listStoredFiles()).not.toContain(`${form.fileId}.pdf`);
  expect(entries).toContainEqual(
    expect.objectContaining({
      action: 'form.delete',
      editorId: editor.id,
      targetTitle: `${form.title} (PDF)`,
    }),
  );
});
