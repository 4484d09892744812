import type { CitationReading } from './typed-citation.ts';

/** A number that has other words beside it and no act: "138 notice". */
export interface BareCitation extends Pick<CitationReading, 'unitName' | 'provisions'> {
  otherWords: string[];
  /** True if the query has one of `OFFENCE_WORDS` or `PROCEEDING_WORDS`. */
  hasLegalWord: boolean;
}

/** A section with the cited number. Each coverage is a fraction of the query's other words. */
export interface NumberCandidate {
  /** Compared by identity. */
  act: unknown;
  /** 0 for a section that no topic lists, and otherwise that of `rankTopicSection`. */
  topicRank: number;
  /** True if the other words are an everyday term that lists the section. */
  isInTopic: boolean;
  /** True if one of the other words is in such a term. */
  hasTopicWord: boolean;
  headingCoverage: number;
  textCoverage: number;
  /** True if the query has one of `OFFENCE_WORDS` and the section punishes an offence. */
  isCitedOffence: boolean;
  isInForce: boolean;
}

/** Each list is best first. */
export interface RankedCandidates<Candidate> {
  likely: Candidate[];
  /** Sections that have the number, and little else that the query asks for. */
  unlikely: Candidate[];
}

/** These add to a section's topic rank, which is 0 to 3. */
const SIGNAL_WEIGHTS = { topic: 6, topicWord: 2, heading: 3, text: 2, offence: 3, inForce: 0.5 };
const MIN_LIKELY_SCORE = 3;
const MIN_LIKELY_SCORE_FRACTION = 0.6;
const MAX_UNLIKELY_SECTIONS = 4;
/** With more words around it, a number may be part of a sentence. */
const MAX_WORDS_BESIDE_BARE_NUMBER = 3;

function scoreCandidate(candidate: NumberCandidate): number {
  return (
    candidate.topicRank +
    SIGNAL_WEIGHTS.topic * Number(candidate.isInTopic) +
    SIGNAL_WEIGHTS.topicWord * Number(candidate.hasTopicWord) +
    SIGNAL_WEIGHTS.heading * candidate.headingCoverage +
    SIGNAL_WEIGHTS.text * candidate.textCoverage +
    SIGNAL_WEIGHTS.offence * Number(candidate.isCitedOffence) +
    SIGNAL_WEIGHTS.inForce * Number(candidate.isInForce)
  );
}

function isSentence({ otherWords }: BareCitation): boolean {
  return otherWords.length > MAX_WORDS_BESIDE_BARE_NUMBER;
}

/** The shorter a number, the more likely it is a count or a label: "3 cheques bounced". */
function isSectionNumber(citation: BareCitation, candidates: NumberCandidate[]): boolean {
  const numbers = citation.provisions.map(({ numberKey, subsection }) => numberKey + subsection);
  if (citation.unitName !== null || numbers.some((number) => /\D/.test(number))) return true;
  const digitCount = Math.max(...numbers.map(({ length }) => length));
  if (digitCount > 1 && citation.hasLegalWord) return true;
  const isDescribed = candidates.some(
    ({ isInTopic, hasTopicWord, headingCoverage, textCoverage }) =>
      isInTopic || headingCoverage > 0 || (digitCount > 1 && (hasTopicWord || textCoverage === 1)),
  );
  return !isSentence(citation) && (digitCount > 2 || isDescribed);
}

/** The numbers of a list such as "107/151" belong to one act, most likely one that has them all. */
function scoreAct(candidates: NumberCandidate[]): number {
  return (
    candidates.length * candidates.reduce((sum, candidate) => sum + scoreCandidate(candidate), 0)
  );
}

/** Orders the `candidates` for `citation`. Both lists are empty if its number is not a section's. */
export function rankCandidates<Candidate extends NumberCandidate>(
  citation: BareCitation,
  candidates: Candidate[],
): RankedCandidates<Candidate> {
  if (!isSectionNumber(citation, candidates)) return { likely: [], unlikely: [] };

  const [bestGroup = [], ...otherGroups] = [...new Set(candidates.map(({ act }) => act))]
    .map((act) => candidates.filter((candidate) => candidate.act === act))
    .sort((a, b) => scoreAct(b) - scoreAct(a));
  // An everyday term leaves no doubt about the act, and a sentence needs room for its text matches.
  const listsOneAct = bestGroup.some(({ isInTopic }) => isInTopic) || isSentence(citation);
  const groups = listsOneAct ? [bestGroup] : [bestGroup, ...otherGroups];
  const likely = groups
    .filter((group) => group.some((candidate) => scoreCandidate(candidate) >= MIN_LIKELY_SCORE))
    .filter((group) => scoreAct(group) >= MIN_LIKELY_SCORE_FRACTION * scoreAct(bestGroup))
    .flat();
  const unlikely = groups.flat().filter((candidate) => !likely.includes(candidate));
  return { likely, unlikely: unlikely.slice(0, MAX_UNLIKELY_SECTIONS) };
}
