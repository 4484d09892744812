import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { prepareOnce } from '../../db/prepared.js';
import { blogs, blogTags } from '../../db/schema/blogs.js';
import { createKeyset, ROW_LIMIT_PLACEHOLDER } from '../../lib/pagination.js';
import { normalizeLine, normalizeSearchText } from '../../lib/text.js';
import { matchAllWords, searchAreas, searchText } from '../editorial/text-search.js';
import { classifyProblem } from '../problem-search/service.js';
import { listLinkedForms } from './form-links.js';
import { blogColumns, blogSummaryColumns, requireBlog } from './queries.js';
import type { Blog, BlogListQuery, BlogPage } from './schemas.js';
import { listSectionLinks } from './section-links.js';

const MAX_LISTED_TAGS = 100;

const newestFirst = createKeyset(blogs.publishedAt, blogs.id, 'desc');

const TAG = sql.placeholder('tag');
const HAS_TAG = sql`(${TAG} = '' or exists (
  select from unnest(${blogs.tags}) tag where lower(tag) = lower(${TAG})))`;

const MATCHES_TEXT = sql`(strpos(lower(${blogs.title}), ${searchText}) > 0
  or ${blogs.practiceArea} = any(${searchAreas})
  or ${matchAllWords(blogs.searchVector)})`;

const getStatements = prepareOnce((db) => ({
  // Tags that differ only in letter case are one tag, listed in its commonest spelling.
  listTags: db
    .select({
      name: sql<string>`(array_agg(${blogTags.tag} order by ${blogTags.blogCount} desc, ${blogTags.tag}))[1]`,
    })
    .from(blogTags)
    .groupBy(sql`lower(${blogTags.tag})`)
    .orderBy(sql`sum(${blogTags.blogCount}) desc, lower(${blogTags.tag})`)
    .limit(MAX_LISTED_TAGS)
    .prepare('list_blog_tags'),
  listBlogs: db
    // A check constraint gives every published blog a date.
    .select({
      ...blogSummaryColumns,
      publishedAt: sql`${blogs.publishedAt}`.mapWith(blogs.publishedAt),
    })
    .from(blogs)
    .where(and(blogs.published, HAS_TAG, MATCHES_TEXT, newestFirst.afterPlaceholder))
    .orderBy(...newestFirst.orderBy)
    .limit(ROW_LIMIT_PLACEHOLDER)
    .prepare('list_blogs'),
  findBlog: db
    .select(blogColumns)
    .from(blogs)
    .where(and(eq(blogs.id, sql.placeholder('blogId')), blogs.published))
    .prepare('find_blog'),
}));

export async function listBlogs(db: Database, query: BlogListQuery): Promise<BlogPage> {
  const statements = getStatements(db);
  const tag = normalizeLine(query.tag ?? '');
  const text = normalizeSearchText(query.q ?? '');
  const filters = { tag, text, practiceAreas: classifyProblem(text).practiceAreas };
  const [rows, tagRows] = await Promise.all([
    statements.listBlogs.execute({ ...filters, ...newestFirst.toPlaceholderValues(query) }),
    query.cursor ? undefined : statements.listTags.execute(),
  ]);
  const page = newestFirst.toPage(rows, query.limit, (row) => [row.publishedAt, row.id]);
  return { ...page, tags: tagRows?.map(({ name }) => name) };
}

export async function getBlog(db: Database, blogId: string): Promise<Blog> {
  const [[blog], sectionLinks, forms] = await Promise.all([
    getStatements(db).findBlog.execute({ blogId }),
    listSectionLinks(db, blogId),
    listLinkedForms(db, blogId),
  ]);
  return { ...requireBlog(blog), sectionLinks, forms: forms.filter((form) => form.published) };
}
