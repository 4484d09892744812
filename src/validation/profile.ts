import { t } from 'i18next';
import { boolean, mixed, object, type InferType } from 'yup';

import { parseEnrolmentYear } from '../../server/src/shared/enrolment-number';
import { hasNewIdentity } from '../../server/src/shared/profile-identity';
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

function splitCourts(text: string): string[] {
  return text
    .split('\n')
    .map((court) => court.trim())
    .filter(Boolean);
}

function isEnrolmentYear(text: string): boolean {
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
  phone: optionalPhoneField.when('showPhone', {
    is: true,
    then: (field) => field.required(() => t('profile.phoneRequired')),
  }),
  officeEmail: optionalEmailField.when('showEmail', {
    is: true,
    then: (field) => field.required(() => t('profile.emailRequired')),
  }),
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

/** True if saving `values` would take a verified profile back to pending. */
export function needsNewVerification(profile: Profile, values: ProfileValues): boolean {
  const edited = { ...profile, ...convertValuesToChanges(values) };
  return profile.status === 'verified' && hasNewIdentity(profile, edited);
}

/** Returns the year in `enrolmentNo`, or else the saved year unless that disagrees with its number. */
export function suggestEnrolmentYear(enrolmentNo: string, saved: Profile): string {
  const yearInNumber = String(parseEnrolmentYear(enrolmentNo));
  if (isEnrolmentYear(yearInNumber)) return yearInNumber;
  return saved.conflictingYear === null ? String(saved.enrolmentYear ?? '') : '';
}
