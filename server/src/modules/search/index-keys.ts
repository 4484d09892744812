import { isContentTerm } from './terms.js';

// A term has only letters and digits, so the punctuation in these keys keeps their kinds apart.

const MAX_WHOLE_HEADING_TERMS = 8;

export function createActKey(actId: string): string {
  return `@${actId}`;
}

export function createHeadingKey(term: string): string {
  return `^${term}`;
}

/** A phrase that a section defines is indexed as one more heading of that section. */
export function createWholeHeadingKey(terms: string[]): string {
  return `=${terms.filter(isContentTerm).slice(0, MAX_WHOLE_HEADING_TERMS).join('_')}`;
}

/** With a key for each pair of adjacent terms, the index finds a phrase without reading any row. */
export function createPairKeys(terms: string[]): string[] {
  return terms
    .map((_, index) => terms.slice(index, index + 2))
    .filter((pair) => pair.length === 2 && pair.some(isContentTerm))
    .map((pair) => pair.join('_'));
}
