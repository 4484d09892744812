import { LRUCache } from 'lru-cache';
import { stemmer } from 'stemmer';
import { normalizeSearchText } from '../../lib/text.js';
import { STOP_WORDS } from '../../shared/stop-words.js';

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

const MAX_WORD_LENGTH = 40;

/** Indian statutes use British spelling, and phone keyboards correct it to American. */
const SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  [/(?<=hon|lab|fav|col|neighb|behavi|harb|rum)our/, 'or'],
  [/(?<=off|def|lic|pret)ens(?=e)/, 'enc'],
  [/(?<=[a-z]{3})is(?=e[dsr]?$|ing$|a(?:tion|ble|nce))/, 'iz'],
  [/^judgement/, 'judgment'],
  [/^enquir/, 'inquir'],
];

/** Stemming is most of the cost of indexing an act and of highlighting a page of results. */
const termsByWord = new LRUCache<string, string>({ max: 20_000 });

/** Returns the lower-case words of `text`, stop words included. */
export function tokenizeText(text: string): string[] {
  const words = normalizeSearchText(text).match(WORD_PATTERN) ?? [];
  return words.filter((word) => word.length <= MAX_WORD_LENGTH);
}

/** Returns the term that the inflections and spellings of `word` share. */
export function toTerm(word: string): string {
  const cachedTerm = termsByWord.get(word);
  if (cachedTerm !== undefined) return cachedTerm;
  const spelling = SPELLING_RULES.reduce((text, [from, to]) => text.replace(from, to), word);
  const stem = stemmer(spelling);
  // The stem of "one" is the stop word "on".
  const term = STOP_WORDS.has(word) || STOP_WORDS.has(stem) ? word : stem;
  termsByWord.set(word, term);
  return term;
}

/** Returns false for a stop word or a single letter, such as the label of a clause. */
export function isContentTerm(term: string): boolean {
  return !STOP_WORDS.has(term) && !/^[a-z]$/.test(term);
}

/** Returns the distinct terms of `text`, without stop words. */
export function listContentTerms(text: string): string[] {
  return [...new Set(tokenizeText(text).map(toTerm).filter(isContentTerm))];
}

export function hasAnyTerm(text: string, terms: Set<string>): boolean {
  return listContentTerms(text).some((term) => terms.has(term));
}
