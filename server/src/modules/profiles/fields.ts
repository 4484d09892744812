import { ApiError, createFieldError } from '../../lib/api-error.js';
import { parseEmail, parsePhone } from '../../lib/contact-details.js';
import type { LocalizedText } from '../../lib/language.js';
import { convertDevanagariDigits, normalizeLine, normalizeMultiline } from '../../lib/text.js';
import { STATES } from '../reference-data/states.js';
import { getCurrentYear, MIN_ENROLMENT_YEAR } from './calendar.js';
import type { ProfileColumns } from './columns.js';
import { missingFieldMessages, profileMessages } from './messages.js';
import type { ProfileBody, ProfileFields } from './schemas.js';

function assertEnrolmentYear(year: number): void {
  const currentYear = getCurrentYear();
  if (year < MIN_ENROLMENT_YEAR || year > currentYear) {
    const message = profileMessages.invalidEnrolmentYear(MIN_ENROLMENT_YEAR, currentYear);
    throw createFieldError('enrolmentYear', message);
  }
}

/** Accepts an empty field, as a draft may have, and refuses an invalid one. */
export function normalizeProfileFields(fields: Required<ProfileBody>): ProfileFields {
  const { enrolmentYear, phone, officeEmail } = fields;
  const state = fields.state || null;
  if (enrolmentYear !== null) assertEnrolmentYear(enrolmentYear);
  return {
    displayName: normalizeLine(fields.displayName),
    bio: normalizeMultiline(fields.bio),
    practiceAreas: [...new Set(fields.practiceAreas)],
    courts: [...new Set(fields.courts.map(normalizeLine).filter(Boolean))],
    languages: [...new Set(fields.languages)],
    city: normalizeLine(fields.city),
    state,
    barCouncil: fields.barCouncil ?? STATES.find(({ id }) => id === state)?.barCouncil ?? null,
    enrolmentNo: convertDevanagariDigits(normalizeLine(fields.enrolmentNo)),
    enrolmentYear,
    phone: phone?.trim() ? parsePhone(phone, 'phone') : null,
    officeEmail: officeEmail?.trim() ? parseEmail(officeEmail, 'officeEmail') : null,
    showPhone: fields.showPhone,
    showEmail: fields.showEmail,
  };
}

/** Throws an error that names every field which a submitted profile needs and `profile` lacks. */
export function assertComplete(profile: ProfileColumns, message: LocalizedText): void {
  const requiredValues: Record<string, unknown> = {
    ...profile,
    practiceAreas: profile.practiceAreas.length,
    enrolmentNo: profile.enrolmentKey,
  };
  const errors = Object.entries(missingFieldMessages).filter(([field]) => !requiredValues[field]);
  if (errors.length > 0) {
    throw new ApiError(400, 'profile_incomplete', message, Object.fromEntries(errors));
  }
}
