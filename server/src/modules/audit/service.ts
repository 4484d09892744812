import { eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/client.js';
import { accounts } from '../../db/schema/accounts.js';
import { auditEntries, type AUDIT_ACTIONS } from '../../db/schema/audit.js';
import { createKeyset, type Page, type PageQuery } from '../../lib/pagination.js';
import type { AuditEntry } from './schemas.js';

export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export interface NewAuditEntry {
  /** Null when the operator acts through the CLI. */
  editorId: string | null;
  action: AuditAction;
  targetId: string | null;
  /** For editorial content only. Entries outlive erasure, so they hold no personal data. */
  targetTitle?: string;
}

export async function recordAuditEntry(tx: Executor, entry: NewAuditEntry): Promise<void> {
  await tx.insert(auditEntries).values(entry);
}

/** Names are joined when read, not stored, so they disappear with an erased account. */
export async function listAuditEntries(
  db: Executor,
  { cursor, limit }: PageQuery,
): Promise<Page<AuditEntry>> {
  const keyset = createKeyset(auditEntries.createdAt, auditEntries.id);
  const editors = alias(accounts, 'editors');
  const targets = alias(accounts, 'targets');
  const targetAccountId = sql`
    case when ${auditEntries.action} ~ '^(profile|editor)' then ${auditEntries.targetId}::uuid end`;
  const rows = await db
    .select({
      ...getTableColumns(auditEntries),
      editorName: editors.name,
      targetTitle: sql<string | null>`coalesce(${auditEntries.targetTitle}, ${targets.name})`,
    })
    .from(auditEntries)
    .leftJoin(editors, eq(editors.id, auditEntries.editorId))
    .leftJoin(targets, eq(targets.id, targetAccountId))
    .where(keyset.after(cursor))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return keyset.toPage(rows, limit, (row) => [row.createdAt, row.id]);
}
