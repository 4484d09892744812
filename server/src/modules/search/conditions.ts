import {
  createActKey,
  createHeadingKey,
  createPairKeys,
  createWholeHeadingKey,
} from './index-keys.js';
import { listAlternatives, type QueryTerm } from './query-terms.js';

/** Beyond the rarest few, a required term costs an index scan and excludes almost nothing. */
const MAX_REQUIRED_TERMS = 6;
const MAX_OPTIONAL_TERMS = 5;
/** An optional term costs a scan of all its sections, so one more frequent than this is only ranked. */
const MAX_OPTIONAL_SECTION_COUNT = 2000;
/** A query this long that occurs word for word is a quotation, not a subject. */
export const MIN_QUOTED_TERMS = 4;

function listRarestTerms(queryTerms: QueryTerm[], count: number): QueryTerm[] {
  const distinctTerms = new Map(queryTerms.map((term) => [listAlternatives(term).join(), term]));
  return [...distinctTerms.values()]
    .filter(({ isStopWord }) => !isStopWord)
    .sort((a, b) => a.sectionCount - b.sectionCount)
    .slice(0, count);
}

function requireAny(conditions: string[]): string {
  return conditions.length > 0 ? `(${conditions.join(' | ')})` : '';
}

/** Returns a tsquery that needs `count` of `conditions`; empty if there are too few. */
function requireCount(conditions: string[], count: number): string {
  if (count === 1) return requireAny(conditions);
  return requireAny(
    conditions
      .slice(0, 1 - count)
      .map((first, index) => `${first} & ${requireCount(conditions.slice(index + 1), count - 1)}`),
  );
}

function requirePhrase(queryTerms: QueryTerm[]): string {
  return queryTerms
    .flatMap(({ spellings }, index) => {
      const nextSpellings = queryTerms[index + 1]?.spellings ?? [];
      const pairs = spellings.flatMap((first) => nextSpellings.map((second) => [first, second]));
      const pairKeys = pairs.flatMap(createPairKeys);
      // Two stop words have no key, so a pair that may be two stop words cannot be required.
      return pairs.length > 0 && pairKeys.length === pairs.length ? requireAny(pairKeys) : [];
    })
    .join(' & ');
}

export function requireWholeHeading(queryTerms: QueryTerm[]): string {
  return createWholeHeadingKey(queryTerms.flatMap(({ spellings }) => spellings[0] ?? []));
}

/** The tsqueries that need every word as typed: as the heading, in it, as a phrase, anywhere. */
export function listStrictConditions(queryTerms: QueryTerm[]): string[] {
  const spellingLists = listRarestTerms(queryTerms, MAX_REQUIRED_TERMS).map(
    ({ spellings }) => spellings,
  );
  if (spellingLists.length === 0 || spellingLists.some(({ length }) => length === 0)) return [];
  const inHeading = spellingLists
    .map((terms) => requireAny(terms.map(createHeadingKey)))
    .join(' & ');
  const asPhrase = requirePhrase(queryTerms);
  return [
    requireWholeHeading(queryTerms),
    ...(queryTerms.length >= MIN_QUOTED_TERMS ? [asPhrase, inHeading] : [inHeading, asPhrase]),
    spellingLists.map(requireAny).join(' & '),
  ].filter(Boolean);
}

/** The tsqueries that accept synonyms and need only some of the words, strictest first. */
export function listRelaxedConditions(queryTerms: QueryTerm[]): string[] {
  const terms = listRarestTerms(queryTerms, MAX_OPTIONAL_TERMS);
  const inHeading = terms.map((term) => requireAny(listAlternatives(term).map(createHeadingKey)));
  const anywhere = terms
    .filter(({ sectionCount }) => sectionCount <= MAX_OPTIONAL_SECTION_COUNT)
    .map((term) => requireAny(listAlternatives(term)));
  return [
    requireCount(inHeading, 3),
    requireCount(inHeading, 2),
    requireCount(anywhere.slice(0, 4), 3),
    inHeading[0] ?? '',
    requireCount(anywhere.slice(0, 3), 2),
    anywhere[0] ?? '',
    inHeading[1] ?? '',
  ].filter(Boolean);
}

export function restrictToAct(conditions: string[], actId: string): string[] {
  return conditions.map((condition) => `${createActKey(actId)} & (${condition})`);
}
