import { isDeepStrictEqual } from 'node:util';
import type { ProfileRow, ProfileSnapshot } from '../../db/schema/profiles.js';
import { REVIEWED_FIELDS, type ProfileChange } from './schemas.js';

function listValues(profile: ProfileRow, field: ProfileChange['field']): string[] {
  const value = { ...profile, photo: profile.photoId, certificate: profile.certificate?.id }[field];
  return value ? [value].flat().map(String) : [];
}

export function createSnapshot(profile: ProfileRow): ProfileSnapshot {
  return Object.fromEntries(REVIEWED_FIELDS.map((field) => [field, listValues(profile, field)]));
}

/** Returns null for a profile that has never been approved. */
export function listChangesSinceApproval(profile: ProfileRow): ProfileChange[] | null {
  const { approvedSnapshot } = profile;
  if (!approvedSnapshot) return null;
  return REVIEWED_FIELDS.map((field) => ({
    field,
    before: approvedSnapshot[field] ?? [],
    after: listValues(profile, field),
  })).filter(({ before, after }) => !isDeepStrictEqual(before, after));
}
