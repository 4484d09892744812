import { PhraseIndex, type PhraseMatch } from './phrase-index.js';
import { AMBIGUOUS_TERMS, NEUTRAL_PHRASES } from './terms/exceptions.js';
import { TERMS_BY_TOPIC } from './terms/index.js';
import type { TermList } from './terms/types.js';
import { COMMON_HINDI_WORDS } from './terms/word-forms.js';
import { splitTermList } from './words.js';

/** An occurrence of a term in a query. Its `values` are the lists that contain the term. */
export type TermMatch = PhraseMatch<TermList>;

/** Sums as people write them: "50,000", "50k", "1.5L", "2lakh", "₹700". */
const AMOUNT = /₹|\b\d[\d,.]{0,12}(000|k|l|lacs?|lakhs?|cr)\b/gi;

const topicTerms = Object.values(TERMS_BY_TOPIC);
const weightedLists = topicTerms
  .flatMap(({ decisive, strong, moderate, weak }) => [decisive, strong, moderate, weak])
  .filter((termList) => termList !== undefined);

function buildTermIndex(): PhraseIndex<TermList> {
  const termLists = new Set([
    ...weightedLists,
    ...topicTerms.flatMap(({ contrary }) => contrary ?? []),
    ...topicTerms.flatMap(({ situations }) => situations.flat()),
    NEUTRAL_PHRASES,
    AMBIGUOUS_TERMS,
    COMMON_HINDI_WORDS,
  ]);
  const listsByTerm = new Map<string, Set<TermList>>();
  for (const termList of termLists) {
    for (const term of splitTermList(termList)) {
      listsByTerm.set(term, (listsByTerm.get(term) ?? new Set()).add(termList));
    }
  }
  const index = new PhraseIndex<TermList>();
  for (const [term, lists] of listsByTerm) index.addPhrase(term, lists);
  return index;
}

const termIndex = buildTermIndex();

export function isOverlapping(first: TermMatch, second: TermMatch): boolean {
  return first.startIndex < second.endIndex && second.startIndex < first.endIndex;
}

function isNested(inner: TermMatch, outer: TermMatch): boolean {
  return (
    inner !== outer && outer.startIndex <= inner.startIndex && inner.endIndex <= outer.endIndex
  );
}

function isWeighted(match: TermMatch): boolean {
  return weightedLists.some((termList) => match.values.has(termList));
}

/** Returns true for a weighted term that is unlikely to be part of a name or an address. */
export function isUnambiguous(match: TermMatch): boolean {
  return isWeighted(match) && !match.isGuess && !match.values.has(AMBIGUOUS_TERMS);
}

/** Omits a term inside a weighted phrase: "property tax" does not match "property". */
export function findTermMatches(text: string): TermMatch[] {
  const allMatches = termIndex.findMatches(text.replace(AMOUNT, ' rupees '));
  const neutralMatches = allMatches.filter((match) => match.values.has(NEUTRAL_PHRASES));
  const topicalMatches = allMatches.filter(
    (match) => !neutralMatches.some((neutralMatch) => isOverlapping(match, neutralMatch)),
  );
  const weightedMatches = topicalMatches.filter(isWeighted);
  return topicalMatches.filter((match) => !weightedMatches.some((outer) => isNested(match, outer)));
}
