import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList, ListRenderItemInfo } from 'react-native';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { HeaderChip } from '../../components/layout/HeaderChip';
import { Screen } from '../../components/layout/Screen';
import { BlogCard } from '../../components/publishing/BlogCard';
import { OpenBookmarksButton } from '../../components/publishing/OpenBookmarksButton';
import { CardList, PagedList } from '../../components/ui/PagedList';
import { QueryPlaceholder } from '../../components/ui/QueryPlaceholder';
import { SearchField } from '../../components/ui/SearchField';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column, Row } from '../../components/ui/Stack';
import { StateCard } from '../../components/ui/StateCard';
import { useBlogList, useSavedBlogs } from '../../hooks/useBlogs';
import { useIsOnline } from '../../hooks/useIsOnline';
import { listPageItems, useShowsSavedItems } from '../../hooks/usePagedQuery';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { getLanguage } from '../../i18n';
import type { Language } from '../../stores/preferenceStore';
import type { BlogSummary } from '../../stores/savedBlogStore';
import { detectLanguage } from '../../utils/detectLanguage';
import { TagFilter } from './blogs/TagFilter';

function renderSavedBlog({ item }: { item: BlogSummary }): ReactElement {
  return <BlogCard blog={item} />;
}

export function BlogsScreen(): ReactElement {
  const { t } = useTranslation();
  const [tag, setTag] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const [chosenLanguage, setChosenLanguage] = useState<Language>();
  const defaultLanguage = detectLanguage(searchText) === 'hi' ? 'hi' : getLanguage();
  const language = chosenLanguage ?? defaultLanguage;
  const otherLanguage = language === 'hi' ? 'en' : 'hi';
  const query = useBlogList(tag, searchText, language);
  const otherLanguageIndex = listPageItems(query.data).findIndex(
    ({ title }) => detectLanguage(title) === otherLanguage,
  );
  const savedBlogs = useSavedBlogs();
  const isOnline = useIsOnline();
  const showsSavedBlogs = useShowsSavedItems(query, Boolean(tag || searchText));
  const listRef = useRef<FlatList<BlogSummary>>(null);
  useScrollToTop(listRef);
  useRefetchOnFocus(query.refetch);

  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [tag, searchText, language],
  );

  function switchLanguage(): void {
    // Switching back clears the choice, so that the list follows the app's language again.
    setChosenLanguage(otherLanguage === defaultLanguage ? undefined : otherLanguage);
    setTag(undefined);
  }

  function renderBlog({ item, index }: ListRenderItemInfo<BlogSummary>): ReactElement {
    return (
      <Column gap="md">
        {index === otherLanguageIndex && !query.isPlaceholderData && (
          <SectionTitle title={t(`blogs.inLanguage.${otherLanguage}`)} />
        )}
        <BlogCard blog={item} />
      </Column>
    );
  }

  return (
    <Screen>
      <GradientHeader
        title={t('common.tabs.Blogs')}
        subtitle={t('blogs.subtitle')}
        actions={
          <Row gap="xs">
            {isOnline && (
              <HeaderChip
                icon="language"
                label={t(`account.languages.${otherLanguage}`)}
                onPress={switchLanguage}
              />
            )}
            <OpenBookmarksButton />
          </Row>
        }
      >
        <SearchField needsConnection placeholder={t('blogs.search')} onSearch={setSearchText} />
      </GradientHeader>
      {(isOnline || !showsSavedBlogs) && (
        // A new key scrolls the chips back to their start.
        <TagFilter
          key={language}
          tags={query.data?.pages[0]?.tags ?? []}
          selectedTag={tag}
          onSelect={setTag}
        />
      )}
      {!showsSavedBlogs ? (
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
          renderItem={renderSavedBlog}
          ListHeaderComponent={
            savedBlogs.length > 0 ? <SectionTitle title={t('forms.onThisPhone')} /> : null
          }
          ListFooterComponent={<QueryPlaceholder query={query} />}
        />
      )}
    </Screen>
  );
}
