import {
  findTermMatches,
  isInList,
  isOverlapping,
  isWeighted,
  type TermMatch,
} from './term-matches.js';
import { AMBIGUOUS_TERMS, PROBLEM_WORDS } from './terms/exceptions.js';
import { TERMS_BY_TOPIC } from './terms/index.js';
import type { Situation, TermList, Topic, WeightedTerms } from './terms/types.js';

type MatchesByList = ReadonlyMap<TermList, TermMatch[]>;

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
/** A name can contain a weak term, but rarely this many terms of any list. */
const MIN_SENTENCE_MATCH_COUNT = 3;

/** In descending weight: a term that is listed twice for a topic takes the higher weight. */
const STRENGTHS = ['decisive', 'strong', 'moderate', 'weak'] as const;

const topics = Object.entries(TERMS_BY_TOPIC) as [Topic, WeightedTerms][];

function groupByList(matches: TermMatch[]): MatchesByList {
  const matchesByList = new Map<TermList, TermMatch[]>();
  for (const match of matches) {
    for (const termList of new Set(match.values)) {
      matchesByList.set(termList, [...(matchesByList.get(termList) ?? []), match]);
    }
  }
  return matchesByList;
}

/** The occurrences of one term share their `values`. */
function omitRepeatedTerms(matches: TermMatch[]): TermMatch[] {
  return [...new Map(matches.map((match) => [match.values, match])).values()];
}

function sumTermWeights(terms: WeightedTerms, matches: TermMatch[]): number {
  let score = 0;
  for (const match of matches) {
    const strength = STRENGTHS.find((candidate) => isInList(match, terms[candidate]));
    score += strength ? WEIGHTS[strength] : 0;
  }
  return score;
}

/** Returns true if each list of `situation` has a match, and no two of those matches overlap. */
function matchesSituation(
  situation: Situation,
  matchesByList: MatchesByList,
  chosenMatches: TermMatch[] = [],
): boolean {
  const nextList = situation[chosenMatches.length];
  if (nextList === undefined) return true;
  return (matchesByList.get(nextList) ?? []).some(
    (match) =>
      !chosenMatches.some((chosenMatch) => isOverlapping(match, chosenMatch)) &&
      matchesSituation(situation, matchesByList, [...chosenMatches, match]),
  );
}

function scoreSituations({ situations }: WeightedTerms, matchesByList: MatchesByList): number {
  const matchedSituations = situations
    // Avoids an exhaustive search through the other lists when one list has no match.
    .filter((situation) => situation.every((termList) => matchesByList.has(termList)))
    .filter((situation) => matchesSituation(situation, matchesByList));
  return Math.min(matchedSituations.length, MAX_SCORED_SITUATIONS) * WEIGHTS.situation;
}

function scoreTopic(
  terms: WeightedTerms,
  matches: TermMatch[],
  matchesByList: MatchesByList,
): number {
  const hasContraryTerm = matches.some((match) => isInList(match, terms.contrary));
  const score = sumTermWeights(terms, matches) + scoreSituations(terms, matchesByList);
  return hasContraryTerm ? Math.max(0, score + WEIGHTS.contrary) : score;
}

/** Returns false if `matches` could come from a name or an address. */
function describesProblem(matches: TermMatch[], matchesByList: MatchesByList): boolean {
  if (matchesByList.get(PROBLEM_WORDS)?.some((match) => !match.isGuess)) return true;
  const certainMatches = matches.filter(
    (match) => isWeighted(match) && !match.isGuess && !isInList(match, AMBIGUOUS_TERMS),
  );
  if (certainMatches.length > 0 && matches.length >= MIN_SENTENCE_MATCH_COUNT) return true;
  return topics.some(
    ([, terms]) =>
      sumTermWeights(terms, certainMatches) + scoreSituations(terms, matchesByList) > WEIGHTS.weak,
  );
}

/** Returns an empty map if `text` describes no problem. */
export function scoreTopics(text: string): Map<Topic, number> {
  const matches = findTermMatches(text);
  const matchesByList = groupByList(matches);
  if (!describesProblem(matches, matchesByList)) return new Map();
  const distinctMatches = omitRepeatedTerms(matches);
  return new Map(
    topics.map(([topic, terms]) => [topic, scoreTopic(terms, distinctMatches, matchesByList)]),
  );
}
