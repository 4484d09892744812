import type { BodyOf, ResponseOf } from '../../../src/services/api/types';
import { createId } from '../createId';
import { requireFound } from '../errors';
import { paginate } from '../paginate';
import { COUNTERPART_SIDES, getParty, getRequest, getSide } from '../requestRecords';
import type { Side } from '../requestTypes';
import type { StandInState } from '../state';
import type { Account, Handlers } from '../types';

type Report = ResponseOf<'GET /editor/reports/{id}'>;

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
    evidence: { subject, message, declineNote, messages: [...request.internal.messages].reverse() },
  };
  state.reports.push(report);
  return report;
}

function getReport(state: StandInState, reportId: string): Report {
  return requireFound(state.reports.find(({ id }) => id === reportId));
}

export const reportHandlers: Handlers = {
  'POST /requests/{id}/report': ({ state, account, params, body }) =>
    createReport(state, account, params.id, body),

  'GET /editor/reports': ({ state, query }) =>
    paginate(
      state.reports.filter(({ status }) => status === (query.status ?? 'open')),
      query,
    ),

  'GET /editor/reports/{id}': ({ state, params }) => getReport(state, params.id),

  'POST /editor/reports/{id}/resolve': ({ state, params, body }) =>
    Object.assign(getReport(state, params.id), { status: body.status, evidence: null }),
};
