import { stemmer } from 'stemmer';
import { normalizeSearchText } from '../../lib/text.js';

export const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

const MAX_WORD_LENGTH = 40;

/** Negations are not here: they decide what a provision means. */
const STOP_WORDS = new Set(
  `a am an and any are as at be been being by can do does for from has have he her him his how i if
   in into is it its may me my of on or our s shall she so such than that the their them then there
   these they this those to under upon was we were what when where which who whom whose with you`.split(
    /\s+/,
  ),
);

/** Indian statutes use British spelling, and phone keyboards correct it to American. */
const SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  [/(?<=hon|lab|fav|col|neighb|behavi|harb|rum)our/, 'or'],
  [/(?<=off|def|lic|pret)ens(?=e)/, 'enc'],
  [/(?<=[a-z]{3})is(?=e[dsr]?$|ing$|a(?:tion|ble|nce))/, 'iz'],
  [/^judgement/, 'judgment'],
  [/^enquir/, 'inquir'],
];

export function splitAllWords(text: string): string[] {
  return normalizeSearchText(text).match(WORD_PATTERN) ?? [];
}

export function isIndexedWord(word: string): boolean {
  return !STOP_WORDS.has(word) && word.length <= MAX_WORD_LENGTH;
}

/** Returns the lower-case words of `text` that the index holds, in order. */
export function splitIndexedWords(text: string): string[] {
  return splitAllWords(text).filter(isIndexedWord);
}

/** Returns the term that the inflections and spellings of `word` share. */
export function toTerm(word: string): string {
  return stemmer(
    SPELLING_RULES.reduce((text, [pattern, spelling]) => text.replace(pattern, spelling), word),
  );
}

/** Returns `word` and each result of deleting one of its letters. */
export function listDeletions(word: string): string[] {
  const letters = Array.from(word);
  return [...new Set([word, ...letters.map((_, index) => letters.toSpliced(index, 1).join(''))])];
}
