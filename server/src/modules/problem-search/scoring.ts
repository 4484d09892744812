import { findTermMatches, isOverlapping, isUnambiguous, type TermMatch } from './term-matches.js';
import { TERMS_BY_TOPIC } from './terms/index.js';
import type { TermList, Topic, WeightedTerms } from './terms/types.js';

export const WEIGHTS = {
  decisive: 10,
  strong: 6,
  moderate: 3,
  weak: 1,
  contrary: -5,
  situation: 5,
} as const;

/** The situations of one topic share terms, so further matches add no evidence. */
const MAX_SCORED_SITUATIONS = 2;

/** In descending weight: a term that is listed twice for a topic takes the higher weight. */
const STRENGTHS = ['decisive', 'strong', 'moderate', 'weak'] as const;

const topics = Object.entries(TERMS_BY_TOPIC) as [Topic, WeightedTerms][];

function sumTermWeights(terms: WeightedTerms, matches: TermMatch[]): number {
  // The occurrences of one term share their `values`, so a repeated term counts once.
  const distinctTerms = new Set(matches.map((match) => match.values));
  let score = 0;
  for (const termLists of distinctTerms) {
    const strength = STRENGTHS.find((candidate) => termLists.has(terms[candidate] ?? ''));
    score += strength ? WEIGHTS[strength] : 0;
  }
  return score;
}

/** Returns true if each of `termLists` has a match, and no two of those matches overlap. */
function matchesSituation(termLists: readonly TermList[], matches: TermMatch[]): boolean {
  const [firstList, ...otherLists] = termLists;
  if (firstList === undefined) return true;
  return matches.some((match) => {
    if (!match.values.has(firstList)) return false;
    const otherMatches = matches.filter((other) => !isOverlapping(match, other));
    return matchesSituation(otherLists, otherMatches);
  });
}

function scoreSituations({ situations }: WeightedTerms, matches: TermMatch[]): number {
  const matchCount = situations.filter((situation) => matchesSituation(situation, matches)).length;
  return Math.min(matchCount, MAX_SCORED_SITUATIONS) * WEIGHTS.situation;
}

function scoreTopic(terms: WeightedTerms, matches: TermMatch[]): number {
  const hasContraryTerm = matches.some((match) => match.values.has(terms.contrary ?? ''));
  const score = sumTermWeights(terms, matches) + scoreSituations(terms, matches);
  return hasContraryTerm ? Math.max(0, score + WEIGHTS.contrary) : score;
}

function describesProblem(matches: TermMatch[]): boolean {
  return (
    matches.some(isUnambiguous) || topics.some(([, terms]) => scoreSituations(terms, matches) > 0)
  );
}

/** Returns an empty map if `text` describes no problem. */
export function scoreTopics(text: string): Map<Topic, number> {
  const matches = findTermMatches(text);
  if (!describesProblem(matches)) return new Map();
  return new Map(topics.map(([topic, terms]) => [topic, scoreTopic(terms, matches)]));
}
