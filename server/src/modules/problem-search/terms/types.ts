import type { PracticeAreaId } from '../../reference-data/practice-areas.js';

/** Comma-separated words and phrases in English, romanised Hindi and Hindi. */
export type TermList = string;

/** Matches a query that contains a separate term of every list, in any order. */
export type Situation = readonly [TermList, TermList, ...TermList[]];

/** Matches a query that contains a term of every list, consecutively and in this order. */
export type TermSequence = readonly TermList[];

export interface WeightedTerms {
  /** Terms that identify the topic without context, such as "divorce". */
  decisive: TermList;
  /** Terms of the topic that can also be the setting of another problem, such as "builder". */
  strong?: TermList;
  /** Terms that usually belong to the topic, such as "salary". */
  moderate?: TermList;
  /** Terms that several topics share, such as "wife". */
  weak?: TermList;
  /** Terms that make the topic less likely: "truck" for violence in "a truck hit my father". */
  contrary?: TermList;
  situations: readonly Situation[];
}

export type Topic = PracticeAreaId | 'violence';
