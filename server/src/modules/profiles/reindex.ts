import { eq, gt } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { advocateProfiles } from '../../db/schema/profiles.js';
import { buildSearchTerms } from '../advocates/search-terms.js';
import { lockProfile } from './queries.js';

const BATCH_SIZE = 1000;

async function reindexProfile(db: Database, accountId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const profile = await lockProfile(tx, accountId);
    if (!profile) return;
    await tx
      .update(advocateProfiles)
      .set({ searchTerms: buildSearchTerms(profile) })
      .where(eq(advocateProfiles.accountId, accountId));
  });
}

/** Rebuilds every profile's search terms and returns the profile count. Servers can keep running. */
export async function reindexProfiles(db: Database): Promise<number> {
  let profileCount = 0;
  let lastId: string | undefined;
  do {
    const batch = await db
      .select({ accountId: advocateProfiles.accountId })
      .from(advocateProfiles)
      .where(lastId ? gt(advocateProfiles.accountId, lastId) : undefined)
      .orderBy(advocateProfiles.accountId)
      .limit(BATCH_SIZE);
    for (const { accountId } of batch) await reindexProfile(db, accountId);
    profileCount += batch.length;
    lastId = batch.at(-1)?.accountId;
  } while (lastId);
  return profileCount;
}
