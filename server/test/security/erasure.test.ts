import { readdir } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestApp } from '../support/app.js';
import {
  createPersonWithData,
  findPersonalValues,
  PERSONAL_VALUES,
} from '../support/personal-data.js';
import { sendAs } from '../support/send.js';

const app = await createTestApp();

/** Returns every row of every table that the catalogue lists, and every path in storage. */
async function dumpDatabaseAndStorage() {
  const tables = await app.db.execute<{ name: string }>(
    sql`select relid::regclass as name from pg_stat_user_tables`,
  );
  const rowsByTable: Record<string, string> = {};
  for (const { name } of tables.rows) {
    rowsByTable[name] = JSON.stringify((await app.db.execute(sql.raw(`table ${name}`))).rows);
  }
  const paths = await readdir(app.config.storageDirectory, { recursive: true });
  return { rowsByTable, databaseText: Object.values(rowsByTable).join(), paths };
}

const { person, editor, client, colleague } = await createPersonWithData(app);
const dumpBefore = await dumpDatabaseAndStorage();
const deletion = await sendAs(app, person, 'POST /me/deletion');
const directoryAfterRequest = await sendAs(app, editor, 'GET /advocates');
await sendAs(app, editor, `POST /editor/deletions/${deletion.id}/complete`);
const dumpAfter = await dumpDatabaseAndStorage();

test('before erasure the dump holds every personal value', () => {
  expect(findPersonalValues(dumpBefore.databaseText)).toEqual(Object.keys(PERSONAL_VALUES));
});

test('the deletion request alone takes the profile out of the directory', () => {
  expect(directoryAfterRequest.items).toMatchObject([{ accountId: colleague.id }]);
});

test('after erasure the dump holds no personal value', () => {
  expect(findPersonalValues(dumpAfter.databaseText)).toEqual([]);
});

test("only the audit log keeps the account's id", () => {
  const tableNames = Object.keys(dumpAfter.rowsByTable).filter((name) =>
    dumpAfter.rowsByTable[name]?.includes(person.id),
  );

  expect(tableNames).toEqual(['audit_entries']);
});

test('erasure removes the photo, its thumbnail and the certificate', () => {
  const fileCountBefore = dumpBefore.paths.filter((path) => /\.(jpg|pdf)$/.test(path)).length;

  expect([fileCountBefore, dumpAfter.paths]).toEqual([3, ['accounts']]);
});

test.each([
  ['GET /requests/mine', client],
  ['GET /blocks', client],
  ['GET /inbox', colleague],
  ['GET /editor/reports', editor],
])('%s still works for the other party', async (route, account) => {
  expect((await sendAs(app, account, route)).items).toEqual([]);
});
