import { eq } from 'drizzle-orm';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { accounts } from '../../src/db/schema/accounts.js';
import { auditEntries } from '../../src/db/schema/audit.js';
import { encodeCursor } from '../../src/lib/pagination.js';
import { MAX_MATCHED_ACCOUNT_COUNT } from '../../src/modules/audit/queries.js';
import { recordAuditEntry } from '../../src/modules/audit/service.js';
import { createAccount, createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createListedAdvocate } from '../support/profiles.js';
import { createOpenReport } from '../support/reports.js';
import { sendAs } from '../support/send.js';

const app = await createTestApp();
const editor = await createEditor(app);

beforeEach(async () => {
  await app.db.delete(auditEntries);
});

async function getAuditPage(query: Record<string, string> = {}) {
  return (await app.inject({ url: '/editor/audit', query, headers: editor.headers })).json();
}

async function listActions(query: Record<string, string>): Promise<string[]> {
  const { items } = await getAuditPage(query);
  return items.map(({ action }: { action: string }) => action).sort();
}

test('an entry names the editor and the account acted on', async () => {
  const advocate = await createAccount(app, { name: 'Meera Iyer' });
  await recordAuditEntry(app.db, {
    editorId: editor.id,
    action: 'profile.approve',
    targetId: advocate.id,
  });

  expect((await getAuditPage()).items).toMatchObject([
    { action: 'profile.approve', editorName: editor.name, targetTitle: 'Meera Iyer' },
  ]);
});

test('an entry outlives an erased account without its name', async () => {
  const { id } = await createEditor(app);
  await recordAuditEntry(app.db, { editorId: id, action: 'profile.approve', targetId: id });

  await app.db.delete(accounts).where(eq(accounts.id, id));

  expect((await getAuditPage()).items).toMatchObject([{ editorName: null, targetTitle: null }]);
});

test("a report's entry gives its outcome, its reason and the reported account", async () => {
  const { url, advocate } = await createOpenReport(app, 'user');

  await sendAs(app, editor, `POST ${url}/resolve`, { status: 'upheld' });

  expect((await getAuditPage()).items).toMatchObject([
    { reportStatus: 'upheld', reportReason: 'spam', targetTitle: advocate.name },
  ]);
});

test("a report's outcome outlives the erased account", async () => {
  const { url, advocate } = await createOpenReport(app, 'user');
  await sendAs(app, editor, `POST ${url}/resolve`, { status: 'dismissed' });

  await app.db.delete(accounts).where(eq(accounts.id, advocate.id));

  expect((await getAuditPage()).items).toMatchObject([
    { reportStatus: 'dismissed', targetTitle: null },
  ]);
});

test('the log does not tell an editor that a report was about them', async () => {
  const { url } = await createOpenReport(app, 'advocate', { user: editor });

  await sendAs(app, await createEditor(app), `POST ${url}/resolve`, { status: 'upheld' });

  expect((await getAuditPage()).items).toEqual([]);
});

test.each<[Record<string, string>, string[]]>([
  [{ kind: 'act' }, ['act.update']],
  [{ q: 'IYER' }, ['account.suspend']],
  [{ q: 'esha' }, ['account.suspend', 'blog.publish']],
  [{ q: ' tenant’s  Nair ' }, ['blog.publish']],
  [{ q: 'rent', kind: 'blog' }, ['blog.publish']],
  [{ q: '%' }, []],
])('the query %j finds %j', async (query, expectedActions) => {
  const { id } = await createAccount(app, { name: 'Meera Iyer' });
  await app.db.insert(auditEntries).values([
    { action: 'account.suspend', editorId: editor.id, targetId: id },
    { action: 'act.update', targetTitle: 'Rent Act' },
    { action: 'blog.publish', editorId: editor.id, targetTitle: "A tenant's rent" },
  ]);

  expect(await listActions(query)).toEqual(expectedActions);
});

async function recordApproval(): Promise<void> {
  const { id } = await createListedAdvocate(app, {
    displayName: 'Deepa Kulkarni',
    enrolmentNo: 'MAH/4512/2013',
  });
  onTestFinished(async () => void (await app.db.delete(accounts).where(eq(accounts.id, id))));
  await app.db.update(accounts).set({ name: 'Deepa Rao' }).where(eq(accounts.id, id));
  await recordAuditEntry(app.db, { editorId: editor.id, action: 'profile.approve', targetId: id });
}

test("a profile's entry gives the name that the queue shows", async () => {
  await recordApproval();

  expect((await getAuditPage()).items).toMatchObject([{ targetTitle: 'Deepa Kulkarni' }]);
});

test.each(['Deepa Kulkarni', 'Deepa Rao', 'mah/4512'])('%j finds a profile', async (q) => {
  await recordApproval();

  expect((await getAuditPage({ q })).items).toHaveLength(1);
});

test('a name that very many accounts share finds a profile', async () => {
  await app.db.insert(accounts).values(
    Array.from({ length: MAX_MATCHED_ACCOUNT_COUNT + 1 }, (_, index) => ({
      email: `namesake-${index}@example.com`,
      name: 'Anil Kulkarni',
      passwordHash: '',
      role: 'user' as const,
    })),
  );
  await recordApproval();

  expect((await getAuditPage({ q: 'Kulkarni' })).items).toHaveLength(1);
});

test("a reported account's name finds the report's entry", async () => {
  const { url, advocate } = await createOpenReport(app, 'user');
  await sendAs(app, advocate, 'PATCH /me', { name: 'Zubin Wadia' });
  await sendAs(app, editor, `POST ${url}/resolve`, { status: 'upheld' });

  expect(await listActions({ q: 'Zubin' })).toEqual(['report.resolve']);
});

test.each([
  ['IPC', ['mappings.import']],
  ['bns', ['act.update', 'mappings.import']],
  ['103 BNS', ['act.update']],
])("an act's short name in %j finds %j", async (q, expectedActions) => {
  await app.db.insert(auditEntries).values([
    { action: 'act.update', targetTitle: 'Section 103, Bharatiya Nyaya Sanhita, 2023' },
    { action: 'act.publish', targetTitle: 'Bharatiya Nagarik Suraksha Sanhita, 2023' },
    { action: 'mappings.import', targetTitle: 'Indian Penal Code → Bharatiya Nyaya Sanhita' },
  ]);

  expect(await listActions({ q })).toEqual(expectedActions);
});

test('a search ignores the zero-width joiners of a Hindi keyboard', async () => {
  await app.db.insert(auditEntries).values({ action: 'act.update', targetTitle: 'साक्\u200Dष्य' });

  expect((await getAuditPage({ q: 'साक्ष्य' })).items).toHaveLength(1);
});

test('paging returns each entry once when their timestamps are equal', async () => {
  const titles = ['A', 'B', 'C', 'D'];
  await app.db
    .insert(auditEntries)
    .values(titles.map((targetTitle) => ({ action: 'blog.create' as const, targetTitle })));

  const firstPage = await getAuditPage({ limit: '2' });
  const lastPage = await getAuditPage({ limit: '2', cursor: firstPage.nextCursor });

  const listedTitles = [...firstPage.items, ...lastPage.items].map((item) => item.targetTitle);
  expect([listedTitles.sort(), lastPage.nextCursor]).toEqual([titles, null]);
});

test.each([
  ['is not JSON', 'garbage'],
  ['has the wrong shape', encodeCursor({ offset: 3 })],
  ['has a time out of range', encodeCursor([1e18, editor.id])],
])('a cursor that %s is refused', async (_description, cursor) => {
  expect((await getAuditPage({ cursor })).fieldErrors).toHaveProperty('cursor');
});
