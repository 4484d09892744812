import { distance } from 'fastest-levenshtein';
import { stemmer } from 'stemmer';

import { PROPER_NOUNS } from './terms/exceptions.js';
import { getWordKey, isEnglishWord, splitTermList } from './words.js';

/** Shorter words are one edit away from too many personal names (Tilak and "talak"). */
const MIN_LENGTH_FOR_ONE_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

const properNouns = new Set(splitTermList(PROPER_NOUNS));

function sortLetters(word: string): string {
  return word.split('').sort().join('');
}

/** Levenshtein distance, except that two transposed letters count as one edit. */
function countEdits(word: string, candidate: string): number {
  const editCount = distance(word, candidate);
  return editCount === 2 && sortLetters(word) === sortLetters(candidate) ? 1 : editCount;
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

  /** Returns undefined for a proper noun and for an unknown word that is not a typo. */
  findKey(word: string): string | undefined {
    if (properNouns.has(word)) {
      return undefined;
    }
    const key = getWordKey(word);
    if (this.keys.has(key) || isEnglishWord(word) || /\d/.test(word)) {
      return key;
    }
    // Inflections that the dictionary lacks: "freezed", "challans".
    if (this.keys.has(stemmer(word))) {
      return stemmer(word);
    }
    const correction = this.correctTypo(word);
    return correction === undefined ? undefined : getWordKey(correction);
  }

  private correctTypo(word: string): string | undefined {
    if (word.length < MIN_LENGTH_FOR_ONE_EDIT) {
      return undefined;
    }
    let twoEditCorrection: string | undefined;
    for (const candidate of this.wordsByInitial.get(word.charAt(0)) ?? []) {
      if (Math.abs(candidate.length - word.length) > 2) {
        continue;
      }
      const editCount = countEdits(word, candidate);
      if (editCount === 1) {
        return candidate;
      }
      if (editCount === 2 && word.length >= MIN_LENGTH_FOR_TWO_EDITS && isEnglishWord(candidate)) {
        twoEditCorrection ??= candidate;
      }
    }
    return twoEditCorrection;
  }
}
