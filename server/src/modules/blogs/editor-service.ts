import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database, Executor } from '../../db/client.js';
import { blogs, type BlogRow } from '../../db/schema/blogs.js';
import { createFieldError } from '../../lib/api-error.js';
import { reserveResourceId } from '../../lib/idempotency.js';
import { createKeyset, type Page } from '../../lib/pagination.js';
import { normalizeLine, normalizeMultiline } from '../../lib/text.js';
import { recordAuditEntry } from '../audit/service.js';
import { assertCurrentRevision, classifyChange, requireText } from '../editorial/editing.js';
import { editorialMessages } from '../editorial/messages.js';
import { buildSearchVector } from '../editorial/text-search.js';
import { recordAuthorName } from './author-names.js';
import { listLinkedForms, replaceFormLinks } from './form-links.js';
import { summarizeMarkdown } from './markdown.js';
import { blogMessages } from './messages.js';
import { blogColumns, blogSummaryColumns, requireBlog } from './queries.js';
import type {
  BlogChanges,
  BlogInput,
  BlogSummary,
  EditorBlog,
  EditorBlogListQuery,
} from './schemas.js';
import { listSectionLinks, replaceSectionLinks } from './section-links.js';

type BlogValues = Omit<BlogRow, 'id' | 'revision' | 'searchVector'> & { searchVector: SQL };

/** Allows for a client that sends its own current time and whose clock is ahead. */
const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

const lastEditedFirst = createKeyset(blogs.updatedAt, blogs.id, 'desc');

export async function listAllBlogs(
  db: Database,
  { q, cursor, limit }: EditorBlogListQuery,
): Promise<Page<BlogSummary>> {
  const matchesTitle = q
    ? sql`strpos(lower(${blogs.title}), lower(${normalizeLine(q)})) > 0`
    : undefined;
  const rows = await db
    .select(blogSummaryColumns)
    .from(blogs)
    .where(and(matchesTitle, lastEditedFirst.after(cursor)))
    .orderBy(...lastEditedFirst.orderBy)
    .limit(limit + 1);
  return lastEditedFirst.toPage(rows, limit, (row) => [row.updatedAt, row.id]);
}

export async function getEditorBlog(db: Executor, blogId: string): Promise<EditorBlog> {
  const [blog] = await db.select(blogColumns).from(blogs).where(eq(blogs.id, blogId));
  return {
    ...requireBlog(blog),
    sectionLinks: await listSectionLinks(db, blogId),
    forms: await listLinkedForms(db, blogId),
  };
}

/** Drops a leading "#", empty tags, and repeats in another letter case. */
function normalizeTags(typedTags: string[]): string[] {
  const tags = typedTags.map((tag) => normalizeLine(tag).replace(/^[#\s]+/, '')).filter(Boolean);
  const keys = tags.map((tag) => tag.toLowerCase());
  return tags.filter((tag, index) => keys.indexOf(tag.toLowerCase()) === index);
}

function resolvePublicationDate({ published, publishedAt }: BlogInput): Date | null {
  if (!publishedAt) return published ? new Date() : null;
  const epochMs = Date.parse(publishedAt);
  if (epochMs >= 0 && epochMs <= Date.now() + MAX_CLOCK_SKEW_MS) return new Date(epochMs);
  throw createFieldError('publishedAt', blogMessages.invalidPublicationDate);
}

function buildBlogValues(input: BlogInput): BlogValues {
  const title = requireText('title', normalizeLine(input.title));
  const bodyMarkdown = requireText('bodyMarkdown', normalizeMultiline(input.bodyMarkdown));
  const tags = normalizeTags(input.tags ?? []);
  const { plainText, excerpt, readingMinutes } = summarizeMarkdown(bodyMarkdown);
  return {
    title,
    authorName: requireText('authorName', normalizeLine(input.authorName)),
    bodyMarkdown,
    tags,
    practiceArea: input.practiceArea ?? null,
    awaitingReview: input.awaitingReview ?? false,
    published: input.published ?? false,
    publishedAt: resolvePublicationDate(input),
    excerpt,
    readingMinutes,
    searchVector: buildSearchVector({ title, keywords: tags.join(' '), body: plainText }),
    updatedAt: new Date(),
  };
}

/** `editorId` is null when the operator acts through the CLI. */
export function createBlog(
  db: Database,
  editorId: string | null,
  input: BlogInput,
  idempotencyKey?: string,
): Promise<EditorBlog> {
  return db.transaction(async (tx) => {
    const values = buildBlogValues(input);
    const { id, isRetry } = await reserveResourceId(tx, {
      accountId: editorId,
      idempotencyKey,
      content: input,
      conflictMessage: editorialMessages.idempotencyKeyReused,
    });
    if (isRetry) return getEditorBlog(tx, id);

    await tx.insert(blogs).values({ ...values, id });
    await replaceSectionLinks(tx, id, input.sectionLinks ?? []);
    await replaceFormLinks(tx, id, input.formIds ?? []);
    if (editorId) await recordAuthorName(tx, editorId, values.authorName);
    await recordAuditEntry(tx, {
      editorId,
      action: values.published ? 'blog.publish' : 'blog.create',
      targetId: id,
      targetTitle: values.title,
    });
    return getEditorBlog(tx, id);
  });
}

export function updateBlog(
  db: Database,
  editorId: string | null,
  blogId: string,
  changes: BlogChanges,
): Promise<EditorBlog> {
  return db.transaction(async (tx) => {
    const [row] = await tx
      .select(blogColumns)
      .from(blogs)
      .where(eq(blogs.id, blogId))
      .for('no key update');
    const before = requireBlog(row);
    assertCurrentRevision(before, changes.revision);

    const values = buildBlogValues({
      ...before,
      publishedAt: before.publishedAt?.toISOString(),
      ...changes,
    });
    await tx
      .update(blogs)
      .set({ ...values, revision: before.revision + 1 })
      .where(eq(blogs.id, blogId));
    if (changes.sectionLinks) await replaceSectionLinks(tx, blogId, changes.sectionLinks);
    if (changes.formIds) await replaceFormLinks(tx, blogId, changes.formIds);
    if (editorId) await recordAuthorName(tx, editorId, values.authorName);
    await recordAuditEntry(tx, {
      editorId,
      action: `blog.${classifyChange(before, values)}`,
      targetId: blogId,
      targetTitle: values.title,
    });
    return getEditorBlog(tx, blogId);
  });
}

export function deleteBlog(db: Database, editorId: string, blogId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const [blog] = await tx
      .delete(blogs)
      .where(eq(blogs.id, blogId))
      .returning({ title: blogs.title });
    await recordAuditEntry(tx, {
      editorId,
      action: 'blog.delete',
      targetId: blogId,
      targetTitle: requireBlog(blog).title,
    });
  });
}
