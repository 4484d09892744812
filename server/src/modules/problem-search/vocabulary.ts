import { distance } from 'fastest-levenshtein';
import { stemmer } from 'stemmer';

import { getWordKey, isEnglishWord } from './words.js';

/** Minimum word lengths for a correction. Shorter words are too close to personal names. */
const MIN_LENGTH_FOR_ONE_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
/** Hindi terms resemble Indian names more than English terms do: Sharan and "sharab". */
const MIN_LENGTH_FOR_HINDI_EDIT = 8;
const MIN_GUESSED_LENGTH = 5;

function sortLetters(word: string): string {
  return word.split('').sort().join('');
}

/** Levenshtein distance, except that two transposed letters count as one edit. */
export function countEdits(word: string, candidate: string): number {
  const editCount = distance(word, candidate);
  return editCount === 2 && sortLetters(word) === sortLetters(candidate) ? 1 : editCount;
}

/** The last letter must match, because Hindi words that differ there are usually unrelated. */
function isOmissionOrTransposition(word: string, candidate: string): boolean {
  if (word.at(-1) !== candidate.at(-1)) return false;
  const hasSameLetters =
    candidate.length === word.length && sortLetters(word) === sortLetters(candidate);
  return (
    (hasSameLetters || candidate.length === word.length + 1) && countEdits(word, candidate) === 1
  );
}

/** The words that occur in terms. Resolves a query word to the key of one of them. */
export class Vocabulary {
  private readonly keys = new Set<string>();
  private readonly wordsByInitial = new Map<string, Set<string>>();

  /** Adds `word` and returns its key. */
  addWord(word: string): string {
    const key = getWordKey(word);
    const initial = word.charAt(0);
    this.keys.add(key);
    this.wordsByInitial.set(initial, (this.wordsByInitial.get(initial) ?? new Set()).add(word));
    return key;
  }

  /** Returns undefined for an unknown word that is not a typo. */
  findKey(word: string): string | undefined {
    const key = getWordKey(word);
    if (this.keys.has(key) || isEnglishWord(word) || /\d/.test(word)) {
      return key;
    }
    if (word.length < MIN_LENGTH_FOR_ONE_EDIT) {
      return undefined;
    }
    // Inflections that the dictionary lacks: "freezed", "challans".
    if (this.keys.has(stemmer(word))) {
      return stemmer(word);
    }
    const correction = this.correctTypo(word);
    return correction === undefined ? undefined : getWordKey(correction);
  }

  /**
   * Returns the key of a word that becomes `word` by an omitted or transposed letter. A personal
   * name often has such a neighbour, so the caller needs other evidence that `word` is a typo.
   */
  guessKey(word: string): string | undefined {
    // The stem covers a typo in an inflection that no term has: "threatning" for "threaten".
    const forms = [word, stemmer(word)];
    for (const candidate of this.wordsByInitial.get(word.charAt(0)) ?? []) {
      if (
        candidate.length >= MIN_GUESSED_LENGTH &&
        forms.some((form) => isOmissionOrTransposition(form, candidate))
      ) {
        return getWordKey(candidate);
      }
    }
    return undefined;
  }

  private correctTypo(word: string): string | undefined {
    let twoEditCorrection: string | undefined;
    for (const candidate of this.wordsByInitial.get(word.charAt(0)) ?? []) {
      if (Math.abs(candidate.length - word.length) > 2) {
        continue;
      }
      const editCount = countEdits(word, candidate);
      if (
        editCount === 1 &&
        (word.length >= MIN_LENGTH_FOR_HINDI_EDIT || isEnglishWord(candidate))
      ) {
        return candidate;
      }
      if (editCount === 2 && word.length >= MIN_LENGTH_FOR_TWO_EDITS && isEnglishWord(candidate)) {
        twoEditCorrection ??= candidate;
      }
    }
    return twoEditCorrection;
  }
}
