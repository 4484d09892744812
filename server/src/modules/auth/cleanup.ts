import { lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { knownAddresses, passwordResets, sessions, throttles } from '../../db/schema/auth.js';

export async function deleteExpiredAuthRows(db: Database): Promise<void> {
  for (const table of [sessions, passwordResets, throttles, knownAddresses]) {
    await db.delete(table).where(lt(table.expiresAt, sql`now()`));
  }
}
