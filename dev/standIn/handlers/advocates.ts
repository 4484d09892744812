import type { ItemOf, QueryOf } from '../../../src/services/api/types';
import { requireFound } from '../errors';
import { paginate } from '../paginate';
import { containsText } from '../text';
import type { Handlers, Profile } from '../types';
import { getPublicPhone } from './profiles';

function matchesFilters(
  profile: Profile,
  { q, areas, city, state, lang, minYears = 0 }: QueryOf<'GET /advocates'>,
): boolean {
  return (
    containsText([profile.displayName, profile.city, ...profile.courts], q) &&
    (!areas || profile.practiceAreas.some((area) => areas.split(',').includes(area))) &&
    (!city || profile.city.toLowerCase() === city.trim().toLowerCase()) &&
    (!state || profile.state === state) &&
    (!lang || profile.languages.includes(lang)) &&
    (profile.yearsOfPractice ?? 0) >= minYears
  );
}

function toAdvocateCard(profile: Profile): ItemOf<'GET /advocates'> {
  return {
    accountId: profile.accountId,
    displayName: profile.displayName,
    status: 'verified',
    photoUrl: profile.photoUrl,
    thumbnailUrl: profile.thumbnailUrl,
    practiceAreas: profile.practiceAreas,
    languages: profile.languages,
    city: profile.city,
    state: requireFound(profile.state),
    yearsOfPractice: requireFound(profile.yearsOfPractice),
  };
}

export const advocateHandlers: Handlers = {
  'GET /advocates': ({ state, query }) => {
    const profiles = state.profiles.filter(
      (profile) => profile.visible && matchesFilters(profile, query),
    );
    return paginate(profiles.map(toAdvocateCard), query);
  },

  'GET /advocates/{accountId}': ({ state, params }) => {
    const profile = requireFound(
      state.profiles.find(({ accountId, visible }) => visible && accountId === params.accountId),
    );
    return {
      ...toAdvocateCard(profile),
      bio: profile.bio,
      courts: profile.courts,
      barCouncil: requireFound(profile.barCouncil),
      enrolmentNo: profile.enrolmentNo,
      enrolmentYear: requireFound(profile.enrolmentYear),
      verifiedAt: requireFound(profile.verifiedAt),
      phone: getPublicPhone(profile),
      officeEmail: (profile.showEmail && profile.officeEmail) || undefined,
    };
  },
};
