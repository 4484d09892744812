import { PhraseIndex, type PhraseMatch } from './phrase-index.js';
import { AMBIGUOUS_TERMS, NEUTRAL_PHRASES, PROBLEM_WORDS } from './terms/exceptions.js';
import { TERMS_BY_TOPIC } from './terms/index.js';
import type { TermList } from './terms/types.js';
import { COMMON_HINDI_WORDS } from './terms/word-forms.js';
import { splitTermList } from './words.js';

/** An occurrence of a term in a query. Its `values` are the lists that contain the term. */
export type TermMatch = PhraseMatch<TermList>;

/** Sums as people write them: "13,500", "50k", "1.5L", "2lakh", "₹700". */
const AMOUNT = /₹|\b\d[\d,.]{0,12}([05]00|k|l|lacs?|lakhs?|cr)\b/gi;
const SIXTY_TO_NINETY_NINE = String.raw`(?<!\p{N})(?:[6-9]\d|[६-९][०-९])(?!\p{N})`;
const WORD_BEFORE_AGE = String.raw`(?:\b(?:am|i['’]?m|aged?|umar|umr)|उम्र|उमर) (?:is )?`;
const WORD_AFTER_AGE = String.raw`[ -]?(?:(?:years?|yrs?)[ -]old|(?:saa?l|साल|वर्ष) (?:k[aei]\b|का|की|के)|वर्षीय)`;
const WORD_AFTER_OTHER_NUMBER = String.raw`[ -]?(?:%|per ?cent|\w+[ -]old (?:building|flat|house))`;
/** "I am 70", "umar 70", "70 years old", "७० साल की". */
const OLD_AGE = new RegExp(
  `(?:(?<=${WORD_BEFORE_AGE})${SIXTY_TO_NINETY_NINE}|${SIXTY_TO_NINETY_NINE}(?=${WORD_AFTER_AGE}))(?!${WORD_AFTER_OTHER_NUMBER})`,
  'giu',
);

const topicTerms = Object.values(TERMS_BY_TOPIC);
const weightedLists = new Set(
  topicTerms
    .flatMap(({ decisive, strong, moderate, weak }) => [decisive, strong, moderate, weak])
    .filter((termList) => termList !== undefined),
);

function buildTermIndex(): PhraseIndex<TermList> {
  const termLists = new Set([
    ...weightedLists,
    ...topicTerms.flatMap(({ contrary }) => contrary ?? []),
    ...topicTerms.flatMap(({ situations }) => situations.flat()),
    NEUTRAL_PHRASES,
    AMBIGUOUS_TERMS,
    PROBLEM_WORDS,
    COMMON_HINDI_WORDS,
  ]);
  const listsByTerm = new Map<string, TermList[]>();
  for (const termList of termLists) {
    for (const term of splitTermList(termList)) {
      const lists = listsByTerm.get(term);
      if (lists) lists.push(termList);
      else listsByTerm.set(term, [termList]);
    }
  }
  return new PhraseIndex(listsByTerm);
}

const termIndex = buildTermIndex();

export function isInList(match: TermMatch, termList: TermList | undefined): boolean {
  return termList !== undefined && match.values.includes(termList);
}

export function isOverlapping(first: TermMatch, second: TermMatch): boolean {
  return first.startIndex < second.endIndex && second.startIndex < first.endIndex;
}

function isNested(inner: TermMatch, outer: TermMatch): boolean {
  return (
    inner !== outer && outer.startIndex <= inner.startIndex && inner.endIndex <= outer.endIndex
  );
}

export function isWeighted(match: TermMatch): boolean {
  return match.values.some((termList) => weightedLists.has(termList));
}

/** A phrase that only indicates violence must not hide the words in it from the practice areas. */
function hidesNestedTerms(match: TermMatch): boolean {
  return match.values.some(
    (termList) => weightedLists.has(termList) && termList !== TERMS_BY_TOPIC.violence.decisive,
  );
}

/** Replaces sums and ages with words that the term lists can contain. */
function replaceNumbers(text: string): string {
  return text.replace(AMOUNT, ' rupees ').replace(OLD_AGE, ' elderly ');
}

/** Omits a term inside a weighted phrase: "property tax" does not match "property". */
export function findTermMatches(text: string): TermMatch[] {
  const allMatches = termIndex.findMatches(replaceNumbers(text));
  const neutralMatches = allMatches.filter((match) => isInList(match, NEUTRAL_PHRASES));
  const topicalMatches = allMatches.filter(
    (match) => !neutralMatches.some((neutralMatch) => isOverlapping(match, neutralMatch)),
  );
  const outerMatches = topicalMatches.filter(hidesNestedTerms);
  return topicalMatches.filter((match) => !outerMatches.some((outer) => isNested(match, outer)));
}
