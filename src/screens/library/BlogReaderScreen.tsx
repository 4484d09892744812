import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Footer, Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TopBar } from '../../components/layout/TopBar';
import { Article } from '../../components/publishing/Article';
import { BookmarkButton } from '../../components/publishing/BookmarkButton';
import { Button } from '../../components/ui/Button';
import { Divider } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { useBlog } from '../../hooks/useBlogs';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useReferenceLabel } from '../../hooks/useReferenceData';
import { openTab } from '../../navigation/actions';
import { buildDeepLink } from '../../navigation/deepLinks';
import type { ScreenProps } from '../../navigation/types';
import { getServices } from '../../services/registry';
import { showError } from '../../stores/feedbackStore';
import type { Blog } from '../../stores/savedBlogStore';
import { formatDate } from '../../utils/formatDate';
import { BlogLinks } from './blogs/BlogLinks';
import { SaveBlogButton } from './blogs/SaveBlogButton';

function BlogActions({ blog }: { blog: Blog }): ReactElement {
  const { t } = useTranslation();

  function shareBlog(): void {
    const link = buildDeepLink({ name: 'BlogReader', params: { blogId: blog.id } });
    const text = [blog.title, blog.excerpt, t('blogs.shareLink', { link })].join('\n\n');
    getServices().sharing.shareText(text).catch(showError);
  }

  return (
    <>
      <IconButton icon="share-social-outline" label={t('common.share')} onPress={shareBlog} />
      <BookmarkButton
        bookmark={{
          kind: 'blog',
          targetId: blog.id,
          title: blog.title,
          source: blog.authorName,
          section: null,
        }}
        blog={blog}
      />
    </>
  );
}

export function BlogReaderScreen({ route }: ScreenProps<'BlogReader'>): ReactElement {
  const { t } = useTranslation();
  const { blog, query, isReadingSavedCopy, isWithdrawn } = useBlog(route.params.blogId);
  const getLabel = useReferenceLabel();
  const isOnline = useIsOnline();

  if (!blog) {
    const { error, refetch } = query;
    const isFetching = query.isFetching || isReadingSavedCopy;
    return <PlaceholderScreen title={t('blogs.article')} query={{ error, isFetching, refetch }} />;
  }

  const area = blog.practiceArea;
  const dateline = `${formatDate(blog.publishedAt ?? blog.updatedAt)} · ${t('blogs.readingTime', { count: blog.readingMinutes })}`;
  return (
    <Screen background="surface">
      <TopBar
        title={getLabel('practiceAreas', area) || t('blogs.article')}
        actions={<BlogActions blog={blog} />}
      />
      <Divider />
      <ScrollBody onRefresh={query.refetch}>
        {isWithdrawn && (
          <Notice tone="warning" title={t('blogs.withdrawn')} message={t('blogs.withdrawnHint')} />
        )}
        <Article blog={blog} dateline={dateline}>
          <SaveBlogButton blog={blog} />
        </Article>
        <BlogLinks blog={blog} />
        <Notice tone="neutral" message={t('blogs.disclaimer')} />
      </ScrollBody>
      {area && isOnline && (
        <Footer>
          <Button
            icon="people-outline"
            label={t('blogs.findAdvocates')}
            onPress={() => openTab('Advocates', { area })}
          />
        </Footer>
      )}
    </Screen>
  );
}
