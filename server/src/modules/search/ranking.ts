import type { QueryTerm } from './query-terms.js';

export interface Candidate {
  /** True if the query is the section's heading or a phrase that the section defines. */
  hasWholeHeading: boolean;
  headingTermCount: number;
  termCount: number;
  /** A tsvector of the query's terms in the section: `'theft':1A,9A 'hous':4A`. */
  positions: string;
}

export interface WeightedTerm extends QueryTerm {
  /** 0 for a stop word. */
  weight: number;
}

export interface Relevance {
  score: number;
  /** The weighted fraction of the query's terms that the section has. */
  coverage: number;
  /** The query's words that the section has. */
  foundWords: string[];
  hasAllTerms: boolean;
  hasAllTermsInHeading: boolean;
  /** True if the section has the query word for word. */
  isPhrase: boolean;
}

interface TermMatch {
  word: string;
  queryIndex: number;
  weight: number;
  /** Less than 1 if the section lacks the word as typed. */
  confidence: number;
  isInTitle: boolean;
  /** The positions of the word as typed, without its synonyms. */
  literalPositions: number[];
  /** Ascending, counted from 1 at the start of the heading. */
  positions: number[];
}

const BM25_SATURATION = 1.2;
const BM25_LENGTH_INFLUENCE = 0.75;
const AVERAGE_TERM_COUNT = 150;

/** Keeps an everyday word that one section happens to use from outweighing the rest of a query. */
const RARITY_SMOOTHING = 0.005;
const SYNONYM_CONFIDENCE = 0.85;
const SIGNAL_WEIGHTS = {
  coverage: 3.5,
  frequency: 4,
  heading: 2.5,
  wholeHeading: 3,
  proximity: 1.5,
  phrase: 1,
};

/** Inverse document frequency: the rarer a term, the more it weighs. */
export function weighTerm(sectionCount: number, totalSectionCount: number): number {
  return Math.log(1 + 1 / (sectionCount / (totalSectionCount + 1) + RARITY_SMOOTHING));
}

function readPositions(tsvector: string, terms: string[]): number[] {
  const positions: number[] = [];
  for (const term of terms) {
    const label = `'${term}':`;
    const start = tsvector.indexOf(label);
    if (start < 0) continue;
    const end = tsvector.indexOf(' ', start);
    const list = tsvector.slice(start + label.length, end < 0 ? undefined : end);
    for (const position of list.split(',')) positions.push(parseInt(position, 10));
  }
  return positions;
}

/** Returns the weighted mean of `measure` over the terms. */
function averageByWeight(matches: TermMatch[], measure: (match: TermMatch) => number): number {
  const totalWeight = matches.reduce((sum, { weight }) => sum + weight, 0);
  return (
    matches.reduce((sum, match) => sum + match.weight * match.confidence * measure(match), 0) /
    totalWeight
  );
}

/** 1 if the terms are as close as in the query, and less the further apart they are. */
function measurePairProximity(first: TermMatch, second: TermMatch): number {
  let minDistance = Infinity;
  let index = 0;
  for (const position of second.positions) {
    while ((first.positions[index] ?? Infinity) < position) index += 1;
    const distanceInOrder = position - (first.positions[index - 1] ?? -Infinity);
    const distanceReversed = (first.positions[index] ?? Infinity) - position + 1;
    minDistance = Math.min(minDistance, distanceInOrder, distanceReversed);
  }
  const extraDistance = Math.max(0, minDistance - (second.queryIndex - first.queryIndex));
  return 3 / (3 + extraDistance);
}

function measureProximity(matches: TermMatch[]): number {
  return matches.reduce((sum, match, index) => {
    const next = matches[index + 1];
    return next ? sum + measurePairProximity(match, next) / (matches.length - 1) : sum;
  }, 0);
}

function matchTerms(tsvector: string, titleTerms: string[], terms: WeightedTerm[]): TermMatch[] {
  return terms.map(({ word, spellings, synonyms, weight }, queryIndex) => {
    const literalPositions = readPositions(tsvector, spellings);
    return {
      word,
      queryIndex,
      weight,
      confidence: literalPositions.length > 0 ? 1 : SYNONYM_CONFIDENCE,
      isInTitle: spellings.some((spelling) => titleTerms.includes(spelling)),
      literalPositions,
      positions:
        spellings.length === 1 && synonyms.length === 0
          ? literalPositions
          : literalPositions.concat(readPositions(tsvector, synonyms)).sort((a, b) => a - b),
    };
  });
}

/** Scores a section by which terms it has, how often, where and how close together. */
export function scoreCandidate(
  candidate: Candidate,
  titleTerms: string[],
  terms: WeightedTerm[],
): Relevance {
  const { headingTermCount, termCount } = candidate;
  const allMatches = matchTerms(candidate.positions, titleTerms, terms);
  const matches = allMatches.filter(({ weight }) => weight > 0);
  const isInHeading = ({ positions }: TermMatch): boolean =>
    (positions[0] ?? Infinity) <= headingTermCount;

  // A section of the Consumer Protection Act is about consumers without saying so.
  const coverage = averageByWeight(matches, ({ positions, isInTitle }) =>
    Number(positions.length > 0 || isInTitle),
  );
  const saturation =
    BM25_SATURATION * (1 - BM25_LENGTH_INFLUENCE * (1 - termCount / AVERAGE_TERM_COUNT));
  const frequency = averageByWeight(
    matches,
    ({ positions: { length } }) => length / (length + saturation),
  );
  const headingCoverage = averageByWeight(matches, (match) => Number(isInHeading(match)));
  // "Theft" is a better heading for the query "theft" than "Theft by clerk or servant".
  const headingPrecision = Math.min(
    1,
    allMatches.filter(isInHeading).length / (headingTermCount || 1),
  );
  const isPhrase = (allMatches[0]?.literalPositions ?? []).some((start) =>
    allMatches.every(({ queryIndex, literalPositions }) =>
      literalPositions.includes(start + queryIndex),
    ),
  );
  const foundWords = matches
    .filter(({ positions }) => positions.length > 0)
    .map(({ word }) => word);

  const score =
    SIGNAL_WEIGHTS.coverage * coverage +
    SIGNAL_WEIGHTS.frequency * frequency +
    (SIGNAL_WEIGHTS.heading * headingCoverage * (2 + headingPrecision)) / 3 +
    SIGNAL_WEIGHTS.wholeHeading * Number(candidate.hasWholeHeading) +
    SIGNAL_WEIGHTS.proximity * measureProximity(matches) +
    SIGNAL_WEIGHTS.phrase * Number(isPhrase);
  return {
    score,
    coverage,
    isPhrase,
    foundWords,
    hasAllTerms: foundWords.length === matches.length,
    hasAllTermsInHeading: matches.every(isInHeading),
  };
}
