import { hasCommonIssuer } from '../../../server/src/modules/profiles/council-prefixes';
import { verificationMessages } from '../../../server/src/modules/verification/messages';
import { createFieldError, requireFound, StandInError } from '../errors';
import { paginate } from '../paginate';
import type { StandInState } from '../state';
import { containsText } from '../text';
import type { Account, Handlers, Profile } from '../types';
import { recordDecision } from './audit';
import {
  addDecision,
  findCurrentRefusal,
  getDecisionHistory,
  undoDecision,
} from './profileDecisions';
import { findProfile, isSubmitted, updateProfile } from './profiles';
import { getReportHistory } from './reports';

function getProfileToDecide(state: StandInState, editor: Account, accountId: string): Profile {
  if (editor.id === accountId)
    throw new StandInError(403, 'own_profile', verificationMessages.ownProfile.en);
  return requireFound(findProfile(state, accountId));
}

function assertPendingRevision(profile: Profile, reviewedRevision: number): void {
  if (profile.status !== 'pending')
    throw new StandInError(409, 'profile_not_pending', verificationMessages.notPending.en);
  if (profile.revision !== reviewedRevision)
    throw new StandInError(409, 'stale_revision', verificationMessages.staleRevision.en);
}

function listDuplicates(state: StandInState, profile: Profile): Profile[] {
  return state.profiles.filter(
    (other) =>
      other !== profile &&
      hasCommonIssuer(profile, other) &&
      other.enrolmentNo === profile.enrolmentNo,
  );
}

export function approveProfile(state: StandInState, profile: Profile): Profile {
  const isNumberTaken = listDuplicates(state, profile).some(
    ({ status, barCouncil }) => status === 'verified' && barCouncil === profile.barCouncil,
  );
  if (isNumberTaken) {
    throw new StandInError(
      409,
      'enrolment_number_taken',
      verificationMessages.enrolmentNumberTaken.en,
    );
  }
  addDecision(state, profile, 'approve');
  return updateProfile(profile, { status: 'verified', verifiedAt: new Date().toISOString() });
}

export function refuseProfile(
  state: StandInState,
  profile: Profile,
  action: 'reject' | 'revoke',
  reason: string,
): Profile {
  const rejectionReason = reason.trim();
  if (!rejectionReason) throw createFieldError('reason', verificationMessages.reasonRequired.en);
  addDecision(state, profile, action, rejectionReason);
  return updateProfile(profile, {
    status: 'rejected',
    rejectionReason,
    visible: false,
    verifiedAt: null,
  });
}

export const verificationHandlers: Handlers = {
  'GET /editor/summary': ({ state }) => ({
    pendingProfiles: state.profiles.filter(({ status }) => status === 'pending').length,
    openDeletions: state.deletionRequests.filter(({ status }) => status === 'open').length,
    openReports: state.reports.filter(({ status }) => status === 'open').length,
  }),

  'GET /editor/profiles': ({ state, query }) => {
    const matches = state.profiles.filter(({ displayName, enrolmentNo }) =>
      containsText([displayName, enrolmentNo], query.q),
    );
    const items = matches
      .filter(({ status }) => status === (query.status ?? 'pending'))
      .map((profile) => ({
        ...profile,
        isResubmission: profile.status === 'pending' && Boolean(findCurrentRefusal(state, profile)),
        hasDuplicate: listDuplicates(state, profile).some(isSubmitted),
      }));
    const matchingStatuses = (['pending', 'verified', 'rejected'] as const).filter((status) =>
      matches.some((profile) => profile.status === status),
    );
    return {
      ...paginate(items, query),
      ...(query.q && items.length === 0 && { matchingStatuses }),
    };
  },

  'GET /editor/profiles/{accountId}': ({ state, account, params: { accountId } }) => {
    const profile = requireFound(findProfile(state, accountId));
    const owner = requireFound(state.accounts.find(({ id }) => id === accountId));
    const nextProfile = state.profiles
      .slice(state.profiles.indexOf(profile) + 1)
      .find((other) => other.status === 'pending' && other.accountId !== account.id);
    return {
      ...profile,
      ...getDecisionHistory(state, profile),
      accountName: owner.name,
      accountEmail: owner.email,
      accountLanguage: owner.language,
      duplicates: listDuplicates(state, profile),
      reportHistory: getReportHistory(state, accountId),
      nextPendingId: nextProfile?.accountId ?? null,
    };
  },

  'POST /editor/profiles/{accountId}/approve': ({ state, account, params, body }) => {
    const profile = getProfileToDecide(state, account, params.accountId);
    assertPendingRevision(profile, body.revision);
    approveProfile(state, profile);
    recordDecision(state, account, 'profile.approve', profile);
    return profile;
  },

  'POST /editor/profiles/{accountId}/reject': ({ state, account, params, body }) => {
    const profile = getProfileToDecide(state, account, params.accountId);
    assertPendingRevision(profile, body.revision);
    refuseProfile(state, profile, 'reject', body.reason);
    recordDecision(state, account, 'profile.reject', profile);
    return profile;
  },

  'POST /editor/profiles/{accountId}/revoke': ({ state, account, params, body }) => {
    const profile = getProfileToDecide(state, account, params.accountId);
    if (profile.status !== 'verified')
      throw new StandInError(409, 'profile_not_verified', verificationMessages.notVerified.en);
    refuseProfile(state, profile, 'revoke', body.reason);
    recordDecision(state, account, 'profile.revoke', profile);
    return profile;
  },

  'POST /editor/profiles/{accountId}/reopen': ({ state, account, params, body }) => {
    const profile = getProfileToDecide(state, account, params.accountId);
    if (profile.status !== body.status)
      throw new StandInError(409, 'stale_status', verificationMessages.staleStatus.en);
    undoDecision(state, profile);
    recordDecision(state, account, 'profile.reopen', profile);
    return updateProfile(profile, {
      status: 'pending',
      rejectionReason: null,
      visible: false,
      verifiedAt: null,
    });
  },
};
