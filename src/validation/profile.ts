import { t } from 'i18next';
import { boolean, mixed, object, type InferType } from 'yup';

import { MAX_NAME_LENGTH } from '../constants/limits';
import {
  MAX_BIO_LENGTH,
  MAX_CITY_LENGTH,
  MAX_COURT_LENGTH,
  MAX_COURTS,
  MAX_ENROLMENT_NO_LENGTH,
  MAX_REASON_LENGTH,
  MIN_ENROLMENT_YEAR,
} from '../constants/profile';
import type { Profile, ProfileChanges } from '../hooks/useOwnProfile';
import {
  createNumericText,
  createOptionalText,
  createRequiredText,
  optionalEmailField,
  optionalPhoneField,
} from './fields';

const IDENTITY_FIELDS = ['displayName', 'barCouncil', 'enrolmentNo', 'enrolmentYear'] as const;

function splitCourts(text: string): string[] {
  return text
    .split('\n')
    .map((court) => court.trim())
    .filter(Boolean);
}

export function isEnrolmentYear(text: string): boolean {
  const year = Number(text);
  return Number.isInteger(year) && year >= MIN_ENROLMENT_YEAR && year <= new Date().getFullYear();
}

/** Accepts empty fields, as a draft may have. The server says what a submission still lacks. */
export const profileSchema = object({
  displayName: createOptionalText(MAX_NAME_LENGTH),
  bio: createOptionalText(MAX_BIO_LENGTH),
  practiceAreas: mixed<Profile['practiceAreas']>().defined(),
  courts: createOptionalText(MAX_COURTS * MAX_COURT_LENGTH).test({
    name: 'courtCount',
    message: () => t('profile.tooManyCourts', { max: MAX_COURTS }),
    test: (text) => splitCourts(text).length <= MAX_COURTS,
  }),
  languages: mixed<Profile['languages']>().defined(),
  city: createOptionalText(MAX_CITY_LENGTH),
  state: mixed<NonNullable<Profile['state']>>().nullable().defined(),
  barCouncil: mixed<NonNullable<Profile['barCouncil']>>().nullable().defined(),
  enrolmentNo: createOptionalText(MAX_ENROLMENT_NO_LENGTH),
  enrolmentYear: createNumericText(4).test({
    name: 'yearRange',
    message: () =>
      t('profile.invalidYear', { min: MIN_ENROLMENT_YEAR, max: new Date().getFullYear() }),
    test: (text) => text === '' || isEnrolmentYear(text),
  }),
  phone: optionalPhoneField,
  officeEmail: optionalEmailField,
  showPhone: boolean().defined(),
  showEmail: boolean().defined(),
});

export type ProfileValues = InferType<typeof profileSchema>;

export const reasonSchema = object({ reason: createRequiredText(MAX_REASON_LENGTH) });

export function convertProfileToValues(profile: Profile): ProfileValues {
  const values = {
    ...profile,
    courts: profile.courts.join('\n'),
    enrolmentYear: String(profile.enrolmentYear ?? ''),
    phone: profile.phone ?? '',
    officeEmail: profile.officeEmail ?? '',
  };
  return profileSchema.cast(values, { stripUnknown: true });
}

export function convertValuesToChanges(values: ProfileValues): ProfileChanges {
  return {
    ...values,
    courts: splitCourts(values.courts),
    enrolmentYear: values.enrolmentYear ? Number(values.enrolmentYear) : null,
    phone: values.phone || null,
    officeEmail: values.officeEmail || null,
  };
}

/** Removes letter case and whitespace, except for a space that separates two numbers. */
function normalizeIdentityValue(value: unknown): string {
  return String(value)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/(?<!\d) | (?!\d)/g, '');
}

/** True if saving `changes` would take a verified profile back to pending. */
export function needsNewVerification(profile: Profile, changes: ProfileChanges): boolean {
  return (
    profile.status === 'verified' &&
    IDENTITY_FIELDS.some(
      (field) => normalizeIdentityValue(changes[field]) !== normalizeIdentityValue(profile[field]),
    )
  );
}
