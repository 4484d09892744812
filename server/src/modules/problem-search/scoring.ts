import { PhraseIndex, type PhraseMatch } from './phrase-index.js';
import { NEUTRAL_PHRASES, AMBIGUOUS_TERMS } from './terms/exceptions.js';
import { TERMS_BY_TOPIC } from './terms/index.js';
import type { TermList, Topic, WeightedTerms } from './terms/types.js';
import { splitTermList } from './words.js';

/** A term of the query, represented by the lists that contain it. */
type FoundTerm = ReadonlySet<TermList>;

export const WEIGHTS = { decisive: 9, strong: 3, weak: 1, situation: 5 } as const;

/** The situations of one topic share terms, so further matches add no evidence. */
const MAX_SCORED_SITUATIONS = 2;

/** In descending weight: a term that is listed twice for a topic takes the higher weight. */
const STRENGTHS = ['decisive', 'strong', 'weak'] as const;

/** Punctuation after a word of three or more letters, so that "N.I. Act" stays one phrase. */
const CLAUSE_BOUNDARY = /(?<=[\p{L}\p{M}]{3})[.,;?!।]/u;

/** People write sums without a currency: "50,000", "50k". */
const ROUND_AMOUNT = /\b\d[\d,]{0,12}(000|k)\b/gi;

const topics = Object.entries(TERMS_BY_TOPIC) as [Topic, WeightedTerms][];

/** Maps each term to the lists that contain it. */
function buildTermIndex(): PhraseIndex<TermList> {
  const termLists = topics.flatMap(([, terms]) => [
    ...STRENGTHS.flatMap((strength) => terms[strength] ?? []),
    ...(terms.situations ?? []).flat(),
  ]);
  const index = new PhraseIndex<TermList>();
  for (const termList of new Set([...termLists, NEUTRAL_PHRASES, AMBIGUOUS_TERMS])) {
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

function findTopicalMatches(clause: string): PhraseMatch<TermList>[] {
  const matches = termIndex.findMatches(clause);
  const neutralMatches = matches.filter((match) => match.values.has(NEUTRAL_PHRASES));
  return matches.filter(
    (match) => !neutralMatches.some((neutralMatch) => isOverlapping(match, neutralMatch)),
  );
}

function findDistinctTerms(text: string): FoundTerm[] {
  const clauses = text.replace(ROUND_AMOUNT, 'rupees').split(CLAUSE_BOUNDARY);
  const matches = clauses.flatMap(findTopicalMatches);
  return [...new Set(matches.map((match) => match.values))];
}

function sumTermWeights(terms: WeightedTerms, foundTerms: FoundTerm[]): number {
  let score = 0;
  for (const termLists of foundTerms) {
    const strength = STRENGTHS.find((candidate) => termLists.has(terms[candidate] ?? ''));
    score += strength ? WEIGHTS[strength] : 0;
  }
  return score;
}

function scoreSituations({ situations }: WeightedTerms, foundTerms: FoundTerm[]): number {
  const matchingSituations = situations.filter((situation) =>
    situation.every((termList) => foundTerms.some((termLists) => termLists.has(termList))),
  );
  return Math.min(matchingSituations.length, MAX_SCORED_SITUATIONS) * WEIGHTS.situation;
}

function scoreTopic(terms: WeightedTerms, foundTerms: FoundTerm[]): number {
  const situationScore = scoreSituations(terms, foundTerms);
  const unambiguousTerms = foundTerms.filter((termLists) => !termLists.has(AMBIGUOUS_TERMS));
  if (situationScore + sumTermWeights(terms, unambiguousTerms) === 0) return 0;
  return situationScore + sumTermWeights(terms, foundTerms);
}

export function scoreTopics(text: string): Map<Topic, number> {
  const foundTerms = findDistinctTerms(text);
  return new Map(topics.map(([topic, terms]) => [topic, scoreTopic(terms, foundTerms)]));
}
