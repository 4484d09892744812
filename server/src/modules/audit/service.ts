import type { Executor } from '../../db/client.js';
import { auditEntries, type AUDIT_ACTIONS } from '../../db/schema/audit.js';
import type { AuditEntry } from './schemas.js';

export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export type AuditDetail = AuditEntry['detail'];

export interface NewAuditEntry {
  /** Null when the operator acts through the CLI. */
  editorId: string | null;
  action: AuditAction;
  detail?: AuditDetail;
  targetId: string | null;
  /** For editorial content only. Entries outlive erasure, so they hold no personal data. */
  targetTitle?: string;
  reportReason?: AuditEntry['reportReason'];
  /** The report's status after the action. */
  reportStatus?: AuditEntry['reportStatus'];
}

/** The counts are of an act's sections or schedules, before and after an update. */
export function classifyPartChange(countBefore: number, countAfter: number): AuditDetail {
  if (countAfter === countBefore) return null;
  return countAfter > countBefore ? 'part_added' : 'part_deleted';
}

export async function recordAuditEntry(tx: Executor, entry: NewAuditEntry): Promise<void> {
  await tx.insert(auditEntries).values(entry);
}
