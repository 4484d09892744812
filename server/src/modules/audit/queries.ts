import { and, eq, getTableColumns, isNull, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/client.js';
import { buildWordPatterns, matchWordPatterns } from '../../db/like.js';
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

const keyset = createKeyset(auditEntries.createdAt, auditEntries.id);
const editors = alias(accounts, 'editors');
const targets = alias(accounts, 'targets');

const entryKind = sql`split_part(${auditEntries.action}, '.', 1)`;
const targetReportId = sql`case when ${entryKind} = 'report' then ${auditEntries.targetId}::uuid end`;
const targetAccountId = sql`
  case when ${entryKind} in ('profile', 'account', 'editor') then ${auditEntries.targetId}::uuid
  else ${reportedAccountId} end`;
const profileName = sql`case when ${entryKind} = 'profile' then nullif(${advocateProfiles.displayName}, '') end`;
const targetTitle = sql<string | null>`
  coalesce(${auditEntries.targetTitle}, ${profileName}, ${targets.name})`;
const searchedText = sql`
  concat_ws(' ', ${auditEntries.targetTitle}, ${targets.name}, ${editors.name},
    ${advocateProfiles.displayName}, ${advocateProfiles.enrolmentNo})`;

function matchWords(text: string): SQL {
  return matchWordPatterns(searchedText, sql.param(buildWordPatterns(text)));
}

/** A word that is an act's short name, such as "BNS", also matches that act's title. */
async function buildSearchCondition(db: Database, searchText: string): Promise<SQL | undefined> {
  const catalog = await loadCatalog(db);
  const conditions = splitSearchWords(searchText).map((word) => {
    const act = catalog.findByName(word);
    return or(matchWords(word), act && matchWords(splitTitle(act.title).name));
  });
  return and(...conditions);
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
    .leftJoin(targets, eq(targets.id, targetAccountId))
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
