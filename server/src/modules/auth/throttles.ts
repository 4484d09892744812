import { hash } from 'node:crypto';
import { normalizeIP } from '@fastify/rate-limit';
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

interface Counter {
  attemptCount: number;
  remainingSeconds: number;
}

const WINDOW_SECONDS = 600;
const KNOWN_ADDRESS_LIFETIME = sql`interval '90 days'`;

// `perAddress` is below `perAccount`, so that an attacker at one address cannot lock an account.
const LIMITS = {
  password: { perAddress: 10, perAccount: 15 },
  resetCode: { perAddress: 10, perAccount: 15 },
  resetMail: { perAddress: 5, perAccount: 8 },
};
type Action = keyof typeof LIMITS;

export const MAX_CREDENTIAL_CHANGES = 10;

// Password attempts that each network may make on an account whose `perAccount` is exhausted.
const RESERVED_PASSWORD_ATTEMPTS = 3;
const RESERVE_WINDOW_SECONDS = 24 * 60 * 60;
// One customer can obtain a /48, which has 65,536 /64 prefixes. An IPv4 network is one address.
const IPV6_NETWORK_PREFIX_LENGTH = 48;

function hashKey(...parts: string[]): string {
  return hash('sha256', JSON.stringify(parts));
}

async function incrementCounter(
  db: Executor,
  keyHash: string,
  windowSeconds: number,
): Promise<Counter> {
  const windowEnd = sql`now() + make_interval(secs => ${windowSeconds})`;
  const isExpired = sql`${throttles.expiresAt} <= now()`;
  return getOnlyRow(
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
}

function assertWithinLimit({ attemptCount, remainingSeconds }: Counter, limit: number): void {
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

/** Returns false once the network of `address` has no reserved attempt left. */
async function consumeReservedAttempt(db: Executor, { email, address }: Attempt): Promise<boolean> {
  const keyHash = hashKey('reserve', email, normalizeIP(address, IPV6_NETWORK_PREFIX_LENGTH));
  const { attemptCount } = await incrementCounter(db, keyHash, RESERVE_WINDOW_SECONDS);
  return attemptCount <= RESERVED_PASSWORD_ATTEMPTS;
}

export async function throttleAddress(
  db: Executor,
  address: string,
  limitPerMinute: number,
): Promise<void> {
  assertWithinLimit(await incrementCounter(db, hashKey('address', address), 60), limitPerMinute);
}

/** Each change of password or email sends a mail to an address that may be someone else's. */
export async function throttleCredentialChange(db: Executor, accountId: string): Promise<void> {
  const keyHash = hashKey('credentialChange', accountId);
  assertWithinLimit(await incrementCounter(db, keyHash, WINDOW_SECONDS), MAX_CREDENTIAL_CHANGES);
}

/**
 * Counts an attempt before it is checked, so that parallel guesses count too. An attacker with
 * several addresses can keep `perAccount` exhausted, so known addresses and reserved password
 * attempts are exempt from it.
 */
export async function throttleAttempt(
  db: Executor,
  action: Action,
  attempt: Attempt,
): Promise<void> {
  const { email, address } = attempt;
  const { perAddress, perAccount } = LIMITS[action];
  const addressCounter = await incrementCounter(
    db,
    hashKey(action, email, address),
    WINDOW_SECONDS,
  );
  assertWithinLimit(addressCounter, perAddress);
  if (await isKnownAddress(db, attempt)) return;

  const accountCounter = await incrementCounter(db, hashKey(action, email), WINDOW_SECONDS);
  const needsReserve = action === 'password' && accountCounter.attemptCount > perAccount;
  if (needsReserve && (await consumeReservedAttempt(db, attempt))) return;
  assertWithinLimit(accountCounter, perAccount);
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

/** Known addresses are keyed by email, so they would also apply to that email's next account. */
export async function deleteKnownAddresses(db: Executor, accountId: string): Promise<void> {
  await db.delete(knownAddresses).where(eq(knownAddresses.accountId, accountId));
}
