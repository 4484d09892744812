import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';

import {
  setBookmarked,
  synchronizeBookmarks,
  uploadBookmarkChanges,
  useBookmarkStore,
  type Bookmark,
} from '../stores/bookmarkStore';
import { showError, showSuccess } from '../stores/feedbackStore';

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

/** Sends changes made offline once the connection returns, whichever screen is open. */
export function usePendingBookmarkUpload(): void {
  useBookmarkSync({ enabled: useHasPendingBookmarks() });
}

async function changeBookmark(bookmark: Bookmark, isBookmarked: boolean): Promise<void> {
  await setBookmarked(bookmark, isBookmarked);
  uploadBookmarkChanges().catch(showError);
}

export function addBookmark(bookmark: Bookmark): void {
  changeBookmark(bookmark, true).then(() => showSuccess(t('bookmarks.added')), showError);
}

export function removeBookmark(bookmark: Bookmark): void {
  const undoAction = { label: t('common.undo'), onPress: (): void => addBookmark(bookmark) };
  changeBookmark(bookmark, false).then(
    () => showSuccess(t('bookmarks.removed'), undoAction),
    showError,
  );
}
