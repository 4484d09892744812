import { getSide, listRequests } from '../requestRecords';
import type { Handlers } from '../types';
import { findProfile } from './profiles';

export const dataExportHandlers: Handlers = {
  'GET /me/export': ({ state, account }) => {
    const sentRequests = listRequests(state, account, 'user');
    const receivedRequests = listRequests(state, account, 'advocate');
    return {
      exportedAt: new Date().toISOString(),
      // The in-memory API records neither consent nor the dates of a session.
      account: { ...account, consentVersion: null },
      sessions: [],
      profile: findProfile(state, account.id) ?? null,
      profileDecisions: state.decisionsByAccountId.get(account.id) ?? [],
      bookmarks: state.bookmarks.filter(({ accountId }) => accountId === account.id),
      requests: sentRequests.map(
        ({ internal: { advocateName, phone = null, isArchived }, ...request }) => ({
          ...request,
          advocateName,
          phone,
          isArchived: isArchived.user,
        }),
      ),
      messages: [...sentRequests, ...receivedRequests].flatMap((request) =>
        request.internal.messages.filter(
          ({ senderSide }) => senderSide === getSide(request, account),
        ),
      ),
      blocks: state.blocks.filter(({ blockerId }) => blockerId === account.id),
      reports: state.reports
        .filter(({ reporter }) => reporter.accountId === account.id)
        .map(({ reporter, reported, evidence, ...report }) => report),
      editorActions: state.auditEntries.filter(({ editorId }) => editorId === account.id),
    };
  },
};
