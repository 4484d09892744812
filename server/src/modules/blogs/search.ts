import { and, desc, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { prepareOnce } from '../../db/prepared.js';
import { blogs } from '../../db/schema/blogs.js';
import { normalizeSearchText } from '../../lib/text.js';
import {
  matchAllWords,
  scoreAnyWord,
  scorePracticeArea,
  searchAreas,
  searchLimit,
  type EditorialSearch,
} from '../editorial/text-search.js';
import { blogSummaryColumns } from './queries.js';
import type { BlogSummary } from './schemas.js';
import { listSectionLinks } from './section-links.js';

const matchesArea = sql`${blogs.practiceArea} = any(${searchAreas})`;
const score = sql`${scorePracticeArea(blogs.practiceArea)} + ${scoreAnyWord(blogs.searchVector)}`;

const getSearchQuery = prepareOnce((db) =>
  db
    .select(blogSummaryColumns)
    .from(blogs)
    .where(and(blogs.published, or(matchesArea, matchAllWords(blogs.searchVector))))
    .orderBy(desc(score), desc(blogs.publishedAt))
    .limit(searchLimit)
    .prepare('search_blogs'),
);

/** Returns published blogs that match the text or a suggested practice area, best first. */
export function searchBlogs(db: Database, search: EditorialSearch): Promise<BlogSummary[]> {
  return getSearchQuery(db).execute({ ...search, text: normalizeSearchText(search.text) });
}

/** Returns the published sections that a blog links to, in the editor's order. */
export async function listLinkedSectionIds(db: Database, blogId: string): Promise<string[]> {
  const links = await listSectionLinks(db, blogId);
  return links.flatMap((link) => link.section?.id ?? []);
}
