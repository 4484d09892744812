import { verificationMessages } from '../../../server/src/modules/verification/messages';
import { createFieldError, requireFound, StandInError } from '../errors';
import { paginate } from '../paginate';
import type { StandInState } from '../state';
import { containsText } from '../text';
import type { Account, Handlers, Profile } from '../types';
import { recordDecision } from './audit';
import { findProfile, IDENTITY_FIELDS, updateProfile } from './profiles';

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
      other.barCouncil === profile.barCouncil &&
      other.enrolmentNo === profile.enrolmentNo,
  );
}

export function approveProfile(state: StandInState, profile: Profile): Profile {
  if (listDuplicates(state, profile).some(({ status }) => status === 'verified')) {
    throw new StandInError(
      409,
      'enrolment_number_taken',
      verificationMessages.enrolmentNumberTaken.en,
    );
  }
  state.approvedProfilesByAccountId.set(profile.accountId, { ...profile });
  return updateProfile(profile, { status: 'verified', verifiedAt: new Date().toISOString() });
}

export function rejectProfile(profile: Profile, reason: string): Profile {
  const rejectionReason = reason.trim();
  if (!rejectionReason) throw createFieldError('reason', verificationMessages.reasonRequired.en);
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
    const profiles = state.profiles.filter(
      ({ status, displayName, enrolmentNo }) =>
        status === (query.status ?? 'pending') && containsText([displayName, enrolmentNo], query.q),
    );
    return paginate(profiles, query);
  },

  'GET /editor/profiles/{accountId}': ({ state, params: { accountId } }) => {
    const profile = requireFound(findProfile(state, accountId));
    const owner = requireFound(state.accounts.find(({ id }) => id === accountId));
    const approved = state.approvedProfilesByAccountId.get(accountId);
    const changes =
      approved &&
      IDENTITY_FIELDS.filter((field) => approved[field] !== profile[field]).map((field) => ({
        field,
        before: [String(approved[field])],
        after: [String(profile[field])],
      }));
    return {
      ...profile,
      accountName: owner.name,
      accountEmail: owner.email,
      changes: changes ?? null,
      duplicates: listDuplicates(state, profile),
      conflictingYear: null,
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
    rejectProfile(profile, body.reason);
    recordDecision(state, account, 'profile.reject', profile);
    return profile;
  },

  'POST /editor/profiles/{accountId}/revoke': ({ state, account, params, body }) => {
    const profile = getProfileToDecide(state, account, params.accountId);
    if (profile.status !== 'verified')
      throw new StandInError(409, 'profile_not_verified', verificationMessages.notVerified.en);
    rejectProfile(profile, body.reason);
    recordDecision(state, account, 'profile.revoke', profile);
    return profile;
  },
};
