import { findMentionedCity, type MentionedCity } from '../cities/mentioned-city.js';
import type { Condition, TermGroup } from './dictionary.js';
import type { Filters, UnmatchedCity } from './schemas.js';
import { toTerm } from './search-terms.js';
import { listFieldTerms } from './synonyms.js';

/** The city that a search text names, with the terms of its profiles and of its state's. */
export interface Locality extends MentionedCity {
  cityTerms: TermGroup;
  /** Empty for an unknown town. */
  stateTerms: TermGroup;
}

/** A `city` or `state` filter takes precedence over the text. */
export function findLocality({ q, city, state }: Filters): Locality | undefined {
  const mention = q && !city && !state ? findMentionedCity(q) : undefined;
  if (!mention) return undefined;
  const keys = [mention.words.join(''), ...mention.candidates.map(({ key }) => key)];
  return {
    ...mention,
    cityTerms: [...new Set(keys)].flatMap((key) => [toTerm.city(key), toTerm.textWord(key)]),
    stateTerms: mention.candidates.map((candidate) => toTerm.state(candidate.state)),
  };
}

/** Returns the tiers of the profiles that match `group` in the city, in its state and anywhere. */
export function buildNearestFirstTiers(
  group: TermGroup,
  locality: Locality | undefined,
): Condition[] {
  const localGroups = locality ? [locality.cityTerms, locality.stateTerms] : [];
  const localTiers = localGroups.filter((terms) => terms.length > 0).map((terms) => [group, terms]);
  return [...localTiers, [group]];
}

/** Returns how many of the first `textTiers` require the city's name or the city itself. */
export function countLocalTiers(textTiers: Condition[], { cityTerms }: Locality): number {
  const cityTierIndex = textTiers.findIndex((tier) => tier.includes(cityTerms));
  return cityTierIndex === -1 ? textTiers.length : cityTierIndex + 1;
}

/** Replaces the city in `words` with its state. The other words must match fields, not names. */
export function buildStateTier(
  words: string[],
  locality: Locality | undefined,
): Condition | undefined {
  if (!locality?.stateTerms.length) return undefined;
  const otherWords = words.filter((word) => !locality.words.includes(word));
  return [locality.stateTerms, ...otherWords.map(listFieldTerms)];
}

export function toUnmatchedCity({ words, candidates: [city] }: Locality): UnmatchedCity {
  if (city) return { name: city.label.en, state: city.state };
  return { name: words.join(' ').replace(/^./, (initial) => initial.toUpperCase()) };
}
