import type { Executor } from '../../db/client.js';
import { auditEntries, type AUDIT_ACTIONS } from '../../db/schema/audit.js';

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
