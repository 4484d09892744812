import type { ResponseOf } from '../../../src/services/api/types';
import type { StandInState } from '../state';
import type { Profile } from '../types';

type Decision = ResponseOf<'GET /me/export'>['profileDecisions'][number];
type Review = ResponseOf<'GET /editor/profiles/{accountId}'>;

const IDENTITY_FIELDS = ['displayName', 'barCouncil', 'enrolmentNo', 'enrolmentYear'] as const;

function listDecisions(state: StandInState, profile: Profile): Decision[] {
  return state.decisionsByAccountId.get(profile.accountId) ?? [];
}

/** The in-memory API's snapshots hold the identity fields only. */
export function addDecision(
  state: StandInState,
  profile: Profile,
  action: Decision['action'],
  reason = '',
): void {
  const snapshot = Object.fromEntries(
    IDENTITY_FIELDS.map((field) => [field, [String(profile[field])]]),
  );
  const decision = { action, reason, snapshot, decidedAt: new Date().toISOString() };
  state.decisionsByAccountId.set(profile.accountId, [decision, ...listDecisions(state, profile)]);
}

export function undoDecision(state: StandInState, profile: Profile): void {
  const decisions = listDecisions(state, profile);
  if (decisions[0]?.action !== 'revoke') decisions.shift();
}

export function findCurrentRefusal(state: StandInState, profile: Profile): Decision | undefined {
  const [lastDecision] = listDecisions(state, profile);
  return lastDecision?.action === 'approve' ? undefined : lastDecision;
}

function listChanges(profile: Profile, decision: Decision | undefined): Review['changes'] {
  if (!decision) return null;
  return IDENTITY_FIELDS.map((field) => ({
    field,
    before: decision.snapshot?.[field] ?? [],
    after: [String(profile[field])],
  })).filter(({ before, after }) => before[0] !== after[0]);
}

export function getDecisionHistory(
  state: StandInState,
  profile: Profile,
): Pick<Review, 'changes' | 'changesSinceRefusal' | 'refusals'> {
  const decisions = listDecisions(state, profile);
  const approval = decisions.find(({ action }) => action === 'approve');
  return {
    changes: listChanges(profile, approval),
    changesSinceRefusal: listChanges(profile, findCurrentRefusal(state, profile)),
    refusals: decisions.flatMap(({ action, decidedAt, reason }) =>
      action === 'approve' ? [] : { action, decidedAt, reason },
    ),
  };
}
