import { and, desc, sql, type SQL } from 'drizzle-orm';
import { Type } from 'typebox';
import type { Database, Executor } from '../../db/client.js';
import { prepareOnce, type Statement } from '../../db/prepared.js';
import { blogs, blogTags, isWrittenIn } from '../../db/schema/blogs.js';
import type { Language } from '../../lib/language.js';
import {
  createKeyset,
  decodeCursor,
  encodeCursor,
  ROW_LIMIT_PLACEHOLDER,
} from '../../lib/pagination.js';
import { normalizeLine, normalizeSearchText } from '../../lib/text.js';
import { matchAllWords, searchAreas, searchText } from '../editorial/text-search.js';
import { classifyProblem } from '../problem-search/service.js';
import { blogSummaryColumns } from './queries.js';
import type { BlogListQuery, BlogPage, BlogSummary } from './schemas.js';

interface ListStatements {
  listTags: Statement<{ name: string }>;
  /** `isLeading` is true for a blog in the requested language. */
  listBlogs: Statement<BlogSummary & { publishedAt: Date; isLeading: boolean }>;
}

const MAX_LISTED_TAGS = 100;

const newestFirst = createKeyset(blogs.publishedAt, blogs.id, 'desc');

/** The cursor of a list with a `language`: the last row's `isLeading` and `newestFirst` cursor. */
const LanguagePosition = Type.Tuple([Type.Boolean(), Type.String()]);

const TAG = sql.placeholder('tag');
const HAS_TAG = sql`(${TAG} = '' or exists (
  select from unnest(${blogs.tags}) tag where lower(tag) = lower(${TAG})))`;

const MATCHES_TEXT = sql`(strpos(lower(${blogs.title}), ${searchText}) > 0
  or ${blogs.practiceArea} = any(${searchAreas})
  or ${matchAllWords(blogs.searchVector)})`;

function isAfterPosition(language: Language | undefined): SQL {
  if (!language) return newestFirst.afterPlaceholder;
  return sql`(${isWrittenIn(blogs.title, language)}, ${blogs.publishedAt}, ${blogs.id}) < (
    ${sql.placeholder('afterIsLeading')}, ${sql.placeholder('afterTimestamp')}, ${sql.placeholder('afterId')})`;
}

/** Each language has its own statements, so that their generic plans use that language's index. */
function prepareStatements(db: Executor, language?: Language): ListStatements {
  const isLeading = language ? isWrittenIn(blogs.title, language) : sql<boolean>`true`;
  // Tags that differ only in letter case are one tag, listed in its commonest spelling.
  const tagKey = sql`lower(${blogTags.tag})`;
  return {
    listTags: db
      .select({
        name: sql<string>`(array_agg(${blogTags.tag} order by ${blogTags.blogCount} desc, ${blogTags.tag}))[1]`,
      })
      .from(blogTags)
      .groupBy(tagKey)
      .orderBy(
        ...(language ? [desc(isWrittenIn(tagKey, language))] : []),
        sql`sum(${blogTags.blogCount}) desc`,
        tagKey,
      )
      .limit(MAX_LISTED_TAGS)
      .prepare(`list_blog_tags_${language ?? 'any'}`),
    listBlogs: db
      .select({
        ...blogSummaryColumns,
        // A check constraint gives every published blog a date.
        publishedAt: sql`${blogs.publishedAt}`.mapWith(blogs.publishedAt),
        isLeading,
      })
      .from(blogs)
      .where(and(blogs.published, HAS_TAG, MATCHES_TEXT, isAfterPosition(language)))
      .orderBy(...(language ? [desc(isLeading)] : []), ...newestFirst.orderBy)
      .limit(ROW_LIMIT_PLACEHOLDER)
      .prepare(`list_blogs_${language ?? 'any'}`),
  };
}

const getStatements = prepareOnce((db) => ({
  any: prepareStatements(db),
  en: prepareStatements(db, 'en'),
  hi: prepareStatements(db, 'hi'),
}));

export async function listBlogs(db: Database, query: BlogListQuery): Promise<BlogPage> {
  const { language, limit } = query;
  const statements = getStatements(db)[language ?? 'any'];
  const tag = normalizeLine(query.tag ?? '');
  const text = normalizeSearchText(query.q ?? '');
  const filters = { tag, text, practiceAreas: classifyProblem(text).practiceAreas };
  const [afterIsLeading, cursor] =
    language && query.cursor ? decodeCursor(LanguagePosition, query.cursor) : [true, query.cursor];
  const position = { afterIsLeading, ...newestFirst.toPlaceholderValues({ cursor, limit }) };

  const [rows, tagRows] = await Promise.all([
    statements.listBlogs.execute({ ...filters, ...position }),
    cursor ? undefined : statements.listTags.execute({}),
  ]);

  const { items, nextCursor } = newestFirst.toPage(rows, limit, (row) => [row.publishedAt, row.id]);
  return {
    items,
    nextCursor:
      language && nextCursor ? encodeCursor([items.at(-1)?.isLeading, nextCursor]) : nextCursor,
    tags: tagRows?.map(({ name }) => name),
  };
}
