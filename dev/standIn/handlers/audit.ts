import type { ItemOf } from '../../../src/services/api/types';
import { createId } from '../createId';
import { paginate } from '../paginate';
import type { StandInState } from '../state';
import { containsText } from '../text';
import type { Account, Handlers, Profile } from '../types';

/** Decisions on profiles are the only actions that the in-memory API logs. */
export function recordDecision(
  state: StandInState,
  editor: Account,
  action: ItemOf<'GET /editor/audit'>['action'],
  profile: Profile,
): void {
  state.auditEntries.unshift({
    id: createId(),
    action,
    detail: null,
    editorId: editor.id,
    editorName: editor.name,
    targetId: profile.accountId,
    targetTitle: profile.displayName,
    reportReason: null,
    reportStatus: null,
    createdAt: new Date().toISOString(),
  });
}

export const auditHandlers: Handlers = {
  'GET /editor/audit': ({ state, query }) => {
    const entries = state.auditEntries
      .filter(({ action }) => !query.kind || action.startsWith(`${query.kind}.`))
      .filter((entry) => containsText([entry.targetTitle ?? '', entry.editorName ?? ''], query.q));
    return paginate(entries, query);
  },
};
