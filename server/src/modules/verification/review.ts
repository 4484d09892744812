import { and, desc, eq, getTableColumns, ilike, ne, not, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { escapeLikePattern } from '../../db/like.js';
import { accounts } from '../../db/schema/accounts.js';
import { advocateProfiles, type ProfileRow } from '../../db/schema/profiles.js';
import { createKeyset, type Page } from '../../lib/pagination.js';
import { normalizeLine } from '../../lib/text.js';
import { normalizeEnrolmentNumber, parseEnrolmentYear } from '../profiles/enrolment-number.js';
import { toProfile } from '../profiles/responses.js';
import { createProfileNotFoundError } from '../profiles/service.js';
import { listChangesSinceApproval } from './changes.js';
import type { ProfileReview, ProfileSummary, QueueQuery } from './schemas.js';

const MAX_DUPLICATES = 20;

function buildQueryCondition(query: string): SQL | undefined {
  if (!query) return undefined;
  const enrolmentKey = normalizeEnrolmentNumber(query);
  return or(
    ilike(advocateProfiles.displayName, `%${escapeLikePattern(query)}%`),
    enrolmentKey ? eq(advocateProfiles.enrolmentKey, enrolmentKey) : undefined,
  );
}

/** Lists pending profiles by longest wait, and decided ones by most recent submission. */
export async function listProfiles(
  db: Database,
  { status, q = '', cursor, limit }: QueueQuery,
): Promise<Page<ProfileSummary>> {
  const direction = status === 'pending' ? 'asc' : 'desc';
  const keyset = createKeyset(advocateProfiles.submittedAt, advocateProfiles.accountId, direction);
  const rows = await db
    .select(getTableColumns(advocateProfiles))
    .from(advocateProfiles)
    .innerJoin(accounts, eq(accounts.id, advocateProfiles.accountId))
    .where(
      and(
        eq(advocateProfiles.status, status),
        not(accounts.deletionRequested),
        buildQueryCondition(normalizeLine(q)),
        keyset.after(cursor),
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  const page = keyset.toPage(rows, limit, (row) => [
    row.submittedAt ?? row.updatedAt,
    row.accountId,
  ]);
  return { ...page, items: page.items.map(toProfile) };
}

async function listDuplicates(
  db: Database,
  { accountId, barCouncil, enrolmentKey }: ProfileRow,
): Promise<ProfileSummary[]> {
  if (!barCouncil || !enrolmentKey) return [];
  const rows = await db
    .select()
    .from(advocateProfiles)
    .where(
      and(
        eq(advocateProfiles.enrolmentKey, enrolmentKey),
        eq(advocateProfiles.barCouncil, barCouncil),
        ne(advocateProfiles.accountId, accountId),
      ),
    )
    .orderBy(desc(eq(advocateProfiles.status, 'verified')), advocateProfiles.submittedAt)
    .limit(MAX_DUPLICATES);
  return rows.map(toProfile);
}

export async function getProfileReview(db: Database, accountId: string): Promise<ProfileReview> {
  const [row] = await db
    .select({ profile: advocateProfiles, accountName: accounts.name, accountEmail: accounts.email })
    .from(advocateProfiles)
    .innerJoin(accounts, eq(accounts.id, advocateProfiles.accountId))
    .where(eq(advocateProfiles.accountId, accountId));
  if (!row) throw createProfileNotFoundError();

  const { profile, ...account } = row;
  const yearInNumber = parseEnrolmentYear(profile.enrolmentNo);
  return {
    ...toProfile(profile),
    ...account,
    changes: listChangesSinceApproval(profile),
    duplicates: await listDuplicates(db, profile),
    conflictingYear: yearInNumber === profile.enrolmentYear ? null : yearInNumber,
  };
}
