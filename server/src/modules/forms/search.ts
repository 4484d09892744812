import { and, desc, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { prepareOnce } from '../../db/prepared.js';
import { legalForms } from '../../db/schema/forms.js';
import { normalizeSearchText } from '../../lib/text.js';
import {
  matchAllWords,
  scoreAnyWord,
  scorePracticeArea,
  searchAreas,
  searchLimit,
  searchText,
  type EditorialSearch,
} from '../editorial/text-search.js';
import { translateFormWords } from './form-words.js';
import { formColumns } from './queries.js';
import type { LegalForm } from './schemas.js';

// Trigram similarity finds the many romanised spellings of names such as "vakalatnama".
const matchesTitle = sql`(${searchText} <% ${legalForms.title}
  or ${sql.placeholder('translation')}::text <% ${legalForms.title})`;
const matchesArea = sql`${legalForms.practiceAreas} && ${searchAreas}`;
const areaScore = sql`(select coalesce(max(${scorePracticeArea(sql`area`)}), 0) from unnest(${legalForms.practiceAreas}) area)`;

const getSearchQuery = prepareOnce((db) =>
  db
    .select(formColumns)
    .from(legalForms)
    .where(
      and(
        legalForms.published,
        or(matchAllWords(legalForms.searchVector), matchesArea, matchesTitle),
      ),
    )
    .orderBy(
      desc(matchesTitle),
      desc(sql`${areaScore} + ${scoreAnyWord(legalForms.searchVector)}`),
      legalForms.title,
      legalForms.fileType,
    )
    .limit(searchLimit)
    .prepare('search_forms'),
);

/** Returns published forms that match the text or a suggested practice area, best first. */
export function searchForms(db: Database, search: EditorialSearch): Promise<LegalForm[]> {
  const text = normalizeSearchText(search.text);
  return getSearchQuery(db).execute({
    ...search,
    text,
    translation: translateFormWords(text) ?? text,
  });
}
