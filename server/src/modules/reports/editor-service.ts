import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { accounts } from '../../db/schema/accounts.js';
import { auditEntries } from '../../db/schema/audit.js';
import { reports } from '../../db/schema/reports.js';
import {
  contactRequests,
  DECISION_SEQUENCE,
  type ContactRequestRow,
} from '../../db/schema/requests.js';
import { ApiError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { createKeyset, type Page } from '../../lib/pagination.js';
import { selectMessagePage } from '../conversations/service.js';
import { advocateAccounts, userAccounts } from '../requests/queries.js';
import { SIDES } from '../requests/sides.js';
import { excludeOwnRequests, hasParty } from './conditions.js';
import { getReportHistory } from './history.js';
import { reportMessages } from './messages.js';
import type { QueuedReport, ReportDetail, ReportQuery } from './schemas.js';

const EVIDENCE_MESSAGE_COUNT = 50;

interface ReportRecord {
  report: typeof reports.$inferSelect;
  request: ContactRequestRow;
  user: { name: string; email: string };
  advocateEmail: string;
}

const openKeyset = createKeyset(reports.createdAt, reports.id, 'asc');
const resolvedKeyset = createKeyset(reports.createdAt, reports.id, 'desc');

function selectReportRecords(
  db: Executor,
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
  db: Executor,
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

export async function getQueuedReport(
  db: Executor,
  editor: Caller,
  reportId: string,
): Promise<QueuedReport> {
  return toQueuedReport(await getReportRecord(db, editor, reportId));
}

export async function listReports(
  db: Executor,
  editor: Caller,
  { status, accountId, cursor, limit }: ReportQuery,
): Promise<Page<QueuedReport>> {
  const keyset = status === 'open' ? openKeyset : resolvedKeyset;
  const records = await selectReportRecords(db, editor, {
    condition: and(
      eq(reports.status, status),
      accountId ? hasParty(accountId) : undefined,
      keyset.after(cursor),
    ),
    orderBy: keyset.orderBy,
    limit: limit + 1,
  });
  const page = keyset.toPage(records, limit, ({ report }) => [report.createdAt, report.id]);
  return { ...page, items: page.items.map(toQueuedReport) };
}

async function findLastDecision(db: Executor, reportId: string): Promise<ReportDetail['decision']> {
  const [decision] = await db
    .select({ editorName: accounts.name, decidedAt: auditEntries.createdAt })
    .from(auditEntries)
    .leftJoin(accounts, eq(accounts.id, auditEntries.editorId))
    .where(and(eq(auditEntries.action, 'report.resolve'), eq(auditEntries.targetId, reportId)))
    .orderBy(desc(auditEntries.createdAt))
    .limit(1);
  return decision ?? null;
}

/** A conversation with an advocate is confidential, so editors read only what was reported. */
export async function getReport(
  db: Executor,
  editor: Caller,
  reportId: string,
): Promise<ReportDetail> {
  const record = await getReportRecord(db, editor, reportId);
  const { report, request } = record;
  const queuedReport = toQueuedReport(record);
  const history = await getReportHistory(db, editor, queuedReport.reported.accountId, report.id);
  if (report.status !== 'open') {
    const decision = await findLastDecision(db, report.id);
    return { ...queuedReport, history, decision, evidence: null };
  }

  const query = { limit: EVIDENCE_MESSAGE_COUNT };
  const { items } = await selectMessagePage(db, request.id, query, report.lastSequence);
  const evidence = {
    subject: request.subject,
    message: request.message,
    declineNote: report.lastSequence >= DECISION_SEQUENCE ? request.declineNote : null,
    messages: items.toReversed(),
  };
  return { ...queuedReport, history, decision: null, evidence };
}
