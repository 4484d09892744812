import { and, count, eq, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { reports } from '../../db/schema/reports.js';
import { contactRequests } from '../../db/schema/requests.js';
import type { Caller } from '../../lib/caller.js';
import { recordAuditEntry } from '../audit/service.js';
import { excludeOwnRequests, hasParty, reportedAccountId } from '../reports/conditions.js';

/** Builds the subqueries that count an account's reports, of those that `editor` may see. */
export function buildReportCounts(
  db: Executor,
  editor: Caller,
  accountId: AnyColumn,
): Record<'openReportCount' | 'upheldReportCount', SQL<number>> {
  function buildCount(...conditions: SQL[]): SQL<number> {
    const subquery = db
      .select({ reportCount: count() })
      .from(reports)
      .innerJoin(contactRequests, eq(contactRequests.id, reports.requestId))
      .where(and(...conditions, hasParty(accountId), excludeOwnRequests(editor)));
    return sql`${subquery}`.mapWith(Number);
  }

  return {
    openReportCount: buildCount(eq(reports.status, 'open')),
    upheldReportCount: buildCount(eq(reports.status, 'upheld'), eq(reportedAccountId, accountId)),
  };
}

/** A suspension locks its report, then the account. Erasure must use the same order, or they deadlock. */
export async function lockReports(tx: Transaction, accountId: string): Promise<void> {
  await tx
    .select({ id: reports.id })
    .from(reports)
    .innerJoin(contactRequests, eq(contactRequests.id, reports.requestId))
    .where(hasParty(accountId))
    .orderBy(reports.id)
    .for('update', { of: reports });
}

/** Logs each report that erasing `accountId` removes undecided. A decided one has its entry already. */
export async function recordErasedReports(
  tx: Transaction,
  editor: Caller,
  accountId: string,
): Promise<void> {
  const entries = await tx
    .select({ targetId: reports.id, reportReason: reports.reason, reportStatus: reports.status })
    .from(reports)
    .innerJoin(contactRequests, eq(contactRequests.id, reports.requestId))
    .where(and(eq(reports.status, 'open'), hasParty(accountId)));
  for (const entry of entries) {
    await recordAuditEntry(tx, { ...entry, editorId: editor.id, action: 'report.erase' });
  }
}
