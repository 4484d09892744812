import type { Database } from '../../db/client.js';
import { lookUpTerms, type TermRow } from './queries.js';
import { LISTED_TERM, MIN_COMPLETION_LENGTH, toTerm } from './search-terms.js';

/** A profile matches a group if it has one of the group's terms. */
export type TermGroup = string[];
/** A profile matches a condition if it matches every group. */
export type Condition = TermGroup[];

const CORRECTABLE_WORD = /^\D{4,}$/;

/** The rows of `directory_terms` that concern one search. */
export class Dictionary {
  private readonly countsByTerm: Map<string, number>;

  constructor(private readonly rows: TermRow[]) {
    this.countsByTerm = new Map(rows.map(({ term, profileCount }) => [term, profileCount]));
  }

  countProfiles(term: string): number {
    return this.countsByTerm.get(term) ?? 0;
  }

  hasTerm(term: string): boolean {
    return this.countsByTerm.has(term);
  }

  /** Returns the term with its completions (for a text word) or corrections (for a name word). */
  expandTerm(term: string): TermGroup {
    return this.rows.filter(({ source }) => source === term).map((row) => row.term);
  }
}

export async function loadDictionary(
  db: Database,
  words: string[],
  filterTerms: string[],
): Promise<Dictionary> {
  const wordTerms = words.flatMap((word) => [
    toTerm.nameWord(word),
    toTerm.namePrefix(word),
    toTerm.namePhonetic(word),
    toTerm.textWord(word),
    toTerm.courtWord(word),
    toTerm.locationPrefix(word),
  ]);
  const rows = await lookUpTerms(db, {
    terms: [...new Set([LISTED_TERM, ...filterTerms, ...wordTerms])],
    // Only the last word can be unfinished.
    prefixTerms: words
      .slice(-1)
      .filter((word) => word.length >= MIN_COMPLETION_LENGTH)
      .map(toTerm.textWord),
    nameTerms: words.filter((word) => CORRECTABLE_WORD.test(word)).map(toTerm.nameWord),
  });
  return new Dictionary(rows);
}
