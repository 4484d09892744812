export interface Candidate {
  headingTermCount: number;
  termCount: number;
  /** A tsvector of the query's terms in the section: `'theft':1A,9A 'hous':4A`. */
  positions: string;
}

export interface WeightedTerm {
  term: string;
  weight: number;
}

export interface Relevance {
  score: number;
  hasAllTerms: boolean;
  isPhrase: boolean;
}

const BM25_SATURATION = 1.2;
const BM25_LENGTH_INFLUENCE = 0.75;
const AVERAGE_TERM_COUNT = 80;

const SIGNAL_WEIGHTS = { coverage: 5, frequency: 2, heading: 2.5, proximity: 1.5, phrase: 1 };

/** Inverse document frequency: the rarer a term, the more it weighs. */
export function weighTerm(sectionCount: number, totalSectionCount: number): number {
  return Math.log(1 + (totalSectionCount + 1) / (sectionCount + 1));
}

function parsePositions(tsvector: string): Map<string, number[]> {
  const positionsByTerm = new Map<string, number[]>();
  for (const entry of tsvector.split(' ')) {
    const [quotedTerm = '', positions = ''] = entry.split(':');
    positionsByTerm.set(
      quotedTerm.slice(1, -1),
      positions.split(',').map((position) => parseInt(position, 10)),
    );
  }
  return positionsByTerm;
}

/** 1 if the second term follows the first, and less the further apart they are. Both lists ascend. */
function measureProximity(firstPositions: number[], secondPositions: number[]): number {
  let minDistance = Infinity;
  let index = 0;
  for (const second of secondPositions) {
    while ((firstPositions[index] ?? Infinity) < second) index += 1;
    const distanceInOrder = second - (firstPositions[index - 1] ?? -Infinity);
    const distanceReversed = (firstPositions[index] ?? Infinity) - second + 1;
    minDistance = Math.min(minDistance, distanceInOrder, distanceReversed);
  }
  return 1 / minDistance;
}

/** Scores a section from 0 to 12 by which terms it has, how often, where and how close together. */
export function scoreCandidate(candidate: Candidate, terms: WeightedTerm[]): Relevance {
  const { headingTermCount, termCount } = candidate;
  const positionsByTerm = parsePositions(candidate.positions);
  const positionLists = terms.map(({ term }) => positionsByTerm.get(term) ?? []);
  const totalWeight = terms.reduce((sum, { weight }) => sum + weight, 0);
  const lengthFactor = 1 - BM25_LENGTH_INFLUENCE * (1 - termCount / AVERAGE_TERM_COUNT);

  let [coverage, frequency, headingCoverage, headingMatchCount, proximity] = [0, 0, 0, 0, 0];
  for (const [index, positions] of positionLists.entries()) {
    const [firstPosition] = positions;
    if (firstPosition === undefined) continue;
    const share = (terms[index]?.weight ?? 0) / totalWeight;
    coverage += share;
    frequency += (share * positions.length) / (positions.length + BM25_SATURATION * lengthFactor);
    if (firstPosition <= headingTermCount) {
      headingCoverage += share;
      headingMatchCount += 1;
    }
    if (index > 0)
      proximity += measureProximity(positionLists[index - 1] ?? [], positions) / (terms.length - 1);
  }

  const isPhrase = (positionLists[0] ?? []).some((start) =>
    positionLists.every((positions, offset) => positions.includes(start + offset)),
  );
  // "Theft" is a better heading for the query "theft" than "Theft by clerk or servant".
  const headingPrecision = Math.min(1, headingMatchCount / (headingTermCount || 1));
  const score =
    SIGNAL_WEIGHTS.coverage * coverage +
    SIGNAL_WEIGHTS.frequency * frequency +
    (SIGNAL_WEIGHTS.heading * headingCoverage * (2 + headingPrecision)) / 3 +
    SIGNAL_WEIGHTS.proximity * proximity +
    SIGNAL_WEIGHTS.phrase * Number(isPhrase);
  return { score, isPhrase, hasAllTerms: positionLists.every((positions) => positions.length > 0) };
}
