import type { ItemOf } from '../../../src/services/api/types';
import { createId } from '../createId';
import { requireFound } from '../errors';
import { paginate } from '../paginate';
import type { StandInState } from '../state';
import type { Handlers } from '../types';
import { endSessions } from './auth';
import { findProfile } from './profiles';
import { getReportHistory, listReports } from './reports';

function toQueueItem(
  state: StandInState,
  request: StandInState['deletionRequests'][number],
): ItemOf<'GET /editor/deletions'> {
  const account = state.accounts.find(({ id }) => id === request.accountId) ?? null;
  const decisions = account && state.decisionsByAccountId.get(account.id);
  const lastChange = decisions?.find(({ action }) => action === 'approve' || action === 'revoke');
  return {
    ...request,
    account,
    openReportCount: account ? listReports(state, 'open', account.id).length : 0,
    upheldReportCount: account ? getReportHistory(state, account.id).upheldReportCount : 0,
    verificationRevoked: lastChange?.action === 'revoke',
  };
}

export const deletionHandlers: Handlers = {
  'POST /me/deletion': ({ state, account }) => {
    account.deletionRequested = true;
    endSessions(state, account.id);
    const profile = findProfile(state, account.id);
    if (profile) profile.visible = false;

    const request = {
      id: createId(),
      accountId: account.id,
      status: 'open' as const,
      createdAt: new Date().toISOString(),
      completedAt: null,
    };
    state.deletionRequests.push(request);
    return request;
  },

  'GET /editor/deletions': ({ state, query }) => {
    const items = state.deletionRequests
      .filter(({ status }) => !query.status || status === query.status)
      .map((request) => toQueueItem(state, request));
    return paginate(items, query);
  },

  'POST /editor/deletions/{id}/complete': ({ state, params }) => {
    const request = requireFound(state.deletionRequests.find(({ id }) => id === params.id));
    state.accounts = state.accounts.filter(({ id }) => id !== request.accountId);
    state.profiles = state.profiles.filter(({ accountId }) => accountId !== request.accountId);
    state.reports = state.reports.filter(
      ({ reported, reporter }) =>
        reported.accountId !== request.accountId && reporter.accountId !== request.accountId,
    );
    return Object.assign(request, {
      accountId: null,
      status: 'done',
      completedAt: new Date().toISOString(),
    });
  },
};
