import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { blogs } from '../../db/schema/blogs.js';
import { createKeyset } from '../../lib/pagination.js';
import { normalizeLine } from '../../lib/text.js';
import { listLinkedForms } from './form-links.js';
import { blogColumns, blogSummaryColumns, requireBlog } from './queries.js';
import type { Blog, BlogListQuery, BlogPage } from './schemas.js';
import { listSectionLinks } from './section-links.js';

const MAX_LISTED_TAGS = 100;

const newestFirst = createKeyset(blogs.publishedAt, blogs.id, 'desc');

/** Tags that differ only in letter case are one tag, listed in its commonest spelling. */
async function listTags(db: Database): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(sql`
    select mode() within group (order by tag) as name
    from ${blogs}, unnest(${blogs.tags}) tag
    where ${blogs.published}
    group by lower(tag)
    order by count(*) desc, lower(tag)
    limit ${MAX_LISTED_TAGS}`);
  return rows.map((row) => row.name);
}

function matchTag(tag: string): SQL | undefined {
  if (tag === '') return undefined;
  return sql`exists (select from unnest(${blogs.tags}) tag where lower(tag) = lower(${tag}))`;
}

export async function listBlogs(
  db: Database,
  { tag = '', cursor, limit }: BlogListQuery,
): Promise<BlogPage> {
  // A check constraint gives every published blog a date.
  const publishedAt = sql`${blogs.publishedAt}`.mapWith(blogs.publishedAt);
  const [rows, tags] = await Promise.all([
    db
      .select({ ...blogSummaryColumns, publishedAt })
      .from(blogs)
      .where(and(blogs.published, matchTag(normalizeLine(tag)), newestFirst.after(cursor)))
      .orderBy(...newestFirst.orderBy)
      .limit(limit + 1),
    cursor ? undefined : listTags(db),
  ]);
  return { ...newestFirst.toPage(rows, limit, (row) => [row.publishedAt, row.id]), tags };
}

export async function getBlog(db: Database, blogId: string): Promise<Blog> {
  const [[blog], sectionLinks, forms] = await Promise.all([
    db
      .select(blogColumns)
      .from(blogs)
      .where(and(eq(blogs.id, blogId), blogs.published)),
    listSectionLinks(db, blogId),
    listLinkedForms(db, blogId),
  ]);
  return { ...requireBlog(blog), sectionLinks, forms: forms.filter((form) => form.published) };
}
