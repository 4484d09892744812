import { hash } from 'node:crypto';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { getOnlyRow } from '../../db/rows.js';
import { knownAddresses, throttles } from '../../db/schema/auth.js';
import { ApiError } from '../../lib/api-error.js';
import { messages } from './messages.js';

/** Who is trying to act on which account. The account need not exist. */
export interface Attempt {
  email: string;
  address: string;
}

const WINDOW_SECONDS = 600;
const KNOWN_ADDRESS_LIFETIME = sql`interval '90 days'`;

// `perAddress` is below `perAccount`, so that a stranger at one address cannot lock an account.
const LIMITS = {
  password: { perAddress: 10, perAccount: 15 },
  resetCode: { perAddress: 10, perAccount: 15 },
  resetMail: { perAddress: 5, perAccount: 8 },
};
type Action = keyof typeof LIMITS;

function hashKey(...parts: string[]): string {
  return hash('sha256', JSON.stringify(parts));
}

async function incrementCounter(
  db: Executor,
  keyHash: string,
  limit: number,
  windowSeconds: number,
): Promise<void> {
  const windowEnd = sql`now() + make_interval(secs => ${windowSeconds})`;
  const isExpired = sql`${throttles.expiresAt} <= now()`;
  const { attemptCount, remainingSeconds } = getOnlyRow(
    await db
      .insert(throttles)
      .values({ keyHash, attemptCount: 1, expiresAt: windowEnd })
      .onConflictDoUpdate({
        target: throttles.keyHash,
        set: {
          attemptCount: sql`case when ${isExpired} then 1 else ${throttles.attemptCount} + 1 end`,
          expiresAt: sql`case when ${isExpired} then ${windowEnd} else ${throttles.expiresAt} end`,
        },
      })
      .returning({
        attemptCount: throttles.attemptCount,
        remainingSeconds: sql<number>`greatest(1, extract(epoch from ${throttles.expiresAt} - now()))::int`,
      }),
  );
  if (attemptCount > limit) {
    const message = messages.tooManyAttempts(Math.ceil(remainingSeconds / 60));
    throw new ApiError(429, 'rate_limited', message).withRetryAfter(remainingSeconds);
  }
}

async function isKnownAddress(db: Executor, { email, address }: Attempt): Promise<boolean> {
  const matchCount = await db.$count(
    knownAddresses,
    and(
      eq(knownAddresses.keyHash, hashKey(email, address)),
      gt(knownAddresses.expiresAt, sql`now()`),
    ),
  );
  return matchCount > 0;
}

export async function throttleAddress(
  db: Executor,
  address: string,
  limitPerMinute: number,
): Promise<void> {
  await incrementCounter(db, hashKey('address', address), limitPerMinute, 60);
}

/**
 * Counts an attempt before it is checked, so that parallel guesses count too. A known address is
 * exempt from the account's limit, which strangers at several addresses could keep exhausted.
 */
export async function throttleAttempt(
  db: Executor,
  action: Action,
  attempt: Attempt,
): Promise<void> {
  const { email, address } = attempt;
  const { perAddress, perAccount } = LIMITS[action];
  await incrementCounter(db, hashKey(action, email, address), perAddress, WINDOW_SECONDS);
  if (await isKnownAddress(db, attempt)) return;
  await incrementCounter(db, hashKey(action, email), perAccount, WINDOW_SECONDS);
}

/** Clears the counters of an address whose user has proved their identity, and marks it as known. */
export async function recordSuccessfulAttempt(
  db: Executor,
  accountId: string,
  { email, address }: Attempt,
): Promise<void> {
  const keyHashes = Object.keys(LIMITS).map((action) => hashKey(action, email, address));
  await db.delete(throttles).where(inArray(throttles.keyHash, keyHashes));
  const expiresAt = sql`now() + ${KNOWN_ADDRESS_LIFETIME}`;
  await db
    .insert(knownAddresses)
    .values({ accountId, keyHash: hashKey(email, address), expiresAt })
    .onConflictDoUpdate({ target: knownAddresses.keyHash, set: { expiresAt } });
}
