import { expect, test } from 'vitest';
import { createTestApp } from '../support/app.js';
import {
  createPersonWithData,
  findPersonalValues,
  PERSONAL_VALUES,
} from '../support/personal-data.js';
import { sendAs } from '../support/send.js';

const app = await createTestApp();
const { person, editor } = await createPersonWithData(app);
const exportedData = await sendAs(app, person, 'GET /me/export');

test('the export holds everything that the person entered', () => {
  expect(findPersonalValues(JSON.stringify(exportedData))).toEqual(Object.keys(PERSONAL_VALUES));
});

test("the export holds the person's consent, sessions, bookmarks and editor actions", () => {
  expect(exportedData).toMatchObject({
    account: { consentVersion: expect.any(String) },
    sessions: [{ createdAt: expect.any(String) }],
    bookmarks: [{ kind: 'blog' }],
    editorActions: expect.arrayContaining([expect.objectContaining({ action: 'blog.publish' })]),
  });
});

test('the export holds no password or token hash', () => {
  expect(JSON.stringify(exportedData)).not.toMatch(/hash|argon2/i);
});

test("another account's export holds none of the person's data", async () => {
  const otherData = await sendAs(app, editor, 'GET /me/export');

  expect(findPersonalValues(JSON.stringify(otherData))).toEqual([]);
});
