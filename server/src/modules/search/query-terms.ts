import { isEnglishWord } from '../problem-search/words.js';
import type { StatuteVocabulary } from './statute-vocabulary.js';
import { listSynonyms } from './synonyms.js';
import { isContentTerm, toTerm } from './terms.js';

/** One word of a query, as the terms of the statutes that it may stand for. */
export interface QueryTerm {
  /** The word's own term, or those of its completion and corrections. */
  spellings: string[];
  synonyms: string[];
  /** About how many sections contain a spelling or a synonym. */
  sectionCount: number;
}

const MIN_LENGTH_FOR_COMPLETION = 3;
const MIN_LENGTH_FOR_CORRECTION = 4;
/** The statutes have typos too, so a word this rare is also corrected. */
const MAX_MISPRINT_SECTION_COUNT = 2;
/** A query with more unknown words than this is in another language, not mistyped. */
const MAX_MISSPELT_WORDS = 3;

function listCorrectedTerms(
  vocabulary: StatuteVocabulary,
  word: string,
  isLast: boolean,
): string[] {
  const sectionCount = vocabulary.countSections(toTerm(word));
  // A typo can have a real stem: that of "interes" is "inter".
  const isCorrect = isEnglishWord(word)
    ? sectionCount > 0
    : vocabulary.hasWord(word) && sectionCount > MAX_MISPRINT_SECTION_COUNT;
  if (isCorrect || /\d/.test(word)) return [];

  const completion =
    isLast && word.length >= MIN_LENGTH_FOR_COMPLETION && vocabulary.findCompletion(word);
  // "Bounce" is absent from the statutes, but it is not a typo of "ounce".
  const mayBeTypo = word.length >= MIN_LENGTH_FOR_CORRECTION && !isEnglishWord(word);
  const corrections = mayBeTypo ? vocabulary.listCorrections(word) : [];
  return (completion ? [completion, ...corrections] : corrections)
    .map(toTerm)
    .filter(isContentTerm);
}

/**
 * Returns the terms of each word. A word that no section has is completed or corrected, unless
 * `isExact` is set, and is left out if that fails and it has no synonym.
 */
export function resolveQueryTerms(
  vocabulary: StatuteVocabulary,
  words: string[],
  isExact: boolean,
): QueryTerm[] {
  const isKnownTerm = (term: string): boolean => vocabulary.countSections(term) > 0;
  const unknownWords = words.filter((word) => !vocabulary.hasWord(word) && !isEnglishWord(word));
  const canCorrect = !isExact && unknownWords.length <= MAX_MISSPELT_WORDS;

  return words.flatMap((word, index) => {
    const term = toTerm(word);
    const synonyms = listSynonyms(term).filter(isKnownTerm);
    const correctedTerms = canCorrect
      ? listCorrectedTerms(vocabulary, word, index === words.length - 1)
      : [];
    const spellings = [...new Set([term, ...correctedTerms])].filter(isKnownTerm);
    const sectionCount = [...spellings, ...synonyms].reduce(
      (sum, alternative) => sum + vocabulary.countSections(alternative),
      0,
    );
    return sectionCount > 0 ? { spellings, synonyms, sectionCount } : [];
  });
}

export function listAlternatives({ spellings, synonyms }: QueryTerm): string[] {
  return [...spellings, ...synonyms];
}
