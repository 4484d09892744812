import { eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { advocateProfiles, type ProfileRow } from '../../db/schema/profiles.js';
import { buildSearchTerms } from '../advocates/search-terms.js';
import { lockProfile } from './queries.js';

const BATCH_SIZE = 1000;

/** PostgreSQL compares the terms, because it sorts those that it stores. */
async function listOutdatedIds(db: Database, profiles: ProfileRow[]): Promise<string[]> {
  const accountIds = sql.param(profiles.map(({ accountId }) => accountId));
  const searchTerms = sql.param(profiles.map(buildSearchTerms));
  const { rows } = await db.execute<{ id: string }>(sql`
    select id from unnest(${accountIds}::uuid[], ${searchTerms}::tsvector[]) as rebuilt (id, terms)
    join ${advocateProfiles} on ${advocateProfiles.accountId} = id
    where ${advocateProfiles.searchTerms} <> terms`);
  return rows.map(({ id }) => id);
}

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

/** Rewrites outdated search terms and returns the count of all profiles. Servers can keep running. */
export async function reindexProfiles(db: Database): Promise<number> {
  let profileCount = 0;
  let lastId: string | undefined;
  do {
    const batch = await db
      .select()
      .from(advocateProfiles)
      .where(lastId ? gt(advocateProfiles.accountId, lastId) : undefined)
      .orderBy(advocateProfiles.accountId)
      .limit(BATCH_SIZE);
    for (const accountId of await listOutdatedIds(db, batch)) await reindexProfile(db, accountId);
    profileCount += batch.length;
    lastId = batch.at(-1)?.accountId;
  } while (lastId);
  return profileCount;
}
