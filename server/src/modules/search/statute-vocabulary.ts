import { desc } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { statuteWords } from '../../db/schema/section-search.js';
import { countEdits } from '../problem-search/vocabulary.js';
import { cachePerCatalog } from './catalog-cache.js';

type StatuteWord = Pick<typeof statuteWords.$inferSelect, 'word' | 'term' | 'sectionCount'>;

const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MAX_CORRECTIONS = 3;

/** One typo cannot change both the first letter and the last two. */
function listAffixKeys(word: string): [prefixKey: string, suffixKey: string] {
  return [`${word.charAt(0)}-`, `-${word.slice(-2)}`];
}

/** The words of the published acts, for term weights, completion and spelling correction. */
export class StatuteVocabulary {
  private readonly words = new Set<string>();
  private readonly sectionCountsByTerm = new Map<string, number>();
  private readonly wordsByAffixKey = new Map<string, string[]>();

  /** `rows` must have the most frequent word first. */
  constructor(rows: StatuteWord[]) {
    for (const { word, term, sectionCount } of rows) {
      this.words.add(word);
      this.sectionCountsByTerm.set(term, this.countSections(term) + sectionCount);
      for (const affixKey of listAffixKeys(word)) {
        const words = this.listWords(affixKey);
        words.push(word);
        this.wordsByAffixKey.set(affixKey, words);
      }
    }
  }

  hasWord(word: string): boolean {
    return this.words.has(word);
  }

  /** A section with several inflections of `term` is counted once for each. */
  countSections(term: string): number {
    return this.sectionCountsByTerm.get(term) ?? 0;
  }

  /** Returns the most frequent word that starts with `prefix`. */
  findCompletion(prefix: string): string | undefined {
    const [prefixKey] = listAffixKeys(prefix);
    return this.listWords(prefixKey).find((word) => word.startsWith(prefix));
  }

  /** Returns the words that are the fewest edits from `word`. */
  listCorrections(word: string): string[] {
    const maxEditCount = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
    const corrections = listAffixKeys(word).flatMap((affixKey) =>
      this.listWords(affixKey).filter(
        (candidate) =>
          Math.abs(candidate.length - word.length) <= maxEditCount &&
          countEdits(word, candidate) <= maxEditCount,
      ),
    );
    const closest = corrections.filter((candidate) => countEdits(word, candidate) === 1);
    return [...new Set(closest.length > 0 ? closest : corrections)].slice(0, MAX_CORRECTIONS);
  }

  private listWords(affixKey: string): string[] {
    return this.wordsByAffixKey.get(affixKey) ?? [];
  }
}

async function buildVocabulary(db: Database): Promise<StatuteVocabulary> {
  const { word, term, sectionCount } = statuteWords;
  return new StatuteVocabulary(
    await db
      .select({ word, term, sectionCount })
      .from(statuteWords)
      .orderBy(desc(sectionCount), word),
  );
}

export const loadVocabulary = cachePerCatalog(buildVocabulary);
