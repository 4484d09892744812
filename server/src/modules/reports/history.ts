import { and, count, eq, ne } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { reports } from '../../db/schema/reports.js';
import { contactRequests } from '../../db/schema/requests.js';
import type { Caller } from '../../lib/caller.js';
import { isSuspended } from '../suspensions/restrictions.js';
import { excludeOwnRequests, hasParty, reportedAccountId } from './conditions.js';
import type { ReportHistory } from './schemas.js';

/** Counts the reports against `accountId` that `editor` may see, other than `excludedReportId`. */
export async function getReportHistory(
  db: Executor,
  editor: Caller,
  accountId: string,
  excludedReportId?: string,
): Promise<ReportHistory> {
  const rows = await db
    .select({ status: reports.status, reportCount: count() })
    .from(reports)
    .innerJoin(contactRequests, eq(contactRequests.id, reports.requestId))
    .where(
      and(
        // Redundant, but unlike `reportedAccountId` it can use an index.
        hasParty(accountId),
        eq(reportedAccountId, accountId),
        excludeOwnRequests(editor),
        excludedReportId ? ne(reports.id, excludedReportId) : undefined,
      ),
    )
    .groupBy(reports.status);
  return {
    openReportCount: rows.find(({ status }) => status === 'open')?.reportCount ?? 0,
    upheldReportCount: rows.find(({ status }) => status === 'upheld')?.reportCount ?? 0,
    suspended: await isSuspended(db, accountId),
  };
}
