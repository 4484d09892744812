import { PhraseIndex, type PhraseMatch } from './phrase-index.js';
import { NEUTRAL_PHRASES, AMBIGUOUS_TERMS } from './terms/exceptions.js';
import { TERMS_BY_TOPIC } from './terms/index.js';
import type { TermList, Topic, WeightedTerms } from './terms/types.js';
import { splitTermList } from './words.js';

export const WEIGHTS = { decisive: 9, strong: 3, weak: 1, situation: 5 } as const;

/** The situations of one topic share terms, so further matches add no evidence. */
const MAX_SCORED_SITUATIONS = 2;

/** In descending weight: a term that is listed twice for a topic takes the higher weight. */
const STRENGTHS = ['decisive', 'strong', 'weak'] as const;

/** Punctuation after a word of three or more letters, so that "N.I. Act" stays one phrase. */
const CLAUSE_BOUNDARY = /(?<=[\p{L}\p{M}]{3})[.,;?!।]/u;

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

/** Returns, for each distinct term in `text`, the lists that contain the term. */
function findTerms(text: string): ReadonlySet<TermList>[] {
  const matches = text.split(CLAUSE_BOUNDARY).flatMap(findTopicalMatches);
  const foundTerms = [...new Set(matches.map((match) => match.values))];
  return foundTerms.every((termLists) => termLists.has(AMBIGUOUS_TERMS)) ? [] : foundTerms;
}

function scoreTopic(terms: WeightedTerms, foundTerms: readonly ReadonlySet<TermList>[]): number {
  let score = 0;
  for (const termLists of foundTerms) {
    const strength = STRENGTHS.find((candidate) => termLists.has(terms[candidate] ?? ''));
    score += strength ? WEIGHTS[strength] : 0;
  }
  const situations = (terms.situations ?? []).filter((situation) =>
    situation.every((termList) => foundTerms.some((termLists) => termLists.has(termList))),
  );
  return score + Math.min(situations.length, MAX_SCORED_SITUATIONS) * WEIGHTS.situation;
}

export function scoreTopics(text: string): Map<Topic, number> {
  const foundTerms = findTerms(text);
  return new Map(topics.map(([topic, terms]) => [topic, scoreTopic(terms, foundTerms)]));
}
