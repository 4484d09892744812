import type { PracticeAreaId } from '../../reference-data/practice-areas.js';

/** Comma-separated words and phrases in English, romanised Hindi and Hindi. */
export type TermList = string;

/** Matches a query that contains one term of every list, in any order and at any distance. */
export type Situation = readonly [TermList, TermList, ...TermList[]];

export interface WeightedTerms {
  /** Terms that identify the topic without context, such as "divorce". */
  decisive: TermList;
  /** Terms that usually belong to the topic, such as "salary". */
  strong?: TermList;
  /** Terms that several topics share, such as "wife". */
  weak?: TermList;
  situations: readonly Situation[];
}

export type Topic = PracticeAreaId | 'violence';

export type TermsByTopic = Partial<Record<Topic, WeightedTerms>>;
