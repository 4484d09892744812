import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { getOnlyRow } from '../../db/rows.js';
import { accounts, type AccountRow } from '../../db/schema/accounts.js';
import type { Caller } from '../../lib/caller.js';

export async function getAccount(db: Executor, caller: Caller): Promise<AccountRow> {
  return getOnlyRow(await db.select().from(accounts).where(eq(accounts.id, caller.id)));
}
