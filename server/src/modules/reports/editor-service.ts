import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { reports } from '../../db/schema/reports.js';
import {
  contactRequests,
  DECISION_SEQUENCE,
  type ContactRequestRow,
} from '../../db/schema/requests.js';
import { ApiError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { createKeyset, type Page } from '../../lib/pagination.js';
import { recordAuditEntry } from '../audit/service.js';
import { selectMessagePage } from '../conversations/service.js';
import { advocateAccounts, userAccounts } from '../requests/queries.js';
import { SIDES } from '../requests/sides.js';
import { reportMessages } from './messages.js';
import type { QueuedReport, ReportDetail, ReportQuery, ReportResolution } from './schemas.js';

const EVIDENCE_MESSAGE_COUNT = 50;

interface ReportRecord {
  report: typeof reports.$inferSelect;
  request: ContactRequestRow;
  user: { name: string; email: string };
  advocateEmail: string;
}

const openKeyset = createKeyset(reports.createdAt, reports.id, 'asc');
const resolvedKeyset = createKeyset(reports.createdAt, reports.id, 'desc');

/** Excludes the requests in which `editor` is the user or the advocate. */
export function excludeOwnRequests(editor: Caller): SQL | undefined {
  return and(ne(contactRequests.userId, editor.id), ne(contactRequests.advocateId, editor.id));
}

function selectReportRecords(
  db: Database,
  editor: Caller,
  {
    condition,
    orderBy = [],
    limit,
  }: { condition: SQL | undefined; orderBy?: SQL[]; limit: number },
): Promise<ReportRecord[]> {
  return db
    .select({
      report: reports,
      request: contactRequests,
      user: { name: userAccounts.name, email: userAccounts.email },
      advocateEmail: advocateAccounts.email,
    })
    .from(reports)
    .innerJoin(contactRequests, eq(contactRequests.id, reports.requestId))
    .innerJoin(userAccounts, eq(userAccounts.id, contactRequests.userId))
    .innerJoin(advocateAccounts, eq(advocateAccounts.id, contactRequests.advocateId))
    .where(and(condition, excludeOwnRequests(editor)))
    .orderBy(...orderBy)
    .limit(limit);
}

async function getReportRecord(
  db: Database,
  editor: Caller,
  reportId: string,
): Promise<ReportRecord> {
  const condition = eq(reports.id, reportId);
  const [record] = await selectReportRecords(db, editor, { condition, limit: 1 });
  if (!record) throw new ApiError(404, 'report_not_found', reportMessages.notFound);
  return record;
}

function toQueuedReport({ report, request, user, advocateEmail }: ReportRecord): QueuedReport {
  const parties = {
    user: { side: 'user', accountId: request.userId, ...user },
    advocate: {
      side: 'advocate',
      accountId: request.advocateId,
      name: request.advocateName,
      email: advocateEmail,
    },
  } as const;
  return {
    ...report,
    reporter: parties[report.reporterSide],
    reported: parties[SIDES[report.reporterSide].counterpart],
  };
}

export async function listReports(
  db: Database,
  editor: Caller,
  { status, cursor, limit }: ReportQuery,
): Promise<Page<QueuedReport>> {
  const keyset = status === 'open' ? openKeyset : resolvedKeyset;
  const records = await selectReportRecords(db, editor, {
    condition: and(eq(reports.status, status), keyset.after(cursor)),
    orderBy: keyset.orderBy,
    limit: limit + 1,
  });
  const page = keyset.toPage(records, limit, ({ report }) => [report.createdAt, report.id]);
  return { ...page, items: page.items.map(toQueuedReport) };
}

/** A conversation with an advocate is confidential, so editors read only what was reported. */
export async function getReport(
  db: Database,
  editor: Caller,
  reportId: string,
): Promise<ReportDetail> {
  const record = await getReportRecord(db, editor, reportId);
  const { report, request } = record;
  if (report.status !== 'open') return { ...toQueuedReport(record), evidence: null };

  const query = { limit: EVIDENCE_MESSAGE_COUNT };
  const { items } = await selectMessagePage(db, request.id, query, report.lastSequence);
  const evidence = {
    subject: request.subject,
    message: request.message,
    declineNote: report.lastSequence >= DECISION_SEQUENCE ? request.declineNote : null,
    messages: items.toReversed(),
  };
  return { ...toQueuedReport(record), evidence };
}

export async function resolveReport(
  db: Database,
  editor: Caller,
  reportId: string,
  { status }: ReportResolution,
): Promise<ReportDetail> {
  const { report } = await getReportRecord(db, editor, reportId);
  await db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(reports)
      .set({ status })
      .where(and(eq(reports.id, report.id), eq(reports.status, 'open')));
    if (!rowCount) throw new ApiError(409, 'already_resolved', reportMessages.alreadyResolved);
    await recordAuditEntry(tx, {
      editorId: editor.id,
      action: 'report.resolve',
      targetId: report.id,
    });
  });
  return getReport(db, editor, reportId);
}
