import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { RemovableRow } from '../../components/publishing/RemovableRow';
import { RowGroup } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { CardList } from '../../components/ui/PagedList';
import { QueryPlaceholder } from '../../components/ui/QueryPlaceholder';
import { StateCard } from '../../components/ui/StateCard';
import {
  removeBookmark,
  useBookmarks,
  useBookmarkSync,
  useHasFailedBookmarks,
  useHasPendingBookmarks,
} from '../../hooks/useBookmarks';
import { useIsOnline } from '../../hooks/useIsOnline';
import { openTab } from '../../navigation/actions';
import { retryBookmarkChanges, type Bookmark } from '../../stores/bookmarkStore';
import { formatSectionTitle } from '../../utils/sectionLinks';

function BookmarkCard({ bookmark }: { bookmark: Bookmark }): ReactElement {
  const navigation = useNavigation();
  const { section, targetId, title, source } = bookmark;

  function openTarget(): void {
    if (section)
      navigation.navigate('SectionReader', {
        actId: section.actId,
        actTitle: source,
        sectionId: targetId,
      });
    else navigation.navigate('BlogReader', { blogId: targetId });
  }

  return (
    <RowGroup>
      <RemovableRow
        icon={section ? 'library-outline' : 'newspaper-outline'}
        tone={section ? 'warning' : 'primary'}
        title={section ? formatSectionTitle(section.unitName, section.number, title) : title}
        subtitle={source}
        onPress={openTarget}
        onRemove={() => removeBookmark(bookmark)}
      />
    </RowGroup>
  );
}

export function BookmarksScreen(): ReactElement {
  const { t } = useTranslation();
  const bookmarks = useBookmarks();
  const sync = useBookmarkSync();
  const isOnline = useIsOnline();
  const isUploadDelayed = useHasPendingBookmarks() && !isOnline;
  const hasFailed = useHasFailedBookmarks();

  const emptyState = (
    <StateCard
      icon="bookmark-outline"
      title={t('bookmarks.emptyTitle')}
      message={t('bookmarks.emptyHint')}
      action={{ label: t('bookmarks.browseActs'), onPress: () => openTab('Acts') }}
    />
  );

  return (
    <Screen>
      <TopBar title={t('bookmarks.title')} />
      <CardList
        data={bookmarks}
        keyExtractor={(bookmark) => bookmark.targetId}
        renderItem={({ item }) => <BookmarkCard bookmark={item} />}
        onRefresh={sync.refetch}
        ListHeaderComponent={
          isUploadDelayed || hasFailed ? (
            <Notice
              icon="cloud-upload-outline"
              message={t(hasFailed ? 'bookmarks.failed' : 'bookmarks.pending')}
              onPress={hasFailed ? retryBookmarkChanges : undefined}
            />
          ) : null
        }
        ListEmptyComponent={sync.isSuccess ? emptyState : <QueryPlaceholder query={sync} />}
      />
    </Screen>
  );
}
