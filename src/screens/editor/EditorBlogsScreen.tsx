import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Footer, Screen } from '../../components/layout/Screen';
import { BlogTile } from '../../components/publishing/BlogTile';
import { Button } from '../../components/ui/Button';
import { PagedList } from '../../components/ui/PagedList';
import { SearchField } from '../../components/ui/SearchField';
import { StateCard } from '../../components/ui/StateCard';
import { MAX_TITLE_SEARCH_LENGTH } from '../../constants/publishing';
import { useEditorBlogList } from '../../hooks/useEditorBlogs';
import type { ScreenProps } from '../../navigation/types';
import { formatRecentDate } from '../../utils/formatDate';
import { EditorialCard } from './publishing/EditorialCard';

export function EditorBlogsScreen({ navigation }: ScreenProps<'EditorBlogs'>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useEditorBlogList(searchText);

  const emptyState = searchText ? (
    <StateCard
      icon="search-outline"
      title={t('blogs.editor.noMatchTitle')}
      message={t('forms.noMatchHint')}
    />
  ) : (
    <StateCard
      icon="newspaper-outline"
      title={t('blogs.editor.emptyTitle')}
      message={t('blogs.editor.emptyHint')}
    />
  );

  return (
    <Screen>
      <GradientHeader hasBackButton title={t('blogs.editor.listTitle')}>
        <SearchField
          needsConnection
          placeholder={t('blogs.editor.search')}
          maxLength={MAX_TITLE_SEARCH_LENGTH}
          onSearch={setSearchText}
        />
      </GradientHeader>
      <PagedList
        query={query}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <EditorialCard
            item={item}
            tile={<BlogTile practiceArea={item.practiceArea} />}
            caption={`${item.authorName} · ${t('blogs.editor.edited', { date: formatRecentDate(item.updatedAt) })}`}
            onPress={() => navigation.navigate('EditorBlog', { blogId: item.id })}
          />
        )}
      />
      <Footer>
        <Button
          icon="add"
          label={t('blogs.editor.newTitle')}
          onPress={() => navigation.navigate('EditorBlog')}
        />
      </Footer>
    </Screen>
  );
}
