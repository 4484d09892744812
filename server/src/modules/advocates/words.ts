import { convertDevanagariDigits, normalizeSearchText } from '../../lib/text.js';

const MAX_WORD_LENGTH = 40;
const WORD = new RegExp(`[\\p{L}\\p{M}\\p{N}]{1,${MAX_WORD_LENGTH}}`, 'gu');
const ACCENT_OR_NUKTA = /[\u0300-\u036f]|\u093c/g;
// Hindi writes one nasal sound as a dot, a crescent or a half letter: मुंबई and मुम्बई are equal.
const DEVANAGARI_NASAL = /\u0901|[ङञणन]\u094d(?=[क-घच-झट-ढत-ध])|म\u094d(?=[प-भ])/g;
const ANUSVARA = '\u0902';

const PROFESSION_WORDS = 'advocate advocates lawyer lawyers vakil vakeel एडवोकेट अधिवक्ता वकील'.split(
  ' ',
);

/** Titles and connecting words, which people type but do not expect a profile to contain. */
const QUERY_STOP_WORDS = new Set([
  ...PROFESSION_WORDS,
  ...'adv mr mrs ms miss dr shri smt ji श्री श्रीमती जी'.split(' '),
  ...'in at of for the and near me best good top speaking में के का की'.split(' '),
]);

/** A profile states no gender, so "lady advocate" finds every advocate. */
const GENDER_WORDS = new Set('lady ladies female woman women male mahila महिला लेडी'.split(' '));

/** Two or three letters that cannot be a word: RK, AK, SKS. */
const JOINED_INITIALS = /^[a-z][b-df-hj-np-tv-z]{1,2}$/;

/** Returns lower-case words without accents or apostrophes: `D’Souza` becomes `dsouza`. */
export function splitWords(text: string): string[] {
  const folded = convertDevanagariDigits(normalizeSearchText(text))
    .normalize('NFD')
    .replace(ACCENT_OR_NUKTA, '')
    .replace(DEVANAGARI_NASAL, ANUSVARA)
    .replaceAll("'", '');
  return folded.match(WORD) ?? [];
}

function omitGenderWords(words: string[]): string[] {
  return words.some((word) => PROFESSION_WORDS.includes(word))
    ? words.filter((word) => !GENDER_WORDS.has(word))
    : words;
}

/** Keeps stop words only if the query has nothing else: `Adv` may be the start of `Advait`. */
export function splitQueryWords(query: string): string[] {
  const words = [...new Set(omitGenderWords(splitWords(query)))];
  const significantWords = words.filter((word) => !QUERY_STOP_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

/** "Lawyer near me" asks for any advocate. Takes the result of `splitQueryWords`. */
export function isRequestForAnyAdvocate(queryWords: string[]): boolean {
  return queryWords.some((word) => PROFESSION_WORDS.includes(word));
}

/** Turns "rk sharma" into "r k sharma". The last word stays whole, because it may be unfinished. */
export function splitInitials(queryWords: string[]): string[] {
  return queryWords.flatMap((word, index) =>
    index < queryWords.length - 1 && JOINED_INITIALS.test(word) ? word.split('') : word,
  );
}
