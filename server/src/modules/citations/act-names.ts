import { normalizeSearchText } from '../../lib/text.js';
import { splitTitle } from '../acts/act-title.js';
import { isEnglishWord } from '../problem-search/words.js';

const CONNECTIVES = new Set('the of and on for from to in at का की के'.split(' '));
/** Words that say "this is a statute" without saying which. */
const STATUTE_WORDS = new Set(['act', 'code', 'अधिनियम', 'एक्ट', 'ऐक्ट', 'कोड', 'कानून', 'kanoon']);
const COUNTRY_WORDS = new Set(['india', 'indian', 'इंडियन']);
/** Anusvara and nukta, which people often leave out: दं.प्र.सं. is also typed द.प्र.स. */
const OPTIONAL_HINDI_MARKS = /\u0902|\u093C/g;

/** Splits a name into lower-case words. "Cr.P.C." gives "cr", "p" and "c". */
export function splitNameWords(name: string): string[] {
  return (
    normalizeSearchText(name)
      .replaceAll("'", '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

export function isStatuteWord(word: string): boolean {
  return STATUTE_WORDS.has(word);
}

/** Returns false for the words that people add to or drop from a name at will. */
export function isDistinctiveWord(word: string): boolean {
  return !CONNECTIVES.has(word) && !STATUTE_WORDS.has(word) && !COUNTRY_WORDS.has(word);
}

/** Returns false for a name that may be meant as ordinary words: "limitation", "it". */
export function isAbbreviation(nameWords: string[]): boolean {
  return !nameWords
    .filter(isDistinctiveWord)
    .some((word) => word.length > 1 && isEnglishWord(word));
}

/** Joins `words` into the key that the spellings of one name share. */
export function joinNameKey(words: string[]): string {
  // The length test keeps the final letter of an abbreviation: BNSS is not BNS.
  return words
    .filter(isDistinctiveWord)
    .map((word) => (word.length > 5 ? word.replace(/s$/, '') : word))
    .join('')
    .replace(OPTIONAL_HINDI_MARKS, '');
}

/** "N.I. Act" and "NI" share a key, as do "Code of Civil Procedure" and "Civil Procedure Code". */
export function createNameKey(name: string): string {
  return joinNameKey(splitNameWords(splitTitle(name).name));
}

/** Returns the usual abbreviations of a title: "HMA" and "HM Act" for the Hindu Marriage Act. */
export function deriveShortNames(title: string): string[] {
  const words = splitNameWords(splitTitle(title).name.replace(/\(.*?\)/g, '')).filter(
    (word) => !CONNECTIVES.has(word),
  );
  const initials = words.map((word) => word.charAt(0).toUpperCase()).join('');
  if (!/^[A-Z]{3,8}$/.test(initials)) {
    return [];
  }
  return words.at(-1) === 'act' ? [initials, `${initials.slice(0, -1)} Act`] : [initials];
}

/** Returns the keys of an act's title and short names. */
export function listNameKeys(act: { title: string; shortNames: string[] }): string[] {
  return [...new Set([act.title, ...act.shortNames].map(createNameKey))].filter(Boolean);
}
