import { splitBaseWords } from './base-words.js';
import { Vocabulary } from './vocabulary.js';

interface TrieNode<Value> {
  values: Set<Value>;
  children: Map<string | undefined, TrieNode<Value>>;
}

interface QueryWord {
  key: string | undefined;
  isGuess: boolean;
}

export interface PhraseMatch<Value> {
  /** Word indexes in the query; `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
  values: ReadonlySet<Value>;
  /** True if a word of the phrase was resolved by `Vocabulary.guessKey`. */
  isGuess: boolean;
}

/** Punctuation after a word of three or more letters, so that "N.I. Act" stays one phrase. */
const CLAUSE_BOUNDARY = /(?<=[\p{L}\p{M}]{3})[.,;?!।]/u;
const CLAUSE_SEPARATOR: QueryWord = { key: undefined, isGuess: false };

function createNode<Value>(): TrieNode<Value> {
  return { values: new Set(), children: new Map() };
}

/** A trie of phrases, keyed by word, that tolerates inflections, spelling variants and typos. */
export class PhraseIndex<Value> {
  private readonly vocabulary = new Vocabulary();
  private readonly root = createNode<Value>();

  addPhrase(phrase: string, values: Iterable<Value>): void {
    let node = this.root;
    for (const word of splitBaseWords(phrase)) {
      const key = this.vocabulary.addWord(word);
      const child = node.children.get(key) ?? createNode();
      node.children.set(key, child);
      node = child;
    }
    for (const value of values) node.values.add(value);
  }

  /** Returns every phrase in `text`, including nested ones. A phrase lies within one clause. */
  findMatches(text: string): PhraseMatch<Value>[] {
    const words = text
      .split(CLAUSE_BOUNDARY)
      .flatMap((clause) => [
        ...splitBaseWords(clause).map((word) => this.resolveWord(word)),
        CLAUSE_SEPARATOR,
      ]);
    return words.flatMap((_word, startIndex) => this.findMatchesAt(words, startIndex));
  }

  private resolveWord(word: string): QueryWord {
    const key = this.vocabulary.findKey(word);
    if (key !== undefined) return { key, isGuess: false };
    return { key: this.vocabulary.guessKey(word), isGuess: true };
  }

  private findMatchesAt(words: QueryWord[], startIndex: number): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    let node = this.root.children.get(words[startIndex]?.key);
    for (let endIndex = startIndex + 1; node; endIndex += 1) {
      if (node.values.size > 0) {
        const isGuess = words.slice(startIndex, endIndex).some((word) => word.isGuess);
        matches.push({ startIndex, endIndex, values: node.values, isGuess });
      }
      node = node.children.get(words[endIndex]?.key);
    }
    return matches;
  }
}
