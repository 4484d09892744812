import type { ProfileFields } from './schemas.js';

export const IDENTITY_FIELDS = [
  'displayName',
  'barCouncil',
  'enrolmentNo',
  'enrolmentYear',
] as const;

/** Removes letter case and spaces, except for a space that separates two numbers. */
function normalizeIdentityValue(value: string | number | null): string {
  return String(value)
    .toLowerCase()
    .replace(/(?<!\d) | (?!\d)/g, '');
}

/** A new identity returns a verified profile to `pending`. */
export function hasNewIdentity(saved: ProfileFields, edited: ProfileFields): boolean {
  return IDENTITY_FIELDS.some(
    (field) => normalizeIdentityValue(edited[field]) !== normalizeIdentityValue(saved[field]),
  );
}
