import { desc, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { advocateProfiles, type ProfileRow } from '../../db/schema/profiles.js';
import { hasCommonIssuer } from '../profiles/council-prefixes.js';

/** Lists the profiles of any council that have an enrolment key of `profiles`, verified ones first. */
export function listDuplicateCandidates(
  db: Database,
  profiles: ProfileRow[],
): Promise<ProfileRow[]> {
  const enrolmentKeys = profiles.map(({ enrolmentKey }) => enrolmentKey).filter(Boolean);
  return db
    .select()
    .from(advocateProfiles)
    .where(inArray(advocateProfiles.enrolmentKey, enrolmentKeys))
    .orderBy(desc(eq(advocateProfiles.status, 'verified')), advocateProfiles.submittedAt);
}

export function filterDuplicates(profile: ProfileRow, candidates: ProfileRow[]): ProfileRow[] {
  return candidates.filter(
    (candidate) =>
      candidate.accountId !== profile.accountId &&
      candidate.enrolmentKey === profile.enrolmentKey &&
      hasCommonIssuer(profile, candidate),
  );
}
