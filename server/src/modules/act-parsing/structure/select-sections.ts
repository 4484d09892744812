import { compareSectionNumbers, getBaseNumber } from '../section-number.js';
import { isListedOpening, type Arrangement } from './arrangement.js';
import type { SectionOpening } from './section-openings.js';

/** What each feature adds to the evidence that a numbered line opens a section. */
const WEIGHTS = {
  heading: 3,
  /** Less than `skippedNumber` costs, so a line with no heading is taken only to fill a gap. */
  noHeading: -0.5,
  /** Replaces `noHeading` in a document that marks no headings. */
  paragraphStart: 1,
  midParagraph: -1,
  /** Lists and footnotes are seldom lettered, and a lettered section has no gap to fill. */
  letteredNumber: 1,
  listedHeading: 7,
  listedNumber: 1,
  unlistedNumber: -1,
  quoted: -6,
  skippedNumber: -1,
};
const MAX_COUNTED_SKIPS = 10;

interface Chain {
  opening: SectionOpening;
  lastNumber: string;
  lastBase: number;
  score: number;
  previous: Chain | null;
}

function isLettered(number: string): boolean {
  return /[A-Z]$/.test(number);
}

function scoreOpening(
  opening: SectionOpening,
  headings: Arrangement['headings'],
  marksHeadings: boolean,
): number {
  let score = marksHeadings ? WEIGHTS.noHeading : WEIGHTS.paragraphStart;
  if (opening.hasHeading) score = WEIGHTS.heading;
  else if (isLettered(opening.numbers[0])) score += WEIGHTS.letteredNumber;
  if (!opening.startsParagraph) score += WEIGHTS.midParagraph;
  if (opening.isQuoted) score += WEIGHTS.quoted;
  if (headings.size === 0) return score;
  if (isListedOpening(opening, headings)) return score + WEIGHTS.listedHeading;
  return score + (headings.has(opening.numbers[0]) ? WEIGHTS.listedNumber : WEIGHTS.unlistedNumber);
}

/** `expectedBase` is the base number that directly precedes the section: 10 for 11, and 11 for 11A. */
function scoreStep(previousBase: number, expectedBase: number): number {
  return (
    WEIGHTS.skippedNumber * Math.min(Math.max(expectedBase - previousBase, 0), MAX_COUNTED_SKIPS)
  );
}

/** Finds the subsequence of `openings` with rising numbers that has the highest total score. */
function findBestSequence(openings: SectionOpening[], scores: number[]): Set<SectionOpening> {
  const chains: Chain[] = [];
  let bestChain: Chain | null = null;
  for (const [index, opening] of openings.entries()) {
    const [number] = opening.numbers;
    const expectedBase = getBaseNumber(number) - (isLettered(number) ? 0 : 1);
    let previous: Chain | null = null;
    let score = scoreStep(0, expectedBase);
    for (const chain of chains) {
      const chainScore = chain.score + scoreStep(chain.lastBase, expectedBase);
      if (chainScore > score && compareSectionNumbers(chain.lastNumber, number) < 0)
        [previous, score] = [chain, chainScore];
    }
    const lastNumber = opening.numbers.at(-1) ?? number;
    const chain: Chain = {
      opening,
      lastNumber,
      lastBase: getBaseNumber(lastNumber),
      score: score + (scores[index] ?? 0),
      previous,
    };
    chains.push(chain);
    if (!bestChain || chain.score > bestChain.score) bestChain = chain;
  }

  const sequence = new Set<SectionOpening>();
  for (let chain = bestChain; chain; chain = chain.previous) sequence.add(chain.opening);
  return sequence;
}

/**
 * Tells the act's sections from numbered lists, footnotes and quoted sections. A line that breaks
 * the sequence but is plainly a section stays, so that the checks report it.
 */
export function selectSections(
  openings: SectionOpening[],
  headings: Arrangement['headings'],
): SectionOpening[] {
  const marksHeadings =
    openings.filter((opening) => opening.hasHeading).length > openings.length / 4;
  const sequence = findBestSequence(
    openings,
    openings.map((opening) => scoreOpening(opening, headings, marksHeadings)),
  );

  let currentBase = 0;
  let nextListNumber = 1;
  return openings.filter((opening, index) => {
    const base = getBaseNumber(opening.numbers[0]);
    if (index === 0 || sequence.has(opening)) {
      [currentBase, nextListNumber] = [base, 1];
      return true;
    }
    const isListItem = currentBase > 1 && base === nextListNumber;
    if (isListItem) nextListNumber += 1;
    return opening.hasHeading && opening.startsParagraph && !opening.isQuoted && !isListItem;
  });
}
