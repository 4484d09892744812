import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { splitSearchWords } from '../shared/text-normalization.js';

const ZERO_WIDTH_JOINERS = '\u200C\u200D';

/** Makes `%`, `_` and `\` in a user's text match themselves in a LIKE pattern. */
export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** Returns one LIKE pattern for each word of `searchText`. */
export function buildWordPatterns(searchText: string): string[] {
  return splitSearchWords(searchText).map((word) => `%${escapeLikePattern(word)}%`);
}

/** `patterns` is a parameter or placeholder for the result of `buildWordPatterns`. */
export function matchWordPatterns(text: SQLWrapper, patterns: SQLWrapper): SQL {
  return sql`translate(${text}, ${ZERO_WIDTH_JOINERS}, '') ilike all(${patterns})`;
}
