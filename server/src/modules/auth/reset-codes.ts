import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, not, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { accounts } from '../../db/schema/accounts.js';
import { passwordResets } from '../../db/schema/auth.js';
import { convertDevanagariDigits, normalizeLine } from '../../lib/text.js';
import { RESET_CODE_LIFETIME_MINUTES } from './messages.js';
import { hashPassword, verifyPassword } from './passwords.js';

interface ResetCode {
  accountId: string;
  codeHash: string;
}

const CODE_DIGITS = 8;
const MAX_ATTEMPTS_PER_CODE = 12;

/** Replaces the account's code and returns the new one. A short code needs a slow hash. */
export async function issueResetCode(db: Executor, accountId: string): Promise<string> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const reset = {
    codeHash: await hashPassword(code),
    attemptCount: 0,
    expiresAt: sql`now() + make_interval(mins => ${RESET_CODE_LIFETIME_MINUTES})`,
  };
  await db
    .insert(passwordResets)
    .values({ accountId, ...reset })
    .onConflictDoUpdate({ target: passwordResets.accountId, set: reset });
  return code;
}

/** Counts one attempt and returns the stored code if `typedCode` matches it. */
export async function verifyResetCode(
  db: Executor,
  email: string,
  typedCode: string,
): Promise<ResetCode | undefined> {
  const { accountId, codeHash, attemptCount, expiresAt } = passwordResets;
  const [resetCode] = await db
    .update(passwordResets)
    .set({ attemptCount: sql`${attemptCount} + 1` })
    .from(accounts)
    .where(
      and(
        eq(accounts.id, accountId),
        eq(accounts.email, email),
        not(accounts.deletionRequested),
        gt(expiresAt, sql`now()`),
        lt(attemptCount, MAX_ATTEMPTS_PER_CODE),
      ),
    )
    .returning({ accountId, codeHash });
  const code = convertDevanagariDigits(normalizeLine(typedCode)).replace(/[\s-]/g, '');
  const isMatch = await verifyPassword(resetCode?.codeHash, code);
  return isMatch ? resetCode : undefined;
}

/** Returns false if a concurrent request has already used or replaced the code. */
export async function consumeResetCode(
  db: Executor,
  { accountId, codeHash }: ResetCode,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(passwordResets)
    .where(and(eq(passwordResets.accountId, accountId), eq(passwordResets.codeHash, codeHash)));
  return rowCount === 1;
}

export async function revokeResetCode(db: Executor, accountId: string): Promise<void> {
  await db.delete(passwordResets).where(eq(passwordResets.accountId, accountId));
}
