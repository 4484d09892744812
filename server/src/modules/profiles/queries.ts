import { eq, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { prepareOnce } from '../../db/prepared.js';
import { getOnlyRow } from '../../db/rows.js';
import { accounts } from '../../db/schema/accounts.js';
import { advocateProfiles, type ProfileRow } from '../../db/schema/profiles.js';
import type { Caller } from '../../lib/caller.js';

const getProfileQuery = prepareOnce((db) =>
  db
    .select()
    .from(advocateProfiles)
    .where(eq(advocateProfiles.accountId, sql.placeholder('accountId')))
    .prepare('find_profile'),
);

export async function findProfile(
  db: Executor,
  accountId: string,
): Promise<ProfileRow | undefined> {
  const [profile] = await getProfileQuery(db).execute({ accountId });
  return profile;
}

const getPhotoAccessQuery = prepareOnce((db) =>
  db
    .select({ visible: advocateProfiles.visible, photoId: advocateProfiles.photoId })
    .from(advocateProfiles)
    .where(eq(advocateProfiles.accountId, sql.placeholder('accountId')))
    .prepare('find_photo_access'),
);

/** Runs for every thumbnail of a list, so it reads no other column. */
export async function findPhotoAccess(
  db: Executor,
  accountId: string,
): Promise<Pick<ProfileRow, 'visible' | 'photoId'> | undefined> {
  const [access] = await getPhotoAccessQuery(db).execute({ accountId });
  return access;
}

/**
 * Returns false once deletion is requested. The lock makes a concurrent deletion request wait, so
 * that a write in progress cannot list a profile which that request has hidden.
 */
export async function lockActiveAccount(tx: Transaction, accountId: string): Promise<boolean> {
  const [account] = await tx
    .select({ deletionRequested: accounts.deletionRequested })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('share');
  return account?.deletionRequested === false;
}

/** Serialises an advocate's saves and an editor's decisions on one profile. */
export async function lockProfile(
  tx: Transaction,
  accountId: string,
): Promise<ProfileRow | undefined> {
  const [profile] = await tx
    .select()
    .from(advocateProfiles)
    .where(eq(advocateProfiles.accountId, accountId))
    .for('no key update');
  return profile;
}

export async function insertDraftIfMissing(db: Executor, caller: Caller): Promise<void> {
  await db
    .insert(advocateProfiles)
    .values({ accountId: caller.id, displayName: caller.name })
    .onConflictDoNothing();
}

export async function updateProfile(
  tx: Transaction,
  accountId: string,
  changes: Partial<ProfileRow>,
): Promise<ProfileRow> {
  return getOnlyRow(
    await tx
      .update(advocateProfiles)
      .set({ ...changes, updatedAt: new Date() })
      .where(eq(advocateProfiles.accountId, accountId))
      .returning(),
  );
}

/** Changes nothing for an account without a profile. */
export async function hideProfile(tx: Transaction, accountId: string): Promise<void> {
  await tx
    .update(advocateProfiles)
    .set({ visible: false })
    .where(eq(advocateProfiles.accountId, accountId));
}
