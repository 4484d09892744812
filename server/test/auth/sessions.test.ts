import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { sessions } from '../../src/db/schema/auth.js';
import { deleteExpiredRows } from '../../src/db/cleanup.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { isSessionActive } from '../support/auth.js';

const app = await createTestApp();

async function expireSessions(accountId: string) {
  await app.db
    .update(sessions)
    .set({ expiresAt: new Date(0) })
    .where(eq(sessions.accountId, accountId));
}

test('signing out ends only the current session', async () => {
  const { id, token, headers } = await createAccount(app);
  const otherToken = await createSession(app.db, id);

  await app.inject({ method: 'POST', url: '/auth/logout', headers });

  expect([await isSessionActive(app, token), await isSessionActive(app, otherToken)]).toEqual([
    false,
    true,
  ]);
});

test('signing out other devices keeps only the current session', async () => {
  const { id, token, headers } = await createAccount(app);
  const otherToken = await createSession(app.db, id);

  await app.inject({ method: 'DELETE', url: '/me/sessions/others', headers });

  expect([await isSessionActive(app, token), await isSessionActive(app, otherToken)]).toEqual([
    true,
    false,
  ]);
});

test('an expired session is answered with 401', async () => {
  const { id, headers } = await createAccount(app);
  await expireSessions(id);

  const response = await app.inject({ url: '/me', headers });

  expect(response.statusCode).toBe(401);
});

test('the stored value of a token does not sign in', async () => {
  const { id } = await createAccount(app);

  const [session] = await app.db.select().from(sessions).where(eq(sessions.accountId, id));

  expect(await isSessionActive(app, session!.tokenHash)).toBe(false);
});

test('cleanup deletes expired sessions and keeps the others', async () => {
  const { id } = await createAccount(app);
  await expireSessions(id);
  await createSession(app.db, id);

  await deleteExpiredRows(app.db);

  expect(await app.db.$count(sessions, eq(sessions.accountId, id))).toBe(1);
});

test.each([
  [25, 30],
  [85, 5],
])('use of a session that is %i days old leaves it %i days', async (ageDays, expectedDays) => {
  const { id, headers } = await createAccount(app);
  await app.db
    .update(sessions)
    .set({
      createdAt: sql`now() - make_interval(days => ${ageDays})`,
      expiresAt: sql`now() + interval '1 day'`,
    })
    .where(eq(sessions.accountId, id));

  await app.inject({ url: '/me', headers });

  const remainingDays = sql`(extract(epoch from ${sessions.expiresAt} - now()) / 86400)::int`;
  expect(
    await app.db.select({ remainingDays }).from(sessions).where(eq(sessions.accountId, id)),
  ).toEqual([{ remainingDays: expectedDays }]);
});
