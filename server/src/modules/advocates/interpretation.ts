import { findKnownCities } from '../cities/known-cities.js';
import type { Dictionary } from './dictionary.js';
import { toTerm } from './search-terms.js';

const COURT_NOUNS = new Set([
  'court',
  'courts',
  'tribunal',
  'forum',
  'commission',
  'bench',
  'कोर्ट',
  'न्यायालय',
  'अदालत',
]);

/** A word that only starts names must start this many times more than mention it: FIR, Firoz. */
const MIN_NAME_PREFIX_RATIO = 20;

/** One advocate named Bail must not turn every search for bail into a search for a name. */
function isMostlyAName(word: string, dictionary: Dictionary): boolean {
  const mentionCount = Math.max(1, dictionary.countProfiles(toTerm.textWord(word)));
  return (
    dictionary.countProfiles(toTerm.nameWord(word)) >= mentionCount ||
    dictionary.countProfiles(toTerm.namePrefix(word)) >= mentionCount * MIN_NAME_PREFIX_RATIO
  );
}

function isName(words: string[], dictionary: Dictionary): boolean {
  return (
    words.every((word) => dictionary.hasTerm(toTerm.namePrefix(word))) &&
    words.some((word) => isMostlyAName(word, dictionary))
  );
}

/** "Family Court Pune" is a court, and "family" is a problem. */
function isCourt(words: string[], dictionary: Dictionary): boolean {
  const isCourtOrCityWord = (word: string): boolean =>
    dictionary.hasTerm(toTerm.courtWord(word)) || findKnownCities(word).length > 0;
  return words.some((word) => COURT_NOUNS.has(word)) && words.every(isCourtOrCityWord);
}

/** Such a query is not read as a problem, even if it resembles one. */
export function isNameOrCourt(words: string[], dictionary: Dictionary): boolean {
  return isName(words, dictionary) || isCourt(words, dictionary);
}
