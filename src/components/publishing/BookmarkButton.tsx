import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  addBookmark,
  removeBookmark,
  useBookmarkSync,
  useIsBookmarked,
} from '../../hooks/useBookmarks';
import { useTheme } from '../../hooks/useTheme';
import type { Bookmark } from '../../stores/bookmarkStore';
import type { Blog } from '../../stores/savedBlogStore';
import { IconButton } from '../ui/IconButton';

/** Keeps paging through an act from fetching the bookmark list for every section. */
const SYNC_INTERVAL_MS = 5 * 60 * 1000;

interface BookmarkButtonProps {
  bookmark: Bookmark;
  /** Saved on the phone together with the bookmark. */
  blog?: Blog;
}

/** Adds or removes a bookmark, with or without a connection. */
export function BookmarkButton({ bookmark, blog }: BookmarkButtonProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isBookmarked = useIsBookmarked(bookmark.targetId);
  useBookmarkSync({ staleTime: SYNC_INTERVAL_MS });

  function toggleBookmark(): void {
    if (isBookmarked) void removeBookmark(bookmark);
    else void addBookmark(bookmark, blog);
  }

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? tones.warning.text : undefined}
      label={t(isBookmarked ? 'bookmarks.remove' : 'bookmarks.add')}
      onPress={toggleBookmark}
    />
  );
}
