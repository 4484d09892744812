import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { isUniqueViolation } from '../../db/errors.js';
import { OPEN_REPORT_INDEX, reports } from '../../db/schema/reports.js';
import { ApiError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { recordAuditEntry } from '../audit/service.js';
import { suspendAccount } from '../suspensions/service.js';
import { getQueuedReport, getReport } from './editor-service.js';
import { reportMessages } from './messages.js';
import type { QueuedReport, ReportDetail, ReportResolution } from './schemas.js';

/** Runs `applyChange` with the report locked, and returns the changed report. */
async function changeReport(
  db: Database,
  editor: Caller,
  reportId: string,
  applyChange: (tx: Transaction, report: QueuedReport) => Promise<void>,
): Promise<ReportDetail> {
  await db.transaction(async (tx) => {
    await tx.select({ id: reports.id }).from(reports).where(eq(reports.id, reportId)).for('update');
    await applyChange(tx, await getQueuedReport(tx, editor, reportId));
  });
  return getReport(db, editor, reportId);
}

async function setReportStatus(
  tx: Transaction,
  editor: Caller,
  report: QueuedReport,
  status: QueuedReport['status'],
): Promise<void> {
  await tx.update(reports).set({ status }).where(eq(reports.id, report.id));
  await recordAuditEntry(tx, {
    editorId: editor.id,
    action: status === 'open' ? 'report.reopen' : 'report.resolve',
    targetId: report.id,
    reportReason: report.reason,
    reportStatus: status,
  });
}

function createAlreadyResolvedError(): ApiError {
  return new ApiError(409, 'already_resolved', reportMessages.alreadyResolved);
}

export function resolveReport(
  db: Database,
  editor: Caller,
  reportId: string,
  { status }: ReportResolution,
): Promise<ReportDetail> {
  return changeReport(db, editor, reportId, async (tx, report) => {
    if (report.status !== 'open') throw createAlreadyResolvedError();
    await setReportStatus(tx, editor, report, status);
  });
}

/** An editor cannot open a report on a request of their own, so cannot suspend themselves. */
export function suspendReportedAccount(
  db: Database,
  editor: Caller,
  reportId: string,
  grievanceContact: string,
): Promise<ReportDetail> {
  return changeReport(db, editor, reportId, async (tx, report) => {
    if (report.status === 'dismissed') throw createAlreadyResolvedError();
    if (report.status === 'open') await setReportStatus(tx, editor, report, 'upheld');
    await suspendAccount(tx, editor, report.reported.accountId, grievanceContact);
  });
}

/** Idempotent. A suspension stays in force. */
export async function reopenReport(
  db: Database,
  editor: Caller,
  reportId: string,
): Promise<ReportDetail> {
  try {
    return await changeReport(db, editor, reportId, async (tx, report) => {
      if (report.status !== 'open') await setReportStatus(tx, editor, report, 'open');
    });
  } catch (error) {
    if (!isUniqueViolation(error, OPEN_REPORT_INDEX)) throw error;
    throw new ApiError(409, 'reported_again', reportMessages.reportedAgain);
  }
}
