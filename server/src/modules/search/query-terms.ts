import { isEnglishWord } from '../problem-search/words.js';
import type { StatuteVocabulary } from './statute-vocabulary.js';
import { listSynonyms } from './synonyms.js';
import { isContentTerm, toTerm } from './terms.js';

/** One word of a query, as the terms of the statutes that it may stand for. */
export interface QueryTerm {
  word: string;
  /** The word's own term, or those of its completion and corrections. */
  spellings: string[];
  synonyms: string[];
  isStopWord: boolean;
  /** About how many sections contain a spelling or a synonym. */
  sectionCount: number;
}

const HYPHENATED_PREFIX = /^(?:counter|cross|house|self|sub|non|pre|re|co|ex)(?=.{5})/;
const MIN_LENGTH_FOR_COMPLETION = 3;
const MIN_LENGTH_FOR_CORRECTION = 4;
/** The statutes have typos too, so a word this rare is also corrected. */
const MAX_MISPRINT_SECTION_COUNT = 2;
/** A query with more unknown words than this is in another language, not mistyped. */
const MAX_MISSPELT_WORDS = 3;

/** Statutes write "sub-letting" and "non-bailable", which are indexed as two words each. */
function splitCompound(vocabulary: StatuteVocabulary, word: string): string[] {
  const prefix = HYPHENATED_PREFIX.exec(word)?.[0];
  if (!prefix || vocabulary.countSections(toTerm(word)) > 0) return [word];
  const rest = word.slice(prefix.length);
  return vocabulary.hasWord(rest) ? [prefix, rest] : [word];
}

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
  const terms = (completion ? [completion, ...corrections] : corrections).map(toTerm);
  // "Undr" is "under" rather than "undo", but "theif" is "thief" rather than "their".
  const stopWord = terms.find((term) => !isContentTerm(term) && term.length > word.length);
  return stopWord ? [stopWord] : terms.filter(isContentTerm);
}

/**
 * Returns the terms of each word. A word that no section has is completed or corrected, unless
 * `isExact` is set.
 */
export function resolveQueryTerms(
  vocabulary: StatuteVocabulary,
  typedWords: string[],
  isExact: boolean,
): QueryTerm[] {
  const words = typedWords.flatMap((word) => splitCompound(vocabulary, word));
  const isKnownTerm = (term: string): boolean => vocabulary.countSections(term) > 0;
  const unknownWords = words.filter((word) => !vocabulary.hasWord(word) && !isEnglishWord(word));
  const canCorrect = !isExact && unknownWords.length <= MAX_MISSPELT_WORDS;

  return words.map((word, index) => {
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
    const isStopWord = ![term, ...spellings].every(isContentTerm);
    return { word, spellings, synonyms, isStopWord, sectionCount };
  });
}

export function listAlternatives({ spellings, synonyms }: QueryTerm): string[] {
  return [...spellings, ...synonyms];
}
