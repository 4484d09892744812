import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlogTile } from '../../components/publishing/BlogTile';
import { Button } from '../../components/ui/Button';
import { StateCard } from '../../components/ui/StateCard';
import { getBlogDraftKey, useEditorBlogList } from '../../hooks/useEditorBlogs';
import { listPageItems } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/types';
import { useDraftStore } from '../../stores/draftStore';
import { formatRecentDate } from '../../utils/formatDate';
import { EditorialCard } from './publishing/EditorialCard';
import { EditorListScreen } from './publishing/EditorListScreen';

export function EditorBlogsScreen({ navigation }: ScreenProps<'EditorBlogs'>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useEditorBlogList(searchText);
  const hasUnfinishedBlog = useDraftStore(({ drafts }) => getBlogDraftKey() in drafts);

  return (
    <EditorListScreen
      title={t('common.tabs.Blogs')}
      search={{ text: searchText, placeholder: t('blogs.editor.search'), onChange: setSearchText }}
      query={query}
      items={listPageItems(query.data)}
      renderCard={(blog) => (
        <EditorialCard
          item={blog}
          tile={<BlogTile practiceArea={blog.practiceArea} />}
          caption={`${blog.authorName} · ${t('blogs.editor.edited', { date: formatRecentDate(blog.updatedAt) })}`}
          onPress={() => navigation.navigate('EditorBlog', { blogId: blog.id })}
        />
      )}
      emptyState={
        <StateCard
          icon="newspaper-outline"
          title={t('blogs.editor.emptyTitle')}
          message={t('blogs.editor.emptyHint')}
        />
      }
    >
      <Button
        fill
        icon={hasUnfinishedBlog ? 'create-outline' : 'add'}
        label={t(hasUnfinishedBlog ? 'blogs.continueUnfinished' : 'blogs.editor.newTitle')}
        onPress={() => navigation.navigate('EditorBlog')}
      />
    </EditorListScreen>
  );
}
