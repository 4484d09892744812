import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql, type SQL } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { withDatabase } from '../../src/db/client.js';
import { assertMigrated, migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/db/migrate.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import { TEST_PASSWORD } from '../support/accounts.js';
import { createTestApp, createTestDatabase } from '../support/app.js';
import { postLogin } from '../support/auth.js';
import { onFileFinished } from '../support/cleanup.js';

/** Rows as the server wrote them when each migration was the newest. */
const ROWS_BY_MIGRATION: Record<string, SQL> = {
  '0001_accounts': sql`
    insert into accounts (email, name, role, password_hash)
    select role || '@example.test', role, role, ${await hashPassword(TEST_PASSWORD)}
    from unnest(enum_range(null::account_role)) as role`,
  '0002_throttles_and_deletions': sql`
    insert into advocate_profiles (account_id, display_name)
    select id, 'Meera Kulkarni' from accounts where role = 'advocate';
    insert into acts (title, title_key, year) values ('Sample Act', 'sample act', 2020);
    insert into act_sections (act_id, number, number_key, heading, text, "order")
    select id, '1', '1', 'Short title', 'Sample text.', 1 from acts`,
  '0003_blogs_forms_and_bookmarks': sql`
    insert into bookmarks (account_id, kind, target_id)
    select accounts.id, 'section', act_sections.id from accounts, act_sections`,
  '0006_requests': sql`
    insert into contact_requests (user_id, advocate_id, advocate_name, subject, message, preferred_method)
    select id, account_id, display_name, 'Deposit', 'The deposit was not returned.', 'email'
    from accounts, advocate_profiles where role = 'user'`,
};

async function migrateUpTo(databaseUrl: string, lastTag: string) {
  const directory = await mkdtemp(join(tmpdir(), 'pairvi-migrations-'));
  onFileFinished(() => rm(directory, { recursive: true }));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  journal.entries = journal.entries.filter(({ tag }: { tag: string }) => tag <= lastTag);
  await writeFile(journalPath, JSON.stringify(journal));
  await migrateDatabase(databaseUrl, directory);
}

test('data written under each schema since the first is served after migration', async () => {
  const databaseUrl = await createTestDatabase();
  for (const [tag, insertRows] of Object.entries(ROWS_BY_MIGRATION)) {
    await migrateUpTo(databaseUrl, tag);
    await withDatabase((db) => db.execute(insertRows), databaseUrl);
  }

  await migrateDatabase(databaseUrl);

  const app = await createTestApp({ DATABASE_URL: databaseUrl });
  const { token } = (await postLogin(app, 'advocate@example.test')).json();
  const response = await app.inject({
    url: '/me/export',
    headers: { authorization: `Bearer ${token}` },
  });
  expect(response.json()).toMatchObject({
    profile: { displayName: 'Meera Kulkarni' },
    bookmarks: [{ kind: 'section' }],
    requests: [{ subject: 'Deposit' }],
  });
});

test.each([
  ['profile.revoke', { action: 'revoke', decidedAt: expect.stringMatching(/^2026-03-15/) }],
  ['profile.approve', { action: 'reject', decidedAt: expect.stringMatching(/^2026-04-15/) }],
])(
  'a rejected profile last audited as %s keeps its reason',
  async (auditAction, expectedDecision) => {
    const databaseUrl = await createTestDatabase();
    await migrateUpTo(databaseUrl, '0012_blog_author_names');
    const insertRows = sql`
    with account as (
      insert into accounts (email, name, role, password_hash)
      values ('advocate@example.test', 'Meera', 'advocate', '') returning id
    ), profile as (
      insert into advocate_profiles (account_id, display_name, status, rejection_reason, updated_at)
      select id, 'Meera', 'rejected', 'Misconduct.', '2026-04-15T10:00Z' from account
    )
    insert into audit_entries (action, target_id, created_at)
    select ${auditAction}, id, '2026-03-15T10:00Z' from account`;
    await withDatabase((db) => db.execute(insertRows), databaseUrl);

    await migrateDatabase(databaseUrl);

    const selectDecisions = sql`select decisions from advocate_profiles`;
    const { rows } = await withDatabase((db) => db.execute(selectDecisions), databaseUrl);
    expect(rows).toEqual([
      { decisions: [{ ...expectedDecision, reason: 'Misconduct.', snapshot: null }] },
    ]);
  },
);

test("an audit entry gains its report's reason and outcome", async () => {
  const databaseUrl = await createTestDatabase();
  await migrateUpTo(databaseUrl, '0012_blog_author_names');
  const insertReport = sql`
    insert into reports (request_id, reporter_side, reason, last_sequence, status)
    select id, 'user', 'fraud', 1, 'upheld' from contact_requests;
    insert into audit_entries (action, target_id) select 'report.resolve', id from reports`;
  for (const insertRows of [...Object.values(ROWS_BY_MIGRATION), insertReport]) {
    await withDatabase((db) => db.execute(insertRows), databaseUrl);
  }

  await migrateDatabase(databaseUrl);

  const selectOutcomes = sql`select report_reason, report_status from audit_entries`;
  const { rows } = await withDatabase((db) => db.execute(selectOutcomes), databaseUrl);
  expect(rows).toEqual([{ report_reason: 'fraud', report_status: 'upheld' }]);
});

test('two instances can migrate at the same time', async () => {
  const databaseUrl = await createTestDatabase();

  await Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);

  await expect(withDatabase(assertMigrated, databaseUrl)).resolves.toBeUndefined();
});

test('a database with pending migrations is refused with the command to run', async () => {
  const databaseUrl = await createTestDatabase();
  await migrateUpTo(databaseUrl, '0001_accounts');

  await expect(withDatabase(assertMigrated, databaseUrl)).rejects.toThrow('run migrate');
});
