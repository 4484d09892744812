import type { Database } from '../../db/client.js';
import { countEdits } from '../problem-search/vocabulary.js';
import { isEnglishWord } from '../problem-search/words.js';
import { getCompletionQuery, getSimilarWordsQuery, getTermCountsQuery } from './queries.js';
import { listDeletions, toTerm } from './terms.js';

export interface QueryTerm {
  term: string;
  /** About how many sections contain the term. */
  sectionCount: number;
}

interface CountedWord {
  word: string;
  sectionCount: number;
}

const MIN_LENGTH_FOR_COMPLETION = 3;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MAX_LENGTH_FOR_TWO_EDITS = 16;
/** A query with more unknown words than this is in another language, not mistyped. */
const MAX_CORRECTIONS = 3;

async function findClosestWord(
  db: Database,
  word: string,
  deletions: string[],
): Promise<CountedWord | undefined> {
  const maxEditCount = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const candidates = await getSimilarWordsQuery(db).execute({ deletions });
  return candidates
    .map((candidate) => ({ ...candidate, editCount: countEdits(word, candidate.word) }))
    .filter(({ editCount }) => editCount <= maxEditCount)
    .sort((a, b) => a.editCount - b.editCount || b.sectionCount - a.sectionCount)[0];
}

async function correctWord(
  db: Database,
  word: string,
  isLast: boolean,
): Promise<CountedWord | undefined> {
  if (/\d/.test(word)) return undefined;
  if (isLast && word.length >= MIN_LENGTH_FOR_COMPLETION) {
    const [completion] = await getCompletionQuery(db).execute({ prefix: word });
    if (completion) return completion;
  }
  // "Bounce" is absent from the statutes, but it is not a typo of "ounce".
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT || isEnglishWord(word)) return undefined;

  const deletions = listDeletions(word);
  const closestWord = await findClosestWord(db, word, deletions);
  if (
    closestWord ||
    word.length < MIN_LENGTH_FOR_TWO_EDITS ||
    word.length > MAX_LENGTH_FOR_TWO_EDITS
  ) {
    return closestWord;
  }
  return findClosestWord(db, word, [...new Set(deletions.flatMap(listDeletions))]);
}

/**
 * Returns the term of each word. A word that no section has is completed or corrected, unless
 * `isExact` is set, and is left out if that fails.
 */
export async function resolveQueryTerms(
  db: Database,
  words: string[],
  isExact: boolean,
): Promise<QueryTerm[]> {
  const terms = words.map(toTerm);
  const knownTerms = await getTermCountsQuery(db).execute({ terms, words });
  const canCorrect = !isExact && new Set(terms).size - knownTerms.length <= MAX_CORRECTIONS;

  const queryTerms = await Promise.all(
    words.map(async (word, index): Promise<QueryTerm | undefined> => {
      const knownTerm = knownTerms.find(({ term }) => term === terms[index]);
      // A typo can have a real stem: that of "interes" is "inter".
      if (knownTerm && (knownTerm.hasQueryWord || isEnglishWord(word))) return knownTerm;
      const correction = canCorrect
        ? await correctWord(db, word, index === words.length - 1)
        : undefined;
      return correction
        ? { term: toTerm(correction.word), sectionCount: correction.sectionCount }
        : knownTerm;
    }),
  );
  return queryTerms.filter((queryTerm) => queryTerm !== undefined);
}
