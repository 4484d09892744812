import { normalizeCitation } from './text-normalization.ts';

const SEPARATORS = /[ ().\u2010-\u2015-]/g;
/** Captures the digits after an international prefix, India's calling code and a trunk zero. */
const TYPED_NUMBER = /^(?:\+91|0091|\+|91(?=\d{10}$))?0?(\d{4,})$/;

/**
 * If `searchText` is a number of at least four digits, returns the source of a regular expression,
 * for JavaScript and PostgreSQL alike, that matches its digits in any grouping. Otherwise null.
 */
export function buildNumberPattern(searchText: string): string | null {
  const text = normalizeCitation(searchText).replace(SEPARATORS, '');
  const digits = TYPED_NUMBER.exec(text)?.[1];
  return digits ? [...digits].join('[ ,-]?') : null;
}
