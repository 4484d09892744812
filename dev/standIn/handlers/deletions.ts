import { createId } from '../createId';
import { requireFound } from '../errors';
import { paginate } from '../paginate';
import type { Handlers } from '../types';
import { endSessions } from './auth';
import { findProfile } from './profiles';
import { listReports } from './reports';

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
      .map((request) => ({
        ...request,
        account: state.accounts.find(({ id }) => id === request.accountId) ?? null,
        openReportCount: request.accountId
          ? listReports(state, 'open', request.accountId).length
          : 0,
      }));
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
