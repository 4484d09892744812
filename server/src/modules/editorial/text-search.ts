import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { normalizeSearchText } from '../../lib/text.js';

export interface EditorialSearch {
  text: string;
  /** The practice areas that `text` suggests, best first. */
  practiceAreas: readonly string[];
  limit: number;
}

/** Placeholders of a prepared statement that takes an EditorialSearch. */
export const searchText = sql`${sql.placeholder('text')}::text`;
export const searchAreas = sql`${sql.placeholder('practiceAreas')}::text[]`;
export const searchLimit = sql.placeholder('limit');

const allWordsQuery = sql`plainto_tsquery('english', ${searchText})`;

export function buildSearchVector(texts: { title: string; keywords: string; body: string }): SQL {
  return sql`setweight(to_tsvector('english', ${normalizeSearchText(texts.title)}), 'A')
    || setweight(to_tsvector('english', ${normalizeSearchText(texts.keywords)}), 'B')
    || to_tsvector('english', ${normalizeSearchText(texts.body)})`;
}

// The scalar subqueries make PostgreSQL parse the text once instead of once per row.
export function matchAllWords(searchVector: SQLWrapper): SQL {
  return sql`${searchVector} @@ (select ${allWordsQuery})`;
}

/** Scores from 0 to 1. Any word counts, because a question has words that its answer lacks. */
export function scoreAnyWord(searchVector: SQLWrapper): SQL {
  return sql`ts_rank(${searchVector}, (select replace(${allWordsQuery}::text, ' & ', ' | ')::tsquery))`;
}

/** Scores 1 for the first suggested area, 1/2 for the second and so on, and 0 for any other. */
export function scorePracticeArea(practiceArea: SQLWrapper): SQL {
  return sql`coalesce(1.0 / array_position(${searchAreas}, ${practiceArea}), 0)`;
}
