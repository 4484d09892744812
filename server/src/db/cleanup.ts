import { lt, sql } from 'drizzle-orm';
import type { Database } from './client.js';
import { knownAddresses, passwordResets, sessions, throttles } from './schema/auth.js';
import { idempotencyKeys } from './schema/idempotency.js';

export async function deleteExpiredRows(db: Database): Promise<void> {
  for (const table of [sessions, passwordResets, throttles, knownAddresses, idempotencyKeys]) {
    await db.delete(table).where(lt(table.expiresAt, sql`now()`));
  }
}
