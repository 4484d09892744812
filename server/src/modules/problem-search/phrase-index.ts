import { Vocabulary } from './vocabulary.js';
import { splitWords } from './words.js';

interface TrieNode<Value> {
  values: Set<Value>;
  children: Map<string | undefined, TrieNode<Value>>;
}

export interface PhraseMatch<Value> {
  /** Word indexes in the query; `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
  values: ReadonlySet<Value>;
}

function createNode<Value>(): TrieNode<Value> {
  return { values: new Set(), children: new Map() };
}

/** A trie of phrases, keyed by word, that tolerates inflections and typos. */
export class PhraseIndex<Value> {
  private readonly vocabulary = new Vocabulary();
  private readonly root = createNode<Value>();

  addPhrase(phrase: string, value: Value): void {
    let node = this.root;
    for (const word of splitWords(phrase)) {
      const key = this.vocabulary.addWord(word);
      const child = node.children.get(key) ?? createNode();
      node.children.set(key, child);
      node = child;
    }
    node.values.add(value);
  }

  /** Omits a phrase that lies inside a longer one: "property tax" does not match "property". */
  findMatches(text: string): PhraseMatch<Value>[] {
    const keys = splitWords(text).map((word) => this.vocabulary.findKey(word));
    const matches: PhraseMatch<Value>[] = [];
    for (const startIndex of keys.keys()) {
      const match = this.findLongestMatch(keys, startIndex);
      if (match && match.endIndex > (matches.at(-1)?.endIndex ?? 0)) {
        matches.push(match);
      }
    }
    return matches;
  }

  private findLongestMatch(
    keys: readonly (string | undefined)[],
    startIndex: number,
  ): PhraseMatch<Value> | undefined {
    let match: PhraseMatch<Value> | undefined;
    let node = this.root.children.get(keys[startIndex]);
    for (let endIndex = startIndex + 1; node; endIndex += 1) {
      if (node.values.size > 0) {
        match = { startIndex, endIndex, values: node.values };
      }
      node = node.children.get(keys[endIndex]);
    }
    return match;
  }
}
