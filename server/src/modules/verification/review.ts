import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { accounts } from '../../db/schema/accounts.js';
import { advocateProfiles, type ProfileRow } from '../../db/schema/profiles.js';
import type { Caller } from '../../lib/caller.js';
import { toProfile } from '../profiles/responses.js';
import { createProfileNotFoundError } from '../profiles/service.js';
import { getReportHistory } from '../reports/history.js';
import { listChangesSinceApproval, listChangesSinceRefusal } from './changes.js';
import { filterDuplicates, listDuplicateCandidates } from './duplicates.js';
import { findNextPendingId } from './queue.js';
import type { ProfileReview, ProfileSummary } from './schemas.js';

const MAX_DUPLICATES = 20;

async function listDuplicates(db: Database, profile: ProfileRow): Promise<ProfileSummary[]> {
  const candidates = await listDuplicateCandidates(db, [profile]);
  return filterDuplicates(profile, candidates).slice(0, MAX_DUPLICATES).map(toProfile);
}

export async function getProfileReview(
  db: Database,
  editor: Caller,
  accountId: string,
): Promise<ProfileReview> {
  const [row] = await db
    .select({
      profile: advocateProfiles,
      accountName: accounts.name,
      accountEmail: accounts.email,
      accountLanguage: accounts.language,
    })
    .from(advocateProfiles)
    .innerJoin(accounts, eq(accounts.id, advocateProfiles.accountId))
    .where(eq(advocateProfiles.accountId, accountId));
  if (!row) throw createProfileNotFoundError();

  const { profile, ...account } = row;
  return {
    ...toProfile(profile),
    ...account,
    changes: listChangesSinceApproval(profile),
    refusals: profile.decisions.flatMap(({ action, decidedAt, reason }) =>
      action === 'approve' ? [] : { action, decidedAt, reason },
    ),
    changesSinceRefusal: listChangesSinceRefusal(profile),
    duplicates: await listDuplicates(db, profile),
    reportHistory: await getReportHistory(db, editor, accountId),
    nextPendingId: await findNextPendingId(db, profile, editor.id),
  };
}
