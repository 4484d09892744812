import { isDeepStrictEqual } from 'node:util';
import type { ProfileDecision, ProfileRow, ProfileSnapshot } from '../../db/schema/profiles.js';
import { REVIEWED_FIELDS, type ProfileChange } from './schemas.js';

function listValues(profile: ProfileRow, field: ProfileChange['field']): string[] {
  const value = { ...profile, photo: profile.photoId, certificate: profile.certificate?.id }[field];
  return value ? [value].flat().map(String) : [];
}

export function createSnapshot(profile: ProfileRow): ProfileSnapshot {
  return Object.fromEntries(REVIEWED_FIELDS.map((field) => [field, listValues(profile, field)]));
}

function listChanges(
  profile: ProfileRow,
  snapshot: ProfileSnapshot | null | undefined,
): ProfileChange[] | null {
  if (!snapshot) return null;
  return REVIEWED_FIELDS.map((field) => ({
    field,
    before: snapshot[field] ?? [],
    after: listValues(profile, field),
  })).filter(({ before, after }) => !isDeepStrictEqual(before, after));
}

/** Returns the newest decision if it is a rejection or a revocation. */
export function findCurrentRefusal({ decisions }: ProfileRow): ProfileDecision | undefined {
  return decisions[0]?.action === 'approve' ? undefined : decisions[0];
}

/** Returns null for a profile that has never been approved. */
export function listChangesSinceApproval(profile: ProfileRow): ProfileChange[] | null {
  const approval = profile.decisions.find(({ action }) => action === 'approve');
  return listChanges(profile, approval?.snapshot ?? profile.approvedSnapshot);
}

/** Returns null unless the newest decision is a refusal with a snapshot. */
export function listChangesSinceRefusal(profile: ProfileRow): ProfileChange[] | null {
  return listChanges(profile, findCurrentRefusal(profile)?.snapshot);
}
