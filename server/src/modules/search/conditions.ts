import {
  createActKey,
  createHeadingKey,
  createPairKeys,
  createWholeHeadingKey,
} from './index-keys.js';
import type { QueryTerm } from './query-terms.js';
import { isContentTerm } from './terms.js';

/** Beyond the rarest few, a required term costs an index scan and excludes almost nothing. */
const MAX_REQUIRED_TERMS = 6;
const MAX_OPTIONAL_TERMS = 4;
/** A query this long that occurs word for word is a quotation, not a subject. */
export const MIN_QUOTED_TERMS = 4;

function listRarestTerms(queryTerms: QueryTerm[], count: number): string[] {
  const terms = queryTerms
    .toSorted((a, b) => a.sectionCount - b.sectionCount)
    .map(({ term }) => term);
  return [...new Set(terms)].filter(isContentTerm).slice(0, count);
}

function listCombinations(keys: string[], size: number): string[][] {
  if (size === 0) return [[]];
  return keys.flatMap((key, index) =>
    listCombinations(keys.slice(index + 1), size - 1).map((rest) => [key, ...rest]),
  );
}

/** Returns a tsquery that needs `count` of `keys`; empty if there are too few keys. */
function requireKeys(keys: string[], count: number): string {
  return listCombinations(keys, count)
    .map((combination) => combination.join(' & '))
    .join(' | ');
}

/** The tsqueries that need every term: as the heading, in the heading, as a phrase, anywhere. */
export function listStrictConditions(queryTerms: QueryTerm[]): string[] {
  const terms = queryTerms.map(({ term }) => term);
  const requiredTerms = listRarestTerms(queryTerms, MAX_REQUIRED_TERMS);
  if (requiredTerms.length === 0) return [];
  const inHeading = requiredTerms.map(createHeadingKey).join(' & ');
  const asPhrase = createPairKeys(terms).join(' & ');
  return [
    createWholeHeadingKey(terms),
    ...(terms.length >= MIN_QUOTED_TERMS ? [asPhrase, inHeading] : [inHeading, asPhrase]),
    requiredTerms.join(' & '),
  ].filter(Boolean);
}

/** The tsqueries for when few sections have every term. */
export function listRelaxedConditions(queryTerms: QueryTerm[]): string[] {
  const terms = listRarestTerms(queryTerms, MAX_OPTIONAL_TERMS);
  const headingKeys = terms.map(createHeadingKey);
  if (terms.length <= 2) return terms.length === 2 ? headingKeys : [];
  return [requireKeys(headingKeys, 2), requireKeys(terms, terms.length - 1)];
}

export function restrictToAct(conditions: string[], actId: string): string[] {
  return conditions.map((condition) => `${createActKey(actId)} & (${condition})`);
}
