import type { Database } from '../../db/client.js';
import { getYearsOfPractice } from '../profiles/calendar.js';
import { findProfile } from '../profiles/queries.js';
import { getPhotoUrls, getPublicPhone } from '../profiles/responses.js';
import { createProfileNotFoundError } from '../profiles/service.js';
import type { CardRow } from './queries.js';
import type { AdvocateCard, AdvocateDetail } from './schemas.js';

export function toAdvocateCard(row: CardRow): AdvocateCard {
  return {
    accountId: row.accountId,
    displayName: row.displayName,
    status: 'verified',
    practiceAreas: row.practiceAreas,
    languages: row.languages,
    city: row.city,
    state: row.state,
    yearsOfPractice: getYearsOfPractice(row.enrolmentYear),
    ...getPhotoUrls(row),
  };
}

export async function getAdvocate(db: Database, accountId: string): Promise<AdvocateDetail> {
  const profile = await findProfile(db, accountId);
  if (!profile?.visible) throw createProfileNotFoundError();

  const { state, barCouncil, enrolmentYear, verifiedAt, officeEmail } = profile;
  if (!state || !barCouncil || !enrolmentYear || !verifiedAt) {
    throw new Error(`Listed profile ${accountId} lacks a field that verification requires`);
  }
  return {
    ...toAdvocateCard({ ...profile, state, enrolmentYear }),
    bio: profile.bio,
    courts: profile.courts,
    barCouncil,
    enrolmentNo: profile.enrolmentNo,
    enrolmentYear,
    verifiedAt,
    phone: getPublicPhone(profile),
    ...(profile.showEmail && officeEmail && { officeEmail }),
  };
}
