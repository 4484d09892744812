import type { ProfileRow } from '../../db/schema/profiles.js';
import { findKnownCities, normalizeCityName } from '../cities/known-cities.js';
import { PRACTICE_AREAS } from '../reference-data/practice-areas.js';
import type { ReferenceEntry } from '../reference-data/reference-entry.js';
import { STATES } from '../reference-data/states.js';
import { getPhoneticKey } from './phonetic-key.js';
import { splitQueryWords, splitWords } from './words.js';

type SearchableProfile = Pick<
  ProfileRow,
  | 'displayName'
  | 'bio'
  | 'courts'
  | 'practiceAreas'
  | 'languages'
  | 'city'
  | 'state'
  | 'enrolmentNo'
  | 'enrolmentYear'
>;

/** Shorter prefixes have too many completions to look up, so they are stored as terms. */
export const MIN_COMPLETION_LENGTH = 4;

/** Every profile has this term, so its count is the size of the directory. */
export const LISTED_TERM = 'listed';

/** A search term is one fact about a profile. Its first letter says which kind of fact. */
export const toTerm = {
  /** Ignores the order of `words`, because some people write the surname first. */
  fullName: (words: string[]): string => `f:${words.toSorted().join('-')}`,
  nameWord: (word: string): string => `n:${word}`,
  namePrefix: (prefix: string): string => `p:${prefix}`,
  namePhonetic: (word: string): string => `k:${getPhoneticKey(word)}`,
  textWord: (word: string): string => `w:${word.replace(/(?<=.{3})s$/, '')}`,
  courtWord: (word: string): string => `o:${word}`,
  locationPrefix: (prefix: string): string => `x:${prefix}`,
  practiceArea: (id: string): string => `a:${id}`,
  language: (id: string): string => `l:${id}`,
  city: (key: string): string => `c:${key}`,
  /** Carries a city that is not in the known list to the city suggestions. */
  unknownCity: (...parts: string[]): string => `u:${parts.join(':')}`,
  state: (id: string): string => `s:${id}`,
  enrolmentDecade: (year: number): string => `d:${Math.floor(year / 10)}`,
};

/** Returns terms that every profile with `term` has, including `term`. */
export function listImpliedTerms(term: string): string[] {
  if (!/^[fn]:/.test(term)) return [term];
  const words = term.slice(2).split('-');
  return [term, ...words.map(toTerm.nameWord), ...words.map(toTerm.namePrefix)];
}

/** Quotes a term for a tsvector or tsquery literal, so that PostgreSQL takes it verbatim. */
export function quoteTerm(term: string): string {
  return `'${term.replace(/['\\]/g, '$&$&')}'`;
}

function listPrefixes(word: string): string[] {
  const prefixes: string[] = [];
  for (const character of word) prefixes.push((prefixes.at(-1) ?? '') + character);
  return prefixes;
}

function listLabels(entries: readonly ReferenceEntry[], ids: (string | null)[]): string[] {
  return entries.filter(({ id }) => ids.includes(id)).map(({ label }) => label.en);
}

function listNameTerms(displayName: string): string[] {
  const words = splitWords(displayName);
  // `Souza` finds D'Souza, and `Ramkumar` finds Ram Kumar.
  const allWords = [...new Set([...words, ...splitWords(displayName.replaceAll("'", ' '))])];
  const joinedPairs = words.slice(1).map((_, index) => words.slice(index, index + 2).join(''));
  return [
    toTerm.fullName(splitQueryWords(displayName)),
    ...allWords.map(toTerm.nameWord),
    ...allWords.flatMap(listPrefixes).map(toTerm.namePrefix),
    ...[...allWords, ...joinedPairs].map(toTerm.namePhonetic),
  ];
}

function listLocationTerms({ city, state, courts }: SearchableProfile): string[] {
  const candidates = findKnownCities(city);
  const knownCity = candidates.find((candidate) => candidate.state === state) ?? candidates[0];
  const cityKey = knownCity?.key ?? normalizeCityName(city);
  const cityNameWords = knownCity?.names.flatMap((name) => name.words) ?? [];
  const courtWords = courts.flatMap(splitWords);
  const words = [...courtWords, ...splitWords(city)];
  return [
    toTerm.city(cityKey),
    ...(state ? [toTerm.state(state)] : []),
    ...(state && !knownCity ? [toTerm.unknownCity(cityKey, state, city)] : []),
    ...courtWords.map(toTerm.courtWord),
    ...[...words, ...cityNameWords].map(toTerm.textWord),
    ...words
      .flatMap((word) => listPrefixes(word).slice(0, MIN_COMPLETION_LENGTH - 1))
      .map(toTerm.locationPrefix),
  ];
}

/** Returns the tsvector literal that holds every term by which the profile can be found. */
export function buildSearchTerms(profile: SearchableProfile): string {
  const texts = [
    profile.bio,
    profile.enrolmentNo,
    ...listLabels(PRACTICE_AREAS, profile.practiceAreas),
    ...listLabels(STATES, [profile.state]),
  ];
  const terms = new Set([
    LISTED_TERM,
    ...listNameTerms(profile.displayName),
    ...listLocationTerms(profile),
    ...splitWords(texts.join(' ')).map(toTerm.textWord),
    ...profile.practiceAreas.map(toTerm.practiceArea),
    ...profile.languages.map(toTerm.language),
    ...(profile.enrolmentYear ? [toTerm.enrolmentDecade(profile.enrolmentYear)] : []),
  ]);
  return [...terms].map(quoteTerm).join(' ');
}
