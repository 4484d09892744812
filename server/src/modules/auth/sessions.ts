import { hash, randomBytes } from 'node:crypto';
import { and, eq, gt, ne, not, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../db/client.js';
import { accounts } from '../../db/schema/accounts.js';
import { sessions } from '../../db/schema/auth.js';
import type { Caller } from '../../lib/caller.js';

const TOKEN_BYTES = 32;
const SESSION_LIFETIME = sql`interval '30 days'`;

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(db: Executor, accountId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db.insert(sessions).values({
    tokenHash: hashToken(token),
    accountId,
    expiresAt: sql`now() + ${SESSION_LIFETIME}`,
  });
  return token;
}

/** The lookup runs on every request and is never cached, so an ended session fails at once. */
export function prepareSessionLookup(
  db: Database,
): (tokenHash: string) => Promise<Caller | undefined> {
  const { id, email, name, role, isEditor } = accounts;
  const query = db
    .select({ id, email, name, role, isEditor })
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
  return async (tokenHash) => (await query.execute({ tokenHash }))[0];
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
