import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { BlogCard } from '../../components/publishing/BlogCard';
import { OpenBookmarksButton } from '../../components/publishing/OpenBookmarksButton';
import { Chip, ChipBar } from '../../components/ui/Chip';
import { CardList, PagedList } from '../../components/ui/PagedList';
import { QueryPlaceholder } from '../../components/ui/QueryPlaceholder';
import { SearchField } from '../../components/ui/SearchField';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { StateCard } from '../../components/ui/StateCard';
import { useBlogList, useSavedBlogs } from '../../hooks/useBlogs';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { BlogSummary } from '../../stores/savedBlogStore';

interface TagFilterProps {
  tags: string[];
  selectedTag: string | undefined;
  onSelect: (tag: string | undefined) => void;
}

function TagFilter({ tags, selectedTag, onSelect }: TagFilterProps): ReactElement | null {
  const { t } = useTranslation();
  // The selected tag stays removable when its request fails or its last blog is unpublished.
  const shownTags = selectedTag && !tags.includes(selectedTag) ? [selectedTag, ...tags] : tags;
  if (shownTags.length === 0) return null;
  return (
    <ChipBar>
      <Chip
        role="radio"
        label={t('blogs.allTags')}
        isSelected={!selectedTag}
        onPress={() => onSelect(undefined)}
      />
      {shownTags.map((tag) => (
        <Chip
          key={tag}
          role="radio"
          label={tag}
          isSelected={tag === selectedTag}
          onPress={() => onSelect(tag === selectedTag ? undefined : tag)}
        />
      ))}
    </ChipBar>
  );
}

function renderBlog({ item }: { item: BlogSummary }): ReactElement {
  return <BlogCard blog={item} />;
}

export function BlogsScreen(): ReactElement {
  const { t } = useTranslation();
  const [tag, setTag] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const query = useBlogList(tag, searchText);
  const savedBlogs = useSavedBlogs();
  const isOnline = useIsOnline();
  const listRef = useRef<FlatList<BlogSummary>>(null);
  useScrollToTop(listRef);
  useRefetchOnFocus(query.refetch);

  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [tag, searchText],
  );

  return (
    <Screen>
      <GradientHeader
        title={t('common.tabs.Blogs')}
        subtitle={t('blogs.subtitle')}
        actions={<OpenBookmarksButton />}
      >
        <SearchField needsConnection placeholder={t('blogs.search')} onSearch={setSearchText} />
      </GradientHeader>
      {isOnline && (
        <TagFilter tags={query.data?.pages[0]?.tags ?? []} selectedTag={tag} onSelect={setTag} />
      )}
      {isOnline && !query.isLoadingError ? (
        <PagedList
          ref={listRef}
          query={query}
          renderItem={renderBlog}
          emptyState={
            <StateCard
              icon="newspaper-outline"
              title={t(tag || searchText ? 'acts.noResultsTitle' : 'blogs.emptyTitle')}
              message={t(tag || searchText ? 'blogs.noMatchHint' : 'blogs.emptyHint')}
            />
          }
        />
      ) : (
        <CardList
          data={savedBlogs.map((savedBlog) => savedBlog.summary)}
          renderItem={renderBlog}
          ListHeaderComponent={
            savedBlogs.length > 0 ? <SectionTitle title={t('forms.onThisPhone')} /> : null
          }
          ListFooterComponent={<QueryPlaceholder query={query} />}
        />
      )}
    </Screen>
  );
}
