import { and, asc, eq, ilike, like, ne, not, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { escapeLikePattern } from '../../db/like.js';
import { accounts } from '../../db/schema/accounts.js';
import { advocateProfiles, type ProfileRow } from '../../db/schema/profiles.js';
import { createKeyset } from '../../lib/pagination.js';
import { normalizeLine } from '../../lib/text.js';
import { normalizeEnrolmentNumber } from '../../shared/enrolment-number.js';
import { toProfile } from '../profiles/responses.js';
import { isSubmitted } from '../profiles/service.js';
import { findCurrentRefusal } from './changes.js';
import { filterDuplicates, listDuplicateCandidates } from './duplicates.js';
import { QUEUE_STATUSES, type QueuePage, type QueueQuery } from './schemas.js';

type QueueStatus = QueueQuery['status'];

/** Matches a whole number or its first parts: `UP/1234` finds `UP01234/21`. */
function buildNumberCondition(query: string): SQL | undefined {
  const enrolmentKey = normalizeEnrolmentNumber(query);
  if (!enrolmentKey) return undefined;
  return or(
    eq(advocateProfiles.enrolmentKey, enrolmentKey),
    like(advocateProfiles.enrolmentKey, `${enrolmentKey}/%`),
  );
}

function buildQueryCondition(query: string): SQL | undefined {
  if (!query) return undefined;
  return or(
    ilike(advocateProfiles.displayName, `%${escapeLikePattern(query)}%`),
    buildNumberCondition(query),
  );
}

/** The statement must join `accounts`. */
function buildQueueCondition(status: QueueStatus, query = ''): SQL | undefined {
  return and(
    eq(advocateProfiles.status, status),
    not(accounts.deletionRequested),
    buildQueryCondition(query),
  );
}

async function listMatchingStatuses(
  db: Database,
  query: string,
  searchedStatus: QueueStatus,
): Promise<QueueStatus[]> {
  const statuses: QueueStatus[] = [];
  for (const status of QUEUE_STATUSES.filter((other) => other !== searchedStatus)) {
    const [match] = await db
      .select({ accountId: advocateProfiles.accountId })
      .from(advocateProfiles)
      .innerJoin(accounts, eq(accounts.id, advocateProfiles.accountId))
      .where(buildQueueCondition(status, query))
      .limit(1);
    if (match) statuses.push(status);
  }
  return statuses;
}

/** Lists pending profiles by longest wait, and decided ones by most recent submission. */
export async function listProfiles(
  db: Database,
  { status, q = '', cursor, limit }: QueueQuery,
): Promise<QueuePage> {
  const query = normalizeLine(q);
  const direction = status === 'pending' ? 'asc' : 'desc';
  const keyset = createKeyset(advocateProfiles.submittedAt, advocateProfiles.accountId, direction);
  const rows = await db
    .select({ profile: advocateProfiles })
    .from(advocateProfiles)
    .innerJoin(accounts, eq(accounts.id, advocateProfiles.accountId))
    .where(and(buildQueueCondition(status, query), keyset.after(cursor)))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  if (query && rows.length === 0) {
    const matchingStatuses = await listMatchingStatuses(db, query, status);
    return { items: [], nextCursor: null, matchingStatuses };
  }
  const page = keyset.toPage(rows, limit, ({ profile }) => [
    profile.submittedAt ?? profile.updatedAt,
    profile.accountId,
  ]);
  const profiles = page.items.map(({ profile }) => profile);
  const candidates = await listDuplicateCandidates(db, profiles);
  const items = profiles.map((profile) => ({
    ...toProfile(profile),
    hasDuplicate: filterDuplicates(profile, candidates).some(isSubmitted),
    isResubmission: status === 'pending' && findCurrentRefusal(profile) !== undefined,
  }));
  return { ...page, items };
}

/** Returns the account id of the first pending profile after `profile`, other than the editor's. */
export async function findNextPendingId(
  db: Database,
  profile: ProfileRow,
  editorId: string,
): Promise<string | null> {
  if (!profile.submittedAt) return null;
  const { submittedAt, accountId } = advocateProfiles;
  const [next] = await db
    .select({ accountId })
    .from(advocateProfiles)
    .innerJoin(accounts, eq(accounts.id, accountId))
    .where(
      and(
        buildQueueCondition('pending'),
        sql`(${submittedAt}, ${accountId}) > (${profile.submittedAt.toISOString()}, ${profile.accountId})`,
        ne(accountId, editorId),
      ),
    )
    .orderBy(asc(submittedAt), asc(accountId))
    .limit(1);
  return next?.accountId ?? null;
}
