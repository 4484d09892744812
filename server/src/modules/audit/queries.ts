import { and, eq, getTableColumns, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import { alias, unionAll } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/client.js';
import { matchWord } from '../../db/like.js';
import { accounts } from '../../db/schema/accounts.js';
import { auditEntries } from '../../db/schema/audit.js';
import { advocateProfiles } from '../../db/schema/profiles.js';
import { reports } from '../../db/schema/reports.js';
import { contactRequests } from '../../db/schema/requests.js';
import type { Caller } from '../../lib/caller.js';
import { createKeyset, type Page } from '../../lib/pagination.js';
import { splitSearchWords } from '../../shared/text-normalization.js';
import { splitTitle } from '../acts/act-title.js';
import { loadCatalog } from '../acts/load-catalog.js';
import { excludeOwnRequests, reportedAccountId } from '../reports/conditions.js';
import type { AuditEntry, AuditQuery } from './schemas.js';

export const MAX_MATCHED_ACCOUNT_COUNT = 1000;

const keyset = createKeyset(auditEntries.createdAt, auditEntries.id);
const editors = alias(accounts, 'editors');
const targets = alias(accounts, 'targets');

const entryKind = sql`split_part(${auditEntries.action}, '.', 1)`;
const targetReportId = sql`case when ${entryKind} = 'report' then ${auditEntries.targetId}::uuid end`;
const targetAccountId = sql`
  case when ${entryKind} in ('profile', 'account', 'editor') then ${auditEntries.targetId}::uuid end`;
const profileName = sql`case when ${entryKind} = 'profile' then nullif(${advocateProfiles.displayName}, '') end`;
const targetTitle = sql<string | null>`
  coalesce(${auditEntries.targetTitle}, ${profileName}, ${targets.name})`;
const personNames = sql`
  concat_ws(' ', ${targets.name}, ${editors.name},
    ${advocateProfiles.displayName}, ${advocateProfiles.enrolmentNo})`;

function matchTitle(word: string): SQL {
  return matchWord(auditEntries.targetTitle, word);
}

/**
 * Equivalent to `matchWord(personNames, word)`. A rare word makes the search read the whole log,
 * so its accounts are found first, which saves looking up the names of every entry.
 */
async function matchAccounts(db: Database, word: string): Promise<SQL | undefined> {
  const { accountId, displayName, enrolmentNo } = advocateProfiles;
  const rows = await unionAll(
    db.select({ id: accounts.id }).from(accounts).where(matchWord(accounts.name, word)),
    db
      .select({ id: accountId })
      .from(advocateProfiles)
      .where(or(matchWord(displayName, word), matchWord(enrolmentNo, word))),
  ).limit(MAX_MATCHED_ACCOUNT_COUNT + 1);
  if (rows.length > MAX_MATCHED_ACCOUNT_COUNT) return matchWord(personNames, word);
  const ids = rows.map(({ id }) => id);
  return or(
    inArray(auditEntries.editorId, ids),
    inArray(targetAccountId, ids),
    // The redundant `entryKind` test lets the planner drop the other entries before any join.
    and(eq(entryKind, 'report'), inArray(reportedAccountId, ids)),
  );
}

/** A word that is an act's short name, such as "BNS", also matches that act's title. */
async function buildSearchCondition(db: Database, searchText: string): Promise<SQL | undefined> {
  const catalog = await loadCatalog(db);
  const wordsByLength = splitSearchWords(searchText).sort((a, b) => b.length - a.length);
  const conditions = wordsByLength.map(async (word, index) => {
    const act = catalog.findByName(word);
    return or(
      index === 0 ? await matchAccounts(db, word) : matchWord(personNames, word),
      matchTitle(word),
      act && and(...splitSearchWords(splitTitle(act.title).name).map(matchTitle)),
    );
  });
  return and(...(await Promise.all(conditions)));
}

/**
 * Omits the entries of reports on `editor`'s own requests. Names are joined when read, not stored,
 * so they disappear with an erased account.
 */
export async function listAuditEntries(
  db: Database,
  editor: Caller,
  { kind, q, cursor, limit }: AuditQuery,
): Promise<Page<AuditEntry>> {
  const searchCondition = q ? await buildSearchCondition(db, q) : undefined;
  const rows = await db
    .select({ ...getTableColumns(auditEntries), editorName: editors.name, targetTitle })
    .from(auditEntries)
    .leftJoin(editors, eq(editors.id, auditEntries.editorId))
    .leftJoin(reports, eq(reports.id, targetReportId))
    .leftJoin(contactRequests, eq(contactRequests.id, reports.requestId))
    .leftJoin(targets, eq(targets.id, sql`coalesce(${targetAccountId}, ${reportedAccountId})`))
    .leftJoin(advocateProfiles, eq(advocateProfiles.accountId, targets.id))
    .where(
      and(
        or(isNull(contactRequests.id), excludeOwnRequests(editor)),
        kind && eq(entryKind, kind),
        searchCondition,
        keyset.after(cursor),
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return keyset.toPage(rows, limit, (row) => [row.createdAt, row.id]);
}
