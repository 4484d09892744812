import { and, asc, eq, exists, ilike, inArray, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/client.js';
import { escapeLikePattern } from '../../db/like.js';
import { accounts } from '../../db/schema/accounts.js';
import { advocateProfiles, type ProfileRow } from '../../db/schema/profiles.js';
import { createKeyset } from '../../lib/pagination.js';
import { normalizeLine } from '../../lib/text.js';
import { normalizeEnrolmentNumber } from '../profiles/enrolment-number.js';
import { toProfile } from '../profiles/responses.js';
import { findCurrentRefusal } from './changes.js';
import { QUEUE_STATUSES, type QueuePage, type QueueQuery } from './schemas.js';

type QueueStatus = QueueQuery['status'];

function buildQueryCondition(query: string): SQL | undefined {
  if (!query) return undefined;
  const enrolmentKey = normalizeEnrolmentNumber(query);
  return or(
    ilike(advocateProfiles.displayName, `%${escapeLikePattern(query)}%`),
    enrolmentKey ? eq(advocateProfiles.enrolmentKey, enrolmentKey) : undefined,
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

function buildDuplicateFlag(db: Database): SQL<boolean> {
  const others = alias(advocateProfiles, 'others');
  const duplicates = db
    .select({ accountId: others.accountId })
    .from(others)
    .where(
      and(
        eq(others.enrolmentKey, advocateProfiles.enrolmentKey),
        eq(others.barCouncil, advocateProfiles.barCouncil),
        ne(others.accountId, advocateProfiles.accountId),
        inArray(others.status, ['pending', 'verified']),
      ),
    );
  return exists(duplicates).mapWith(Boolean);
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
    .select({ profile: advocateProfiles, hasDuplicate: buildDuplicateFlag(db) })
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
  const items = page.items.map(({ profile, hasDuplicate }) => ({
    ...toProfile(profile),
    hasDuplicate,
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
