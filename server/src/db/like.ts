import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { splitSearchWords } from '../shared/text-normalization.js';

/** Makes `%`, `_` and `\` in a user's text match themselves in a LIKE pattern. */
export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

function buildWordPattern(word: string): string {
  return `%${escapeLikePattern(word)}%`;
}

/** Returns one LIKE pattern for each word of `searchText`. */
export function buildWordPatterns(searchText: string): string[] {
  return splitSearchWords(searchText).map(buildWordPattern);
}

/** A trigram index on this expression serves `matchWord` for the same `text`. */
export function removeZeroWidthJoiners(text: SQLWrapper): SQL {
  return sql`translate(${text}, U&'\\200C\\200D', '')`;
}

/** `word` is from `splitSearchWords`. */
export function matchWord(text: SQLWrapper, word: string): SQL {
  return sql`${removeZeroWidthJoiners(text)} ilike ${buildWordPattern(word)}`;
}

/** `patterns` is a parameter or placeholder for the result of `buildWordPatterns`. */
export function matchWordPatterns(text: SQLWrapper, patterns: SQLWrapper): SQL {
  return sql`${removeZeroWidthJoiners(text)} ilike all(${patterns})`;
}
