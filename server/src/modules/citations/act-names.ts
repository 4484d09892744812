import {
  CONNECTIVES,
  isDistinctiveWord,
  joinNameKey,
  splitNameWords,
} from '../../shared/name-keys.js';
import { splitTitle } from '../acts/act-title.js';
import { isEnglishWord } from '../problem-search/words.js';

/** Returns false for a name that may be meant as ordinary words: "limitation", "it". */
export function isAbbreviation(nameWords: string[]): boolean {
  return !nameWords
    .filter(isDistinctiveWord)
    .some((word) => word.length > 1 && isEnglishWord(word));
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
