import type { Database } from '../../db/client.js';
import { lookUpTerms } from './queries.js';
import { LISTED_TERM, listImpliedTerms, MIN_COMPLETION_LENGTH, toTerm } from './search-terms.js';
import { listFieldTerms, listSimilarNameTerms } from './synonyms.js';

/** A profile matches a group if it has one of the group's terms. */
export type TermGroup = string[];
/** A profile matches a condition if it matches every group. */
export type Condition = TermGroup[];

const CORRECTABLE_WORD = /^\D{4,}$/;

function listWordTerms(word: string): string[] {
  return [
    toTerm.nameWord(word),
    ...listSimilarNameTerms(word),
    ...listFieldTerms(word),
    toTerm.courtWord(word),
    toTerm.locationPrefix(word),
  ];
}

/** The rows of `directory_terms` that concern one search. */
export class Dictionary {
  private readonly countsByTerm = new Map<string, number>();
  private readonly expansionsByTerm = new Map<string, TermGroup>();

  /** Loads `terms`, and the terms, completions and corrections of the query's `words`. */
  async loadTerms(db: Database, terms: string[], words: string[] = []): Promise<void> {
    const unfinishedWords = words.slice(-1).filter((word) => word.length >= MIN_COMPLETION_LENGTH);
    const rows = await lookUpTerms(db, {
      terms: [LISTED_TERM, ...terms, toTerm.fullName(words), ...words.flatMap(listWordTerms)],
      prefixTerms: unfinishedWords.map(toTerm.textWord),
      nameTerms: words.filter((word) => CORRECTABLE_WORD.test(word)).map(toTerm.nameWord),
    });
    for (const { source, term, profileCount } of rows) {
      this.countsByTerm.set(term, profileCount);
      if (term !== source)
        this.expansionsByTerm.set(source, [...this.listExpansions(source), term]);
    }
  }

  get listedCount(): number {
    return this.countProfiles(LISTED_TERM);
  }

  countProfiles(term: string): number {
    return this.countsByTerm.get(term) ?? 0;
  }

  hasTerm(term: string): boolean {
    return this.countsByTerm.has(term);
  }

  /** Returns a text word's completions, or the names one typing mistake from a name word. */
  listExpansions(term: string): TermGroup {
    return this.expansionsByTerm.get(term) ?? [];
  }

  /** Assumes that the groups are independent. Zero is exact: no listed profile matches. */
  estimateCount(condition: Condition): number {
    if (this.listedCount === 0) return 0;
    return condition.reduce(
      (estimate, group) => (estimate * this.estimateGroupCount(group)) / this.listedCount,
      this.listedCount,
    );
  }

  /** Terms of one kind (two decades) add up. Terms of different kinds mostly share profiles. */
  private estimateGroupCount(group: TermGroup): number {
    const countsByKind = new Map<string, number>();
    for (const term of group) {
      const kind = term.charAt(0);
      countsByKind.set(kind, (countsByKind.get(kind) ?? 0) + this.countProfiles(term));
    }
    return Math.min(this.listedCount, Math.max(0, ...countsByKind.values()));
  }

  /** Whether one of `others` is certain to match every profile that `condition` matches. */
  isContainedInAny(condition: Condition, others: Condition[]): boolean {
    const isCovered = (term: string, otherGroup: TermGroup): boolean =>
      !this.hasTerm(term) || listImpliedTerms(term).some((implied) => otherGroup.includes(implied));
    const isImplied = (otherGroup: TermGroup): boolean =>
      condition.some((group) => group.every((term) => isCovered(term, otherGroup)));
    return others.some((other) => other.every(isImplied));
  }
}
