export interface Candidate {
  headingTermCount: number;
  termCount: number;
  /** A tsvector of the query's terms in the section: `'theft':1A,9A 'hous':4A`. */
  positions: string;
}

export interface WeightedTerm {
  term: string;
  /** 0 for a stop word. */
  weight: number;
}

export interface Relevance {
  score: number;
  hasAllTerms: boolean;
  /** True if the section has the query word for word. */
  isPhrase: boolean;
}

interface TermMatch {
  queryIndex: number;
  weight: number;
  /** Ascending, counted from 1 at the start of the heading. */
  positions: number[];
}

const BM25_SATURATION = 1.2;
const BM25_LENGTH_INFLUENCE = 0.75;
const AVERAGE_TERM_COUNT = 150;

const SIGNAL_WEIGHTS = { coverage: 5, frequency: 2, heading: 2.5, proximity: 1.5, phrase: 1 };

/** Inverse document frequency: the rarer a term, the more it weighs. */
export function weighTerm(sectionCount: number, totalSectionCount: number): number {
  return Math.log(1 + (totalSectionCount + 1) / (sectionCount + 1));
}

function readPositions(tsvector: string, term: string): number[] {
  const label = `'${term}':`;
  const start = tsvector.indexOf(label);
  if (start < 0) return [];
  const end = tsvector.indexOf(' ', start);
  const list = tsvector.slice(start + label.length, end < 0 ? undefined : end);
  return list.split(',').map((position) => parseInt(position, 10));
}

/** Returns the weighted mean of `measure` over the terms. */
function averageByWeight(matches: TermMatch[], measure: (positions: number[]) => number): number {
  const totalWeight = matches.reduce((sum, { weight }) => sum + weight, 0);
  return (
    matches.reduce((sum, { weight, positions }) => sum + weight * measure(positions), 0) /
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

/** Scores a section from 0 to 12 by which terms it has, how often, where and how close together. */
export function scoreCandidate(candidate: Candidate, terms: WeightedTerm[]): Relevance {
  const { headingTermCount, termCount } = candidate;
  const allMatches = terms.map(({ term, weight }, queryIndex) => ({
    queryIndex,
    weight,
    positions: readPositions(candidate.positions, term),
  }));
  const matches = allMatches.filter(({ weight }) => weight > 0);
  const isInHeading = (positions: number[]): boolean =>
    (positions[0] ?? Infinity) <= headingTermCount;

  const coverage = averageByWeight(matches, ({ length }) => Math.min(length, 1));
  const saturation =
    BM25_SATURATION * (1 - BM25_LENGTH_INFLUENCE * (1 - termCount / AVERAGE_TERM_COUNT));
  const frequency = averageByWeight(matches, ({ length }) => length / (length + saturation));
  const headingCoverage = averageByWeight(matches, (positions) => Number(isInHeading(positions)));
  // "Theft" is a better heading for the query "theft" than "Theft by clerk or servant".
  const headingMatchCount = allMatches.filter(({ positions }) => isInHeading(positions)).length;
  const headingPrecision = Math.min(1, headingMatchCount / (headingTermCount || 1));
  const isPhrase = (allMatches[0]?.positions ?? []).some((start) =>
    allMatches.every(({ queryIndex, positions }) => positions.includes(start + queryIndex)),
  );

  const score =
    SIGNAL_WEIGHTS.coverage * coverage +
    SIGNAL_WEIGHTS.frequency * frequency +
    (SIGNAL_WEIGHTS.heading * headingCoverage * (2 + headingPrecision)) / 3 +
    SIGNAL_WEIGHTS.proximity * measureProximity(matches) +
    SIGNAL_WEIGHTS.phrase * Number(isPhrase);
  return { score, isPhrase, hasAllTerms: matches.every(({ positions }) => positions.length > 0) };
}
