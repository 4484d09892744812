import { PhraseIndex, type PhraseMatch } from './phrase-index.js';
import { NEUTRAL_PHRASES } from './terms/exceptions.js';
import { TERMS_BY_TOPIC } from './terms/index.js';
import type { TermList, Topic, WeightedTerms } from './terms/types.js';
import { splitTermList } from './words.js';

export const WEIGHTS = { decisive: 7, strong: 3, weak: 1, situation: 5 } as const;

/** In descending weight: a term that is listed twice for a topic takes the higher weight. */
const STRENGTHS = ['decisive', 'strong', 'weak'] as const;

const topics = Object.entries(TERMS_BY_TOPIC) as [Topic, WeightedTerms][];

/** Maps each term to the lists that contain it. */
function buildTermIndex(): PhraseIndex<TermList> {
  const termLists = topics.flatMap(([, terms]) => [
    ...STRENGTHS.flatMap((strength) => terms[strength] ?? []),
    ...(terms.situations ?? []).flat(),
  ]);
  const index = new PhraseIndex<TermList>();
  for (const termList of new Set([...termLists, NEUTRAL_PHRASES])) {
    for (const term of splitTermList(termList)) {
      index.addPhrase(term, termList);
    }
  }
  return index;
}

const termIndex = buildTermIndex();

function isOverlapping(first: PhraseMatch<TermList>, second: PhraseMatch<TermList>): boolean {
  return first.startIndex < second.endIndex && second.startIndex < first.endIndex;
}

/** Returns, for each distinct term in `text`, the lists that contain the term. */
function findTerms(text: string): ReadonlySet<TermList>[] {
  const matches = termIndex.findMatches(text);
  const neutralMatches = matches.filter((match) => match.values.has(NEUTRAL_PHRASES));
  const topicalMatches = matches.filter(
    (match) => !neutralMatches.some((neutralMatch) => isOverlapping(match, neutralMatch)),
  );
  return [...new Set(topicalMatches.map((match) => match.values))];
}

function scoreTopic(terms: WeightedTerms, foundTerms: readonly ReadonlySet<TermList>[]): number {
  let score = 0;
  for (const termLists of foundTerms) {
    const strength = STRENGTHS.find((candidate) => termLists.has(terms[candidate] ?? ''));
    score += strength ? WEIGHTS[strength] : 0;
  }
  for (const situation of terms.situations ?? []) {
    if (situation.every((termList) => foundTerms.some((termLists) => termLists.has(termList)))) {
      score += WEIGHTS.situation;
    }
  }
  return score;
}

export function scoreTopics(text: string): Map<Topic, number> {
  const foundTerms = findTerms(text);
  return new Map(topics.map(([topic, terms]) => [topic, scoreTopic(terms, foundTerms)]));
}
