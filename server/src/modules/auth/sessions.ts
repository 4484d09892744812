import { hash, randomBytes } from 'node:crypto';
import { and, eq, gt, ne, not, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../db/client.js';
import { accounts } from '../../db/schema/accounts.js';
import { sessions } from '../../db/schema/auth.js';
import type { Caller } from '../../lib/caller.js';

const TOKEN_BYTES = 32;
const INACTIVITY_TIMEOUT = sql`interval '30 days'`;
const MAX_LIFETIME = sql`interval '90 days'`;

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(db: Executor, accountId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db.insert(sessions).values({
    tokenHash: hashToken(token),
    accountId,
    expiresAt: sql`now() + ${INACTIVITY_TIMEOUT}`,
  });
  return token;
}

/** The lookup runs on every request and is never cached, so an ended session fails at once. */
export function prepareSessionLookup(
  db: Database,
): (tokenHash: string) => Promise<(Caller & { suspended: boolean }) | undefined> {
  const { id, email, name, role, isEditor, suspended } = accounts;
  const renewedExpiry = sql`least(now() + ${INACTIVITY_TIMEOUT}, ${sessions.createdAt} + ${MAX_LIFETIME})`;
  // Renewing at most once a day keeps reads free of writes.
  const isRenewalDue = sql<boolean>`${sessions.expiresAt} < ${renewedExpiry} - interval '1 day'`;
  const query = db
    .select({ account: { id, email, name, role, isEditor, suspended }, isRenewalDue })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql`now()`),
        not(accounts.deletionRequested),
      ),
    )
    .prepare('find_session_account');

  return async (tokenHash) => {
    const [session] = await query.execute({ tokenHash });
    if (session?.isRenewalDue) {
      await db
        .update(sessions)
        .set({ expiresAt: renewedExpiry })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return session?.account;
  };
}

export async function endSession(db: Executor, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function endAllSessions(db: Executor, accountId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.accountId, accountId));
}

export async function endOtherSessions(
  db: Executor,
  accountId: string,
  currentTokenHash: string,
): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.accountId, accountId), ne(sessions.tokenHash, currentTokenHash)));
}

export async function endSessionsOfAllAccounts(db: Executor): Promise<void> {
  await db.delete(sessions);
}
