import type { BodyOf, ResponseOf } from '../../../src/services/api/types';
import { createId } from '../createId';
import { requireFound } from '../errors';
import { paginate } from '../paginate';
import { COUNTERPART_SIDES, getParty, getRequest, getSide } from '../requestRecords';
import type { Side } from '../requestTypes';
import type { StandInState } from '../state';
import type { Account, Handlers } from '../types';
import { suspendAccount } from './suspensions';

type ReportDetail = ResponseOf<'GET /editor/reports/{id}'>;
type Report = StandInState['reports'][number];

export function createReport(
  state: StandInState,
  reporter: Account,
  requestId: string,
  { reason, details }: BodyOf<'POST /requests/{id}/report'>,
): Report {
  const request = getRequest(state, reporter, requestId);
  const { subject, message, declineNote } = request;
  const reporterSide = getSide(request, reporter);

  function describeParty(side: Side): Report['reporter'] {
    const { id: accountId, name, email } = getParty(state, request, side);
    return { accountId, side, name, email };
  }

  const report: Report = {
    id: createId(),
    requestId,
    reason,
    details: details || null,
    status: 'open',
    createdAt: new Date().toISOString(),
    reporter: describeParty(reporterSide),
    reported: describeParty(COUNTERPART_SIDES[reporterSide]),
    decision: null,
    evidence: { subject, message, declineNote, messages: [...request.internal.messages].reverse() },
  };
  state.reports.push(report);
  return report;
}

function getReport(state: StandInState, reportId: string): Report {
  return requireFound(state.reports.find(({ id }) => id === reportId));
}

/** With `accountId`, keeps only the reports about or from that account. */
export function listReports(
  state: StandInState,
  status: Report['status'],
  accountId?: string,
): Report[] {
  return state.reports
    .filter((report) => report.status === status)
    .filter(
      ({ reported, reporter }) =>
        !accountId || [reported.accountId, reporter.accountId].includes(accountId),
    );
}

export function getReportHistory(
  state: StandInState,
  accountId: string,
  excludedReportId?: string,
): ReportDetail['history'] {
  const countReports = (status: Report['status']): number =>
    listReports(state, status).filter(
      ({ id, reported }) => reported.accountId === accountId && id !== excludedReportId,
    ).length;
  return {
    openReportCount: countReports('open'),
    upheldReportCount: countReports('upheld'),
    suspended: state.accounts.some(({ id, suspended }) => id === accountId && suspended),
  };
}

function toReportDetail(state: StandInState, report: Report): ReportDetail {
  return {
    ...report,
    history: getReportHistory(state, report.reported.accountId, report.id),
    evidence: report.status === 'open' ? report.evidence : null,
  };
}

function setReportStatus(
  state: StandInState,
  editor: Account,
  reportId: string,
  status: Report['status'],
): ReportDetail {
  const decision =
    status === 'open' ? null : { editorName: editor.name, decidedAt: new Date().toISOString() };
  return toReportDetail(state, Object.assign(getReport(state, reportId), { status, decision }));
}

export const reportHandlers: Handlers = {
  'POST /requests/{id}/report': ({ state, account, params, body }) =>
    createReport(state, account, params.id, body),

  'GET /editor/reports': ({ state, query }) =>
    paginate(listReports(state, query.status ?? 'open', query.accountId), query),

  'GET /editor/reports/{id}': ({ state, params }) =>
    toReportDetail(state, getReport(state, params.id)),

  'POST /editor/reports/{id}/resolve': ({ state, account, params, body }) =>
    setReportStatus(state, account, params.id, body.status),

  'POST /editor/reports/{id}/reopen': ({ state, account, params }) =>
    setReportStatus(state, account, params.id, 'open'),

  'POST /editor/reports/{id}/suspend': ({ state, account, params }) => {
    suspendAccount(state, getReport(state, params.id).reported.accountId);
    return setReportStatus(state, account, params.id, 'upheld');
  },
};
