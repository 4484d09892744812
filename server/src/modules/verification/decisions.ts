import type { Database } from '../../db/client.js';
import { isUniqueViolation } from '../../db/errors.js';
import {
  VERIFIED_ENROLMENT_INDEX,
  type ProfileDecision,
  type ProfileRow,
} from '../../db/schema/profiles.js';
import { ApiError, createFieldError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { normalizeMultiline } from '../../lib/text.js';
import { recordAuditEntry } from '../audit/service.js';
import { enqueueNotification } from '../mail/queue.js';
import { assertComplete } from '../profiles/fields.js';
import { lockActiveAccount, lockProfile, updateProfile } from '../profiles/queries.js';
import { toProfile } from '../profiles/responses.js';
import type { Profile } from '../profiles/schemas.js';
import { createProfileNotFoundError } from '../profiles/service.js';
import { createSnapshot } from './changes.js';
import { decisionNotifications, verificationMessages } from './messages.js';
import type { RejectBody, ReopenBody } from './schemas.js';

/** Commits the profile's change, its audit entry and the advocate's mail together. */
function applyDecision(
  db: Database,
  editor: Caller,
  accountId: string,
  decision: keyof typeof decisionNotifications,
  getChanges: (profile: ProfileRow) => Partial<ProfileRow>,
): Promise<Profile> {
  if (editor.id === accountId) {
    throw new ApiError(403, 'own_profile', verificationMessages.ownProfile);
  }
  return db.transaction(async (tx) => {
    const isActive = await lockActiveAccount(tx, accountId);
    const profile = await lockProfile(tx, accountId);
    // A profile that awaits erasure still holds its enrolment number, which revocation releases.
    if (!profile || (!isActive && decision !== 'revoke')) throw createProfileNotFoundError();

    const updated = await updateProfile(tx, accountId, getChanges(profile));
    await recordAuditEntry(tx, {
      editorId: editor.id,
      action: `profile.${decision}`,
      targetId: accountId,
    });
    await enqueueNotification(tx, accountId, decisionNotifications[decision]);
    return toProfile(updated);
  });
}

function assertPendingRevision(profile: ProfileRow, reviewedRevision: number): void {
  if (profile.status !== 'pending') {
    throw new ApiError(409, 'profile_not_pending', verificationMessages.notPending);
  }
  if (profile.revision !== reviewedRevision) {
    throw new ApiError(409, 'stale_revision', verificationMessages.staleRevision);
  }
}

function prependDecision(
  profile: ProfileRow,
  action: ProfileDecision['action'],
  reason = '',
): ProfileDecision[] {
  const decidedAt = new Date().toISOString();
  return [{ action, decidedAt, reason, snapshot: createSnapshot(profile) }, ...profile.decisions];
}

function parseReason(text: string): string {
  const reason = normalizeMultiline(text);
  if (!reason) throw createFieldError('reason', verificationMessages.reasonRequired);
  return reason;
}

function buildRefusal(
  profile: ProfileRow,
  action: 'reject' | 'revoke',
  reason: string,
): Partial<ProfileRow> {
  return {
    status: 'rejected',
    rejectionReason: reason,
    visible: false,
    verifiedAt: null,
    decisions: prependDecision(profile, action, reason),
  };
}

/** The profile stays hidden until the advocate makes it visible. */
export async function approveProfile(
  db: Database,
  editor: Caller,
  accountId: string,
  revision: number,
): Promise<Profile> {
  try {
    return await applyDecision(db, editor, accountId, 'approve', (profile) => {
      assertPendingRevision(profile, revision);
      return {
        status: 'verified',
        verifiedAt: new Date(),
        decisions: prependDecision(profile, 'approve'),
      };
    });
  } catch (error) {
    if (!isUniqueViolation(error, VERIFIED_ENROLMENT_INDEX)) throw error;
    throw new ApiError(409, 'enrolment_number_taken', verificationMessages.enrolmentNumberTaken);
  }
}

export async function rejectProfile(
  db: Database,
  editor: Caller,
  accountId: string,
  { revision, reason }: RejectBody,
): Promise<Profile> {
  const parsedReason = parseReason(reason);
  return applyDecision(db, editor, accountId, 'reject', (profile) => {
    assertPendingRevision(profile, revision);
    return buildRefusal(profile, 'reject', parsedReason);
  });
}

/** Takes no revision: an advocate must not be able to prevent a revocation by saving repeatedly. */
export async function revokeVerification(
  db: Database,
  editor: Caller,
  accountId: string,
  reason: string,
): Promise<Profile> {
  const parsedReason = parseReason(reason);
  return applyDecision(db, editor, accountId, 'revoke', (profile) => {
    if (profile.status !== 'verified') {
      throw new ApiError(409, 'profile_not_verified', verificationMessages.notVerified);
    }
    return buildRefusal(profile, 'revoke', parsedReason);
  });
}

/**
 * Returns a decided profile to its earlier position in the queue. The undone approval or rejection
 * leaves `decisions`. A revocation stays there, so that the next editor reads its reason.
 */
export async function reopenProfile(
  db: Database,
  editor: Caller,
  accountId: string,
  reviewedStatus: ReopenBody['status'],
): Promise<Profile> {
  return applyDecision(db, editor, accountId, 'reopen', (profile) => {
    if (profile.status !== reviewedStatus) {
      throw new ApiError(409, 'stale_status', verificationMessages.staleStatus);
    }
    // The advocate may have emptied a required field since the rejection.
    assertComplete(profile, verificationMessages.incomplete);
    const { decisions } = profile;
    return {
      status: 'pending',
      rejectionReason: null,
      visible: false,
      verifiedAt: null,
      decisions: decisions[0]?.action === 'revoke' ? decisions : decisions.slice(1),
    };
  });
}
