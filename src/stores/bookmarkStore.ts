import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';

import { getErrorMessage, hasErrorCode } from '../services/api/ApiError';
import { callApi } from '../services/api/client';
import type { ItemOf } from '../services/api/types';
import { showError, showSnackbar } from './feedbackStore';
import { createAccountStore, waitForHydration } from './persistence';
import { removeSavedBlog, useSavedBlogStore } from './savedBlogStore';
import { createSessionCheck } from './sessionCheck';

export type Bookmark = Pick<
  ItemOf<'GET /bookmarks'>,
  'kind' | 'targetId' | 'title' | 'source' | 'section'
>;

interface BookmarkChange {
  bookmark: Bookmark;
  isBookmarked: boolean;
  /** A change that has failed is sent again only by `retryBookmarkChanges`. */
  hasFailed?: boolean;
}

interface BookmarkState {
  /** Newest first, with `pendingChanges` already applied. */
  bookmarks: Bookmark[];
  /** Changes that the server has not acknowledged, oldest first, at most one per target. */
  pendingChanges: BookmarkChange[];
}

const PAGE_SIZE = 100;

export const useBookmarkStore = createAccountStore<BookmarkState>({
  name: 'bookmarks',
  version: 1,
  initialState: { bookmarks: [], pendingChanges: [] },
});

let lastJob: Promise<unknown> = Promise.resolve();

/** Runs one job at a time, so that changes reach the server in order and no stale list is stored. */
function enqueueJob(job: (isSameSession: () => boolean) => Promise<void>): Promise<void> {
  const isSameSession = createSessionCheck();
  const result = Promise.allSettled([lastJob, waitForHydration(useBookmarkStore)]).then(() =>
    job(isSameSession),
  );
  lastJob = result;
  return result;
}

function applyChange(
  bookmarks: Bookmark[],
  { bookmark, isBookmarked }: BookmarkChange,
): Bookmark[] {
  const others = bookmarks.filter((other) => other.targetId !== bookmark.targetId);
  return isBookmarked ? [bookmark, ...others] : others;
}

/** Records the change on the phone. `uploadBookmarkChanges` sends it. */
export async function setBookmarked(bookmark: Bookmark, isBookmarked: boolean): Promise<void> {
  const change = { bookmark, isBookmarked };
  await waitForHydration(useBookmarkStore);
  await useBookmarkStore.setState(({ bookmarks, pendingChanges }) => ({
    bookmarks: applyChange(bookmarks, change),
    pendingChanges: [
      ...pendingChanges.filter((other) => other.bookmark.targetId !== bookmark.targetId),
      change,
    ],
  }));
}

/** Removes each blog that was saved only because of a bookmark that no longer exists. */
export async function pruneBookmarkCopies(): Promise<void> {
  await Promise.all([waitForHydration(useBookmarkStore), waitForHydration(useSavedBlogStore)]);
  const targetIds = new Set(useBookmarkStore.getState().bookmarks.map(({ targetId }) => targetId));
  const orphanedCopies = useSavedBlogStore
    .getState()
    .savedBlogs.filter(
      ({ isBookmarkCopy, summary }) => isBookmarkCopy && !targetIds.has(summary.id),
    );
  await Promise.all(orphanedCopies.map(({ summary }) => removeSavedBlog(summary.id)));
}

export async function countPendingBookmarkChanges(): Promise<number> {
  await waitForHydration(useBookmarkStore);
  return useBookmarkStore.getState().pendingChanges.length;
}

async function sendChange({ bookmark, isBookmarked }: BookmarkChange): Promise<void> {
  const target = { kind: bookmark.kind, targetId: bookmark.targetId };
  try {
    if (isBookmarked) await callApi('POST /bookmarks', { body: target });
    else await callApi('DELETE /bookmarks', { query: target });
  } catch (error) {
    // A change to a target that is no longer published is dropped, because no retry can succeed.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}

async function updatePendingChanges(
  replaceChange: (change: BookmarkChange) => BookmarkChange | [],
): Promise<void> {
  await useBookmarkStore.setState(({ pendingChanges }) => ({
    pendingChanges: pendingChanges.flatMap(replaceChange),
  }));
}

async function reportFailure(change: BookmarkChange, error: unknown): Promise<void> {
  await updatePendingChanges((other) =>
    other === change ? { ...change, hasFailed: true } : other,
  );
  showSnackbar({
    kind: 'error',
    text: t('bookmarks.notSent', { cause: getErrorMessage(error) }),
    action: { label: t('common.retry'), onPress: retryBookmarkChanges },
  });
}

/** Sends each pending change once. While offline, a change waits for its first attempt. */
export function uploadBookmarkChanges(): Promise<void> {
  return enqueueJob(async (isSameSession) => {
    const { pendingChanges } = useBookmarkStore.getState();
    for (const change of pendingChanges.filter(({ hasFailed }) => !hasFailed)) {
      if (!isSameSession() || !onlineManager.isOnline()) return;
      try {
        await sendChange(change);
        await updatePendingChanges((other) => (other === change ? [] : other));
      } catch (error) {
        if (isSameSession()) await reportFailure(change, error);
      }
    }
  });
}

export function retryBookmarkChanges(): void {
  updatePendingChanges((change) => (change.hasFailed ? { ...change, hasFailed: false } : change))
    .then(uploadBookmarkChanges)
    .catch(showError);
}

async function fetchBookmarks(cursor?: string): Promise<Bookmark[]> {
  const { items, nextCursor } = await callApi('GET /bookmarks', {
    query: { cursor, limit: PAGE_SIZE },
  });
  return nextCursor ? [...items, ...(await fetchBookmarks(nextCursor))] : items;
}

/** Uploads `pendingChanges`, then replaces `bookmarks` with the server's list. */
export async function synchronizeBookmarks(): Promise<void> {
  await uploadBookmarkChanges();
  await enqueueJob(async (isSameSession) => {
    const serverBookmarks = await fetchBookmarks();
    if (!isSameSession()) return;
    await useBookmarkStore.setState(({ pendingChanges }) => ({
      bookmarks: pendingChanges.reduce(applyChange, serverBookmarks),
    }));
    await pruneBookmarkCopies();
  });
}
