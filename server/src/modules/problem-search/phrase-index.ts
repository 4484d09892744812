import { getPhoneticKey } from '../advocates/phonetic-key.js';
import { getBaseWord, splitContentWords } from './base-words.js';
import { Vocabulary } from './vocabulary.js';
import { isDevanagari } from './words.js';

interface QueryWord {
  key: string | undefined;
  isGuess: boolean;
}

export interface PhraseMatch<Value> {
  /** Word indexes in the query; `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
  /** The same array for every occurrence of one phrase. */
  values: readonly Value[];
  /** True if a word of the query only resembles the word of the phrase. */
  isGuess: boolean;
}

/** Punctuation after a word of three or more letters, so that "N.I. Act" stays one phrase. */
const CLAUSE_BOUNDARY = /(?<=[\p{L}\p{M}]{3})[.,;?!।]/u;
const CLAUSE_SEPARATOR: QueryWord = { key: undefined, isGuess: false };
/** Unrelated words often share a shorter phonetic key. */
const MIN_PHONETIC_KEY_LENGTH = 5;

/** Finds phrases in a text despite inflections, spelling variants and typos. */
export class PhraseIndex<Value> {
  private readonly vocabulary = new Vocabulary();
  private readonly keysByPhoneticKey = new Map<string, string>();
  /** A phrase key is the keys of the phrase's words, each followed by a space. */
  private readonly valuesByPhraseKey = new Map<string, readonly Value[]>();
  private readonly phraseKeyPrefixes = new Set<string>();

  constructor(valuesByPhrase: ReadonlyMap<string, readonly Value[]>) {
    const keysByWord = new Map<string, string>();
    for (const [phrase, values] of valuesByPhrase) {
      let phraseKey = '';
      for (const word of splitContentWords(phrase)) {
        const key = keysByWord.get(word) ?? this.vocabulary.addWord(getBaseWord(word));
        keysByWord.set(word, key);
        this.phraseKeyPrefixes.add(phraseKey);
        phraseKey += `${key} `;
      }
      const otherValues = this.valuesByPhraseKey.get(phraseKey) ?? [];
      this.valuesByPhraseKey.set(phraseKey, otherValues.concat(values));
    }
    this.indexPhoneticKeys(keysByWord);
  }

  /** Returns every phrase in `text`, including nested ones. A phrase lies within one clause. */
  findMatches(text: string): PhraseMatch<Value>[] {
    const words = text
      .split(CLAUSE_BOUNDARY)
      .flatMap((clause) => [
        ...splitContentWords(clause).map((word) => this.resolveWord(getBaseWord(word))),
        CLAUSE_SEPARATOR,
      ]);
    return words.flatMap((_word, startIndex) => this.findMatchesAt(words, startIndex));
  }

  /** Skips Devanagari, which is slow to transliterate and mostly has a romanised equivalent. */
  private indexPhoneticKeys(keysByWord: ReadonlyMap<string, string>): void {
    for (const [word, key] of keysByWord) {
      if (word.length < MIN_PHONETIC_KEY_LENGTH || isDevanagari(word)) continue;
      const phoneticKey = getPhoneticKey(word);
      if (
        phoneticKey.length >= MIN_PHONETIC_KEY_LENGTH &&
        !this.keysByPhoneticKey.has(phoneticKey)
      ) {
        this.keysByPhoneticKey.set(phoneticKey, key);
      }
    }
  }

  private resolveWord(word: string): QueryWord {
    const key = this.vocabulary.findKey(word);
    if (key !== undefined) return { key, isGuess: false };
    const guessedKey =
      this.keysByPhoneticKey.get(getPhoneticKey(word)) ?? this.vocabulary.guessKey(word);
    return { key: guessedKey, isGuess: true };
  }

  private findMatchesAt(words: QueryWord[], startIndex: number): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    let phraseKey = '';
    let isGuess = false;
    for (let index = startIndex; this.phraseKeyPrefixes.has(phraseKey); index += 1) {
      const word = words[index];
      if (word?.key === undefined) break;
      phraseKey += `${word.key} `;
      isGuess ||= word.isGuess;
      const values = this.valuesByPhraseKey.get(phraseKey);
      if (values) matches.push({ startIndex, endIndex: index + 1, values, isGuess });
    }
    return matches;
  }
}
