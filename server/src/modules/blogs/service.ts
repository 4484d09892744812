import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../db/client.js';
import { prepareOnce } from '../../db/prepared.js';
import { blogs } from '../../db/schema/blogs.js';
import { listLinkedForms } from './form-links.js';
import { blogColumns, requireBlog } from './queries.js';
import type { Blog, SectionMention } from './schemas.js';
import { listSectionLinks } from './section-links.js';
import { findSectionMentions } from './section-mentions.js';

const mentionCache = new LRUCache<string, SectionMention[], () => SectionMention[]>({
  max: 500,
  memoMethod: (_key, _staleValue, { context: findMentions }) => findMentions(),
});

const getBlogQuery = prepareOnce((db) =>
  db
    .select(blogColumns)
    .from(blogs)
    .where(and(eq(blogs.id, sql.placeholder('blogId')), blogs.published))
    .prepare('find_blog'),
);

export async function getBlog(db: Database, blogId: string): Promise<Blog> {
  const [[row], sectionLinks, forms] = await Promise.all([
    getBlogQuery(db).execute({ blogId }),
    listSectionLinks(db, blogId),
    listLinkedForms(db, blogId),
  ]);
  const blog = requireBlog(row);
  const sectionMentions = mentionCache.memo(JSON.stringify([blogId, blog.revision, sectionLinks]), {
    context: () => findSectionMentions(blog.bodyMarkdown, sectionLinks),
  });
  return {
    ...blog,
    sectionLinks,
    sectionMentions,
    forms: forms.filter((form) => form.published),
  };
}
