import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';

import {
  pruneBookmarkCopies,
  setBookmarked,
  synchronizeBookmarks,
  uploadBookmarkChanges,
  useBookmarkStore,
  type Bookmark,
} from '../stores/bookmarkStore';
import { showError, showSuccess } from '../stores/feedbackStore';
import {
  findSavedBlog,
  readSavedBlog,
  saveBookmarkCopy,
  useSavedBlogStore,
  type Blog,
} from '../stores/savedBlogStore';
import { showSaveError } from './useBlogs';

interface SyncOptions {
  enabled?: boolean;
  staleTime?: number;
}

/** Synchronises on mount, on reconnection and on return to the foreground. */
export function useBookmarkSync(options: SyncOptions = {}): UseQueryResult<null> {
  return useQuery({
    ...options,
    queryKey: ['bookmarks'],
    queryFn: () => synchronizeBookmarks().then(() => null),
  });
}

export function useBookmarks(): Bookmark[] {
  return useBookmarkStore((state) => state.bookmarks);
}

export function useIsBookmarked(targetId: string): boolean {
  return useBookmarkStore(({ bookmarks }) =>
    bookmarks.some((bookmark) => bookmark.targetId === targetId),
  );
}

export function useHasPendingBookmarks(): boolean {
  return useBookmarkStore((state) => state.pendingChanges.length > 0);
}

export function useHasFailedBookmarks(): boolean {
  return useBookmarkStore((state) => state.pendingChanges.some(({ hasFailed }) => hasFailed));
}

/**
 * Whichever screen is open, sends the changes made offline once the connection returns, and
 * removes the copies of blogs whose bookmarks another phone has removed.
 */
export function useBackgroundBookmarkSync(): void {
  const hasBookmarkCopies = useSavedBlogStore(({ savedBlogs }) =>
    savedBlogs.some(({ isBookmarkCopy }) => isBookmarkCopy),
  );
  useBookmarkSync({ enabled: useHasPendingBookmarks() || hasBookmarkCopies });
}

async function changeBookmark(bookmark: Bookmark, isBookmarked: boolean): Promise<void> {
  await setBookmarked(bookmark, isBookmarked);
  uploadBookmarkChanges().catch(showError);
}

/** Also saves `blog`, because a bookmark has to open without a connection. */
export async function addBookmark(bookmark: Bookmark, blog?: Blog | null): Promise<void> {
  try {
    await changeBookmark(bookmark, true);
    showSuccess(t('bookmarks.added'));
    if (!blog) return;
    await saveBookmarkCopy(blog).catch(showSaveError);
    // The bookmark may have been removed during the save.
    await pruneBookmarkCopies();
  } catch (error) {
    showError(error);
  }
}

export async function removeBookmark(bookmark: Bookmark): Promise<void> {
  try {
    // Undo restores the copy from memory, so it works offline.
    const blog = await readSavedBlog(bookmark.targetId);
    const hasBookmarkCopy = findSavedBlog(bookmark.targetId)?.isBookmarkCopy;
    await changeBookmark(bookmark, false);
    await pruneBookmarkCopies();
    showSuccess(t(hasBookmarkCopy ? 'bookmarks.removedWithCopy' : 'bookmarks.removed'), {
      label: t('common.undo'),
      onPress: () => void addBookmark(bookmark, blog),
    });
  } catch (error) {
    showError(error);
  }
}
