import { normalizeEnrolmentNumber } from '../../shared/enrolment-number.js';
import { buildSearchTerms } from '../advocates/search-terms.js';
import type { ProfileFields } from './schemas.js';

export type ProfileColumns = ProfileFields & { enrolmentKey: string; searchTerms: string };

/** Adds the derived columns. Every write of a profile's fields goes through this function. */
export function toProfileColumns(fields: ProfileFields): ProfileColumns {
  return {
    ...fields,
    enrolmentKey: normalizeEnrolmentNumber(fields.enrolmentNo),
    searchTerms: buildSearchTerms(fields),
  };
}
