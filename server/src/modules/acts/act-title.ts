import { normalizeSearchText } from '../../lib/text.js';

const TRAILING_YEAR = /[\s,]+(?:of\s+)?((?:1[6-9]|20)\d\d)\.?$/i;
const LEADING_ARTICLE = /^the\s+/i;

/** Splits "The Limitation Act, 1963" into the name "Limitation Act" and the year 1963. */
export function splitTitle(title: string): { name: string; year: number | null } {
  const year = TRAILING_YEAR.exec(title)?.[1];
  return {
    name: title.replace(TRAILING_YEAR, '').replace(LEADING_ARTICLE, ''),
    year: year ? Number(year) : null,
  };
}

/** The identity of a title: case, spacing, punctuation, a leading "The" and the year are ignored. */
export function createTitleKey(title: string): string {
  return splitTitle(normalizeSearchText(title))
    .name.replaceAll('&', 'and')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** The title as it is cited. By convention, the Constitution is cited without a year. */
export function formatFullTitle(act: { title: string; year: number; unitName?: string }): string {
  const { name } = splitTitle(act.title);
  return act.unitName === 'article' ? name : `${name}, ${act.year}`;
}
