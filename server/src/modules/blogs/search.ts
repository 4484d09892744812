import { and, desc, eq, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { prepareOnce } from '../../db/prepared.js';
import { blogs, blogSectionLinks, isWrittenIn } from '../../db/schema/blogs.js';
import type { Language } from '../../lib/language.js';
import { normalizeSearchText } from '../../lib/text.js';
import {
  matchAllWords,
  scoreAnyWord,
  scorePracticeArea,
  searchAreas,
  searchLimit,
  type EditorialSearch,
} from '../editorial/text-search.js';
import { isDevanagari } from '../problem-search/words.js';
import { blogSummaryColumns } from './queries.js';
import type { BlogSummary } from './schemas.js';
import { listSectionLinks } from './section-links.js';

const matchesArea = sql`${blogs.practiceArea} = any(${searchAreas})`;
const isPreferred = sql`(${isWrittenIn(blogs.title, 'hi')} = ${sql.placeholder('prefersHindi')})`;
// Less than the step between two practice areas, and less than a word of the title.
const languageScore = sql`case when ${isPreferred} then 0.2 else 0 end`;
const score = sql`${scorePracticeArea(blogs.practiceArea)} + ${scoreAnyWord(blogs.searchVector)} + ${languageScore}`;

const { actTitleKey, sectionNumberKey } = blogSectionLinks;
const linkedSectionsKey = sql`(
  select string_agg(${actTitleKey} || ${sectionNumberKey}, ' ' order by ${actTitleKey}, ${sectionNumberKey})
  from ${blogSectionLinks} where ${eq(blogSectionLinks.blogId, blogs.id)})`;
/** Blogs that share a practice area and all of their linked sections count as translations. */
const overTranslations = sql`over (
  partition by ${blogs.practiceArea}, coalesce(${linkedSectionsKey}, ${blogs.id}::text))`;
const hasPreferredTranslation = sql`(not ${isPreferred} and bool_or(${isPreferred}) ${overTranslations})`;
// An English word is absent from the Hindi text, but says as much about its relevance.
const bestTranslationScore = sql`max(${score}) ${overTranslations}`;

const getSearchQuery = prepareOnce((db) =>
  db
    .select(blogSummaryColumns)
    .from(blogs)
    .where(and(blogs.published, or(matchesArea, matchAllWords(blogs.searchVector))))
    .orderBy(
      hasPreferredTranslation,
      desc(bestTranslationScore),
      desc(score),
      desc(blogs.publishedAt),
    )
    .limit(searchLimit)
    .prepare('search_blogs'),
);

/** Returns published blogs that match the text or a suggested practice area, best first. */
export function searchBlogs(
  db: Database,
  search: EditorialSearch,
  language: Language,
): Promise<BlogSummary[]> {
  const prefersHindi = language === 'hi' || isDevanagari(search.text);
  return getSearchQuery(db).execute({
    ...search,
    text: normalizeSearchText(search.text),
    prefersHindi,
  });
}

/** Returns the published sections that a blog links to, in the editor's order. */
export async function listLinkedSectionIds(db: Database, blogId: string): Promise<string[]> {
  const links = await listSectionLinks(db, blogId);
  return links.flatMap((link) => link.section?.id ?? []);
}
