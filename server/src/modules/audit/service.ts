import { and, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/client.js';
import { buildWordPatterns, matchWordPatterns } from '../../db/like.js';
import { accounts } from '../../db/schema/accounts.js';
import { auditEntries, type AUDIT_ACTIONS } from '../../db/schema/audit.js';
import { reports } from '../../db/schema/reports.js';
import { contactRequests } from '../../db/schema/requests.js';
import type { Caller } from '../../lib/caller.js';
import { createKeyset, type Page } from '../../lib/pagination.js';
import { excludeOwnRequests, reportedAccountId } from '../reports/conditions.js';
import type { AuditEntry, AuditQuery } from './schemas.js';

export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export interface NewAuditEntry {
  /** Null when the operator acts through the CLI. */
  editorId: string | null;
  action: AuditAction;
  targetId: string | null;
  /** For editorial content only. Entries outlive erasure, so they hold no personal data. */
  targetTitle?: string;
  reportReason?: AuditEntry['reportReason'];
  /** The report's status after the action. */
  reportStatus?: AuditEntry['reportStatus'];
}

export async function recordAuditEntry(tx: Executor, entry: NewAuditEntry): Promise<void> {
  await tx.insert(auditEntries).values(entry);
}

const keyset = createKeyset(auditEntries.createdAt, auditEntries.id);
const editors = alias(accounts, 'editors');
const targets = alias(accounts, 'targets');

const entryKind = sql`split_part(${auditEntries.action}, '.', 1)`;
const targetReportId = sql`case when ${entryKind} = 'report' then ${auditEntries.targetId}::uuid end`;
const targetAccountId = sql`
  case when ${entryKind} in ('profile', 'account', 'editor') then ${auditEntries.targetId}::uuid
  else ${reportedAccountId} end`;
const targetTitle = sql<string | null>`coalesce(${auditEntries.targetTitle}, ${targets.name})`;
const searchedText = sql`concat_ws(' ', ${targetTitle}, ${editors.name})`;

/**
 * Omits the entries of reports on `editor`'s own requests. Names are joined when read, not stored,
 * so they disappear with an erased account.
 */
export async function listAuditEntries(
  db: Executor,
  editor: Caller,
  { kind, q, cursor, limit }: AuditQuery,
): Promise<Page<AuditEntry>> {
  const rows = await db
    .select({ ...getTableColumns(auditEntries), editorName: editors.name, targetTitle })
    .from(auditEntries)
    .leftJoin(editors, eq(editors.id, auditEntries.editorId))
    .leftJoin(reports, eq(reports.id, targetReportId))
    .leftJoin(contactRequests, eq(contactRequests.id, reports.requestId))
    .leftJoin(targets, eq(targets.id, targetAccountId))
    .where(
      and(
        or(isNull(contactRequests.id), excludeOwnRequests(editor)),
        kind && eq(entryKind, kind),
        q ? matchWordPatterns(searchedText, sql.param(buildWordPatterns(q))) : undefined,
        keyset.after(cursor),
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return keyset.toPage(rows, limit, (row) => [row.createdAt, row.id]);
}
