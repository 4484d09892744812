import { findKnownCities, findMistypedCities, normalizeCityName } from '../cities/known-cities.js';
import { countEdits } from '../problem-search/vocabulary.js';
import { getCurrentYear, MIN_ENROLMENT_YEAR } from '../profiles/calendar.js';
import type { Condition, Dictionary, TermGroup } from './dictionary.js';
import { buildNearestFirstTiers, type Locality } from './locality.js';
import type { Filters } from './schemas.js';
import { LISTED_TERM, toTerm } from './search-terms.js';
import { listFieldTerms, listSimilarNameTerms } from './synonyms.js';
import { isRequestForAnyAdvocate, splitInitials } from './words.js';

export function getMaxEnrolmentYear({ minYears = 0 }: Filters): number {
  return getCurrentYear() - minYears;
}

function listCityTerms(city: string): TermGroup {
  const keys = [normalizeCityName(city), ...findKnownCities(city).map(({ key }) => key)];
  return [...new Set(keys)].map(toTerm.city);
}

/** Decades let the index narrow the search. The scan then compares the exact year. */
function listDecadeTerms(maxEnrolmentYear: number): TermGroup {
  const terms = [];
  for (let year = MIN_ENROLMENT_YEAR; year <= maxEnrolmentYear; year += 10) {
    terms.push(toTerm.enrolmentDecade(year));
  }
  return terms;
}

export function buildFilterCondition(filters: Filters): Condition {
  const { areas, city, state, lang, minYears } = filters;
  const condition: Condition = [];
  if (areas) condition.push(areas.split(',').map((id) => toTerm.practiceArea(id.trim())));
  if (city) condition.push(listCityTerms(city));
  if (state) condition.push([toTerm.state(state)]);
  if (lang) condition.push([toTerm.language(lang)]);
  if (minYears) condition.push(listDecadeTerms(getMaxEnrolmentYear(filters)));
  return condition;
}

/** A mistake leads from a name to a rarer word: Sharda may mean Sharma, but not the reverse. */
function listCorrections(word: string, dictionary: Dictionary): TermGroup {
  const typedTerm = toTerm.nameWord(word);
  return dictionary
    .listExpansions(typedTerm)
    .filter((term) => countEdits(typedTerm, term) === 1)
    .filter((term) => dictionary.countProfiles(term) >= dictionary.countProfiles(typedTerm));
}

export function listCityCorrections(word: string): TermGroup {
  return findMistypedCities(word).map(({ key }) => toTerm.city(key));
}

/** Lets "RK Sharma" find Ram Kumar Sharma. Returns no tier if `words` has no joined initials. */
export function buildInitialsTiers(words: string[]): Condition[] {
  const nameParts = splitInitials(words);
  return nameParts.length > words.length ? [nameParts.map(listSimilarNameTerms)] : [];
}

/** Returns the relevance tiers, best first. A profile is listed under the first one it matches. */
export function buildTextTiers(
  words: string[],
  dictionary: Dictionary,
  suggestedArea: string | undefined,
  locality: Locality | undefined,
): Condition[] {
  if (words.length === 0) return [];

  // "Pune" means the city before it means the start of Puneet.
  const matchCityOrSimilarName = (word: string): TermGroup =>
    findKnownCities(word).length > 0
      ? [toTerm.nameWord(word), ...listFieldTerms(word)]
      : listSimilarNameTerms(word);
  const matchAnyField = (word: string): TermGroup => [
    ...listSimilarNameTerms(word),
    ...listFieldTerms(word),
    ...dictionary.listExpansions(toTerm.textWord(word)),
    toTerm.locationPrefix(word),
  ];
  const matchWithTypo = (word: string): TermGroup => [
    ...matchAnyField(word),
    ...listCorrections(word, dictionary),
    ...listCityCorrections(word),
  ];

  const exactNameTiers = [[[toTerm.fullName(words)]], words.map((word) => [toTerm.nameWord(word)])];
  const anyField = words.map(matchAnyField);
  if (isRequestForAnyAdvocate(words)) return [...exactNameTiers, [[LISTED_TERM]]];
  if (!suggestedArea) {
    return [
      ...exactNameTiers,
      words.map(matchCityOrSimilarName),
      ...buildInitialsTiers(words),
      anyField,
      words.map(matchWithTypo),
    ];
  }

  const area = [toTerm.practiceArea(suggestedArea)];
  return [
    ...exactNameTiers,
    [area, ...anyField],
    ...buildNearestFirstTiers(area, locality),
    anyField,
  ];
}
