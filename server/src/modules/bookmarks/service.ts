import { and, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import type { Database, Executor } from '../../db/client.js';
import { acts, actSections } from '../../db/schema/acts.js';
import { blogs } from '../../db/schema/blogs.js';
import { bookmarks } from '../../db/schema/bookmarks.js';
import { ApiError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { createKeyset, type Page, type PageQuery } from '../../lib/pagination.js';
import { formatFullTitle } from '../acts/act-title.js';
import { bookmarkMessages } from './messages.js';
import type { Bookmark, BookmarkTarget } from './schemas.js';

const newestFirst = createKeyset(bookmarks.createdAt, bookmarks.id, 'desc');

/** Omits a bookmark while its target is unpublished. The bookmark's row is kept. */
async function selectBookmarks(
  db: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<(Bookmark & { createdAt: Date })[]> {
  const rows = await db
    .select({
      ...getTableColumns(bookmarks),
      title: sql<string>`coalesce(${actSections.heading}, ${blogs.title})`,
      authorName: sql<string>`${blogs.authorName}`,
      section: { actId: actSections.actId, number: actSections.number },
      act: { title: acts.title, year: acts.year, unitName: acts.unitName },
    })
    .from(bookmarks)
    .leftJoin(blogs, and(eq(bookmarks.kind, 'blog'), eq(blogs.id, bookmarks.targetId)))
    .leftJoin(
      actSections,
      and(eq(bookmarks.kind, 'section'), eq(actSections.id, bookmarks.targetId)),
    )
    .leftJoin(acts, eq(acts.id, actSections.actId))
    .where(and(condition, or(blogs.published, acts.published)))
    .orderBy(...newestFirst.orderBy)
    .limit(limit);

  return rows.map(({ authorName, section, act, ...bookmark }) =>
    section && act
      ? {
          ...bookmark,
          source: formatFullTitle(act),
          section: { ...section, unitName: act.unitName },
        }
      : { ...bookmark, source: authorName, section: null },
  );
}

function matchTarget(caller: Caller, { kind, targetId }: BookmarkTarget): SQL | undefined {
  return and(
    eq(bookmarks.accountId, caller.id),
    eq(bookmarks.kind, kind),
    eq(bookmarks.targetId, targetId),
  );
}

export async function listBookmarks(
  db: Database,
  caller: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<Bookmark>> {
  const condition = and(eq(bookmarks.accountId, caller.id), newestFirst.after(cursor));
  const rows = await selectBookmarks(db, condition, limit + 1);
  return newestFirst.toPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** Returns the existing bookmark if the caller already has one for `target`. */
export function addBookmark(
  db: Database,
  caller: Caller,
  target: BookmarkTarget,
): Promise<Bookmark> {
  return db.transaction(async (tx) => {
    await tx
      .insert(bookmarks)
      .values({ accountId: caller.id, kind: target.kind, targetId: target.targetId })
      .onConflictDoNothing();
    const [bookmark] = await selectBookmarks(tx, matchTarget(caller, target), 1);
    // Throwing rolls back the insert.
    if (!bookmark) throw new ApiError(404, 'not_found', bookmarkMessages.targetNotFound);
    return bookmark;
  });
}

export async function removeBookmark(
  db: Database,
  caller: Caller,
  target: BookmarkTarget,
): Promise<void> {
  await db.delete(bookmarks).where(matchTarget(caller, target));
}

export async function removeBookmarkById(
  db: Database,
  caller: Caller,
  bookmarkId: string,
): Promise<void> {
  await db
    .delete(bookmarks)
    .where(and(eq(bookmarks.id, bookmarkId), eq(bookmarks.accountId, caller.id)));
}
