import type { ProfileRow } from '../../db/schema/profiles.js';
import { parseEnrolmentYear } from '../../shared/enrolment-number.js';
import { getYearsOfPractice } from './calendar.js';
import { findConflictingBarCouncil } from './council-prefixes.js';
import type { Profile } from './schemas.js';

export function getPhotoUrls({
  accountId,
  photoId,
}: Pick<ProfileRow, 'accountId' | 'photoId'>): Pick<Profile, 'photoUrl' | 'thumbnailUrl'> {
  if (!photoId) return { photoUrl: null, thumbnailUrl: null };
  const baseUrl = `/advocates/${accountId}/photos/${photoId}`;
  return { photoUrl: `${baseUrl}/full`, thumbnailUrl: `${baseUrl}/thumbnail` };
}

export function getPublicPhone({
  phone,
  showPhone,
}: Pick<ProfileRow, 'phone' | 'showPhone'>): string | undefined {
  return showPhone && phone ? phone : undefined;
}

/** The whole profile, as its owner and editors see it. */
export function toProfile(row: ProfileRow): Profile {
  const {
    searchTerms,
    enrolmentKey,
    decisions,
    approvedSnapshot,
    photoId,
    certificate,
    ...fields
  } = row;
  const yearInNumber = parseEnrolmentYear(row.enrolmentNo);
  return {
    ...fields,
    ...getPhotoUrls(row),
    certificate: certificate && {
      fileUrl: `/advocates/${row.accountId}/certificates/${certificate.id}`,
      fileType: certificate.fileType,
      sizeBytes: certificate.sizeBytes,
    },
    yearsOfPractice: row.enrolmentYear === null ? null : getYearsOfPractice(row.enrolmentYear),
    conflictingYear: yearInNumber === row.enrolmentYear ? null : yearInNumber,
    conflictingBarCouncil: findConflictingBarCouncil(row),
  };
}
